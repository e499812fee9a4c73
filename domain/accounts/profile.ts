import {object, string} from 'yup';

/** What other users can see of an account. Stored at `profiles/{userId}` by the functions. */
export interface Profile {
  userId: string;
  displayName: string;
  /** Unique and lower case. */
  handle: string;
}

export const MAX_DISPLAY_NAME_LENGTH = 60;
export const MAX_HANDLE_LENGTH = 24;

export const displayNameSchema = string()
  .transform(name => (typeof name === 'string' ? name.replace(/\s+/g, ' ').trim() : name))
  .max(MAX_DISPLAY_NAME_LENGTH, `Use at most ${MAX_DISPLAY_NAME_LENGTH} characters.`)
  .required('Enter your name.');

export const profileFieldsSchema = object({
  displayName: displayNameSchema,
  handle: string()
    .transform(handle =>
      typeof handle === 'string' ? handle.trim().replace(/^@/, '').toLowerCase() : handle,
    )
    .matches(
      new RegExp(`^[a-z0-9][a-z0-9_]{2,${MAX_HANDLE_LENGTH - 1}}$`),
      `Use 3 to ${MAX_HANDLE_LENGTH} letters (a–z), digits or underscores, starting with a letter or digit.`,
    )
    .defined(),
});

export type ProfileFields = Omit<Profile, 'userId'>;
