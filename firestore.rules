rules_version = '2';

// Anything not allowed here is denied. The functions use the Admin SDK and bypass these rules.
service cloud.firestore {
  match /databases/{database}/documents {
    function isSelf(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    function getMembership() {
      return get(/databases/$(database)/documents/memberships/$(request.auth.uid)).data;
    }

    function getRide(rideId) {
      return get(/databases/$(database)/documents/rides/$(rideId)).data;
    }

    // An ID token outlives its account by up to an hour.
    function isOwner(userId) {
      let user = get(/databases/$(database)/documents/users/$(userId)).data;
      return isSelf(user.authSubject) && user.deletedAt == null;
    }

    function isApproved() {
      return request.auth != null && getMembership().status == 'approved';
    }

    function isMemberOf(communityId) {
      return isApproved() && getMembership().communityId == communityId;
    }

    function isAdminOf(communityId) {
      return isMemberOf(communityId)
        && getMembership().role == 'admin'
        && !getMembership().isSuspensionPending;
    }

    function isPartyTo(ride) {
      return isMemberOf(ride.communityId) && request.auth.uid in ride.partyIds;
    }

    function hasExactly(data, keys) {
      return data.keys().hasAll(keys) && data.keys().hasOnly(keys);
    }

    function changesOnly(keys) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(keys);
    }

    function isText(value, maxLength) {
      return value is string && value.trim().size() > 0 && value.size() <= maxLength;
    }

    function isBetween(value, minimum, maximum) {
      return value is number && value >= minimum && value <= maximum;
    }

    function isEpochMs(value) {
      return value is int && isBetween(value, 0, timestamp.date(2200, 1, 1).toMillis());
    }

    function hasCoordinates(data) {
      return isBetween(data.lat, -90, 90) && isBetween(data.lng, -180, 180);
    }

    // Accounts

    match /users/{userId} {
      allow get: if isSelf(userId) || isMemberOf(resource.data.communityId);
    }

    match /userDetails/{userId} {
      allow get: if isSelf(userId);
      allow update: if isOwner(userId)
        && changesOnly(['mutedAlertTopics', 'mutedEmailTopics'])
        && isTopicList(request.resource.data.mutedAlertTopics)
        && isTopicList(request.resource.data.mutedEmailTopics);
      allow update: if isOwner(userId)
        && changesOnly(['announcementsReadUntil', 'rulesReadUntil'])
        && isEpochMs(request.resource.data.announcementsReadUntil)
        && isEpochMs(request.resource.data.rulesReadUntil);
      allow update: if isOwner(userId)
        && changesOnly(['language'])
        && request.resource.data.language.matches('[a-z]{2,3}(-([A-Z]{2}|[0-9]{3}))?');

      function isTopicList(value) {
        return value is list
          && value.hasOnly(['rides', 'messages', 'reminders', 'requests', 'payments', 'community'])
          && value.size() == value.toSet().size();
      }
    }

    match /vehicles/{userId} {
      allow get, delete: if isSelf(userId);
      allow create, update: if isOwner(userId) && isVehicle(request.resource.data);

      function isVehicle(data) {
        return hasExactly(data, ['make', 'model', 'colour', 'plate', 'seats'])
          && isText(data.make, 40)
          && isText(data.model, 40)
          && isText(data.colour, 40)
          && isText(data.plate, 16)
          && data.seats is int
          && isBetween(data.seats, 1, 7);
      }
    }

    match /savedAddresses/{addressId} {
      allow list: if isSelf(resource.data.userId);
      allow delete: if isSelf(addressId.split('_')[0]);
      allow create: if isOwnAddress(request.resource.data);
      allow update: if isOwnAddress(request.resource.data)
        && changesOnly(['name', 'category', 'waypoint']);

      // The one-digit suffix limits a user to 10 addresses.
      function isOwnAddress(data) {
        return hasExactly(data, ['id', 'userId', 'name', 'category', 'waypoint', 'createdAt'])
          && isOwner(data.userId)
          && data.id == addressId
          && addressId.matches(data.userId + '_[0-9]')
          && isText(data.name, 24)
          && data.category in ['school', 'work', 'station', 'airport', 'shops', 'sport', 'family', 'other']
          && hasExactly(data.waypoint, ['address', 'lat', 'lng'])
          && isText(data.waypoint.address, 200)
          && hasCoordinates(data.waypoint)
          && isEpochMs(data.createdAt);
      }
    }

    match /karmaEvents/{eventId} {
      allow read: if isSelf(resource.data.userId);
    }

    // Communities

    match /communities/{communityId} {
      allow get: if isMemberOf(communityId);
    }

    match /memberships/{userId} {
      allow read: if isSelf(userId) || isAdminOf(resource.data.communityId);
    }

    match /inviteCodes/{communityId} {
      allow get: if isAdminOf(communityId);
    }

    match /announcements/{announcementId} {
      allow read: if isMemberOf(resource.data.communityId);
    }

    match /monthlyTotals/{totalsId} {
      allow read: if isAdminOf(resource.data.communityId);
    }

    match /auditEntries/{entryId} {
      allow read: if isAdminOf(resource.data.communityId);
    }

    // Rides

    match /openRequests/{rideId} {
      allow read: if isMemberOf(resource.data.communityId);
    }

    match /rides/{rideId} {
      allow read: if isPartyTo(resource.data);
    }

    function isPartyToOffer(offer) {
      return isMemberOf(offer.communityId) && (isSelf(offer.riderId) || isSelf(offer.driverId));
    }

    match /offers/{offerId} {
      allow read: if isPartyToOffer(resource.data);
    }

    match /rideSeries/{seriesId} {
      allow read: if isMemberOf(resource.data.communityId) && isSelf(resource.data.riderId);
    }

    match /seriesOffers/{offerId} {
      allow read: if isPartyToOffer(resource.data);
    }

    match /driverPreferences/{userId} {
      allow get: if isSelf(userId);
    }

    match /trustedDrivers/{trustId} {
      allow list: if isSelf(resource.data.riderId);
      allow get, delete: if isSelf(trustId.split('_')[0]);
      allow create, update: if isTrustedDriver(request.resource.data);

      function isTrustedDriver(data) {
        let driver = get(/databases/$(database)/documents/users/$(data.driverId)).data;
        return hasExactly(data, ['riderId', 'driverId', 'isTrustedWithChildren'])
          && data.isTrustedWithChildren is bool
          && trustId == data.riderId + '_' + data.driverId
          && isSelf(data.riderId)
          && data.driverId != data.riderId
          && isMemberOf(driver.communityId);
      }
    }

    match /boardingCodes/{rideId} {
      allow get: if isMemberOf(resource.data.communityId) && isSelf(resource.data.riderId);
    }

    match /pings/{rideId} {
      allow get: if isPartyTo(getRide(rideId));
      allow create, update: if isDriverUnderWay(getRide(rideId)) && isPing(request.resource.data);

      function isDriverUnderWay(ride) {
        return isMemberOf(ride.communityId)
          && isSelf(ride.driverId)
          && ride.status in ['driverArriving', 'inProgress'];
      }

      function isPing(data) {
        return hasExactly(data, ['driverId', 'lat', 'lng', 'heading', 'at'])
          && isSelf(data.driverId)
          && hasCoordinates(data)
          && (data.heading == null || isBetween(data.heading, 0, 360))
          && data.at == request.time;
      }
    }

    // Payments and ratings

    match /paymentAccounts/{userId} {
      allow get: if isSelf(userId);
    }

    match /walletTotals/{userId} {
      allow get: if isSelf(userId);
    }

    match /transactions/{rideId} {
      allow read: if isPartyTo(resource.data);
    }

    match /ratings/{ratingId} {
      allow read: if isMemberOf(resource.data.communityId)
        && (isSelf(resource.data.fromId) || resource.data.isPublished == true);
    }

    // Moderation

    // An admin's query must exclude their own id from `subjectId`, or all of it is denied.
    match /reports/{reportId} {
      allow read: if isMemberOf(resource.data.communityId) && isSelf(resource.data.reporterId);
      allow read: if isAdminOf(resource.data.communityId)
        && resource.data.subjectId != request.auth.uid;
    }

    match /blocks/{blockId} {
      allow list: if isSelf(resource.data.blockerId);
    }

    match /hiddenMembers/{userId} {
      allow get: if isSelf(userId) && isApproved();
    }

    match /driverLicences/{userId} {
      allow read: if isSelf(userId) || isAdminOf(resource.data.communityId);
    }

    // Chat and notifications

    match /messages/{messageId} {
      allow read: if isPartyTo(getRide(resource.data.rideId));
      allow create: if isMessage(request.resource.data)
        && canChat(getRide(request.resource.data.rideId));

      function canChat(ride) {
        return isPartyTo(ride)
          && ride.driverId != null
          && (ride.chatClosesAt == null || request.time.toMillis() < ride.chatClosesAt);
      }

      function isMessage(data) {
        return hasExactly(data, ['id', 'rideId', 'senderId', 'body', 'sentAt', 'isNotified'])
          && data.id == messageId
          && data.id.matches('[A-Za-z0-9][A-Za-z0-9-]{7,63}')
          && data.rideId.matches('[A-Za-z0-9_-]+')
          && isSelf(data.senderId)
          && isText(data.body, 1000)
          && data.sentAt == request.time
          && data.isNotified == false;
      }
    }

    match /deviceTokens/{token} {
      allow read, delete: if isSelf(resource.data.userId);
      allow create: if isOwnToken(request.resource.data);
      allow update: if isSelf(resource.data.userId) && isOwnToken(request.resource.data);

      function isOwnToken(data) {
        return hasExactly(data, ['token', 'userId', 'platform'])
          && data.token == token
          && isText(data.platform, 16)
          && isOwner(data.userId);
      }
    }

    match /notifications/{notificationId} {
      allow read: if isSelf(resource.data.userId);
      allow update: if isSelf(resource.data.userId)
        && changesOnly(['read'])
        && request.resource.data.read == true;
    }
  }
}
