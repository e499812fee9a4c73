/** The Auth emulator accepts a token's claims as plain JSON. */
export function createFakeIdToken(email: string): string {
  return JSON.stringify({sub: email, email, email_verified: true});
}
