import type {AsyncStorage} from '@react-native-async-storage/async-storage';

/** Keep each value far below 2 MB, the size of Android's cursor window. */
export type KeyValueStorage = Omit<AsyncStorage, 'clear'>;

/** Returns every stored key that starts with `prefix`, with its value. */
export async function readEntries(
  storage: KeyValueStorage,
  prefix: string,
): Promise<[string, string][]> {
  const keys = (await storage.getAllKeys()).filter(key => key.startsWith(prefix));
  const values = await storage.getMany(keys);
  return Object.entries(values).filter((entry): entry is [string, string] => entry[1] !== null);
}
