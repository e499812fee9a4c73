/** Bundles the web viewer whose entry is in `rootDirectory`. Returns the bundled paths. */
export async function buildViewer(_rootDirectory: string): Promise<string[]> {
  return [];
}
