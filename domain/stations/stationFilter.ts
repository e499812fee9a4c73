import {array, boolean, number, object, string, type ObjectSchema} from 'yup';
import {getCountryName} from '../format/countries';
import {CONNECTOR_TYPE_LABELS} from '../format/labels';
import {
  CONNECTOR_TYPES,
  type Connector,
  type ConnectorType,
  type Station,
  type Tariff,
} from './station';
import {formatPricePerKwh, roundPrice} from './tariffs';
import type {ConnectorKind} from './tile';

export interface PriceLimit {
  pricePerKwh: number;
  currency: string;
}

/** An absent field or an empty list restricts nothing. */
export interface StationFilter {
  countries?: string[];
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

function isWithinPrice(tariff: Tariff | null, limit: PriceLimit): boolean {
  return (
    tariff?.currency === limit.currency &&
    tariff.pricePerKwh !== null &&
    roundPrice(tariff.pricePerKwh) <= limit.pricePerKwh
  );
}

/** Feeds spell one operator in several cases, such as Opcharge and OPCHARGE. */
export function getOperatorKey(operatorName: string): string {
  return operatorName.toLowerCase();
}

export function matchesCountry(country: string, filter: StationFilter): boolean {
  return isAllowed(filter.countries, country);
}

export function matchesOperator(operatorName: string, filter: StationFilter): boolean {
  return isAllowed(filter.operatorNames?.map(getOperatorKey), getOperatorKey(operatorName));
}

/** Returns false when `matchesConnectorKind` accepts every connector. */
export function restrictsConnectorKind(filter: StationFilter): boolean {
  const {minPowerKw, connectorTypes, vehicleConnectorTypes, maxPrice} = filter;
  return Boolean(minPowerKw || connectorTypes?.length || vehicleConnectorTypes?.length || maxPrice);
}

/** Checks the type, power and price of a connector, but not its availability. */
export function matchesConnectorKind(kind: ConnectorKind, filter: StationFilter): boolean {
  return (
    (filter.minPowerKw === undefined || (kind.powerKw ?? 0) >= filter.minPowerKw) &&
    isAllowed(filter.connectorTypes, kind.type) &&
    isAllowed(filter.vehicleConnectorTypes, kind.type) &&
    (filter.maxPrice === undefined || isWithinPrice(kind.tariff, filter.maxPrice))
  );
}

/** Type, power, price and availability must all match on one connector. */
export function matchesFilter(station: Station, filter: StationFilter): boolean {
  return (
    matchesCountry(station.country, filter) &&
    matchesOperator(station.operatorName, filter) &&
    station.connectors.some(
      connector =>
        (!filter.isAvailableOnly || connector.status === 'available') &&
        matchesConnectorKind(connector, filter),
    )
  );
}

/** Returns the filter for stations whose status is stale, so that they stay visible. */
export function suspendAvailability(filter: StationFilter): StationFilter {
  return {...filter, isAvailableOnly: false};
}

/** Returns the connectors that a pin counts: those that match, whether free or not. */
export function selectConnectors(station: Station, filter: StationFilter): Connector[] {
  return station.connectors.filter(connector => matchesConnectorKind(connector, filter));
}

/** Returns a label for each active restriction; none when `filter` restricts nothing. */
export function listFilterLabels(filter: StationFilter): string[] {
  const {minPowerKw, maxPrice} = filter;
  return [
    filter.isAvailableOnly ? 'Available only' : '',
    filter.vehicleConnectorTypes?.length ? 'Fits my car' : '',
    filter.connectorTypes?.map(type => CONNECTOR_TYPE_LABELS[type]).join(' or '),
    minPowerKw ? `${minPowerKw}+ kW` : '',
    maxPrice ? `Up to ${formatPricePerKwh(maxPrice.pricePerKwh, maxPrice.currency)}` : '',
    filter.countries?.map(getCountryName).join(' or '),
    filter.operatorNames?.join(' or '),
  ].filter((label): label is string => Boolean(label));
}
