import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import type {PushPayload} from '@/domain/alerts/pushPayload';
import type {FakeServices} from '../../fakes/createFakeServices';

export function PushControls({services}: {services: FakeServices}): ReactElement {
  const {pushControls, device} = services;
  const {hasDistributor, notifications} = useStore(pushControls.state);

  function openNotification(payload: PushPayload): void {
    pushControls.state.setState({notifications: notifications.filter(other => other !== payload)});
    device.setState({isForeground: true, incomingUrl: null});
    device.setState({incomingUrl: payload.url});
  }

  return (
    <fieldset>
      <legend>Push</legend>
      <label>
        UnifiedPush distributor
        <input
          type="checkbox"
          checked={hasDistributor}
          onChange={event => pushControls.state.setState({hasDistributor: event.target.checked})}
        />
      </label>
      {notifications.map(payload => (
        <button key={payload.id} onClick={() => openNotification(payload)}>
          {payload.title}: {payload.body}
        </button>
      ))}
    </fieldset>
  );
}
