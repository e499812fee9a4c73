import {useEffect, useState} from 'react';
import {useServices} from '@/shared/container/useAppContainer';
import type {Permissions} from '@/shared/services/coreServices';
import {useIsVisible} from './useIsVisible';

/** Each of these prevents recording until the user changes a system setting. */
export type LocationProblem = 'denied' | 'disabled' | 'approximate';
type AccessStatus = 'granted' | 'requestable' | LocationProblem;

export interface LocationAccess {
  isGranted: boolean;
  problem: LocationProblem | null;
  /** Prompts if the system allows it, and resolves with whether recording can start. */
  request(): Promise<boolean>;
}

/** Quick settings change location access without the app leaving the foreground. */
const POLL_INTERVAL_MS = 2_000;

async function readAccessStatus(permissions: Permissions): Promise<AccessStatus> {
  if (!(await permissions.isLocationEnabled())) {
    return 'disabled';
  }
  const status = await permissions.check('location');
  if (status !== 'granted') {
    return status === 'blocked' ? 'denied' : 'requestable';
  }
  return (await permissions.isLocationPrecise()) ? 'granted' : 'approximate';
}

export function useLocationAccess(): LocationAccess {
  const {permissions} = useServices();
  const isVisible = useIsVisible();
  const [status, setStatus] = useState<AccessStatus>('requestable');
  const [wasRefused, setWasRefused] = useState(false);

  useEffect(() => {
    if (!isVisible) {
      return undefined;
    }
    const refreshStatus = (): void => void readAccessStatus(permissions).then(setStatus);
    refreshStatus();
    const timer = setInterval(refreshStatus, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isVisible, permissions]);

  async function request(): Promise<boolean> {
    await permissions.request('location');
    const newStatus = await readAccessStatus(permissions);
    setStatus(newStatus);
    // Android reports a first refusal as requestable.
    setWasRefused(newStatus === 'requestable');
    return newStatus === 'granted';
  }

  const shownStatus = status === 'requestable' && wasRefused ? 'denied' : status;
  return {
    isGranted: shownStatus === 'granted',
    problem: shownStatus === 'granted' || shownStatus === 'requestable' ? null : shownStatus,
    request,
  };
}
