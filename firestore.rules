rules_version = '2';

// Whatever is not allowed here is denied. Cloud Functions bypass these rules.
service cloud.firestore {
  match /databases/{database}/documents {

    // A token outlives its account and its role by up to an hour, so the user's document decides.
    function account() {
      return get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
    }

    function isMember() {
      return request.auth != null && account().deletedAt == null;
    }

    function isUser(userId) {
      return isMember() && request.auth.uid == userId;
    }

    function isReviewer() {
      return isMember()
        && request.auth.token.get('reviewer', false) == true
        && 'reviewer' in account().roles;
    }

    function hasExactly(data, fields) {
      return data.keys().toSet() == fields.toSet();
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    function isText(value, maxLength) {
      return value is string && value.size() <= maxLength;
    }

    function isFilledText(value, maxLength) {
      return isText(value, maxLength) && value.trim() != '';
    }

    function isTextOrNull(value, maxLength) {
      return value == null || isText(value, maxLength);
    }

    function isCountOrNull(value, max) {
      return value == null || (value is int && value >= 0 && value <= max);
    }

    function isSubset(values, allowed) {
      return values.hasOnly(allowed) && values.size() == values.toSet().size();
    }

    // Comparing anything but a number is an error, which denies.
    function isBetween(value, min, max) {
      return value >= min && value <= max;
    }

    match /users/{userId} {
      // A newcomer is signed in before the server has made the document.
      allow get: if request.auth != null && request.auth.uid == userId
        && (resource == null || resource.data.deletedAt == null);

      allow update: if isUser(userId)
        && changesOnly(['name', 'lang', 'mutedTopics'])
        && isFilledText(request.resource.data.name, 80)
        && request.resource.data.lang in ['en', 'hi', 'te']
        && isSubset(request.resource.data.mutedTopics, ['messages', 'reviews', 'reports', 'alerts']);

      match /shortlist/{listingId} {
        allow read, delete: if isUser(userId);
        allow create, update: if isUser(userId)
          && request.resource.data
            == {'userId': userId, 'listingId': listingId, 'addedAt': request.time};
      }

      match /savedSearches/{searchId} {
        function isWellFormedFilters(filters) {
          return hasExactly(filters, [
              'mode', 'types', 'localities', 'bhk', 'minPrice', 'maxPrice', 'launchesOnly'
            ])
            && filters.mode in ['sale', 'rent']
            && isSubset(filters.types, ['apartment', 'villa', 'house', 'plot'])
            && isText(filters.localities.join(','), 1000)
            && isSubset(filters.bhk, [1, 2, 3, 4, 5])
            && isCountOrNull(filters.minPrice, 100000000000)
            && isCountOrNull(filters.maxPrice, 100000000000)
            && filters.launchesOnly is bool;
        }

        function isWellFormedSearch(search) {
          return hasExactly(search, [
              'id', 'userId', 'filters', 'isMuted', 'matchKeys', 'minPrice', 'maxPrice'
            ])
            && search.id == searchId
            && search.userId == userId
            && isWellFormedFilters(search.filters)
            && search.isMuted is bool
            && isText(search.matchKeys.join(','), 20000)
            && search.minPrice is int
            && search.maxPrice is int;
        }

        allow read, delete: if isUser(userId);
        // Twenty ids, so twenty searches.
        allow create, update: if isUser(userId)
          && searchId.matches('1?[0-9]')
          && isWellFormedSearch(request.resource.data);
      }

      match /advisorTurns/{turnId} {
        allow read: if isUser(userId);
      }

      match /blocks/{blockedId} {
        allow read, delete: if isUser(userId);
        allow create, update: if isUser(userId)
          && hasExactly(request.resource.data, ['blockedId', 'name'])
          && request.resource.data.blockedId == blockedId
          && isText(request.resource.data.name, 80);
      }

      match /pushTokens/{tokenId} {
        allow read, delete: if isUser(userId);
        allow create, update: if isUser(userId)
          && hasExactly(request.resource.data, ['token', 'updatedAt'])
          && isFilledText(request.resource.data.token, 500)
          && request.resource.data.updatedAt == request.time;
      }
    }

    match /threads/{threadId} {
      // The seller joins `visibleTo` with the first message.
      function isParty(thread) {
        return isMember()
          && (request.auth.uid in thread.visibleTo || request.auth.uid == thread.buyerId);
      }

      allow read: if isParty(resource.data);

      match /messages/{messageId} {
        function getThread() {
          return get(/databases/$(database)/documents/threads/$(threadId)).data;
        }

        function hasBlocked(userId, blockedId) {
          return exists(/databases/$(database)/documents/users/$(userId)/blocks/$(blockedId));
        }

        function isListingLive(listingId) {
          return get(/databases/$(database)/documents/listings/$(listingId)).data.status == 'live';
        }

        // A pattern counts code points, so an emoji is one character. RE2 repeats at most 1,000.
        function isMessageText(text) {
          return text.trim() != '' && text.matches('(?s)(.{1000})?.{1,1000}');
        }

        function isWellFormedMessage(message, thread) {
          return isMessageText(message.text)
            && message == {
              'id': messageId,
              'threadId': threadId,
              'senderId': request.auth.uid,
              'recipientId': request.auth.uid == thread.buyerId ? thread.sellerId : thread.buyerId,
              'text': message.text,
              'sentAt': request.time,
              'readAt': null
            };
        }

        function maySend(message, thread) {
          return isParty(thread)
            && isWellFormedMessage(message, thread)
            && !(null in thread.names.values())
            && (thread.lastMessage != null || isListingLive(thread.listingId))
            && !hasBlocked(thread.buyerId, thread.sellerId)
            && !hasBlocked(thread.sellerId, thread.buyerId);
        }

        allow read: if isParty(getThread());
        allow create: if maySend(request.resource.data, getThread());
      }
    }

    match /sellerApplications/{userId} {
      allow read: if isUser(userId) || isReviewer();
    }

    match /listings/{listingId} {
      function listingPath() {
        return /databases/$(database)/documents/listings/$(listingId);
      }

      // Once the server has set `deletedAt`, the draft stays unchanged until it is purged.
      function isOwnDraft(listing) {
        return listing.sellerId == request.auth.uid
          && listing.status == 'draft'
          && !('deletedAt' in listing);
      }

      // Threads and purchases still refer to the id of a purged listing.
      function isRetiredId() {
        return exists(/databases/$(database)/documents/retiredListings/$(listingId));
      }

      function isSubmitted(listing) {
        return listing.status in ['pending', 'live', 'rejected', 'withdrawn'];
      }

      function isPin(pin) {
        return hasExactly(pin, ['lat', 'lng'])
          && isBetween(pin.lat, -90, 90)
          && isBetween(pin.lng, -180, 180);
      }

      function isBhkList(sizes) {
        return sizes.size() <= 12 && sizes.hasOnly([1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12]);
      }

      // A draft may be unfinished. Whether it makes sense is checked when it is submitted.
      function isWellFormedDraft(draft) {
        return hasExactly(draft, [
            'id', 'sellerId', 'status', 'createdAt', 'updatedAt',
            'type', 'mode', 'isNewLaunch', 'locality', 'address', 'pin', 'areaSqft', 'price', 'bhk',
            'reraId', 'builderName', 'possessionDate', 'configurations', 'deposit', 'furnishing',
            'areaBasis', 'floor', 'ageYears', 'parking', 'facing', 'title', 'description'
          ])
          && isOwnDraft(draft)
          && draft.id == listingId
          // A first save that is sent again arrives as an update, with both times new.
          && (draft.createdAt == request.time || draft.createdAt == resource.data.createdAt)
          && draft.updatedAt == request.time
          && draft.type in [null, 'apartment', 'villa', 'house', 'plot']
          && draft.mode in [null, 'sale', 'rent']
          && draft.isNewLaunch in [null, true, false]
          && isTextOrNull(draft.locality, 100)
          && isTextOrNull(draft.address, 200)
          && (draft.pin == null || isPin(draft.pin))
          && (draft.areaSqft == null || isBetween(draft.areaSqft, 0, 1000000))
          && isCountOrNull(draft.price, 100000000000)
          && isCountOrNull(draft.bhk, 12)
          && isTextOrNull(draft.reraId, 64)
          && isTextOrNull(draft.builderName, 80)
          && isTextOrNull(draft.possessionDate, 10)
          && (draft.configurations == null || isBhkList(draft.configurations))
          && isCountOrNull(draft.deposit, 100000000000)
          && draft.furnishing in [null, 'unfurnished', 'semi', 'furnished']
          && draft.areaBasis in [null, 'carpet', 'builtUp', 'superBuiltUp']
          && isCountOrNull(draft.floor, 99)
          && isCountOrNull(draft.ageYears, 99)
          && isCountOrNull(draft.parking, 99)
          && draft.facing in [
            null, 'east', 'west', 'north', 'south',
            'northEast', 'northWest', 'southEast', 'southWest'
          ]
          && isTextOrNull(draft.title, 100)
          && isTextOrNull(draft.description, 2000);
      }

      allow read: if (resource.data.status == 'live' && isMember())
        || isUser(resource.data.sellerId)
        || (isSubmitted(resource.data) && isReviewer());
      allow create: if isMember() && !isRetiredId() && isWellFormedDraft(request.resource.data);
      allow update: if isMember()
        && isOwnDraft(resource.data)
        && isWellFormedDraft(request.resource.data);
      // Deleting what is already gone succeeds, here and below, so that a retry does.
      allow delete: if isMember() && (resource == null || isOwnDraft(resource.data));

      // A listing's parts are its media, papers and ownership. They can outlive a deleted draft,
      // whose id anyone may then take, so each names its seller, and a seller's query must too.
      function mayReadPart() {
        return isUser(resource.data.sellerId)
          || (isReviewer() && isSubmitted(get(listingPath()).data));
      }

      // A batch may look up 20 documents. Every part looks up the same two, which count once.
      function maySavePart() {
        return isUser(request.resource.data.sellerId)
          && (resource == null || resource.data.sellerId == request.auth.uid)
          && isOwnDraft(getAfter(listingPath()).data);
      }

      function mayDeletePart() {
        return isMember()
          && (resource == null || resource.data.sellerId == request.auth.uid)
          && (!existsAfter(listingPath()) || getAfter(listingPath()).data.status == 'draft');
      }

      match /media/{mediaId} {
        function isWellFormedMedia(item) {
          return hasExactly(item, [
              'id', 'listingId', 'sellerId', 'kind', 'storagePath', 'thumbPath', 'durationSec',
              'order', 'uploadState'
            ])
            && item.id == mediaId
            && item.listingId == listingId
            && item.kind in ['photo', 'video']
            && isText(item.storagePath, 300)
            && isTextOrNull(item.thumbPath, 300)
            && isCountOrNull(item.durationSec, 180)
            && item.order is int && isBetween(item.order, 0, 32)
            && item.uploadState in ['local', 'uploading', 'done', 'failed'];
        }

        allow read: if mayReadPart();
        allow create, update: if maySavePart() && isWellFormedMedia(request.resource.data);
        allow delete: if mayDeletePart();
      }

      match /papers/{paperId} {
        function isWellFormedPaper(paper) {
          return hasExactly(paper, ['id', 'sellerId', 'kind', 'storagePath', 'contentType'])
            && paper.id == paperId
            && paper.kind in [
              'saleDeed', 'earlierDeed', 'encumbranceCertificate', 'taxReceipt', 'approval',
              'ownerAuthority', 'reraCertificate', 'developmentAgreement'
            ]
            && isText(paper.storagePath, 300)
            && paper.contentType in ['image/jpeg', 'application/pdf'];
        }

        allow read: if mayReadPart();
        allow create, update: if maySavePart() && isWellFormedPaper(request.resource.data);
        allow delete: if mayDeletePart();
      }

      match /private/ownership {
        function isWellFormedOwnership(ownership) {
          return hasExactly(ownership, ['sellerId', 'ownerName', 'surveyNumber', 'doorNumber'])
            && isText(ownership.ownerName, 160)
            && isText(ownership.surveyNumber, 60)
            && isText(ownership.doorNumber, 60);
        }

        allow get: if mayReadPart()
          || (resource == null && isUser(get(listingPath()).data.sellerId));
        allow create, update: if maySavePart() && isWellFormedOwnership(request.resource.data);
        allow delete: if mayDeletePart();
      }
    }

    match /marketRates/{marketKey} {
      allow get: if isMember();
    }

    match /purchases/{purchaseId} {
      allow read: if isUser(resource.data.userId);

      match /files/pdf {
        allow get: if isUser(
          get(/databases/$(database)/documents/purchases/$(purchaseId)).data.userId
        );
      }
    }

    match /reportOrders/{orderId} {
      allow read: if isReviewer();
    }

    match /titleFindings/{listingId} {
      allow read: if isReviewer();
    }

    match /flags/{flagId} {
      allow read: if isReviewer();
    }

    match /verifications/{verificationId} {
      allow read: if isReviewer();
    }

    match /auditLog/{entryId} {
      allow read: if isReviewer();
    }

    // Every other collection has no rule: it is the server's alone.
  }
}
