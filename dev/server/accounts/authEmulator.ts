import axios from 'axios';
import {AUTH_EMULATOR_PORT, DEV_PROJECT_ID} from '../../addresses';
import type {InboxMessage} from './smtpInbox';

const emulator = axios.create({
  baseURL: `http://127.0.0.1:${AUTH_EMULATOR_PORT}/emulator/v1/projects/${DEV_PROJECT_ID}`,
});

/** Production projects have it on, and it changes the errors that sign-in and reset return. */
export async function enableImprovedEmailPrivacy(): Promise<void> {
  await emulator.patch('/config', {emailPrivacyConfig: {enableImprovedEmailPrivacy: true}});
}

/** Returns the reset and verification e-mails that Firebase would have sent, newest first. */
export async function listAuthEmails(): Promise<InboxMessage[]> {
  const {data} = await emulator.get<{
    oobCodes: {email: string; requestType: string; oobLink: string}[];
  }>('/oobCodes');
  return data.oobCodes
    .map(({email, requestType, oobLink}) => ({to: email, subject: requestType, text: oobLink}))
    .reverse();
}
