import type {Trip} from '@/domain/trips/trip';
import type {SceneName} from '../sample/landscapeScenes';

export interface CommunityTrip {
  ownerHandle: string;
  fields: Pick<Trip, 'id' | 'title' | 'activity' | 'visibility'> & Partial<Trip>;
  startTime: string;
  /** Latitude, longitude, elevation and seconds of standing. */
  waypoints: number[][];
  photo?: {scene: SceneName; caption: string};
}

export const COMMUNITY_TRIPS: CommunityTrip[] = [
  {
    ownerHandle: 'ben',
    fields: {
      id: 'klausen',
      title: 'Klausen Pass from Altdorf',
      activity: 'cycling',
      visibility: 'public',
      notes: 'Start early: the road is empty before nine, and the last bends are in the sun.',
    },
    startTime: '2026-09-20T07:10:00+02:00',
    waypoints: [
      [46.881, 8.644, 460],
      [46.873, 8.716, 930],
      [46.864, 8.772, 1000],
      [46.868, 8.856, 1948, 900],
      [46.892, 8.917, 1370],
      [46.921, 8.999, 660],
    ],
    photo: {scene: 'glacier', caption: 'The Clariden from the top of the pass'},
  },
  {
    ownerHandle: 'ben',
    fields: {
      id: 'greifensee',
      title: 'Greifensee loop after work',
      activity: 'running',
      visibility: 'friends',
    },
    startTime: '2026-09-17T18:05:00+02:00',
    waypoints: [
      [47.366, 8.677, 440],
      [47.345, 8.697, 442],
      [47.322, 8.705, 438],
      [47.341, 8.672, 452],
      [47.372, 8.648, 440],
      [47.366, 8.676, 440],
    ],
  },
  {
    ownerHandle: 'clara',
    fields: {
      id: 'seealpsee',
      title: 'Seealpsee and the Ebenalp',
      activity: 'hiking',
      visibility: 'public',
    },
    startTime: '2026-09-15T08:30:00+02:00',
    waypoints: [
      [47.286, 9.429, 870],
      [47.269, 9.402, 1140, 1200],
      [47.277, 9.4, 1480],
      [47.284, 9.411, 1640],
    ],
    photo: {scene: 'alpineLake', caption: 'Not a ripple'},
  },
  {
    ownerHandle: 'dario',
    fields: {
      id: 'gotthard',
      title: 'Over the Gotthard to Lake Como on a single charge, with a dog',
      activity: 'driving',
      visibility: 'public',
    },
    startTime: '2026-09-11T09:00:00+02:00',
    waypoints: [
      [47.05, 8.305, 440],
      [46.88, 8.63, 460],
      [46.56, 8.565, 2100, 1500],
      [46.36, 8.97, 300],
      [46.005, 8.95, 280],
      [45.81, 9.085, 200],
    ],
  },
  {
    ownerHandle: 'elena',
    fields: {id: 'aare', title: 'Sunday along the Aare', activity: 'walking', visibility: 'public'},
    startTime: '2026-09-06T10:15:00+02:00',
    waypoints: [
      [46.948, 7.459, 510],
      [46.942, 7.445, 502],
      [46.932, 7.449, 505, 400],
      [46.93, 7.467, 512],
    ],
  },
  {
    ownerHandle: 'dario',
    fields: {
      id: 'rhine',
      title: 'Rhine Falls to Konstanz',
      activity: 'cycling',
      visibility: 'public',
    },
    startTime: '2026-08-29T09:40:00+02:00',
    waypoints: [
      [47.678, 8.615, 390],
      [47.69, 8.75, 410],
      [47.659, 8.859, 402, 1500],
      [47.667, 8.983, 400],
      [47.663, 9.175, 405],
    ],
  },
  {
    ownerHandle: 'ben',
    fields: {
      id: 'lavaux',
      title: 'Through the Lavaux vineyards',
      activity: 'walking',
      visibility: 'public',
    },
    startTime: '2026-08-22T15:00:00+02:00',
    waypoints: [
      [46.503, 6.686, 380],
      [46.494, 6.72, 490],
      [46.49, 6.748, 460, 600],
      [46.473, 6.797, 390],
    ],
  },
  {
    ownerHandle: 'dario',
    fields: {id: 'bakery', title: 'To the bakery', activity: 'walking', visibility: 'friends'},
    startTime: '2026-09-13T08:00:00+02:00',
    waypoints: [
      [47.05, 8.305, 440],
      [47.054, 8.308, 446],
    ],
  },
];
