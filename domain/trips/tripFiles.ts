/** Returns the directory, relative to app storage, that holds every file of a trip. */
export function getTripDirectory(tripId: string): string {
  return `trips/${tripId}`;
}

export function getPhotoPath(tripId: string, momentId: string): string {
  return `${getTripDirectory(tripId)}/${momentId}.jpg`;
}
