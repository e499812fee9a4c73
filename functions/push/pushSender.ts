import type {PushPayload} from '../../domain/alerts/pushPayload';

export const SEND_TIMEOUT_MS = 10_000;
/** A phone that stays unreachable for longer would learn of a connector that is taken again. */
export const PUSH_LIFETIME_S = 3_600;

/** `gone` means that the push server no longer knows the token. */
export type SendOutcome = 'sent' | 'gone';

export interface PushSender<Token = string> {
  /** Rejects on a failure that a later attempt may overcome. */
  send(token: Token, payload: PushPayload): Promise<SendOutcome>;
}
