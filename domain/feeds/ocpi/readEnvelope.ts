import {z} from 'zod';
import {defineOptionalField, numberField, textField} from './fields';

const envelopeSchema = z.object({
  status_code: numberField,
  status_message: defineOptionalField(textField),
  data: z.unknown().optional(),
});

/**
 * Returns the `data` of an OCPI response from `source`, or null when `body` is not an envelope.
 * Servers omit `data`, or send null, for an empty list. Throws for a status other than 1xxx.
 */
export function readEnvelope(body: unknown, source: string): unknown {
  const envelope = envelopeSchema.safeParse(body).data;
  if (!envelope) {
    return null;
  }
  const {status_code: code, status_message: message, data} = envelope;
  if (Math.floor(code / 1000) !== 1) {
    throw new Error(`${source} has OCPI status ${code} ${message ?? ''}`.trim());
  }
  return data ?? [];
}
