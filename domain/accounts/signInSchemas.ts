import {
  parseDigits,
  parseIncompletePhoneNumber,
  parsePhoneNumberFromString,
} from 'libphonenumber-js/min';
import {array, lazy, object, string, type InferType} from 'yup';
import {displayNameSchema} from './profile';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;
export const MIN_PASSWORD_LENGTH = 8;

const CODE_CHANNELS = ['email', 'phone'] as const;
export type CodeChannel = (typeof CODE_CHANNELS)[number];

const INVALID_EMAIL_MESSAGE = 'Enter an e-mail address such as name@example.com.';

/** Keyboards give full-width forms, and text copied from a contact has invisible direction marks. */
function normalizeEmail(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim()
    .toLowerCase();
}

const emailSchema = string()
  .transform(value => (typeof value === 'string' ? normalizeEmail(value) : value))
  .max(254, INVALID_EMAIL_MESSAGE)
  .email(INVALID_EMAIL_MESSAGE)
  .matches(/@.+\..+$/, INVALID_EMAIL_MESSAGE)
  .required(INVALID_EMAIL_MESSAGE);

/** Returns `text` in E.164 format, or an empty string when it is no international number. */
function normalizePhoneNumber(text: string): string {
  const phoneNumber = parsePhoneNumberFromString(
    parseIncompletePhoneNumber(text).replace(/^00/, '+'),
  );
  return phoneNumber?.isValid() ? phoneNumber.number : '';
}

const phoneNumberSchema = string()
  .transform(value => (typeof value === 'string' ? normalizePhoneNumber(value) : value))
  .required('Enter the number with its country code, such as +41 79 123 45 67.');

export const recipientSchemas = {
  email: object({recipient: emailSchema}),
  phone: object({recipient: phoneNumberSchema}),
};

export const codeRequestSchema = lazy(body =>
  recipientSchemas[body?.channel === 'phone' ? 'phone' : 'email'].shape({
    channel: string().oneOf(CODE_CHANNELS).required(),
  }),
);

export const codeSchema = object({
  code: string()
    .transform(value => (typeof value === 'string' ? parseDigits(value) : value))
    .matches(new RegExp(`^\\d{${CODE_LENGTH}}$`), `Enter the ${CODE_LENGTH} digits of the code.`)
    .defined(),
});

const challengeIdSchema = string().uuid().required();

export const codeVerificationSchema = codeSchema.shape({challengeId: challengeIdSchema});

export const passwordSignInSchema = object({
  email: emailSchema,
  password: string().required('Enter your password.'),
});

export const signUpSchema = object({
  displayName: displayNameSchema,
  email: emailSchema,
  password: string()
    .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`)
    .defined(),
});

export const passkeyIdSchema = string()
  .matches(/^[\w-]{1,1400}$/)
  .required();

/** The WebAuthn library validates the rest of `credential`. */
export const passkeyVerificationSchema = object({
  challengeId: challengeIdSchema,
  credential: object({
    id: passkeyIdSchema,
    response: object({
      clientDataJSON: string().required(),
      transports: array(string().max(20).required()).max(10),
    }).required(),
  }).required(),
});

export const passkeyRegistrationSchema = passkeyVerificationSchema.shape({
  deviceName: string().max(100).required(),
});

/** A fresh Sign in with Apple code. Apple redeems it only with the client and URI that asked for it. */
export const appleAuthorizationSchema = object({
  code: string().max(1_000).required(),
  clientId: string().max(255).required(),
  redirectUri: string().max(2_000),
});

export type AppleAuthorization = InferType<typeof appleAuthorizationSchema>;
