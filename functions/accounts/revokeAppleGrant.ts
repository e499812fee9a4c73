import {isAxiosError} from 'axios';
import type {AppleAuthorization} from '@/domain/accounts/signInSchemas';
import type {Dependencies} from '../dependencies';
import {HttpError} from '../http/httpError';

/** Ends the user's Sign in with Apple grant. `authorization` must be of the linked Apple account. */
export async function revokeAppleGrant(
  {auth, appleClient, logger}: Dependencies,
  userId: string,
  authorization: AppleAuthorization,
): Promise<void> {
  function reportFailure(cause: string): never {
    logger.error('Revoking an Apple grant failed', {cause});
    throw new HttpError(502, 'apple-revocation-failed', `The grant was not revoked: ${cause}`);
  }

  // An axios error holds the request, and with it the client secret.
  function reportRequestFailure(error: Error): never {
    return reportFailure((isAxiosError(error) && error.response?.data?.error) || error.message);
  }

  if (appleClient === null) {
    return reportFailure('APPLE_SIGN_IN_KEY is not set');
  }
  const {providerData} = await auth.getUser(userId);
  const grant = await appleClient.redeemCode(authorization).catch(reportRequestFailure);
  const isLinked = providerData.some(
    ({providerId, uid}) => providerId === 'apple.com' && uid === grant.appleUserId,
  );
  if (!isLinked) {
    throw new HttpError(409, 'apple-account-mismatch', `code is not of user ${userId}`);
  }
  await appleClient.revokeGrant(grant).catch(reportRequestFailure);
}
