import type {SharedTrip} from '../sharing/sharedTrip';

/** Browser keys are public by design; restrict each to the viewer's origin. */
export interface ViewerKeys {
  googleMapsApiKey: string;
  googleMapId: string;
  firebaseApiKey: string;
  /** The host of Firebase's sign-in popup. */
  firebaseAuthDomain: string;
}

export type ViewerContent =
  | {kind: 'linked-trip'; trip: SharedTrip; shareToken: string}
  | {kind: 'own-trips'}
  | {kind: 'not-found'}
  | {kind: 'unavailable'};

/** What the function embeds in a page for the viewer's script. */
export interface ViewerPage {
  baseUrl: string;
  keys: ViewerKeys;
  content: ViewerContent;
}

export const PAGE_DATA_ELEMENT_ID = 'page-data';
export const ROOT_ELEMENT_ID = 'root';
