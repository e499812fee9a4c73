import {isAxiosError} from 'axios';
import {describeApiError} from '@/shared/api/apiClient';

const UNREACHABLE_MESSAGE = "We can't reach Wayvolt. Check your connection and try again.";
const MISMATCH_MESSAGE =
  "That e-mail and password don't match. Check them, or reset your password.";

const FIREBASE_MESSAGES: Record<string, string> = {
  'auth/network-request-failed': UNREACHABLE_MESSAGE,
  'auth/timeout': UNREACHABLE_MESSAGE,
  'auth/invalid-credential': MISMATCH_MESSAGE,
  'auth/user-not-found': MISMATCH_MESSAGE,
  'auth/wrong-password': MISMATCH_MESSAGE,
  'auth/invalid-email': 'Enter an e-mail address such as name@example.com.',
  'auth/email-already-in-use':
    "We couldn't create an account with these details. Try signing in, or reset your password.",
  'auth/account-exists-with-different-credential':
    "We couldn't sign you in that way. Try a code by e-mail instead.",
  'auth/popup-blocked': 'Your browser blocked the sign-in window. Allow pop-ups and try again.',
  'auth/weak-password': 'Choose a longer password.',
  'auth/password-does-not-meet-requirements': 'Choose a stronger password.',
  'auth/too-many-requests': 'Too many tries. Wait a few minutes and try again.',
  'auth/user-disabled': 'This account has been suspended.',
};

const API_MESSAGES: Record<string, string> = {
  'rate-limited': "That's too many requests for now. Try again in an hour, or use another way.",
  'code-incorrect': "That code isn't right. Check the latest message and try again.",
  'code-expired': 'That code no longer works. Ask for a new one.',
  'code-not-sent': "We couldn't send the code. Try again in a moment.",
  'phone-unavailable': "Codes by text message aren't available. Use your e-mail instead.",
  'passkey-rejected': "That passkey didn't work. Try again, or sign in another way.",
};

export function describeSignInError(error: unknown): string {
  if (isAxiosError(error)) {
    return describeApiError(error, API_MESSAGES);
  }
  const code = (error as {code?: string} | null)?.code ?? '';
  return FIREBASE_MESSAGES[code] ?? "We couldn't sign you in. Try again, or use another way.";
}
