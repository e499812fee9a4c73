rules_version = '2';

// Deny by default: whatever is not matched here belongs to the functions alone.
// The field lists mirror the schemas in domain/, and tests/rules compares them.
service cloud.firestore {
  match /databases/{database}/documents {
    function isOwner(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    // A StoredRecord with only the listed fields, or a tombstone. A tombstone is final.
    function isRecordWrite(recordId, fieldNames) {
      let record = request.resource.data;
      let envelopeKeys = ['id', 'schemaVersion', 'isDeleted', 'fields', 'clocks', 'syncedAt'];
      let expectedNames = record.isDeleted ? [] : fieldNames;
      return record.keys().toSet() == envelopeKeys.toSet()
        && record.id == recordId
        && record.schemaVersion == 1
        && record.isDeleted is bool
        && record.syncedAt == request.time
        && record.fields.keys().toSet() == expectedNames.toSet()
        && record.clocks.keys().toSet() == expectedNames.toSet()
        && (resource == null || !resource.data.isDeleted || record.isDeleted);
    }

    function isText(value, maxLength) {
      return value is string && value.size() <= maxLength;
    }

    // Other users see these values through the functions.
    function hasValidTripValues(trip) {
      return isText(trip.title, 120)
        && isText(trip.notes, 5000)
        && trip.activity in ['driving', 'cycling', 'running', 'walking', 'hiking']
        && trip.visibility in ['private', 'friends', 'public']
        && trip.hideEnds is bool
        && trip.summary.keys().hasOnly([
          'distanceM', 'movingTimeS', 'maxSpeedMps', 'ascentM', 'descentM', 'stopCount',
          'startAt', 'endAt', 'timeZone', 'utcOffsetMinutes', 'countries', 'bounds',
          'previewRoute', 'trackRevision', 'chunkCount', 'pointCount'
        ]);
    }

    match /users/{userId} {
      match /trips/{tripId} {
        allow read: if isOwner(userId);
        allow create, update: if isOwner(userId)
          && isRecordWrite(tripId, [
            'title', 'notes', 'activity', 'state', 'source', 'summary', 'visibility', 'hideEnds',
            'parentJourneyId', 'vehicleId', 'batteryKwh', 'batteryStartPct', 'batteryEndPct'
          ])
          && (request.resource.data.isDeleted || hasValidTripValues(request.resource.data.fields));

        match /chunks/{chunkId} {
          allow read, delete: if isOwner(userId);
          allow create, update: if isOwner(userId)
            && request.resource.data.keys().hasOnly(['data'])
            && isText(request.resource.data.data, 32768);
        }
      }

      match /moments/{momentId} {
        allow read: if isOwner(userId);
        allow create, update: if isOwner(userId)
          && isRecordWrite(momentId, [
            'tripId', 'kind', 'caption', 'mediaUri', 'mediaUrl', 'placement', 'takenAt', 'createdAt'
          ])
          && (request.resource.data.isDeleted || isText(request.resource.data.fields.caption, 5000));
      }

      match /chargeStops/{chargeStopId} {
        allow read: if isOwner(userId);
        allow create, update: if isOwner(userId)
          && isRecordWrite(chargeStopId, [
            'tripId', 'stationId', 'stationName', 'at', 'addedKwh', 'cost', 'currency',
            'batteryBeforePct', 'batteryAfterPct'
          ]);
      }

      match /vehicles/{vehicleId} {
        allow read: if isOwner(userId);
        allow create, update: if isOwner(userId)
          && isRecordWrite(vehicleId, ['name', 'batteryKwh', 'connectorType']);
      }

      match /favoriteStations/{favoriteId} {
        allow read: if isOwner(userId);
        allow create, update: if isOwner(userId)
          && isRecordWrite(favoriteId, ['stationId', 'addedAt']);
      }

      // ownerId names the author of the saved trip here. It grants no access.
      match /savedRoutes/{savedRouteId} {
        allow read: if isOwner(userId);
        allow create, update: if isOwner(userId)
          && isRecordWrite(savedRouteId, ['ownerId', 'tripId', 'addedAt']);
      }

      match /alerts/{alertId} {
        allow read: if isOwner(userId);
      }

      match /areaSubscriptions/{subscriptionId} {
        allow read: if isOwner(userId);
      }
    }
  }
}
