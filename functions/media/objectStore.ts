/** A bucket of JPEG files. A key has only URL-safe characters. */
export interface ObjectStore {
  read(key: string): Promise<Buffer | null>;
  write(key: string, bytes: Uint8Array): Promise<void>;
  /** Succeeds when the object does not exist. */
  remove(key: string): Promise<void>;
  /** Removes every object whose key starts with `prefix`, which ends in a slash. */
  removeAll(prefix: string): Promise<void>;
  /** Returns a short-lived URL that accepts a PUT of a JPEG of exactly `byteCount` bytes. */
  createUploadUrl(key: string, byteCount: number): Promise<string>;
  createDownloadUrl(key: string): Promise<string>;
}
