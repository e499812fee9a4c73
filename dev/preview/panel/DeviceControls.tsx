import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import type {Device} from '../../fakes/core/deviceState';

const SWITCHES = [
  ['isOnline', 'Online'],
  ['isWifi', 'On Wi-Fi'],
  ['isForeground', 'App in the foreground'],
  ['isLocationEnabled', 'Location services'],
  ['isLocationPrecise', 'Precise location'],
  ['isStorageFull', 'Storage full'],
] as const;

const PERMISSIONS = [
  ['location', 'Location'],
  ['backgroundLocation', 'Location, always'],
  ['camera', 'Camera'],
  ['notifications', 'Notifications'],
] as const;

export function DeviceControls({device}: {device: Device}): ReactElement {
  const state = useStore(device);
  return (
    <fieldset>
      <legend>Phone</legend>
      {SWITCHES.map(([name, label]) => (
        <label key={name}>
          {label}
          <input
            type="checkbox"
            checked={state[name]}
            onChange={event => device.setState({[name]: event.target.checked})}
          />
        </label>
      ))}
      {PERMISSIONS.map(([name, label]) => (
        <label key={name}>
          {label}
          <select
            value={state.permissions[name]}
            onChange={event =>
              device.setState({permissions: {...state.permissions, [name]: event.target.value}})
            }>
            <option value="granted">Granted</option>
            <option value="requestable">Not asked</option>
            <option value="blocked">Denied</option>
          </select>
        </label>
      ))}
      {state.openedUrls.length > 0 && <output>Opened {state.openedUrls.at(-1)}</output>}
      {state.clipboardText && <output>Copied {state.clipboardText}</output>}
    </fieldset>
  );
}
