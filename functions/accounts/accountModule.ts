import {Router} from 'express';
import {createTransport} from 'nodemailer';
import {number, object, string} from 'yup';
import type {Dependencies} from '../dependencies';
import {createMediaBucket, type MediaBucket} from '../media/mediaBucket';
import {createMediaRouter} from '../media/mediaRouter';
import {createS3ObjectStore} from '../media/s3ObjectStore';
import {APPLE_ORIGIN, createAppleClient, type AppleClient} from './appleClient';
import {createCodeRouter} from './codeRouter';
import type {UserDataDeleter} from './deleteAccount';
import {createPasskeyRouter} from './passkeyRouter';
import {createProfileRouter} from './profileRouter';

export interface Mailer {
  sendMail(message: {to: string; subject: string; text: string}): Promise<unknown>;
}

export interface AccountDependencies {
  mediaBucket: MediaBucket;
  mailer: Mailer;
  /** An address in which `{number}` stands for the phone number's digits. Null turns SMS off. */
  smsGatewayAddress: string | null;
  /** Keys the hashes of codes and rate limit subjects. */
  signInSecret: string;
  /** How many proxies append to `X-Forwarded-For` before a request reaches the function. */
  trustedProxyCount: number;
  passkeyRelyingParty: {id: string; origins: string[]};
  /** Null without a Sign in with Apple key. */
  appleClient: AppleClient | null;
}

const SMTP_TIMEOUT_MS = 10_000;

const environmentSchema = object({
  PUBLIC_BASE_URL: string().required(),
  SMTP_URL: string().required(),
  MAIL_FROM: string().required(),
  SMS_GATEWAY_ADDRESS: string().matches(/\{number\}.*@/),
  SIGN_IN_CODE_SECRET: string().min(32).required(),
  TRUSTED_PROXY_COUNT: number().integer().min(1).default(1),
  ANDROID_CERT_FINGERPRINTS: string().default(''),
  S3_BUCKET_URL: string().required(),
  S3_REGION: string().required(),
  S3_ACCESS_KEY_ID: string().required(),
  S3_SECRET_ACCESS_KEY: string().required(),
});

const appleSettingsSchema = object({
  APPLE_TEAM_ID: string().required(),
  APPLE_SIGN_IN_KEY_ID: string().required(),
  APPLE_SIGN_IN_KEY: string().required(),
});

function loadAppleClient(environment: NodeJS.ProcessEnv): AppleClient | null {
  if (!environment.APPLE_SIGN_IN_KEY) {
    return null;
  }
  const settings = appleSettingsSchema.validateSync({...environment});
  return createAppleClient(APPLE_ORIGIN, {
    teamId: settings.APPLE_TEAM_ID,
    keyId: settings.APPLE_SIGN_IN_KEY_ID,
    privateKey: settings.APPLE_SIGN_IN_KEY,
  });
}

export function createSmtpMailer(url: string, from: string): Mailer {
  return createTransport(
    {url, connectionTimeout: SMTP_TIMEOUT_MS, socketTimeout: SMTP_TIMEOUT_MS},
    {from},
  );
}

/** Android reports the hash of the app's signing certificate as the WebAuthn origin. */
function toAndroidOrigin(fingerprint: string): string {
  const hash = Buffer.from(fingerprint.replace(/[:\s]/g, ''), 'hex');
  return `android:apk-key-hash:${hash.toString('base64url')}`;
}

export function loadAccountDependencies(environment: NodeJS.ProcessEnv): AccountDependencies {
  const settings = environmentSchema.validateSync(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== '')),
  );
  const {hostname, origin} = new URL(settings.PUBLIC_BASE_URL);
  const fingerprints = settings.ANDROID_CERT_FINGERPRINTS.split(',').filter(Boolean);
  return {
    mediaBucket: createMediaBucket(
      createS3ObjectStore({
        bucketUrl: settings.S3_BUCKET_URL.replace(/\/$/, ''),
        region: settings.S3_REGION,
        accessKeyId: settings.S3_ACCESS_KEY_ID,
        secretAccessKey: settings.S3_SECRET_ACCESS_KEY,
      }),
    ),
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    smsGatewayAddress: settings.SMS_GATEWAY_ADDRESS ?? null,
    signInSecret: settings.SIGN_IN_CODE_SECRET,
    trustedProxyCount: settings.TRUSTED_PROXY_COUNT,
    passkeyRelyingParty: {id: hostname, origins: [origin, ...fingerprints.map(toAndroidOrigin)]},
    appleClient: loadAppleClient(environment),
  };
}

export function createAccountRouter(
  dependencies: Dependencies,
  deleters: UserDataDeleter[],
): Router {
  return Router().use(
    createCodeRouter(dependencies),
    createPasskeyRouter(dependencies),
    createProfileRouter(dependencies, deleters),
    createMediaRouter(dependencies),
  );
}
