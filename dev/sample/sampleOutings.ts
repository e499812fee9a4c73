import {toWaypoints, type SampleTrip} from './sampleTrips';

/** The sample trips that are not part of a journey. */
export const SAMPLE_OUTINGS: SampleTrip[] = [
  {
    fields: {id: 'sample-rigi', title: 'Rigi ridge at sunrise', activity: 'hiking'},
    track: {
      startAt: Date.parse('2026-09-06T04:50:00+02:00'),
      speedMps: 1.05,
      intervalS: 15,
      curvature: 0.9,
      seed: 4,
      waypoints: toWaypoints([
        [47.032, 8.433, 440],
        [47.04, 8.455, 1130],
        [47.045, 8.466, 1430, 420],
        [47.056, 8.485, 1797, 1500],
        [47.041, 8.488, 1450],
        [47.028, 8.52, 1660],
      ]),
    },
    moments: [{kind: 'place', caption: 'Rigi Kulm', timeFraction: 0.55}],
  },
  {
    fields: {id: 'sample-lake', title: 'Around the lake', activity: 'cycling'},
    track: {
      startAt: Date.parse('2026-09-02T14:05:00+02:00'),
      speedMps: 6.9,
      intervalS: 15,
      curvature: 0.3,
      seed: 5,
      waypoints: toWaypoints([
        [47.366, 8.545, 408],
        [47.318, 8.586, 430],
        [47.272, 8.646, 465],
        [47.243, 8.724, 420],
        [47.227, 8.818, 410, 1100],
        [47.2, 8.775, 425],
        [47.226, 8.668, 490],
        [47.29, 8.562, 440],
        [47.363, 8.535, 408],
      ]),
    },
  },
  {
    fields: {id: 'sample-walensee', title: 'Evening by the Walensee', activity: 'walking'},
    track: {
      startAt: Date.parse('2026-08-23T18:45:00+02:00'),
      speedMps: 1.25,
      intervalS: 10,
      seed: 6,
      waypoints: toWaypoints([
        [47.134, 9.098, 424],
        [47.141, 9.113, 440, 300],
        [47.139, 9.131, 455],
        [47.141, 9.148, 480],
      ]),
    },
    moments: [
      {
        kind: 'photo',
        caption: 'We had the shore to ourselves',
        timeFraction: 0.35,
        picture: ['sunsetLake', 2],
      },
    ],
  },
  {
    fields: {id: 'sample-run', title: 'Tempo run along the Limmat', activity: 'running'},
    track: {
      startAt: Date.parse('2026-08-18T06:55:00+02:00'),
      speedMps: 3.3,
      intervalS: 10,
      seed: 7,
      waypoints: toWaypoints([
        [47.381, 8.539, 405],
        [47.393, 8.522, 402],
        [47.4, 8.492, 398],
        [47.391, 8.502, 401],
        [47.379, 8.533, 406],
      ]),
    },
  },
  {
    fields: {id: 'sample-rhine', title: 'Three countries before lunch', activity: 'cycling'},
    track: {
      startAt: Date.parse('2026-06-14T09:10:00+02:00'),
      speedMps: 6.1,
      intervalS: 15,
      seed: 8,
      waypoints: toWaypoints([
        [47.556, 7.59, 260],
        [47.594, 7.62, 280],
        [47.66, 7.56, 330, 600],
        [47.68, 7.49, 240],
        [47.59, 7.56, 255],
        [47.562, 7.58, 260],
      ]),
    },
  },
  {
    fields: {id: 'sample-uetliberg', title: 'Uetliberg above the fog', activity: 'hiking'},
    track: {
      startAt: Date.parse('2025-11-09T10:20:00+01:00'),
      speedMps: 1.15,
      intervalS: 15,
      seed: 9,
      waypoints: toWaypoints([
        [47.365, 8.495, 460],
        [47.35, 8.491, 870, 840],
        [47.33, 8.5, 760],
        [47.309, 8.506, 800],
      ]),
    },
  },
];
