import {computeVisibleBounds, type Camera} from '@/domain/geo/mercator';
import {SNAPSHOT_VIEW_SIZE} from '@/domain/video/videoFormat';
import {captureMapImages} from '@/features/video/model/captureMapImages';
import {exportVideo} from '@/features/video/model/exportVideo';
import {createImageStore} from '@/features/video/model/imageStore';
import type {Composition} from '@/features/video/render/frameContext';
import {createSolidJpeg} from '../support/createSolidJpeg';
import {createFakePhone} from '../support/fakePhone';
import {loadNodeGraphics} from '../support/loadNodeGraphics';
import {buildStoryboardFor, buildView} from '../support/playbackBuilders';

const storyboard = buildStoryboardFor(buildView());

function createJpegUri(options?: Parameters<typeof createSolidJpeg>[1]): string {
  return `data:image/jpeg;base64,${createSolidJpeg([200, 200, 200], options)}`;
}

describe('exportVideo', () => {
  // Two frames: drawing a whole video without a GPU takes minutes.
  const composition: Composition = {
    storyboard: {...storyboard, timeline: {...storyboard.timeline, durationS: 2 / 30}},
    mapStyle: 'dark',
    mapImages: [],
    mapAttribution: '',
    getImage: () => undefined,
  };

  async function prepareExport() {
    const {services, device} = await createFakePhone();
    const graphics = await loadNodeGraphics();
    const controller = new AbortController();
    const runExport = async (onProgress: (fraction: number) => void = () => {}) => ({
      outcome: await exportVideo({
        services,
        graphics,
        composition,
        signal: controller.signal,
        onProgress,
      }),
      paths: services.files.listPaths(),
      pendingFrameCount: services.videoState.getState().pendingFrameCount,
    });
    return {services, device, controller, runExport};
  }

  test('appends JPEG frames 1/30 s apart and writes the file', async () => {
    const {services, runExport} = await prepareExport();
    const appendFrame = jest.spyOn(services.videoEncoder, 'appendFrame');

    expect(await runExport()).toMatchObject({outcome: 'finished', paths: ['videos/wayvolt.mp4']});
    expect(
      appendFrame.mock.calls.map(([jpeg, timestampUs]) => [jpeg.slice(0, 4), timestampUs]),
    ).toEqual([
      ['/9j/', 0],
      ['/9j/', 33_333],
    ]);
  });

  test('leaves nothing behind after an abort', async () => {
    const {controller, runExport} = await prepareExport();
    expect(await runExport(() => controller.abort())).toEqual({
      outcome: 'aborted',
      paths: [],
      pendingFrameCount: null,
    });
  });

  test('does not start the encoder on a full disk', async () => {
    const {services, device, runExport} = await prepareExport();
    const start = jest.spyOn(services.videoEncoder, 'start');
    device.setState({isStorageFull: true});

    expect((await runExport()).outcome).toBe('diskFull');
    expect(start).not.toHaveBeenCalled();
  });

  test('leaves nothing behind when the disk fills up on the way', async () => {
    const {device, runExport} = await prepareExport();
    expect(await runExport(() => device.setState({isStorageFull: true}))).toEqual({
      outcome: 'diskFull',
      paths: [],
      pendingFrameCount: null,
    });
  });

  test('leaves nothing behind when the encoder fails', async () => {
    const {services, runExport} = await prepareExport();
    jest.spyOn(services.videoEncoder, 'finish').mockRejectedValue(new Error('Codec error'));
    expect(await runExport()).toEqual({outcome: 'failed', paths: [], pendingFrameCount: null});
  });
});

async function createStore(maxSide?: number) {
  const {services} = await createFakePhone();
  return createImageStore(await loadNodeGraphics(), services.files, maxSide);
}

describe('the image store', () => {
  test('reduces a photo to maxSide', async () => {
    const store = await createStore(160);
    const uri = createJpegUri();
    await store.retain([uri]);
    expect([store.get(uri)?.width(), store.get(uri)?.height()]).toEqual([160, 120]);
  });

  test('reports a missing and a corrupt file and loads the rest', async () => {
    const store = await createStore();
    const corruptUri = 'data:image/jpeg;base64,AAAA';
    expect(await store.retain(['data:,', corruptUri, createJpegUri()])).toEqual([
      'data:,',
      corruptUri,
    ]);
  });

  test('frees a photo that is no longer retained', async () => {
    const store = await createStore();
    const uri = createJpegUri();
    await store.retain([uri]);
    const dispose = jest.spyOn(store.get(uri)!, 'dispose');

    await store.retain([]);

    expect([store.get(uri), dispose.mock.calls.length]).toEqual([undefined, 1]);
  });
});

describe('captureMapImages', () => {
  async function capture(takeUri: () => Promise<string>) {
    let camera: Camera;
    return captureMapImages({
      ...storyboard,
      graphics: await loadNodeGraphics(),
      store: await createStore(),
      signal: new AbortController().signal,
      map: {
        moveCamera: target => void (camera = target),
        // A map that settles one zoom level wider than it was asked to.
        takeSnapshot: async () => ({
          uri: await takeUri(),
          bounds: computeVisibleBounds({...camera, zoom: camera.zoom - 1}, SNAPSHOT_VIEW_SIZE),
        }),
      },
    });
  }

  test('positions each snapshot by the bounds that the map reports', async () => {
    const [overview] = await capture(async () => createJpegUri({edgeWidth: 160}));
    expect([overview.area.x, overview.area.width].map(Math.round)).toEqual([-540, 2160]);
  });

  test('returns none when a snapshot is blank', async () => {
    expect(await capture(async () => createJpegUri())).toEqual([]);
  });

  test('returns none when a snapshot fails', async () => {
    expect(await capture(() => Promise.reject(new Error('No tiles')))).toEqual([]);
  });
});
