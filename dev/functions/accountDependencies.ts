import {createSmtpMailer, type AccountDependencies} from '../../functions/accounts/accountModule';
import type {AppleClient} from '../../functions/accounts/appleClient';
import {createMediaBucket} from '../../functions/media/mediaBucket';
import type {DevAddresses} from '../addresses';
import {createDirectoryObjectStore} from '../server/accounts/directoryObjectStore';

/** The fake phone's code is the id of its Apple user. */
const fakeAppleClient: AppleClient = {
  redeemCode: async ({code, clientId}) => ({clientId, appleUserId: code, refreshToken: code}),
  revokeGrant: async () => {},
};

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
    appleClient: fakeAppleClient,
  };
}
