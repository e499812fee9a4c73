import type {ReactElement} from 'react';
import {createAppContainer} from '@/shared/container/appContainer';
import type {FakeServices} from '../../fakes/createFakeServices';
import {addSampleJournal} from '../../sample/addSampleJournal';
import {AccountControls} from '../account/AccountControls';
import {PushControls} from '../push/PushControls';
import {RecordingControls} from '../recording/RecordingControls';
import {VideoControls} from '../video/VideoControls';
import {DeviceControls} from './DeviceControls';

export function DevPanel({services}: {services: FakeServices}): ReactElement {
  async function addSamples(): Promise<void> {
    await addSampleJournal(await createAppContainer(services));
    location.reload();
  }

  return (
    <>
      <DeviceControls device={services.device} />
      <RecordingControls services={services} />
      <fieldset>
        <legend>Journal</legend>
        <button onClick={addSamples}>Add sample trips</button>
      </fieldset>
      <VideoControls services={services} />
      <AccountControls services={services} />
      <PushControls services={services} />
    </>
  );
}
