import {Provider} from '@parse/node-apn';
import {RequestFilteringHttpsAgent} from 'request-filtering-agent';
import type {PushSubscription} from 'web-push';
import {boolean, object, string} from 'yup';
import {createApnsSender} from './createApnsSender';
import {createWebPushSender} from './createWebPushSender';
import {parsePushToken} from './parsePushToken';
import {SEND_TIMEOUT_MS, type PushSender} from './pushSender';

const apnsSettingsSchema = object({
  APNS_KEY: string().required(),
  APNS_KEY_ID: string().required(),
  APNS_TEAM_ID: string().required(),
  APNS_BUNDLE_ID: string().default('com.wayvolt.app'),
  APNS_IS_SANDBOX: boolean().default(false),
});

const webPushSettingsSchema = object({
  WEB_PUSH_PRIVATE_KEY: string().required(),
  WEB_PUSH_PUBLIC_KEY: string().required(),
  WEB_PUSH_SUBJECT: string()
    .matches(/^(mailto|https):/)
    .required(),
});

function createDisabledSender<Token>(settingName: string): PushSender<Token> {
  return {send: () => Promise.reject(new Error(`${settingName} is not set`))};
}

function loadApnsSender(environment: NodeJS.ProcessEnv): PushSender {
  if (!environment.APNS_KEY) {
    return createDisabledSender('APNS_KEY');
  }
  const settings = apnsSettingsSchema.validateSync({...environment});
  const provider = new Provider({
    token: {key: settings.APNS_KEY, keyId: settings.APNS_KEY_ID, teamId: settings.APNS_TEAM_ID},
    production: !settings.APNS_IS_SANDBOX,
    requestTimeout: SEND_TIMEOUT_MS,
  });
  return createApnsSender(provider, settings.APNS_BUNDLE_ID);
}

function loadWebPushSender(environment: NodeJS.ProcessEnv): PushSender<PushSubscription> {
  if (!environment.WEB_PUSH_PRIVATE_KEY) {
    return createDisabledSender('WEB_PUSH_PRIVATE_KEY');
  }
  const settings = webPushSettingsSchema.validateSync({...environment});
  const vapidDetails = {
    subject: settings.WEB_PUSH_SUBJECT,
    publicKey: settings.WEB_PUSH_PUBLIC_KEY,
    privateKey: settings.WEB_PUSH_PRIVATE_KEY,
  };
  // The agent refuses a public host name that resolves to a private address.
  return createWebPushSender(vapidDetails, new RequestFilteringHttpsAgent());
}

/** Returns a sender that routes each token to its transport. A private key enables a transport. */
export function loadPushSender(environment: NodeJS.ProcessEnv): PushSender {
  const apns = loadApnsSender(environment);
  const webPush = loadWebPushSender(environment);
  return {
    async send(token, payload) {
      const target = parsePushToken(token);
      return target.transport === 'apns'
        ? apns.send(target.deviceToken, payload)
        : webPush.send(target.subscription, payload);
    },
  };
}
