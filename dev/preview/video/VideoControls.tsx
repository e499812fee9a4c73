import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import type {FakeServices} from '../../fakes/createFakeServices';

export function VideoControls({services}: {services: FakeServices}): ReactElement {
  const {isLibraryAllowed, savedVideoUris} = useStore(services.videoState);
  const latestUri = savedVideoUris.at(-1);
  return (
    <fieldset>
      <legend>Videos</legend>
      <label>
        Saving to the library is allowed
        <input
          type="checkbox"
          checked={isLibraryAllowed}
          onChange={event => services.videoState.setState({isLibraryAllowed: event.target.checked})}
        />
      </label>
      {latestUri && (
        <a href={latestUri} download="wayvolt.mp4">
          Download the saved video
        </a>
      )}
    </fieldset>
  );
}
