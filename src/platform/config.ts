import Config from 'react-native-config';

/** Returns the value that the native build read from `.env`. */
export function requireSetting(name: string): string {
  const value = Config[name];
  if (!value) {
    throw new Error(`${name} is not set in .env`);
  }
  return value;
}
