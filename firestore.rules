rules_version = '2';

// Whatever is not allowed here is refused. The functions bypass these rules: they alone write
// isPro, proExpiresAt and role, and they alone remove a document.
//
// Keep one condition to a line. The tests take out each in turn, and expect a case to notice.
service cloud.firestore {
  match /databases/{database}/documents/users/{userId} {
    function isOwner() {
      return request.auth.uid == userId;
    }

    function isPaid() {
      let user = get(/databases/$(database)/documents/users/$(userId)).data;
      return user.get('isPro', false) == true
        && (user.get('proExpiresAt', null) == null || user.proExpiresAt > request.time);
    }

    // The fields that this write adds, alters or removes.
    function changed() {
      let before = resource == null ? {} : resource.data;
      return request.resource.data.diff(before).affectedKeys();
    }

    // The purge counts from deletedAt, so only the server's clock may set it.
    function isHonestDeletion(record) {
      return (record.deletedAt in [null, request.time] || !('deletedAt' in changed()));
    }

    function isMarkingDeleted() {
      return changed().hasOnly(['deletedAt']);
    }

    function isWord(value) {
      return value.matches('[A-Za-z0-9_-]{1,64}');
    }

    function isWhole(value, least, most) {
      return value is int
        && value >= least
        && value <= most;
    }

    function isFraction(value) {
      return value >= 0
        && value <= 1;
    }

    function isJournal(journal) {
      return journal.keys().hasOnly(['name', 'color', 'sortIndex', 'createdAt', 'deletedAt'])
        && journal.name is string
        && journal.name.size() >= 1
        // A name has up to 40 characters as people count them, and one emoji can be 15 long here.
        && journal.name.size() <= 600
        && journal.color.matches('#[0-9A-Fa-f]{6}')
        && journal.sortIndex is int
        && journal.createdAt is timestamp;
    }

    function isEntry(entry) {
      let fields = [
        'journalId', 'dayKey', 'sourceType', 'origin', 'promptId', 'startMs', 'durationMs',
        'clipStartMs', 'clipLengthMs', 'rotation', 'cropRect', 'updatedAt', 'deletedAt'
      ];
      let longestSourceMs = 4 * 60 * 60 * 1000;
      return entry.keys().hasOnly(fields)
        && isWord(entry.journalId)
        && entry.dayKey.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}')
        && entry.sourceType in ['video', 'livePhoto']
        && entry.origin in ['manual', 'autofill', 'import', 'preview']
        && (entry.promptId == null || isWord(entry.promptId))
        && isWhole(entry.startMs, 0, longestSourceMs)
        && isWhole(entry.durationMs, 1000, 2000)
        && isWhole(entry.clipStartMs, 0, longestSourceMs)
        && isWhole(entry.clipLengthMs, 0, longestSourceMs)
        && entry.rotation in [0, 90, 180, 270]
        && entry.cropRect.keys().hasOnly(['x', 'y', 'w', 'h'])
        && isFraction(entry.cropRect.x)
        && isFraction(entry.cropRect.y)
        && isFraction(entry.cropRect.w)
        && isFraction(entry.cropRect.h)
        && entry.updatedAt is timestamp;
    }

    function isFirstCreatedAt(user) {
      return user.createdAt == request.time
        && (resource == null || !('createdAt' in resource.data));
    }

    function isProfile(user) {
      return changed().hasOnly(['email', 'locale', 'createdAt'])
        && (!('email' in changed()) || user.email == request.auth.token.email)
        && (!('locale' in changed()) || isWord(user.locale))
        && (!('createdAt' in changed()) || isFirstCreatedAt(user));
    }

    allow get: if isOwner();
    allow create, update: if isOwner()
      && isProfile(request.resource.data);

    // A subscriber's backup records.
    match /{kind}/{recordId} {
      function isOwnRecord() {
        return isOwner()
          && kind in ['journals', 'entries'];
      }

      allow read: if isOwnRecord();
      allow create, update: if isOwnRecord()
        && (kind != 'journals' || isJournal(request.resource.data))
        && (kind != 'entries' || isEntry(request.resource.data))
        && isHonestDeletion(request.resource.data)
        && isPaid();
      allow update: if isOwnRecord()
        && isMarkingDeleted()
        && isHonestDeletion(request.resource.data);
    }
  }
}
