import axios from 'axios';
import {readDevAddresses} from '../../dev/addresses';
import type {Station} from '../../domain/stations/station';

/**
 * Adds or replaces `stations` in the dev server's manual feed, and resolves after the real poller
 * has imported them. Returns the ids that they have in the app.
 */
export async function putStations(stations: Station[]): Promise<string[]> {
  const {devServerUrl} = readDevAddresses(process.env);
  const response = await axios.put(`${devServerUrl}/feeds/manual/stations`, stations);
  return response.data;
}
