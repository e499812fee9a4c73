import {useEffect, useRef, useState, type ChangeEvent, type ReactElement} from 'react';
import {parseGpx} from '@/domain/gpx/gpxParser';
import {filterTrack} from '@/domain/track/pointFilter';
import type {Track} from '@/domain/track/track';
import type {FakeServices} from '../../fakes/createFakeServices';
import {generateSampleRoute, SAMPLE_ROUTES, type SampleRouteName} from '../../routes/sampleRoutes';
import {continueTrackFrom, savePlaybackState} from './playbackState';

const TICK_MS = 1_000;
const SPEED_FACTORS = [0, 1, 10, 60, 600, 3600];
const ROUTE_NAMES = Object.keys(SAMPLE_ROUTES) as SampleRouteName[];

/** Plays the chosen route while a recording runs. */
export function RecordingControls({services}: {services: FakeServices}): ReactElement {
  const {device, routePlayer, trackRecorder, liveActivity, healthSource} = services;
  const [routeName, setRouteName] = useState(ROUTE_NAMES[0]);
  const [gpxTrack, setGpxTrack] = useState<Track | null>(null);
  const [speedFactor, setSpeedFactor] = useState(10);
  const [output, setOutput] = useState('');
  const isLoaded = useRef(false);

  useEffect(() => {
    isLoaded.current = false;
  }, [routeName, gpxTrack]);

  useEffect(() => {
    const timer = setInterval(async () => {
      const {content, reminderTitle} = liveActivity;
      const lockScreen =
        content && `${content.distance} · ${content.movingTime} · ${content.speed}`;
      const isRunning = await trackRecorder.isRunning();
      isLoaded.current &&= isRunning;
      if (isRunning && speedFactor > 0) {
        if (!isLoaded.current) {
          const track = gpxTrack ?? generateSampleRoute(routeName);
          routePlayer.load(continueTrackFrom(track, device.getState().position));
          isLoaded.current = true;
        }
        const isPlaying = await routePlayer.advance(speedFactor * TICK_MS);
        savePlaybackState(device);
        setOutput(
          isPlaying ? `Lock Screen: ${reminderTitle ?? lockScreen}` : 'The route has ended',
        );
      }
    }, TICK_MS);
    return () => clearInterval(timer);
  }, [device, gpxTrack, liveActivity, routeName, routePlayer, speedFactor, trackRecorder]);

  async function loadGpx({target}: ChangeEvent<HTMLInputElement>): Promise<void> {
    const file = target.files?.[0];
    try {
      setGpxTrack(
        file ? filterTrack(parseGpx(new Uint8Array(await file.arrayBuffer())).track) : null,
      );
      setOutput(file ? `Loaded ${file.name}` : '');
    } catch (error) {
      setOutput(String(error));
    }
  }

  function addWorkout(track: Track): void {
    const times = track.flat().map(point => point.t);
    const span = {startAt: times[0], endAt: times[times.length - 1]};
    healthSource.workouts?.push({activity: 'hiking', ...span, readRoutes: async () => track});
    setOutput('Added a hike to Apple Health');
  }

  return (
    <fieldset>
      <legend>Route playback</legend>
      <label>
        Route
        <select
          value={routeName}
          disabled={gpxTrack !== null}
          onChange={event => setRouteName(event.target.value as SampleRouteName)}>
          {ROUTE_NAMES.map(name => (
            <option key={name}>{name}</option>
          ))}
        </select>
      </label>
      <label>
        GPX route
        <input type="file" accept=".gpx" style={{width: 150}} onChange={loadGpx} />
      </label>
      <label>
        Playback rate
        <select value={speedFactor} onChange={event => setSpeedFactor(Number(event.target.value))}>
          {SPEED_FACTORS.map(factor => (
            <option key={factor} value={factor}>
              {factor === 0 ? 'Off' : `${factor}×`}
            </option>
          ))}
        </select>
      </label>
      {gpxTrack && <button onClick={() => addWorkout(gpxTrack)}>Add it to Apple Health</button>}
      {output && <output>{output}</output>}
    </fieldset>
  );
}
