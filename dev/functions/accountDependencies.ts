import {createSmtpMailer, type AccountDependencies} from '../../functions/accounts/accountModule';
import {createMediaBucket} from '../../functions/media/mediaBucket';
import type {DevAddresses} from '../addresses';
import {createDirectoryObjectStore} from '../server/accounts/directoryObjectStore';

export function getSmtpPort({devServerUrl}: DevAddresses): number {
  return Number(new URL(devServerUrl).port) + 5;
}

export function createDevAccountDependencies(addresses: DevAddresses): AccountDependencies {
  const {hostname, origin} = new URL(addresses.previewUrl);
  return {
    mediaBucket: createMediaBucket(createDirectoryObjectStore(addresses.projectId)),
    mailer: createSmtpMailer(`smtp://127.0.0.1:${getSmtpPort(addresses)}`, 'sign-in@wayvolt.test'),
    smsGatewayAddress: '{number}@sms.wayvolt.test',
    signInSecret: 'dev-sign-in-secret',
    trustedProxyCount: 1,
    passkeyRelyingParty: {id: hostname, origins: [origin]},
  };
}
