import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {buffer} from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import {SMTPServer} from 'smtp-server';

export interface InboxMessage {
  to: string;
  subject: string;
  text: string;
}

export interface SmtpInbox {
  port: number;
  /** Newest first. */
  messages: InboxMessage[];
  stop(): Promise<void>;
}

/** Accepts mail on the loopback interface and delivers none of it. Port 0 takes a free port. */
export async function startSmtpInbox(port: number): Promise<SmtpInbox> {
  const messages: InboxMessage[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, {envelope}, callback) {
      buffer(stream)
        .then(source => PostalMime.parse(source))
        .then(({subject = '', text = ''}) => {
          messages.unshift({to: envelope.rcptTo[0].address, subject, text});
          callback();
        }, callback);
    },
  });
  const server = smtp.listen(port, '127.0.0.1');
  await once(server, 'listening');
  return {
    messages,
    port: (server.address() as AddressInfo).port,
    stop: () => new Promise(resolve => smtp.close(resolve)),
  };
}
