import {Router} from 'express';
import {
  CODE_LIFETIME_MINUTES,
  codeRequestSchema,
  codeVerificationSchema,
} from '@/domain/accounts/signInSchemas';
import type {Dependencies} from '../dependencies';
import {HttpError} from '../http/httpError';
import {consumeRateLimit, getCallerNetwork, HOUR_MS} from './rateLimit';
import {resolveProvenUser} from './resolveProvenUser';
import {createSignInCode, redeemSignInCode, type CodeRecipient} from './signInCodes';

const CALLER_LIMIT = {name: 'codesPerCaller', maxRequestCount: 30, windowMs: HOUR_MS};
const RECIPIENT_LIMIT = {name: 'codesPerRecipient', maxRequestCount: 5, windowMs: HOUR_MS};

function getMailAddress(
  {smsGatewayAddress}: Dependencies,
  {channel, recipient}: CodeRecipient,
): string {
  if (channel === 'email') {
    return recipient;
  }
  if (smsGatewayAddress === null) {
    throw new HttpError(400, 'phone-unavailable', 'channel phone needs SMS_GATEWAY_ADDRESS');
  }
  return smsGatewayAddress.replace('{number}', recipient.replace('+', ''));
}

async function sendCode({mailer, logger}: Dependencies, to: string, code: string): Promise<void> {
  try {
    await mailer.sendMail({
      to,
      subject: 'Your Wayvolt sign-in code',
      text: `${code} is your Wayvolt sign-in code. It works for ${CODE_LIFETIME_MINUTES} minutes. Don't share it. If you didn't ask for it, ignore this message.`,
    });
  } catch (error) {
    // The error's message can contain the recipient.
    logger.error('Sending a sign-in code failed', {code: (error as {code?: string}).code});
    throw new HttpError(502, 'code-not-sent', 'The SMTP server did not accept the message');
  }
}

export function createCodeRouter(dependencies: Dependencies): Router {
  const {auth, smsGatewayAddress} = dependencies;
  const router = Router();

  router.get('/sign-in/methods', (_request, response) => {
    response.json({hasPhoneCodes: smsGatewayAddress !== null});
  });

  // No account is looked up here, so neither the answer nor its timing reveals one.
  router.post('/sign-in/codes', async (request, response) => {
    const recipient = await codeRequestSchema.validate(request.body);
    const mailAddress = getMailAddress(dependencies, recipient);
    await consumeRateLimit(dependencies, CALLER_LIMIT, getCallerNetwork(dependencies, request));
    await consumeRateLimit(dependencies, RECIPIENT_LIMIT, recipient.recipient);
    const {challengeId, code} = await createSignInCode(dependencies, recipient);
    await sendCode(dependencies, mailAddress, code);
    response.json({challengeId});
  });

  router.post('/sign-in/codes/verify', async (request, response) => {
    const {challengeId, code} = await codeVerificationSchema.validate(request.body);
    const recipient = await redeemSignInCode(dependencies, challengeId, code);
    const userId = await resolveProvenUser(dependencies, recipient);
    response.json({customToken: await auth.createCustomToken(userId)});
  });

  return router;
}
