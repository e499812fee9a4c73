import {countAvailability, type Availability} from '../stations/availability';
import {getMaxPowerKw} from '../stations/connectorGroups';
import {CONNECTOR_TYPES, type ConnectorType, type Station} from '../stations/station';

export interface ConnectorChoice {
  type: ConnectorType;
  maxPowerKw: number | null;
  availability: Availability;
}

export function listConnectorChoices(station: Station): ConnectorChoice[] {
  return CONNECTOR_TYPES.flatMap(type => {
    const connectors = station.connectors.filter(connector => connector.type === type);
    return connectors.length === 0
      ? []
      : {type, maxPowerKw: getMaxPowerKw(connectors), availability: countAvailability(connectors)};
  });
}

/** Returns the choice to preselect: the vehicle's type, else one with nothing free, else the first. */
export function suggestChoice(
  choices: ConnectorChoice[],
  vehicleType: ConnectorType | undefined,
): ConnectorChoice {
  return (
    choices.find(({type}) => type === vehicleType) ??
    choices.find(({availability}) => availability.availableCount === 0) ??
    choices[0]
  );
}
