rules_version = '2';

// Whatever is not allowed here is denied. docs/data-model.md describes each collection.
service cloud.firestore {
  match /databases/{database}/documents {
    function isSignedIn() {
      return request.auth != null;
    }

    function pathOf(collection, id) {
      return /databases/$(database)/documents/$(collection)/$(id);
    }

    // Suspended, or being deleted.
    function isLockedOut(userId) {
      return exists(pathOf('lockouts', userId));
    }

    // Every write asks this, so someone who is locked out can only read what is their own.
    function isMe(userId) {
      return isSignedIn()
        && request.auth.uid == userId
        && (request.method in ['get', 'list'] || !isLockedOut(userId));
    }

    function isFollowing(followerId, followeeId) {
      return exists(pathOf('follows', followerId + '_' + followeeId));
    }

    function isMyFriend(userId) {
      return isFollowing(request.auth.uid, userId) && isFollowing(userId, request.auth.uid);
    }

    function isBlocking(blockerId, blockedId) {
      return exists(pathOf('blocks', blockerId + '_' + blockedId));
    }

    function isAcrossBlock(userId) {
      return isBlocking(request.auth.uid, userId) || isBlocking(userId, request.auth.uid);
    }

    function isInAudience(ownerId, visibility) {
      return isSignedIn()
        && !isLockedOut(request.auth.uid)
        && !isAcrossBlock(ownerId)
        && (visibility == 'everyone'
          || (visibility == 'followers' && isFollowing(request.auth.uid, ownerId))
          || (visibility == 'friends' && isMyFriend(ownerId)));
    }

    // This and maySeePost are core's maySee. One table of cases is tested against both.
    function maySee(ownerId, visibility) {
      return isMe(ownerId) || (isInAudience(ownerId, visibility) && !isLockedOut(ownerId));
    }

    function isOnShow(post) {
      return post.status == 'published' && (post.expiresAt == null || post.expiresAt > request.time);
    }

    function maySeePost(post) {
      return isMe(post.authorId) || (isOnShow(post) && maySee(post.authorId, post.visibility));
    }

    // Signing in is not enough to take part: the handle and the age check come first.
    function hasAccount(userId) {
      return exists(pathOf('profiles', userId));
    }

    function changed() {
      return request.resource.data.diff(resource.data).affectedKeys();
    }

    function hasExactly(fields) {
      return request.resource.data.keys().toSet() == fields.toSet();
    }

    // Rules count UTF-16 units, so the cap is core's UNITS_PER_CHARACTER for each character.
    function isText(value, characters) {
      return value is string && value.size() <= characters * 16;
    }

    function isMyPicture(mediaPath) {
      return mediaPath is string
        && mediaPath.matches('[A-Za-z0-9-]+/[A-Za-z0-9-]{32,64}[.](jpg|png|webp)')
        && isMe(mediaPath.split('/')[0]);
    }

    // A follow or a block, from me to someone else, where both of us have an account.
    function isMyTie(id, fromField, toField) {
      let tie = request.resource.data;
      return hasExactly(['v', fromField, toField, 'createdAt'])
        && tie.v == 1
        && tie.createdAt == request.time
        && isMe(tie[fromField])
        && !isMe(tie[toField])
        && id == tie[fromField] + '_' + tie[toField]
        && hasAccount(tie[fromField])
        && hasAccount(tie[toField]);
    }

    function areInterests(value) {
      return value is list && value.size() >= 3 && value.toSet().size() == value.size() && value.hasOnly([
        'european', 'mediterranean', 'italian', 'french', 'spanish', 'portuguese', 'greek',
        'british', 'irish', 'german', 'austrian', 'swiss', 'dutch', 'belgian', 'nordic',
        'eastern-european', 'russian', 'ukrainian', 'polish', 'hungarian', 'balkan',
        'middle-eastern', 'levantine', 'lebanese', 'syrian', 'palestinian', 'gulf', 'turkish',
        'persian', 'african', 'north-african', 'moroccan', 'tunisian', 'egyptian',
        'west-african', 'ethiopian', 'asian', 'chinese', 'japanese', 'korean', 'thai',
        'vietnamese', 'indonesian', 'filipino', 'indian', 'pakistani', 'american', 'cajun',
        'canadian', 'latin-american', 'mexican', 'brazilian', 'peruvian', 'argentine',
        'caribbean', 'australian', 'vegan', 'vegetarian', 'pescatarian', 'gluten-free',
        'dairy-free', 'egg-free', 'nut-free', 'halal', 'kosher', 'keto'
      ]);
    }

    match /profiles/{userId} {
      function isValid(profile) {
        return isText(profile.displayName, 50)
          && profile.displayName.trim() != ''
          && isText(profile.bio, 160)
          && (profile.avatarPath == null || isMyPicture(profile.avatarPath));
      }

      allow get: if maySee(userId, 'everyone');
      allow update: if isMe(userId)
        && changed().hasOnly(['displayName', 'bio', 'avatarPath'])
        && isValid(request.resource.data);
    }

    match /accounts/{userId} {
      function isAdult(account) {
        let today = request.time.year() * 10000 + request.time.month() * 100 + request.time.day();
        return int(account.birthDate.replace('-', '')) + 180000 <= today;
      }

      function isValid(account) {
        return account.language in ['en', 'es', 'fr', 'ar']
          && account.theme in ['system', 'light', 'dark']
          && account.defaultVisibility in ['everyone', 'followers', 'friends']
          && (account.get('nearbyCell', null) == null
            || (account.nearbyCell.matches('[0-9b-hjkmnp-z]{5}') && isAdult(account)))
          // They are empty until onboarding is done.
          && (!changed().hasAny(['interests']) || areInterests(account.interests));
      }

      allow get: if isMe(userId);
      allow update: if isMe(userId)
        && changed().hasOnly(['language', 'theme', 'interests', 'defaultVisibility', 'nearbyCell'])
        && isValid(request.resource.data);
    }

    // Ties are read and deleted by their id, which also works when the document is missing.
    match /follows/{id} {
      allow get: if isSignedIn() && request.auth.uid in id.split('_');
      allow create, update: if isMyTie(id, 'followerId', 'followeeId')
        && maySee(request.resource.data.followeeId, 'everyone')
        && !existsAfter(pathOf('blocks', id));
      allow delete: if isMe(id.split('_')[0]);
    }

    match /blocks/{id} {
      allow get, delete: if isMe(id.split('_')[0]);
      allow create, update: if isMyTie(id, 'blockerId', 'blockedId');
    }

    match /posts/{postId} {
      allow get: if maySeePost(resource.data);
      allow list: if request.query.limit <= 30 && maySeePost(resource.data);
    }

    match /recipes/{recipeId} {
      allow read: if isMe(resource.data.authorId);
      allow get: if resource.data.postId != null
        && maySeePost(get(pathOf('posts', resource.data.postId)).data);
    }

    function isOpenComment(comment, postId) {
      return comment.postId == postId
        && comment.state == 'shown'
        && !comment.deleted
        && maySee(comment.authorId, 'everyone');
    }

    // Under a friend's post, maySeePost would leave a comment one look-up short. So my own block
    // of the friend is not looked up: it ends my follow, which is.
    function maySeeCommentsOf(post) {
      return post.visibility != 'friends' || isMe(post.authorId)
        ? maySeePost(post)
        : isOnShow(post)
          && isMyFriend(post.authorId)
          && !isBlocking(post.authorId, request.auth.uid)
          && !isLockedOut(post.authorId);
    }

    // A like or a reaction of mine, on a post or comment that I may see. It can take all ten
    // look-ups, so the account is not looked up where a follow already proves it.
    function isMyChoice(id, moreFields) {
      let choice = request.resource.data;
      let post = get(pathOf('posts', choice.postId)).data;
      let ofPost = choice.userId + '_' + choice.postId;
      return hasExactly(['v', 'userId', 'postId', 'commentId', 'createdAt'].concat(moreFields))
        && choice.v == 1
        && choice.createdAt == request.time
        && isMe(choice.userId)
        && id == (choice.commentId == null ? ofPost : ofPost + '_' + choice.commentId)
        && (post.visibility != 'everyone' || hasAccount(choice.userId))
        && (choice.commentId == null
          ? maySeePost(post)
          : maySeeCommentsOf(post)
            && isOpenComment(get(pathOf('comments', choice.commentId)).data, choice.postId));
    }

    match /likes/{id} {
      allow create, update: if isMyChoice(id, []);
      allow get, delete: if isMe(id.split('_')[0]);
    }

    match /reactions/{id} {
      // The heart is here twice: with and without U+FE0F.
      allow create, update: if isMyChoice(id, ['emoji'])
        && request.resource.data.emoji in ['😋', '❤️', '❤', '🔥', '👏', '😮', '😂'];
      allow get, delete: if isMe(id.split('_')[0]);
    }

    match /threads/{postId} {
      allow get: if maySeePost(get(pathOf('posts', postId)).data);
    }

    match /commentSettings/{userId} {
      allow get: if isMe(userId);
    }

    // Devices write single fields, so any may be missing. Unsaving keeps the document.
    match /cookbooks/{userId}/entries/{id} {
      function isWholeUpTo(value, most) {
        return value == null || (value is int && value >= 1 && value <= most);
      }

      function isListUpTo(value, most) {
        return value is list && value.size() <= most;
      }

      function isValid(entry) {
        return entry.keys().hasOnly([
            'v', 'kind', 'title', 'own', 'saved', 'savedAt', 'collectionIds', 'notes', 'rating',
            'usualServings', 'cookedAt', 'seenVersion', 'createdAt', 'updatedAt'
          ])
          && entry.v == 1
          && entry.updatedAt == request.time
          && entry.get('createdAt', request.time) is timestamp
          && entry.get('kind', 'recipe') in ['recipe', 'video']
          && isText(entry.get('title', ''), 200)
          && entry.get('saved', false) is bool
          && entry.get('savedAt', 0) is number
          && isListUpTo(entry.get('collectionIds', []), 2000)
          && isListUpTo(entry.get('notes', []), 20)
          && isText(entry.get('notes', []).join(''), 40000)
          && isWholeUpTo(entry.get('rating', null), 5)
          && isWholeUpTo(entry.get('usualServings', null), 12)
          && isListUpTo(entry.get('cookedAt', []), 5000)
          && (entry.get('seenVersion', null) == null || entry.seenVersion is number);
      }

      allow read: if isMe(userId);
      allow create: if isMe(userId)
        && id.matches('[A-Za-z0-9-]{1,128}')
        && !('own' in request.resource.data)
        && isValid(request.resource.data)
        && hasAccount(userId);
      allow update: if isMe(userId) && !changed().hasAny(['own']) && isValid(request.resource.data);
    }

    // Visitors get a shown collection from a callable, which leaves out what they may not see.
    match /collections/{id} {
      function isValid(collection) {
        return hasExactly([
            'v', 'ownerId', 'name', 'visibility', 'coverId', 'position', 'deleted', 'updatedAt'
          ])
          && collection.v == 1
          && collection.updatedAt == request.time
          && isMe(collection.ownerId)
          && isText(collection.name, 100)
          && collection.name.trim() != ''
          && collection.visibility in ['private', 'friends', 'followers', 'everyone']
          && (collection.coverId == null || collection.coverId.matches('[A-Za-z0-9-]{1,128}'))
          && collection.position is int
          && collection.deleted is bool;
      }

      allow read: if isMe(resource.data.ownerId);
      // An import derives a collection's id from its name and owner, and nobody else may take it.
      allow create: if id.matches('[A-Za-z0-9-]{1,128}')
        && (!id.matches('import1-.*') || id.matches('import1-[0-9a-f]{32}-' + request.auth.uid))
        && isValid(request.resource.data)
        && hasAccount(request.auth.uid);
      allow update: if isMe(resource.data.ownerId) && isValid(request.resource.data);
    }

    // How far one person has watched another's stories. The server reads it for them.
    match /storyMarks/{id} {
      allow create, update: if id.matches('[A-Za-z0-9-]{1,128}_[A-Za-z0-9-]{1,128}')
        && isMe(id.split('_')[0])
        && hasExactly(['v', 'viewerId', 'authorId', 'seenUpTo'])
        && request.resource.data.v == 1
        && isMe(request.resource.data.viewerId)
        && request.resource.data.authorId == id.split('_')[1]
        && request.resource.data.seenUpTo is int;
    }

    match /accounts/{userId}/shopping/{entryId} {
      function isMapOfAtMost(value, members) {
        return value is map && value.size() <= members;
      }

      function isFinishing(finished) {
        return finished.keys().hasOnly(['at', 'state']) && finished.at is number && isText(finished.state, 64);
      }

      // A tick may arrive after another device has deleted its entry, so only `marks` is required.
      function isValid(entry) {
        return entry.keys().hasOnly([
            'v', 'title', 'language', 'text', 'lineIds', 'recipeVersion', 'servings', 'times',
            'round', 'picked', 'ticks', 'marks', 'finished'
          ])
          && entry.v == 1
          && (entry.get('title', null) == null || isText(entry.title, 200))
          && entry.get('language', null) in [null, 'en', 'es', 'fr', 'ar']
          && entry.get('text', '') is string
          && entry.get('text', '').size() <= 250000
          && entry.get('servings', null) in [null, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12]
          && entry.get('times', 1) is number
          && entry.get('times', 1) > 0
          && entry.get('times', 1) <= 1000
          && entry.get('lineIds', []) is list
          && entry.get('lineIds', []).size() <= 200
          && entry.get('recipeVersion', 0) is number
          && entry.get('round', 0) is int
          && isMapOfAtMost(entry.get('picked', {}), 5000)
          && isMapOfAtMost(entry.get('ticks', {}), 5000)
          && (entry.get('finished', null) == null || isFinishing(entry.finished))
          && entry.marks is map
          && entry.marks.keys().join(' ').matches('((1?[0-9]{1,2}|none)( |$))*')
          && entry.marks.values().hasOnly(['needed', 'bought', 'removed']);
      }

      allow read, delete: if isMe(userId);
      allow create, update: if isMe(userId)
        && entryId.matches('[A-Za-z0-9-]{1,128}')
        && isValid(request.resource.data);
    }

    function liveOf(liveId) {
      return get(pathOf('lives', liveId)).data;
    }

    function mayWatch(live) {
      return maySee(live.hostId, live.visibility);
    }

    function isHosting(live) {
      return live.state == 'live' && isMe(live.hostId);
    }

    function isAttending(liveId) {
      return exists(pathOf('liveViewers', liveId + '_' + request.auth.uid));
    }

    match /lives/{liveId} {
      allow get: if mayWatch(resource.data);
    }

    // Only lives that everyone may see can battle.
    match /battles/{battleId} {
      allow get: if maySee(resource.data.hostAId, 'everyone')
        || maySee(resource.data.hostBId, 'everyone');
    }

    match /liveViewers/{id} {
      allow list: if isMe(resource.data.hostId);
    }

    match /liveSignals/{id} {
      function isValid(signal) {
        let live = liveOf(signal.liveId);
        return hasExactly(['v', 'liveId', 'fromId', 'toId', 'callId', 'sdp'])
          && signal.v == 1
          && isMe(signal.fromId)
          && signal.toId.matches('[A-Za-z0-9-]{1,128}')
          && id == signal.liveId + '_' + signal.fromId + '_' + signal.toId
          && signal.callId.matches('[a-f0-9-]{36}')
          && signal.sdp is string
          && signal.sdp.size() <= 50000
          && live.state == 'live'
          && live.hostId in [signal.fromId, signal.toId]
          && mayWatch(live);
      }

      allow get: if isMe(id.split('_')[2]) && mayWatch(liveOf(id.split('_')[0]));
      allow create, update: if isValid(request.resource.data);
    }

    match /liveStills/{liveId} {
      allow get: if mayWatch(liveOf(liveId));
      allow create, update: if isHosting(liveOf(liveId))
        && hasExactly(['v', 'base64Jpeg'])
        && request.resource.data.v == 1
        && request.resource.data.base64Jpeg is string
        && request.resource.data.base64Jpeg.size() <= 200000;
    }

    match /liveLines/{lineId} {
      // Each plain character is one that a person sees, so those can be counted exactly.
      function hasValidBody(line) {
        return line.kind == 'text'
          ? isText(line.body, 200)
            && line.body.trim() != ''
            && line.body.replace('[^ -~]', '').size() <= 200
          : line.kind == 'reaction' && line.body in ['yum', 'love', 'fire', 'bravo', 'wow', 'haha'];
      }

      // Slow mode: a line is written together with its author's gate, which opens only so often.
      function passesGate(line) {
        let gate = getAfter(pathOf('liveGates', line.liveId + '_' + line.authorId + '_' + line.kind));
        return gate.data.lineId == lineId && gate.data.at == request.time;
      }

      // It takes all ten look-ups. None is left for the host's lockout, which ends the live anyway.
      function isValid(line) {
        let live = liveOf(line.liveId);
        return hasExactly(['v', 'liveId', 'authorId', 'handle', 'kind', 'body', 'createdAt'])
          && line.v == 1
          && line.createdAt == request.time
          && lineId.matches('[A-Za-z0-9-]{1,128}')
          && isMe(line.authorId)
          && hasValidBody(line)
          && live.state == 'live'
          && (isMe(live.hostId)
            || (isAttending(line.liveId) && isInAudience(live.hostId, live.visibility)))
          && !exists(pathOf('liveMutes', line.liveId + '_' + line.authorId))
          && line.handle == get(pathOf('profiles', line.authorId)).data.handle
          && passesGate(line);
      }

      // Rules cannot filter a list, so whoever shares a live with someone across a block gets its
      // chat from a callable.
      function meetsNoBlockIn(liveId) {
        let circle = pathOf('circles', request.auth.uid);
        let guests = pathOf('liveGuests', liveId);
        return !exists(circle)
          || get(circle).data.get('blockedIds', []).size() == 0
          || !exists(guests)
          || !get(guests).data.userIds.hasAny(get(circle).data.blockedIds);
      }

      allow list: if request.query.limit <= 50
        && mayWatch(liveOf(resource.data.liveId))
        && meetsNoBlockIn(resource.data.liveId);
      allow create: if isValid(request.resource.data);
    }

    match /liveGates/{id} {
      function isValid(gate) {
        let line = pathOf('liveLines', gate.lineId);
        return hasExactly(['v', 'liveId', 'userId', 'kind', 'lineId', 'at'])
          && gate.v == 1
          && gate.at == request.time
          && isMe(gate.userId)
          && gate.kind in ['text', 'reaction']
          && id == gate.liveId + '_' + gate.userId + '_' + gate.kind
          && getAfter(line).data.liveId == gate.liveId
          && getAfter(line).data.authorId == gate.userId;
      }

      allow create: if isValid(request.resource.data);
      allow update: if isValid(request.resource.data)
        && request.time
          >= resource.data.at + duration.value(resource.data.kind == 'text' ? 2000 : 500, 'ms');
    }

    // A mute is the host's, and lasts for the rest of the live.
    match /liveMutes/{id} {
      function isValid(mute) {
        return hasExactly(['v', 'liveId', 'userId'])
          && mute.v == 1
          && mute.userId.matches('[A-Za-z0-9-]{1,128}')
          && !isMe(mute.userId)
          && id == mute.liveId + '_' + mute.userId
          && isHosting(liveOf(mute.liveId));
      }

      allow get: if isMe(id.split('_')[1]) || isMe(liveOf(id.split('_')[0]).hostId);
      allow create, update: if isValid(request.resource.data);
    }

    match /inboxes/{userId} {
      allow get: if isMe(userId);
    }

    match /notificationSettings/{userId} {
      function isIdList(value, most) {
        return value is list && value.size() <= most && value.join('').size() <= most * 128;
      }

      function isValid(settings) {
        let seenAt = settings.get('seenAt', 0);
        return settings.keys().hasOnly(['v', 'offTopics', 'mutedPostIds', 'seenAt'])
          && settings.v == 1
          && isIdList(settings.get('offTopics', []), 50)
          && isIdList(settings.get('mutedPostIds', []), 2000)
          && seenAt is int && seenAt >= 0 && seenAt < 10000000000000;
      }

      allow get: if isMe(userId);
      allow create, update: if isMe(userId)
        && isValid(request.resource.data)
        && hasAccount(userId);
    }

    // The id names both members, so one can listen before the first message.
    match /conversations/{id} {
      function isOpenToMe() {
        let members = id.split('_');
        return (isMe(members[0]) && maySee(members[1], 'everyone'))
          || (isMe(members[1]) && maySee(members[0], 'everyone'));
      }

      allow get: if isOpenToMe();

      match /messages/{messageId} {
        allow list: if request.query.limit <= 30 && isOpenToMe();
      }
    }

    match /typing/{id} {
      function isValid(sign) {
        return hasExactly(['v', 'fromId', 'toId', 'token'])
          && sign.v == 1
          && sign.token.matches('[a-f0-9-]{36}')
          && id == sign.fromId + '_' + sign.toId
          && isMe(sign.fromId)
          && maySee(sign.toId, 'friends');
      }

      allow get: if isMe(id.split('_')[1]) && maySee(id.split('_')[0], 'everyone');
      allow create, update: if isValid(request.resource.data);
      allow delete: if isMe(id.split('_')[0]);
    }

    match /presence/{userId} {
      // A heartbeat is merged in, so one from another device cannot undo the hiding.
      function isValid(presence) {
        return presence.v == 1
          && ((hasExactly(['v', 'hidden']) && presence.hidden is bool)
            || (presence.keys().hasOnly(['v', 'hidden', 'userId', 'state', 'lastSeenAt'])
              && presence.get('userId', userId) == userId
              && presence.get('hidden', false) == false
              && presence.state in ['online', 'away', 'offline']
              && presence.lastSeenAt == request.time));
      }

      allow get: if isMe(userId)
        || ((resource == null || !resource.data.get('hidden', false)) && maySee(userId, 'friends'));
      allow create, update: if isMe(userId)
        && isValid(request.resource.data)
        && hasAccount(userId);
    }

    match /wallets/{userId} {
      allow get: if isMe(userId);
    }

    match /transactions/{id} {
      allow read: if isMe(resource.data.userId);
    }

    match /boosts/{id} {
      allow read: if isMe(resource.data.buyerId);
    }

    match /searchLists/{userId} {
      function isList(name, most, characters) {
        let items = request.resource.data.get(name, []);
        return items is list && items.size() <= most && isText(items.join(''), most * characters);
      }

      allow get, delete: if isMe(userId);
      allow create, update: if isMe(userId)
        && request.resource.data.v == 1
        && request.resource.data.keys().hasOnly([
          'v', 'pantry', 'avoidedFoods', 'avoidedAllergens', 'keptDiets', 'saved', 'recent'
        ])
        && isList('pantry', 200, 100)
        && isList('avoidedFoods', 100, 100)
        && isList('saved', 50, 500)
        && isList('recent', 10, 500)
        && request.resource.data.get('avoidedAllergens', []).hasOnly([
          'gluten', 'crustaceans', 'egg', 'fish', 'peanuts', 'soy', 'milk', 'tree-nuts', 'celery',
          'mustard', 'sesame', 'sulphites', 'lupin', 'molluscs'
        ])
        && request.resource.data.get('keptDiets', []).hasOnly([
          'vegan', 'vegetarian', 'pescatarian', 'gluten-free', 'dairy-free', 'egg-free', 'nut-free',
          'halal', 'kosher', 'keto'
        ]);
    }
  }
}
