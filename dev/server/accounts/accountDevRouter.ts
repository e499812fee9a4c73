import {Router} from 'express';
import type {Dependencies} from '../../../functions/dependencies';
import type {DevAddresses} from '../../addresses';
import {getSmtpPort} from '../../functions/accountDependencies';
import {enableImprovedEmailPrivacy, listAuthEmails} from './authEmulator';
import {createMediaFileRouter} from './directoryObjectStore';
import {startSmtpInbox, type InboxMessage} from './smtpInbox';

function formatMessage({to, subject, text}: InboxMessage): string {
  return `To: ${to}\nSubject: ${subject}\n\n${text.trim()}\n`;
}

export async function createAccountDevRouter(
  _dependencies: Dependencies,
  addresses: DevAddresses,
): Promise<Router> {
  await enableImprovedEmailPrivacy();
  const inbox = await startSmtpInbox(getSmtpPort(addresses));

  return Router()
    .use(createMediaFileRouter())
    .get('/inbox', async (_request, response) => {
      const messages = [...inbox.messages, ...(await listAuthEmails())];
      const text = messages.map(formatMessage).join(`\n${'-'.repeat(72)}\n`);
      response.format({
        text: () => response.send(text || 'No messages yet.'),
        json: () => response.json(messages),
      });
    });
}
