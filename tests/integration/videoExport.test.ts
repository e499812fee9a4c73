import {computeVisibleBounds, type Camera} from '@/domain/geo/mercator';
import {FRAME, SNAPSHOT_VIEW_SIZE} from '@/domain/video/videoFormat';
import {captureMapImages} from '@/features/video/model/captureMapImages';
import {exportVideo} from '@/features/video/model/exportVideo';
import {createPhotoStore} from '@/features/video/model/photoStore';
import {drawFrame} from '@/features/video/render/drawFrame';
import type {Composition} from '@/features/video/render/frameContext';
import {decodeImage} from '@/shared/graphics/images';
import {createSolidJpeg} from '../support/createSolidJpeg';
import {createFakePhone} from '../support/fakePhone';
import {loadNodeGraphics} from '../support/loadNodeGraphics';
import {buildStoryboardFor, buildView} from '../support/playbackBuilders';

const storyboard = buildStoryboardFor(buildView());

const GREY = [200, 200, 200];

function createJpegUri(options?: Parameters<typeof createSolidJpeg>[1]): string {
  return `data:image/jpeg;base64,${createSolidJpeg(GREY, options)}`;
}

describe('exportVideo', () => {
  // Two frames: drawing a whole video without a GPU takes minutes.
  const composition: Composition = {
    storyboard: {...storyboard, timeline: {...storyboard.timeline, durationS: 2 / 30}},
    mapStyle: 'dark',
    mapImages: [],
    mapAttribution: '',
    getPhoto: () => undefined,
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

async function createStore() {
  const {services} = await createFakePhone();
  return createPhotoStore(await loadNodeGraphics(), services.files);
}

describe('the photo store', () => {
  test('reduces a photo to 1,024 px', async () => {
    const store = await createStore();
    const uri = createJpegUri({width: 1280, height: 80});
    await store.retain([uri]);
    expect([store.get(uri)?.width(), store.get(uri)?.height()]).toEqual([1024, 64]);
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
  async function capture(takeJpeg: () => Promise<string>) {
    let camera: Camera;
    return captureMapImages({
      ...storyboard,
      graphics: await loadNodeGraphics(),
      signal: new AbortController().signal,
      map: {
        moveCamera: target => void (camera = target),
        // A map that settles one zoom level wider than it was asked to.
        takeSnapshot: async () => ({
          jpegBase64: await takeJpeg(),
          bounds: computeVisibleBounds({...camera, zoom: camera.zoom - 1}, SNAPSHOT_VIEW_SIZE),
        }),
      },
    });
  }

  test('positions each snapshot by the bounds that the map reports', async () => {
    const [overview] = await capture(async () => createSolidJpeg(GREY, {edgeWidth: 160}));
    expect([overview.area.x, overview.area.width].map(Math.round)).toEqual([-540, 2160]);
  });

  test('returns none when a snapshot is blank', async () => {
    expect(await capture(async () => createSolidJpeg(GREY))).toEqual([]);
  });

  test('returns none when a snapshot fails', async () => {
    expect(await capture(() => Promise.reject(new Error('No tiles')))).toEqual([]);
  });
});

test.each([0, 7, 14.9])("the bottom of the map's snapshot is uncovered at %d s", async timeS => {
  const graphics = await loadNodeGraphics();
  const jpegBase64 = createSolidJpeg(GREY, {width: 108, height: 192, edgeWidth: 28});
  const mapImage = {image: decodeImage(graphics, jpegBase64), area: FRAME};
  const mapImages = [
    mapImage,
    ...storyboard.camera.sections.map(({area}) => ({...mapImage, area})),
  ];
  const surface = graphics.skia.Surface.Make(108, 192)!;
  const canvas = surface.getCanvas();
  canvas.scale(0.1, 0.1);

  drawFrame(
    {...graphics, canvas},
    {storyboard, mapStyle: 'dark', mapImages, mapAttribution: '', getPhoto: () => undefined},
    timeS,
  );

  const pixels = surface.makeImageSnapshot().readPixels()!;
  const getRed = (x: number, y: number) => pixels[(y * 108 + x) * 4];
  expect([getRed(4, 186), getRed(104, 186)]).toEqual([200, 0]);
});
