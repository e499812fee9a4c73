import {object, string, type ObjectSchema} from 'yup';
import {CONNECTOR_TYPES, type ConnectorType} from '../stations/station';
import {documentIdSchema} from '../stations/stationRequests';

export const ALERT_COLLECTION = 'alerts';

export type AlertState = 'active' | 'fired' | 'cancelled';

export interface AlertRequest {
  stationId: string;
  connectorType: ConnectorType;
}

/** The document `users/{userId}/alerts/{id}`. Times are epoch milliseconds. */
export interface ConnectorAlert extends AlertRequest {
  id: string;
  userId: string;
  /** A copy, so that the list needs no station and outlasts a removed one. */
  stationName: string;
  state: AlertState;
  createdAt: number;
  /** When the alert fired or was cancelled. */
  endedAt: number | null;
}

export interface AlertCreation {
  alert: ConnectorAlert;
  isAvailableNow: boolean;
}

export const alertRequestSchema: ObjectSchema<AlertRequest> = object({
  stationId: documentIdSchema,
  connectorType: string().oneOf(CONNECTOR_TYPES).required(),
}).required();

/** Validates the id of an alert or an area subscription in a request path. */
export const recordIdSchema = string().label('id').uuid().required();
