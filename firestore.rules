rules_version = '2';

// Anything without a match below is closed to every client: pairingCodes, feeds, receipts and
// rateLimits. docs/security.md has the table of who can do what.
service cloud.firestore {
  match /databases/{database}/documents {

    function isAccount(uid) {
      return request.auth != null && request.auth.uid == uid;
    }

    // A display shares its owner's uid and can shed its deviceId claim through the Auth API, so the
    // owner is also recognised by the sign-in provider. Keep the list equal to that in callers.ts.
    function isOwner(uid) {
      return isAccount(uid)
        && !('deviceId' in request.auth.token)
        && request.auth.token.firebase.sign_in_provider in ['password', 'google.com', 'apple.com'];
    }

    // True for a revoked display too.
    function isDisplay(uid) {
      return isAccount(uid) && 'deviceId' in request.auth.token;
    }

    // Here and in isEntitled, a missing document is an error, which denies the request.
    function isDeviceActive(uid, deviceId) {
      return get(/databases/$(database)/documents/users/$(uid)/devices/$(deviceId)).data.revoked == false;
    }

    function isEntitled(uid) {
      let entitlement = get(/databases/$(database)/documents/entitlements/$(uid)).data;
      return entitlement.active == true
        && (entitlement.get('expiresAt', null) == null || entitlement.expiresAt > request.time);
    }

    function isEntitledOwner(uid) {
      return isOwner(uid) && isEntitled(uid);
    }

    function isActiveDisplay(uid) {
      return isDisplay(uid) && isDeviceActive(uid, request.auth.token.deviceId);
    }

    function canReadContent(uid) {
      return isOwner(uid) || (isActiveDisplay(uid) && isEntitled(uid));
    }

    // A pattern counts code points, as the app's schemas do; size() would count an emoji as two.
    function isText(value, maxLength) {
      return value is string && value.matches('(?s).{1,' + string(maxLength) + '}');
    }

    function isIntInRange(value, min, max) {
      return value is int && value >= min && value <= max;
    }

    function isTimeRange(range) {
      return isIntInRange(range.startMinute, 0, 1439) && isIntInRange(range.endMinute, 0, 1439);
    }

    function isSlideKindList(value) {
      let kinds = ['games', 'scoreboards', 'bracket', 'golf', 'standings', 'playoffs', 'worldCup',
        'f1', 'weather', 'markets', 'lottery', 'messages'];
      return value is list && value.size() <= kinds.size() && value.hasOnly(kinds);
    }

    function getLeagueIds() {
      return ['nba', 'wnba', 'nhl', 'nfl', 'mlb', 'ncaab', 'ncaaf', 'epl', 'ucl', 'mls',
        'world-cup', 'pga', 'f1'];
    }

    function isLeagueMap(value, allowedValues) {
      return value is map
        && value.keys().hasOnly(getLeagueIds())
        && value.values().hasOnly(allowedValues);
    }

    function getChangedKeys() {
      return request.resource.data.diff(resource == null ? {} : resource.data).affectedKeys();
    }

    match /entitlements/{uid} {
      allow get: if isOwner(uid) || isActiveDisplay(uid);
    }

    match /users/{uid} {
      function isProfile(profile) {
        return getChangedKeys().hasOnly(['timeZone', 'clock24h'])
          && profile.get('timeZone', 'UTC').matches('[A-Za-z0-9_+:/-]{1,64}')
          && profile.get('clock24h', false) is bool;
      }

      allow get: if canReadContent(uid);
      allow create, update: if isOwner(uid) && isProfile(request.resource.data);

      match /follows/{followId} {
        // zip and symbol are absent: functions create those, after checking and counting them.
        function isOwnerWritableRef(kind, ref) {
          return (kind == 'league' && ref in getLeagueIds())
            || (kind == 'team' && ref.matches('[a-z-]+:[\\w-]{1,32}') && ref.split(':')[0] in getLeagueIds())
            || (kind == 'golfer' && ref.matches('[\\w-]{1,32}'))
            || (kind == 'lottery' && ref in ['powerball', 'megamillions'])
            || (kind == 'tourney_team' && ref.matches('\\d{4}:[\\w-]{1,32}'));
        }

        function isFollow(follow) {
          return follow.keys().hasOnly(['kind', 'ref', 'label', 'sort', 'createdAt'])
            && isOwnerWritableRef(follow.kind, follow.ref)
            && followId == follow.kind + ':' + follow.ref
            && isText(follow.label, 80)
            && follow.sort is number
            && follow.createdAt == request.time;
        }

        allow read: if canReadContent(uid);
        // Update is allowed because two phones can set the same follow.
        allow create, update: if isEntitledOwner(uid) && isFollow(request.resource.data);
        allow delete: if isOwner(uid);
      }

      match /messages/{messageId} {
        function isSchedule(schedule) {
          return schedule.keys().hasOnly(['weekdays', 'startMinute', 'endMinute'])
            && isTimeRange(schedule)
            && schedule.weekdays is list
            && isIntInRange(schedule.weekdays.size(), 1, 7)
            && schedule.weekdays.hasOnly([0, 1, 2, 3, 4, 5, 6]);
        }

        function isMessage(message) {
          return message.keys().hasOnly(['text', 'theme', 'active', 'schedule', 'sort', 'updatedAt'])
            && isText(message.text, 280)
            && message.theme in ['dark', 'light', 'alert']
            && message.active is bool
            && (message.get('schedule', null) == null || isSchedule(message.schedule))
            && message.get('sort', 0) is number
            && message.updatedAt == request.time;
        }

        allow read: if canReadContent(uid);
        allow create, update: if isEntitledOwner(uid) && isMessage(request.resource.data);
        allow delete: if isOwner(uid);
      }

      match /settings/rotation {
        function isConferenceIdList(ids) {
          return ids is list && ids.join(',').matches('[\\w,-]{0,512}');
        }

        function isConferenceIdMap(idsByLeague) {
          return idsByLeague.keys().hasOnly(['ncaab', 'ncaaf'])
            && isConferenceIdList(idsByLeague.get('ncaab', []))
            && isConferenceIdList(idsByLeague.get('ncaaf', []));
        }

        function isRotation(settings) {
          return settings.keys().hasOnly(['holdSeconds', 'order', 'indexSummary',
              'standingsGroupings', 'wildCardViews', 'conferenceIds', 'hideOdds', 'stayOnLiveGame',
              'scoreAlerts', 'updatedAt'])
            && isIntInRange(settings.get('holdSeconds', 12), 5, 120)
            && isSlideKindList(settings.get('order', []))
            && settings.get('indexSummary', false) is bool
            && isLeagueMap(settings.get('standingsGroupings', {}), ['conference', 'division', 'both'])
            && isLeagueMap(settings.get('wildCardViews', {}), [true, false])
            && isConferenceIdMap(settings.get('conferenceIds', {}))
            && settings.get('hideOdds', false) is bool
            && settings.get('stayOnLiveGame', false) is bool
            && settings.get('scoreAlerts', false) is bool
            && settings.updatedAt == request.time;
        }

        allow get: if canReadContent(uid);
        allow create, update: if isEntitledOwner(uid) && isRotation(request.resource.data);
      }

      match /devices/{deviceId} {
        function isQuietHours(range) {
          return range == null
            || (range.keys().hasOnly(['startMinute', 'endMinute']) && isTimeRange(range));
        }

        function isDeviceEdit(device) {
          return getChangedKeys().hasOnly(['name', 'hiddenKinds', 'streamDelaySeconds', 'quietHours'])
            && isText(device.name, 40)
            && isSlideKindList(device.get('hiddenKinds', []))
            && isIntInRange(device.get('streamDelaySeconds', 0), 0, 120)
            && isQuietHours(device.get('quietHours', null));
        }

        allow read: if isOwner(uid);
        // A revoked display reads this to learn that it is revoked.
        allow get: if isDisplay(uid) && request.auth.token.deviceId == deviceId;
        allow update: if isEntitledOwner(uid) && isDeviceEdit(request.resource.data);
      }

      match /remotes/{deviceId} {
        function isCommand(command) {
          return command.keys().hasOnly(['id', 'type', 'slideId', 'issuedAt'])
            && isText(command.id, 64)
            && command.type in ['pause', 'resume', 'previous', 'next', 'show']
            && (command.slideId == null || isText(command.slideId, 200))
            && command.issuedAt == request.time;
        }

        function isRemoteEdit(remote) {
          let changedKeys = getChangedKeys();
          return changedKeys.hasOnly(['watchedAt', 'command'])
            && (!('watchedAt' in changedKeys) || remote.watchedAt in [null, request.time])
            && (!('command' in changedKeys) || isCommand(remote.command));
        }

        allow get: if isOwner(uid) || (canReadContent(uid) && request.auth.token.deviceId == deviceId);
        allow create, update: if isEntitledOwner(uid)
          && isDeviceActive(uid, deviceId)
          && isRemoteEdit(request.resource.data);
      }

      match /reports/{deviceId} {
        allow get: if isOwner(uid);
      }
    }
  }
}
