import {setEvseStatus, type OcpiFeed} from './ocpiFeed';

// Two arrivals for one departure per EVSE keep about a third of them in use.
const TRANSITIONS: Record<string, {nextStatus: string; probability: number}> = {
  AVAILABLE: {nextStatus: 'CHARGING', probability: 0.01},
  CHARGING: {nextStatus: 'AVAILABLE', probability: 0.02},
};

/** Lets a few cars arrive and leave, and keeps the battery readings current. */
export function simulateUsage(feed: OcpiFeed, time: number): void {
  for (const location of feed.locations) {
    for (const evse of location.evses) {
      const transition = TRANSITIONS[evse.status];
      if (transition && Math.random() < transition.probability) {
        setEvseStatus(location, evse, transition.nextStatus, time);
      }
    }
  }
  for (const session of feed.sessions) {
    session.last_updated = new Date(time).toISOString();
  }
}
