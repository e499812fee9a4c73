import type {Account} from '@/domain/accounts/account';
import type {Profile, ProfileFields} from '@/domain/accounts/profile';
import {getProfileStore} from '@/entities/account/model/profileStore';
import type {AppContainer} from '@/shared/container/appContainer';

export async function fetchAccount(container: AppContainer): Promise<Account> {
  return (await container.api.get<Account>('/account')).data;
}

export async function saveProfile(container: AppContainer, fields: ProfileFields): Promise<void> {
  const {data: profile} = await container.api.put<Profile>('/account/profile', fields);
  await getProfileStore(container).save({profile});
}

/** Does nothing when the user cancels the system's prompt. */
export async function addPasskey({api, services}: AppContainer): Promise<void> {
  const {challengeId, options} = (await api.post('/account/passkeys/options')).data;
  const credential = await services.passkeys.create(options);
  if (credential) {
    const {model: deviceName} = await services.getDeviceDetails();
    await api.post('/account/passkeys', {challengeId, credential, deviceName});
  }
}

export async function removePasskey({api}: AppContainer, passkeyId: string): Promise<void> {
  await api.delete(`/account/passkeys/${passkeyId}`);
}

/** Asks Apple for a new code. Returns false when the user cancels or this phone cannot ask. */
export async function revokeAppleGrant({api, services: {oauth}}: AppContainer): Promise<boolean> {
  const identity = oauth.providerIds.includes('apple.com')
    ? await oauth.authorize('apple.com')
    : null;
  if (!identity) {
    return false;
  }
  await api.post('/account/apple-revocations', identity.appleAuthorization);
  return true;
}
