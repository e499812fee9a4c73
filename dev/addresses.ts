/** Where the parts of the local backend listen. */
export interface DevAddresses {
  projectId: string;
  host: string;
  /** The HTTP function, under the emulator's path prefix. */
  apiUrl: string;
  /** Operator feeds, the mail inbox, media files and recorded pushes. */
  devServerUrl: string;
  previewUrl: string;
}

export const DEV_PROJECT_ID = 'demo-wayvolt';
export const AUTH_EMULATOR_PORT = 9099;
export const FIRESTORE_EMULATOR_PORT = 8080;
export const FUNCTIONS_EMULATOR_PORT = 5001;

export function getDevAddresses(host: string): DevAddresses {
  return {
    projectId: DEV_PROJECT_ID,
    host,
    apiUrl: `http://${host}:${FUNCTIONS_EMULATOR_PORT}/${DEV_PROJECT_ID}/europe-west1/api`,
    devServerUrl: `http://${host}:5050`,
    previewUrl: `http://localhost:5173`,
  };
}

/** Returns the addresses on `DEV_HOST` or loopback, overridden by the JSON in `DEV_ADDRESSES`. */
export function readDevAddresses(environment: Record<string, string | undefined>): DevAddresses {
  return {
    ...getDevAddresses(environment.DEV_HOST ?? '127.0.0.1'),
    ...JSON.parse(environment.DEV_ADDRESSES ?? '{}'),
  };
}
