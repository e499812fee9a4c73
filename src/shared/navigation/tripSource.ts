/** Identifies a trip to display: the user's own, another user's, or one behind a share link. */
export type TripSource =
  | {kind: 'own'; tripId: string}
  | {kind: 'shared'; ownerId: string; tripId: string}
  | {kind: 'link'; shareToken: string};
