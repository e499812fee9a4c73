import type {Auth} from 'firebase-admin/auth';
import type {Firestore} from 'firebase-admin/firestore';

type LogFunction = (message: string, details?: object) => void;

export interface Logger {
  info: LogFunction;
  warn: LogFunction;
  error: LogFunction;
}

export interface CoreDependencies {
  auth: Auth;
  firestore: Firestore;
  clock: {getTime(): number};
  logger: Logger;
  /** The base URL of the HTTP function, without a trailing slash. */
  publicBaseUrl: string;
}
