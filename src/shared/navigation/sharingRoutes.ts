export type SharingRoutes = {
  Friends: undefined;
  SharedTrip: {ownerId: string; tripId: string};
  LinkedTrip: {shareToken: string};
  SharingPreview: {tripId: string};
  SharePhotos: {tripId: string};
};
