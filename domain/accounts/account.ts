import type {Profile} from './profile';

export interface PasskeySummary {
  id: string;
  deviceName: string;
  createdAt: number;
}

/** What `GET /account` tells a user about their own account. */
export interface Account {
  profile: Profile;
  /** The e-mail address, else the phone number. */
  contact: string;
  isVerified: boolean;
  passkeys: PasskeySummary[];
}

/** The answer of `GET /account/session`, which sync requests before it uploads anything. */
export interface Session {
  profile: Profile;
  serverTime: number;
}
