import type {ConnectorType} from '../stations/station';
import type {Activity, Visibility} from '../trips/trip';

export const ACTIVITY_LABELS: Record<Activity, string> = {
  driving: 'Driving',
  cycling: 'Cycling',
  running: 'Running',
  walking: 'Walking',
  hiking: 'Hiking',
};

export const VISIBILITY_LABELS: Record<Visibility, string> = {
  private: 'Private',
  friends: 'Friends',
  public: 'Public',
};

export const CONNECTOR_TYPE_LABELS: Record<ConnectorType, string> = {
  CCS2: 'CCS2',
  Type2: 'Type 2',
  CHAdeMO: 'CHAdeMO',
  'GB/T': 'GB/T',
  Tesla: 'Tesla',
};
