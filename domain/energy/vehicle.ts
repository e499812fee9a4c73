import {number, object, string, type ObjectSchema} from 'yup';
import {MAX_TITLE_LENGTH} from '../limits';
import {CONNECTOR_TYPES, type ConnectorType} from '../stations/station';

export interface Vehicle {
  id: string;
  name: string;
  batteryKwh: number;
  connectorType: ConnectorType;
}

export const vehicleSchema: ObjectSchema<Vehicle> = object({
  id: string().required(),
  name: string().max(MAX_TITLE_LENGTH).required(),
  batteryKwh: number().positive().required(),
  connectorType: string().oneOf(CONNECTOR_TYPES).required(),
});

/** Returns the connector types that charge a vehicle whose inlet is `connectorType`. */
export function getCompatibleConnectorTypes(connectorType: ConnectorType): ConnectorType[] {
  return connectorType === 'CCS2' ? ['CCS2', 'Type2'] : [connectorType];
}
