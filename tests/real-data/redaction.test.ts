import {readdirSync, readFileSync} from 'node:fs';
import ExifReader from 'exifreader';
import {decode} from 'jpeg-js';
import {extractUsableTrack} from '@/domain/gpx/extractUsableTrack';
import {parseGpx} from '@/domain/gpx/gpxParser';
import type {SharedTrip} from '@/domain/sharing/sharedTrip';
import {filterTrack} from '@/domain/track/pointFilter';
import {decodePreviewRoute} from '@/domain/track/previewRoute';
import {storeTrip} from '../../dev/seed/storeTrip';
import {stripJpegMetadata} from '../../functions/sharing/stripJpegMetadata';
import {extractPositions, findLeaks} from '../support/hiddenEnds';
import {getRealDataPath} from '../support/realData';
import {createMember, type Member} from '../support/sharingUsers';
import {startTestBackend, type TestBackend} from '../support/testBackend';

const trackNames = readdirSync(getRealDataPath('tracks')).filter(name => name.endsWith('.gpx'));
const expectations = JSON.parse(readFileSync(getRealDataPath('tracks/expected.json'), 'utf8'));

let backend: TestBackend;
let owner: Member;
beforeAll(async () => {
  backend = await startTestBackend();
  owner = await createMember(backend);
});
afterAll(() => backend.stop());

test.each(trackNames)(
  'a guest gets a route of %s, with no coordinate in a hidden zone',
  async name => {
    const track = extractUsableTrack(parseGpx(readFileSync(getRealDataPath(`tracks/${name}`))));
    const activity = expectations[name]?.activity ?? 'cycling';
    const fields = {id: name, title: name, activity, visibility: 'public'} as const;
    await storeTrip(backend.dependencies, owner.userId, track, fields);

    const trip = await backend.guest.get<SharedTrip>(`/trips/${owner.userId}/${name}`);
    const list = await backend.guest.post('/cards/lookup', {
      trips: [{ownerId: owner.userId, tripId: name}],
    });

    const positions = [
      ...extractPositions(JSON.stringify([trip.data, list.data])),
      ...decodePreviewRoute(list.data.cards[0].previewRoute).flat(),
    ];
    expect(trip.data.view.route.segments).not.toEqual([]);
    expect(findLeaks(positions, [filterTrack(track)])).toEqual([]);
  },
);

test.each(['big_sur_gps_offset.jpg', 'rome_gps_no_offset.jpg'])(
  '%s loses its metadata and keeps its pixels',
  name => {
    const original = readFileSync(getRealDataPath(`photos/${name}`));

    const stripped = stripJpegMetadata(original)!;

    const {exif, gps, xmp} = ExifReader.load(stripped, {expanded: true});
    expect([exif, gps, xmp]).toEqual([undefined, undefined, undefined]);
    expect(decode(stripped).data.equals(decode(original).data)).toBe(true);
  },
);
