/** What other users can see of an account. Stored at `profiles/{userId}` by the functions. */
export interface Profile {
  userId: string;
  displayName: string;
  /** Unique and lower case. */
  handle: string;
}
