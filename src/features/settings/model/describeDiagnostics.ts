import {formatNumber} from '@/domain/format/measurements';
import {countPendingRecords} from '@/entities/account/model/pendingChanges';
import type {AppContainer} from '@/shared/container/appContainer';
import type {PermissionName, PermissionStatus} from '@/shared/services/coreServices';

export type DiagnosticRow = [label: string, value: string];

const PERMISSION_LABELS: [PermissionName, string][] = [
  ['location', 'Location access'],
  ['backgroundLocation', 'Location access, always'],
  ['camera', 'Camera access'],
  ['notifications', 'Notifications'],
];

const STATUS_LABELS: Record<PermissionStatus, string> = {
  granted: 'Allowed',
  requestable: 'Not allowed yet',
  blocked: 'Denied',
};

/** Returns facts for support. They hold no position, trip content or account identifier. */
export async function describeDiagnostics({
  services,
  database,
  environment,
}: AppContainer): Promise<DiagnosticRow[]> {
  const device = await services.getDeviceDetails();
  const permissionRows = await Promise.all(
    PERMISSION_LABELS.map(async ([name, label]): Promise<DiagnosticRow> => [
      label,
      STATUS_LABELS[await services.permissions.check(name)],
    ]),
  );
  const isSignedIn = database.partition.getState().userId !== null;
  const pendingCount = countPendingRecords(database.repositories);
  const storageKeys = await services.storage.getAllKeys();

  return [
    ['Wayvolt', `${device.appVersion} (${device.buildNumber})`],
    ['Phone', device.model],
    ['System', `${device.systemName} ${device.systemVersion}`],
    ['Free space', `${formatNumber(device.freeDiskByteCount / 1e9, 1)} GB`],
    ['Connection', environment.getState().isOnline ? 'Online' : 'Offline'],
    ...permissionRows,
    ['Account', isSignedIn ? 'Signed in' : 'Guest'],
    ['Trips', formatNumber(database.repositories.trips.list().length)],
    ['Changes waiting to sync', formatNumber(isSignedIn ? pendingCount : 0)],
    [
      'Unreadable items set aside',
      formatNumber(storageKeys.filter(key => key.startsWith('quarantine/')).length),
    ],
  ];
}
