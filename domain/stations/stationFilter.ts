import {array, boolean, number, object, string, type ObjectSchema} from 'yup';
import {getCountryName} from '../format/countries';
import {CONNECTOR_TYPE_LABELS} from '../format/labels';
import {formatMoney} from '../format/measurements';
import {CONNECTOR_TYPES, type Connector, type ConnectorType, type Station} from './station';

export interface PriceLimit {
  pricePerKwh: number;
  currency: string;
}

/** An absent field or an empty list restricts nothing. */
export interface StationFilter {
  countries?: string[];
  /** Names rather than ids, because several brands can share one operator id. */
  operatorNames?: string[];
  connectorTypes?: ConnectorType[];
  /** The types that fit the chosen vehicle. A connector must be in both lists. */
  vehicleConnectorTypes?: ConnectorType[];
  minPowerKw?: number;
  maxPrice?: PriceLimit;
  isAvailableOnly?: boolean;
}

const connectorTypesSchema = array(string().oneOf(CONNECTOR_TYPES).required());

export const stationFilterSchema: ObjectSchema<StationFilter> = object({
  countries: array(string().required()),
  operatorNames: array(string().required()),
  connectorTypes: connectorTypesSchema,
  vehicleConnectorTypes: connectorTypesSchema,
  minPowerKw: number().positive(),
  maxPrice: object({pricePerKwh: number().min(0).required(), currency: string().required()})
    .optional()
    .default(undefined),
  isAvailableOnly: boolean(),
});

function isAllowed<T>(allowedValues: readonly T[] | undefined, value: T): boolean {
  return !allowedValues?.length || allowedValues.includes(value);
}

function isWithinPrice({tariff}: Connector, limit: PriceLimit): boolean {
  // Prices are compared as they are shown, in whole cents.
  return (
    tariff?.currency === limit.currency &&
    tariff.pricePerKwh !== null &&
    Math.round(tariff.pricePerKwh * 100) <= Math.round(limit.pricePerKwh * 100)
  );
}

function matchesConnector(connector: Connector, filter: StationFilter): boolean {
  return (
    (!filter.isAvailableOnly || connector.status === 'available') &&
    (filter.minPowerKw === undefined || (connector.powerKw ?? 0) >= filter.minPowerKw) &&
    isAllowed(filter.connectorTypes, connector.type) &&
    isAllowed(filter.vehicleConnectorTypes, connector.type) &&
    (filter.maxPrice === undefined || isWithinPrice(connector, filter.maxPrice))
  );
}

/** Type, power, price and availability must all match on one connector. */
export function matchesFilter(station: Station, filter: StationFilter): boolean {
  return (
    isAllowed(filter.countries, station.country) &&
    isAllowed(filter.operatorNames, station.operatorName) &&
    station.connectors.some(connector => matchesConnector(connector, filter))
  );
}

/** Returns the filter for stations whose status is stale, so that they stay visible. */
export function suspendAvailability(filter: StationFilter): StationFilter {
  return {...filter, isAvailableOnly: false};
}

/** Returns the connectors that a pin counts: those that match, whether free or not. */
export function selectConnectors(station: Station, filter: StationFilter): Connector[] {
  const staticFilter = suspendAvailability(filter);
  return station.connectors.filter(connector => matchesConnector(connector, staticFilter));
}

/** Returns a label for each active restriction; none when `filter` restricts nothing. */
export function listFilterLabels(filter: StationFilter): string[] {
  const {minPowerKw, maxPrice} = filter;
  return [
    filter.isAvailableOnly ? 'Available only' : '',
    filter.vehicleConnectorTypes?.length ? 'Fits my car' : '',
    filter.connectorTypes?.map(type => CONNECTOR_TYPE_LABELS[type]).join(' or '),
    minPowerKw ? `${minPowerKw}+ kW` : '',
    maxPrice ? `Up to ${formatMoney(maxPrice.pricePerKwh, maxPrice.currency)}/kWh` : '',
    filter.countries?.map(getCountryName).join(' or '),
    filter.operatorNames?.join(' or '),
  ].filter((label): label is string => Boolean(label));
}
