rules_version = '2';

// A path that no rule matches is closed to every client: PDF parts, share links and retained
// warranties. The functions use the Admin SDK, which bypasses these rules.
service cloud.firestore {
  match /databases/{database}/documents {
    function isOwner(uid) {
      return request.auth != null && request.auth.uid == uid;
    }

    function isProfileText(value) {
      return value is string && value.size() <= 120;
    }

    // An allow-list, so that any field added later is server-only by default.
    function isProfileEdit(previousData, data) {
      return data.diff(previousData).affectedKeys().hasOnly(['name', 'company'])
        && isProfileText(data.get('name', ''))
        && isProfileText(data.get('company', ''));
    }

    match /users/{uid} {
      allow get: if isOwner(uid);
      // The owner's first write can arrive before the sign-up trigger has created the document.
      allow create: if isOwner(uid) && isProfileEdit({}, request.resource.data);
      allow update: if isOwner(uid) && isProfileEdit(resource.data, request.resource.data);

      match /warranties/{warrantyId} {
        allow read: if isOwner(uid);
      }

      match /reports/{reportId} {
        allow read: if isOwner(uid);
      }
    }
  }
}
