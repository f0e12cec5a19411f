rules_version = '2';

service cloud.firestore {
  match /databases/{database}/documents {
    function getProfilePath(userId) {
      return /databases/$(database)/documents/users/$(userId);
    }

    function isSignedInAs(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    // A deleted user's ID token stays valid for up to an hour, so writes also require the profile.
    function isOwner(userId) {
      return isSignedInAs(userId) && exists(getProfilePath(userId));
    }

    function isOwningSkater(userId) {
      return isOwner(userId) && get(getProfilePath(userId)).data.role == 'skater';
    }

    function hasActiveLink(skaterId) {
      let linkPath = /databases/$(database)/documents/coachLinks/$(request.auth.uid + '_' + skaterId);
      return exists(linkPath) && get(linkPath).data.status == 'active';
    }

    function canReadLog(skaterId) {
      return request.auth != null && (request.auth.uid == skaterId || hasActiveLink(skaterId));
    }

    function hasExactFields(data, fields) {
      return data.keys().hasAll(fields) && data.keys().hasOnly(fields);
    }

    function isText(value, maxLength) {
      return value is string && value.size() > 0 && value.size() <= maxLength;
    }

    function isList(value, minLength, maxLength) {
      return value is list && value.size() >= minLength && value.size() <= maxLength;
    }

    function isLocalDate(value) {
      return value is string && value.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}');
    }

    function hasRecordFields(data, contentFields) {
      return hasExactFields(data, contentFields.concat(['id', 'skaterId', 'createdAt', 'updatedAt', 'syncedAt']))
        && data.createdAt is int;
    }

    function hasDisciplineAndSegment(data) {
      return data.discipline in ['singles', 'pairs', 'dance'] && data.segment in ['short', 'rhythm', 'free'];
    }

    function isTombstone(data) {
      return hasExactFields(data, ['id', 'skaterId', 'isDeleted', 'updatedAt', 'syncedAt']) && data.isDeleted == true;
    }

    // List items are validated by the zod schemas: checking 12 marks here exceeds the 1,000-expression limit.
    function isProgram(data) {
      return hasRecordFields(data, ['name', 'discipline', 'segment', 'season', 'elements'])
        && isText(data.name, 40)
        && hasDisciplineAndSegment(data)
        && data.season.matches('[0-9]{4}-[0-9]{2}')
        && isList(data.elements, 1, 20);
    }

    function isRunThrough(data) {
      return hasRecordFields(data, ['programId', 'programName', 'discipline', 'segment', 'date', 'marks'])
        && isText(data.programId, 128)
        && isText(data.programName, 40)
        && hasDisciplineAndSegment(data)
        && isLocalDate(data.date)
        && isList(data.marks, 1, 20);
    }

    function isOwnDrill(data) {
      return hasRecordFields(data, ['runById', 'runByName', 'code', 'plannedTries', 'tries', 'status', 'date'])
        && data.runById == request.auth.uid
        && (resource == null || resource.data.get('runById', request.auth.uid) == request.auth.uid)
        && isText(data.runByName, 40)
        && isText(data.code, 48)
        && data.plannedTries is int && data.plannedTries >= 1 && data.plannedTries <= 100
        && isList(data.tries, 0, data.plannedTries)
        && data.status in ['in_progress', 'finished', 'abandoned']
        && isLocalDate(data.date);
    }

    function canWriteLogDocument(skaterId, documentId) {
      let data = request.resource.data;
      return isOwningSkater(skaterId)
        && data.id == documentId
        && data.skaterId == skaterId
        && data.updatedAt is int
        && data.syncedAt == request.time;
    }

    function isBlockedCoach(data, coachId) {
      return hasExactFields(data, ['coachId', 'coachName', 'coachUsername', 'createdAt'])
        && data.coachId == coachId
        && isText(data.coachName, 40)
        && isText(data.coachUsername, 20)
        && data.createdAt is int;
    }

    function isDeviceToken(data, userId, token) {
      return hasExactFields(data, ['userId', 'token', 'platform', 'updatedAt', 'expiresAt'])
        && data.userId == userId
        && data.token == token
        && isText(data.platform, 16)
        && data.updatedAt is int
        && data.expiresAt is timestamp;
    }

    match /users/{userId} {
      allow get: if isSignedInAs(userId);
      allow update: if isSignedInAs(userId)
        && request.resource.data.diff(resource.data).affectedKeys().hasOnly(['notifyScores', 'notifyUpdates'])
        && request.resource.data.notifyScores is bool
        && request.resource.data.notifyUpdates is bool;

      // Log documents are never deleted by a client: a tombstone carries the deletion to other phones.
      match /programs/{programId} {
        allow read: if canReadLog(userId);
        allow create, update: if canWriteLogDocument(userId, programId)
          && (isTombstone(request.resource.data) || isProgram(request.resource.data));
      }

      match /runThroughs/{runThroughId} {
        allow read: if canReadLog(userId);
        allow create, update: if canWriteLogDocument(userId, runThroughId)
          && (isTombstone(request.resource.data) || isRunThrough(request.resource.data));
      }

      match /drills/{drillId} {
        allow read: if canReadLog(userId);
        allow create, update: if canWriteLogDocument(userId, drillId)
          && (isTombstone(request.resource.data) || isOwnDrill(request.resource.data));
      }

      match /scores/{scoreId} {
        allow read: if canReadLog(userId);
      }

      match /blockedCoaches/{coachId} {
        allow read, delete: if isSignedInAs(userId);
        allow create, update: if isOwningSkater(userId) && isBlockedCoach(request.resource.data, coachId);
      }

      match /deviceTokens/{token} {
        allow read, delete: if isSignedInAs(userId);
        allow create, update: if isOwner(userId) && isDeviceToken(request.resource.data, userId, token);

        match /messages/{messageId} {
          allow read, delete: if isSignedInAs(userId);
        }
      }
    }

    match /coachLinks/{linkId} {
      allow read: if isSignedInAs(resource.data.coachId) || isSignedInAs(resource.data.skaterId);
    }
  }
}
