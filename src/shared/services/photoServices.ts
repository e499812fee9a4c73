/** Every URI here names a temporary file. */
export interface Photos {
  /** Resolves with the originals, metadata included; with none when the user cancels. */
  pickFromLibrary(): Promise<string[]>;
  /** Needs the `camera` permission. Resolves with no URI when the user cancels. */
  takeWithCamera(): Promise<string[]>;
  /** Returns the first `byteCount` bytes, or the whole file when it is shorter. */
  readHeader(uri: string, byteCount: number): Promise<Uint8Array>;
  /** Returns an upright JPEG without EXIF, at most `maxSidePx` a side. Rejects a non-image. */
  convertToJpeg(uri: string, maxSidePx: number): Promise<string>;
  discard(uri: string): Promise<void>;
}

export interface PhotoServices {
  photos: Photos;
}
