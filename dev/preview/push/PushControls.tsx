import {useEffect, type ReactElement} from 'react';
import {useStore} from 'zustand';
import type {PushPayload} from '@/domain/alerts/pushPayload';
import type {FakeServices} from '../../fakes/createFakeServices';

const DELIVERY_INTERVAL_MS = 3_000;

export function PushControls({services}: {services: FakeServices}): ReactElement {
  const {pushControls, device} = services;
  const {hasDistributor, notifications} = useStore(pushControls.state);

  useEffect(() => {
    const timer = setInterval(
      () => pushControls.deliverPushes().catch(console.warn),
      DELIVERY_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [pushControls]);

  function openNotification(payload: PushPayload): void {
    device.setState({isForeground: true});
    pushControls.tapNotification(payload);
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
        <button key={payload.id} type="button" onClick={() => openNotification(payload)}>
          {payload.title}: {payload.body}
        </button>
      ))}
    </fieldset>
  );
}
