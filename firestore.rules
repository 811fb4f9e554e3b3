rules_version = '2';

// Everything is denied unless a rule below allows it. A client writes only documents that it owns,
// never deletes one, and never writes a plan or a role.
service cloud.firestore {
  match /databases/{database}/documents {

    // Membership and plan

    // When a code proves an address from outside its account, whoever registered it loses access,
    // although their ID token has not expired.
    function isRevoked() {
      return !request.auth.token.get('email_verified', false)
        && exists(/databases/$(database)/documents/revocations/$(request.auth.uid));
    }

    function isSignedIn() {
      return request.auth != null && !isRevoked();
    }

    function isCaller(userId) {
      return isSignedIn() && request.auth.uid == userId;
    }

    function getMember(workspaceId) {
      return get(/databases/$(database)/documents/members/$(workspaceId + '_' + request.auth.uid)).data;
    }

    function isActiveMember(workspaceId) {
      return isSignedIn() && getMember(workspaceId).status == 'active';
    }

    function hasAdminRole(workspaceId) {
      return getMember(workspaceId).role in ['owner', 'admin'];
    }

    function isAdmin(workspaceId) {
      return isActiveMember(workspaceId) && hasAdminRole(workspaceId);
    }

    // Anyone but the workspace's owner needs the Team plan.
    function hasPlan(workspaceId, soloPlans) {
      let workspace = get(/databases/$(database)/documents/workspaces/$(workspaceId)).data;
      return workspace.plan == 'team' || (workspace.plan in soloPlans && workspace.owner_id == request.auth.uid);
    }

    function hasPlus(workspaceId) {
      return hasPlan(workspaceId, ['solo_plus', 'solo_pro']);
    }

    function hasPro(workspaceId) {
      return hasPlan(workspaceId, ['solo_pro']);
    }

    function isAssigned(project, workspaceId) {
      return project.workspace_id == workspaceId && request.auth.uid in project.member_ids;
    }

    function canUseProject(workspaceId, projectId) {
      return hasAdminRole(workspaceId)
        || isAssigned(get(/databases/$(database)/documents/projects/$(projectId)).data, workspaceId);
    }

    // Conditions common to all writes

    // The write queue reads each document in its transaction, also one that it is about to create.
    function isMissingDocument() {
      return isSignedIn() && resource == null;
    }

    function isUnchanged(field) {
      return resource != null && request.resource.data[field] == resource.data[field];
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys()
        .hasOnly(fields.concat(['updated_at', 'synced_at']));
    }

    function hasOnlyFields(fields) {
      return request.resource.data.keys()
        .hasOnly(fields.concat(['id', 'workspace_id', 'updated_at', 'deleted_at', 'synced_at']));
    }

    // Equality is allowed: a replay and a Stop both repeat the stored updated_at.
    function isNotStale() {
      return resource == null || request.resource.data.updated_at >= resource.data.updated_at;
    }

    function isOwnWrite(documentId, ownerField) {
      let data = request.resource.data;
      return isActiveMember(data.workspace_id)
        && data[ownerField] == request.auth.uid
        && (resource == null || (isUnchanged(ownerField) && isUnchanged('workspace_id')))
        && isId(documentId) && data.id == documentId
        && isId(data.workspace_id)
        && isTimestamp(data.updated_at)
        && (data.deleted_at == null || isTimestamp(data.deleted_at))
        && data.synced_at == request.time;
    }

    function canSync(documentId, ownerField) {
      return isOwnWrite(documentId, ownerField)
        && isNotStale()
        && hasPlus(request.resource.data.workspace_id);
    }

    // Field types

    function isId(value) {
      return value is string && value.size() <= 256 && value.matches('[A-Za-z0-9_-]+');
    }

    function isOptionalId(value) {
      return value == null || isId(value);
    }

    // The app's limits count an emoji as one character, and size() counts it as two.
    function countCodePoints(text) {
      return text.replace('[\\x{10000}-\\x{10FFFF}]', '_').size();
    }

    function isText(value, minLength, maxLength) {
      return value is string && value.size() >= minLength
        && (value.size() <= maxLength || countCodePoints(value) <= maxLength);
    }

    function isNumber(value, minValue, maxValue) {
      return value is number && value >= minValue && value <= maxValue;
    }

    function isInteger(value, minValue, maxValue) {
      return value is int && value >= minValue && value <= maxValue;
    }

    // The range of a JavaScript Date, in epoch milliseconds.
    function isTimestamp(value) {
      return isInteger(value, -8640000000000000, 8640000000000000);
    }

    function isOptionalAmount(value) {
      return value == null || isNumber(value, 0, 1000000000000);
    }

    function isList(value, maxSize) {
      return value is list && value.size() <= maxSize;
    }

    // Collections

    match /workspaces/{workspaceId} {
      function hasValidSettings(data) {
        return isText(data.name, 1, 80)
          && data.currency is string && data.currency.matches('[A-Z]{3}')
          && isText(data.time_zone, 1, 64)
          && isInteger(data.week_start, 0, 6)
          && isInteger(data.break_rule_min_break_min, 0, 1440)
          && isNumber(data.break_rule_after_hours, 0, 24)
          && isInteger(data.idle_threshold_min, 0, 1440);
      }

      allow get: if isActiveMember(workspaceId);
      allow update: if isOwnWrite(workspaceId, 'owner_id')
        && isNotStale()
        && changesOnly(['name', 'currency', 'time_zone', 'week_start', 'break_rule_min_break_min',
          'break_rule_after_hours', 'idle_threshold_min'])
        && hasValidSettings(request.resource.data);
    }

    match /members/{memberId} {
      allow read: if isCaller(resource.data.user_id) || isAdmin(resource.data.workspace_id);
    }

    match /clients/{clientId} {
      function isValidClient(data) {
        return hasOnlyFields(['owner_id', 'name', 'archived', 'billed_through', 'rewrite_style'])
          && isText(data.name, 1, 80)
          && data.archived is bool
          && (data.billed_through == null || data.billed_through.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}'))
          && data.rewrite_style in ['client_ready', 'concise'];
      }

      allow get: if isMissingDocument();
      allow read: if isActiveMember(resource.data.workspace_id);
      allow create, update: if canSync(clientId, 'owner_id')
        && isAdmin(request.resource.data.workspace_id)
        && isValidClient(request.resource.data);
    }

    match /projects/{projectId} {
      function isValidProject(data) {
        return hasOnlyFields(['owner_id', 'client_id', 'name', 'color', 'billing', 'billable',
            'budget_hours', 'budget_period', 'status', 'member_ids'])
          && isOptionalId(data.client_id)
          && isText(data.name, 1, 80)
          && data.color.matches('#[0-9a-fA-F]{6}')
          && data.billing in ['hourly', 'fixed']
          && data.billable is bool
          && (data.budget_hours == null || (isNumber(data.budget_hours, 0, 1000000) && data.budget_hours > 0))
          && data.budget_period in ['total', 'monthly']
          && data.status in ['active', 'done', 'archived']
          && isList(data.member_ids, 500);
      }

      function isBillingAllowed(data) {
        return data.billing == 'hourly' || isUnchanged('billing') || hasPro(data.workspace_id);
      }

      allow get: if isMissingDocument();
      allow read: if isActiveMember(resource.data.workspace_id);
      allow create, update: if canSync(projectId, 'owner_id')
        && isAdmin(request.resource.data.workspace_id)
        && isValidProject(request.resource.data)
        && isBillingAllowed(request.resource.data);
    }

    match /rates/{rateId} {
      function isValidPeriod(period) {
        return period.keys().hasOnly(['effective_from', 'amount'])
          && (period.effective_from == null || isTimestamp(period.effective_from))
          && isOptionalAmount(period.amount);
      }

      // Rules cannot loop, so only the first and the last period are checked.
      function isValidHistory(history) {
        return isList(history, 200)
          && (history.size() == 0 || (isValidPeriod(history[0]) && isValidPeriod(history[history.size() - 1])));
      }

      function isValidRate(data) {
        return hasOnlyFields(['owner_id', 'hourly_rate', 'fixed_price'])
          && rateId.matches(data.workspace_id + '_.+')
          && isValidHistory(data.hourly_rate)
          && isOptionalAmount(data.fixed_price);
      }

      function isPriceAllowed(data) {
        return data.fixed_price == null || isUnchanged('fixed_price') || hasPro(data.workspace_id);
      }

      allow get: if isMissingDocument();
      allow read: if isAdmin(resource.data.workspace_id);
      allow create, update: if canSync(rateId, 'owner_id')
        && isAdmin(request.resource.data.workspace_id)
        && isValidRate(request.resource.data)
        && isPriceAllowed(request.resource.data);
    }

    match /todos/{todoId} {
      function isValidTodo(data) {
        return hasOnlyFields(['owner_id', 'project_id', 'title', 'status', 'estimate_min', 'source',
            'created_at'])
          && isId(data.project_id)
          && isText(data.title, 1, 200)
          && data.status in ['open', 'done']
          && (data.estimate_min == null || isInteger(data.estimate_min, 1, 1000000))
          && data.source in ['manual', 'ai']
          && isTimestamp(data.created_at);
      }

      allow get: if isMissingDocument();
      allow read: if isActiveMember(resource.data.workspace_id);
      allow create, update: if canSync(todoId, 'owner_id')
        && isValidTodo(request.resource.data)
        && canUseProject(request.resource.data.workspace_id, request.resource.data.project_id);
    }

    match /timeEntries/{entryId} {
      function isValidEntry(data) {
        return hasOnlyFields(['user_id', 'project_id', 'task_id', 'start', 'end', 'description',
            'billable', 'is_break', 'source', 'external_event_id', 'utc_offset_min'])
          && entryId.matches(request.auth.uid + '_.+')
          && isOptionalId(data.project_id)
          && isOptionalId(data.task_id)
          && isTimestamp(data.start)
          // From 1 minute to 24 hours.
          && (data.end == null || isInteger(data.end, data.start + 60000, data.start + 86400000))
          && isText(data.description, 0, 2000)
          && data.billable is bool
          && data.is_break is bool
          && data.source in ['manual', 'timer', 'voice', 'calendar']
          && isOptionalId(data.external_event_id)
          && isInteger(data.utc_offset_min, -840, 840);
      }

      function isProjectAllowed(data) {
        return data.project_id == null
          || isUnchanged('project_id')
          || canUseProject(data.workspace_id, data.project_id);
      }

      allow get: if isMissingDocument();
      allow read: if (isCaller(resource.data.user_id) && isActiveMember(resource.data.workspace_id))
        || isAdmin(resource.data.workspace_id);
      allow create, update: if canSync(entryId, 'user_id')
        && isValidEntry(request.resource.data)
        && isProjectAllowed(request.resource.data);
    }

    match /dashboards/{shareToken} {
      allow read: if isAdmin(resource.data.workspace_id);
    }

    match /externalCalendars/{calendarId} {
      function isValidCalendar(data) {
        return hasOnlyFields(['user_id', 'provider', 'calendar_ids', 'last_sync_at', 'status', 'error'])
          && data.provider in ['google', 'microsoft', 'apple']
          && calendarId == data.user_id + '_' + data.workspace_id + '_' + data.provider
          && isList(data.calendar_ids, 50)
          && (data.last_sync_at == null || isTimestamp(data.last_sync_at))
          && data.status in ['ok', 'error', 'reauth']
          && (data.error == null || isText(data.error, 0, 200));
      }

      allow get: if isMissingDocument();
      allow read: if isCaller(resource.data.user_id);
      allow create, update: if canSync(calendarId, 'user_id') && isValidCalendar(request.resource.data);
    }

    match /externalEvents/{eventId} {
      function isValidLockedEvent(data) {
        return changesOnly(['title', 'start', 'end', 'project_id', 'locked', 'deleted_at'])
          && data.locked == true
          && isText(data.title, 0, 2000)
          && isTimestamp(data.start) && isTimestamp(data.end) && data.end > data.start
          && isOptionalId(data.project_id);
      }

      allow get: if isMissingDocument();
      allow read: if isCaller(resource.data.user_id);
      // A lock made offline wins over any later change from the provider.
      allow update: if isOwnWrite(eventId, 'user_id')
        && (isNotStale() || !resource.data.locked)
        && hasPlus(request.resource.data.workspace_id)
        && isValidLockedEvent(request.resource.data);
    }

    match /voiceCommands/{commandId} {
      allow get: if isMissingDocument();
      allow read: if isCaller(resource.data.user_id);
      allow update: if isOwnWrite(commandId, 'user_id')
        && isNotStale()
        && changesOnly(['status'])
        && request.resource.data.status in ['proposed', 'applied', 'rejected'];
    }
  }
}
