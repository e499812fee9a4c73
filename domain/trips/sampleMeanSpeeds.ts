import {sampleProfile} from '../route/sampleProfile';
import type {Route} from '../track/track';

const SAMPLES_PER_MEAN = 5;

/**
 * Returns `count` mean speeds, evenly spaced by distance. Single fixes can read far above the
 * trip's `maxSpeedMps`, which is a median, so they are capped to keep the chart consistent with it.
 */
export function sampleMeanSpeeds(route: Route, maxSpeedMps: number, count: number): number[] {
  const speeds = sampleProfile(route, 'speedMps', 'distanceM', count * SAMPLES_PER_MEAN);
  return Array.from({length: speeds.length / SAMPLES_PER_MEAN}, (_, index) => {
    const window = speeds.slice(index * SAMPLES_PER_MEAN, (index + 1) * SAMPLES_PER_MEAN);
    return window.reduce((sum, speed) => sum + Math.min(speed, maxSpeedMps), 0) / SAMPLES_PER_MEAN;
  });
}
