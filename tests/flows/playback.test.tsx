import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import type {Services} from '@/shared/services/services';
import {createSolidJpeg} from '../support/createSolidJpeg';
import {loadNodeGraphics} from '../support/loadNodeGraphics';
import {generateWalk, saveTripWithPhotos, type TripPhoto} from '../support/playbackTrips';
import {pressByRole, renderApp} from '../support/renderApp';

// With reduced motion nothing plays by itself. An endless animation would keep `act` from settling.
jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated'),
  __esModule: true,
  useReducedMotion: () => true,
}));

const PHOTO = {
  caption: 'The bridge',
  jpegBase64: createSolidJpeg([90, 140, 200]),
  timeFraction: 0.5,
};

/** Opens the Trip detail of a walk, offline, so that the video needs no map. */
async function openWalk({lengthM = 3000, photos = [] as TripPhoto[]} = {}) {
  const phone = await renderApp({
    device: {isOnline: false},
    async prepare(container) {
      container.services.loadGraphics = loadNodeGraphics;
      await saveTripWithPhotos(container, generateWalk(lengthM), {title: 'Morning walk'}, photos);
    },
  });
  await pressByRole('tab', 'Journal');
  await pressByRole('button', /^Morning walk/);
  return phone;
}

/** Starts an export that waits in its first frame, and returns the function that lets it go on. */
async function startStalledExport({videoEncoder}: Services) {
  let resume = () => {};
  const appendFrame = jest
    .spyOn(videoEncoder, 'appendFrame')
    .mockImplementation(() => new Promise(resolve => (resume = resolve)));
  await pressByRole('button', 'Make a video');
  await screen.findByRole('button', {name: /^Create video/, disabled: false});
  await pressByRole('button', /^Create video/);
  await waitFor(() => expect(appendFrame).toHaveBeenCalled());
  return () => act(async () => resume());
}

test('a screen reader can step through a replay', async () => {
  await openWalk();
  await pressByRole('button', 'Replay');
  const timeline = await screen.findByRole('slider', {name: 'Timeline'});

  for (const actionName of ['decrement', 'increment', 'increment']) {
    fireEvent(timeline, 'accessibilityAction', {nativeEvent: {actionName}});
  }

  expect(screen.getByLabelText('Time 10:04')).toBeOnTheScreen();
});

test('a short trip gets a video only after its ends are shown', async () => {
  await openWalk({lengthM: 700});
  await pressByRole('button', 'Make a video');
  expect(await screen.findByText('No route left to show')).toBeOnTheScreen();

  await pressByRole('switch', 'Hide start and finish');

  expect(await screen.findByRole('button', {name: 'Create video · 15 s'})).toBeOnTheScreen();
});

test('missing and corrupt photos are reported, and the others are used', async () => {
  await openWalk({photos: [PHOTO, {...PHOTO, jpegBase64: null}, {...PHOTO, jpegBase64: 'AAAA'}]});
  await pressByRole('button', 'Make a video');

  expect(await screen.findByText("2 photos aren't available")).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Create video · 19 s'})).toBeOnTheScreen();
});

test('a map without tiles gives way to the plain background, with a notice', async () => {
  const {device} = await openWalk();
  await pressByRole('button', 'Make a video');
  expect(
    await screen.findByText('The video uses a plain background instead of a map.'),
  ).toBeOnTheScreen();

  await act(async () => device.setState({isOnline: true}));
  for (const surface of screen.getAllByTestId('map-surface', {includeHiddenElements: true})) {
    fireEvent(surface, 'layout', {nativeEvent: {layout: {width: 432, height: 768}}});
  }

  expect(await screen.findByText("The map didn't load")).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: /^Create video/})).toBeEnabled();
});

test('Cancel returns to the options and discards the encoded frames', async () => {
  const {services} = await openWalk();
  const resume = await startStalledExport(services);

  await pressByRole('button', 'Cancel');
  await resume();

  expect(await screen.findByRole('button', {name: /^Create video/})).toBeEnabled();
  expect(services.videoState.getState().pendingFrameCount).toBeNull();
});

test('going to the background stops the export and says so', async () => {
  const {services, device} = await openWalk();
  const resume = await startStalledExport(services);

  await act(async () => device.setState({isForeground: false}));
  await resume();

  expect(await screen.findByText('The video was interrupted')).toBeOnTheScreen();
  expect(services.files.listPaths()).toEqual([]);
});

test('a thirteenth moment is refused with the limit', async () => {
  const photos = Array.from({length: 13}, (_, index) => ({...PHOTO, caption: `View ${index}`}));
  await openWalk({photos});
  await pressByRole('button', 'Make a video');
  await screen.findByText('6 of 13 · Up to 12');

  for (const tile of screen.getAllByRole('checkbox', {name: /^Photo/, checked: false})) {
    await act(async () => fireEvent.press(tile));
  }

  expect(screen.getByText('A video has room for 12 moments. Remove one first.')).toBeOnTheScreen();
  expect(screen.getByText('12 of 13 · Up to 12')).toBeOnTheScreen();
});
