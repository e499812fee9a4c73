import type {Profile} from '@/domain/accounts/profile';

export interface TestLogin extends Profile {
  email: string;
  password: string;
}

export const TEST_LOGINS: TestLogin[] = [
  ['anna', 'Anna Keller'],
  ['ben', 'Ben de Vries'],
  ['clara', 'Clara Niemi'],
].map(([handle, displayName]) => ({
  userId: `seed-${handle}`,
  handle,
  displayName,
  email: `${handle}@example.com`,
  password: 'wayvolt-dev',
}));
