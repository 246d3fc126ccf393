# Code generated from features/*.yaml by `npm run generate`. DO NOT EDIT.
openapi: 3.0.3
info:
  title: Sepal API
  version: 1.0.0
  description: |
    An operation needs a bearer token unless it declares `security: []`. These extensions change who may call it:

    - `x-roles`: the roles that may call it. Every path under `/staff/` is for moderators.
    - `x-allow-suspended`: a suspended account may call it.
    - `x-allow-incomplete-profile`: an account without a handle may call it although it writes.
    - `x-rate-limit`: `count` calls in `periodSeconds`, per account, or per address when signed out.
    - `x-max-body-bytes`: the size limit of the request body, in place of 1 MiB.

    Limits on members' text count user-perceived characters. Media URLs are relative to the API's address.
security:
  - bearerAuth: []
paths:
  /healthz:
    get:
      operationId: getHealth
      summary: Reports that the process is running.
      security: []
      responses:
        '200':
          description: The process is running.
          content: {application/json: {schema: {$ref: '#/components/schemas/Health'}}}
        default: {$ref: '#/components/responses/Refusal'}
  /readyz:
    get:
      operationId: getReadiness
      summary: Answers 503 while PostgreSQL is unreachable or the instance is shutting down.
      security: []
      responses:
        '200':
          description: The instance can serve requests.
          content: {application/json: {schema: {$ref: '#/components/schemas/Health'}}}
        default: {$ref: '#/components/responses/Refusal'}
  /me:
    delete:
      operationId: deleteMe
      summary: Deletes the account for good. It is hidden and signed out at once, and a job purges it.
      x-allow-incomplete-profile: true
      x-allow-suspended: true
      responses:
        '204': {description: Done.}
        default: {$ref: '#/components/responses/Refusal'}
    get:
      operationId: getMe
      summary: Returns the signed-in account.
      x-allow-suspended: true
      responses:
        '200':
          description: The signed-in account.
          content: {application/json: {schema: {$ref: '#/components/schemas/Me'}}}
        default: {$ref: '#/components/responses/Refusal'}
    patch:
      operationId: updateMe
      summary: Changes the given fields of the own profile.
      x-allow-incomplete-profile: true
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/ProfileUpdate'}}}
      responses:
        '200':
          description: The signed-in account.
          content: {application/json: {schema: {$ref: '#/components/schemas/Me'}}}
        default: {$ref: '#/components/responses/Refusal'}
  /me/sessions:
    delete:
      operationId: logOutEverywhere
      summary: Revokes every session, including the current one.
      x-allow-incomplete-profile: true
      x-allow-suspended: true
      responses:
        '204': {description: Done.}
        default: {$ref: '#/components/responses/Refusal'}
  /me/export:
    get:
      operationId: exportMe
      summary: Streams the account's data as a ZIP archive of JSON documents and media files.
      x-allow-suspended: true
      x-rate-limit: {count: 5, periodSeconds: 3600}
      responses:
        '200':
          description: The archive. A failure after the first byte breaks the connection.
          content: {application/zip: {schema: {type: string, format: binary}}}
        default: {$ref: '#/components/responses/Refusal'}
  /staff/audit:
    get:
      operationId: listAuditEntries
      summary: Lists staff actions, newest first. The query matches the action, target, reason or the actor's handle.
      parameters:
        - $ref: '#/components/parameters/Query'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of entries.
          content: {application/json: {schema: {$ref: '#/components/schemas/AuditEntryPage'}}}
        default: {$ref: '#/components/responses/Refusal'}
  /auth/signup:
    post:
      operationId: signUp
      summary: Creates an adult's account and records acceptance of the community rules.
      security: []
      x-rate-limit: {count: 10, periodSeconds: 3600}
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/SignUpRequest'}}}
      responses:
        '201':
          description: The new session.
          content: {application/json: {schema: {$ref: '#/components/schemas/Session'}}}
        default: {$ref: '#/components/responses/Refusal'}
  /auth/login:
    post:
      operationId: logIn
      summary: Signs in with email and password.
      security: []
      x-rate-limit: {count: 30, periodSeconds: 900}
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/LoginRequest'}}}
      responses:
        '200':
          description: The new session.
          content: {application/json: {schema: {$ref: '#/components/schemas/Session'}}}
        default: {$ref: '#/components/responses/Refusal'}
  /auth/nonce:
    post:
      operationId: createNonce
      summary: Issues the single-use nonce for a Google or Apple sign-in.
      security: []
      x-rate-limit: {count: 30, periodSeconds: 900}
      responses:
        '201':
          description: The nonce.
          content: {application/json: {schema: {$ref: '#/components/schemas/Nonce'}}}
        default: {$ref: '#/components/responses/Refusal'}
  /auth/google:
    post:
      operationId: logInWithGoogle
      summary: Signs in with a Google id token. A new identity needs birthDate.
      security: []
      x-rate-limit: {count: 30, periodSeconds: 900}
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/ProviderLoginRequest'}}}
      responses:
        '200':
          description: The new session.
          content: {application/json: {schema: {$ref: '#/components/schemas/Session'}}}
        default: {$ref: '#/components/responses/Refusal'}
  /auth/apple:
    post:
      operationId: logInWithApple
      summary: Signs in with an Apple id token. A new identity needs birthDate.
      security: []
      x-rate-limit: {count: 30, periodSeconds: 900}
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/ProviderLoginRequest'}}}
      responses:
        '200':
          description: The new session.
          content: {application/json: {schema: {$ref: '#/components/schemas/Session'}}}
        default: {$ref: '#/components/responses/Refusal'}
  /auth/logout:
    post:
      operationId: logOut
      summary: Revokes the current session.
      x-allow-incomplete-profile: true
      x-allow-suspended: true
      responses:
        '204': {description: Done.}
        default: {$ref: '#/components/responses/Refusal'}
  /auth/password-reset:
    post:
      operationId: requestPasswordReset
      summary: Mails a reset code if the address is verified. The response is the same if not.
      security: []
      x-rate-limit: {count: 5, periodSeconds: 3600}
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/PasswordResetRequest'}}}
      responses:
        '204': {description: Done.}
        default: {$ref: '#/components/responses/Refusal'}
  /auth/password-reset/confirm:
    post:
      operationId: confirmPasswordReset
      summary: Sets a new password, revokes every session and starts a new one.
      security: []
      x-rate-limit: {count: 20, periodSeconds: 3600}
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/PasswordResetConfirmation'}}}
      responses:
        '200':
          description: The new session.
          content: {application/json: {schema: {$ref: '#/components/schemas/Session'}}}
        default: {$ref: '#/components/responses/Refusal'}
  /me/password:
    put:
      operationId: changePassword
      summary: Sets a new password, revokes every session and starts a new one.
      x-allow-incomplete-profile: true
      x-allow-suspended: true
      x-rate-limit: {count: 10, periodSeconds: 3600}
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/PasswordChangeRequest'}}}
      responses:
        '200':
          description: The new session.
          content: {application/json: {schema: {$ref: '#/components/schemas/Session'}}}
        default: {$ref: '#/components/responses/Refusal'}
  /me/email:
    put:
      operationId: changeEmail
      summary: Mails a code to a new address, which replaces the current one once verified.
      x-allow-incomplete-profile: true
      x-rate-limit: {count: 5, periodSeconds: 3600}
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/EmailChangeRequest'}}}
      responses:
        '200':
          description: The signed-in account.
          content: {application/json: {schema: {$ref: '#/components/schemas/Me'}}}
        default: {$ref: '#/components/responses/Refusal'}
  /me/email/verification:
    post:
      operationId: requestEmailVerification
      summary: Mails a new code to the pending or unverified address.
      x-allow-incomplete-profile: true
      x-rate-limit: {count: 5, periodSeconds: 3600}
      responses:
        '204': {description: Done.}
        default: {$ref: '#/components/responses/Refusal'}
  /me/email/verification/confirm:
    post:
      operationId: confirmEmailVerification
      summary: Verifies the address that received the code.
      x-allow-incomplete-profile: true
      x-rate-limit: {count: 20, periodSeconds: 3600}
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/EmailVerificationConfirmation'}}}
      responses:
        '200':
          description: The signed-in account.
          content: {application/json: {schema: {$ref: '#/components/schemas/Me'}}}
        default: {$ref: '#/components/responses/Refusal'}
  /chats:
    get:
      operationId: listChats
      summary: Lists the member's chats, most recently active first. The query matches group names, names and handles.
      parameters:
        - {name: filter, in: query, schema: {$ref: '#/components/schemas/ChatFilter'}}
        - $ref: '#/components/parameters/Query'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of chats.
          content: {application/json: {schema: {$ref: '#/components/schemas/ChatPage'}}}
        default: {$ref: '#/components/responses/Refusal'}
    post:
      operationId: createChat
      summary: Opens the direct chat with one member, or creates a group of buddies.
      description: |
        A pair has one direct chat, which the other member sees from its first message on.
        A repeated clientId returns the stored group.
      x-rate-limit: {count: 200, periodSeconds: 3600}
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/ChatInput'}}}
      responses:
        '201':
          description: The chat.
          content: {application/json: {schema: {$ref: '#/components/schemas/Chat'}}}
        default: {$ref: '#/components/responses/Refusal'}
  /me/chat-counts:
    get:
      operationId: getChatCounts
      summary: Counts the chats behind the tab badge and the filter chips.
      responses:
        '200':
          description: The counts.
          content: {application/json: {schema: {$ref: '#/components/schemas/ChatCounts'}}}
        default: {$ref: '#/components/responses/Refusal'}
  /chats/{id}:
    get:
      operationId: getChat
      summary: Returns a chat with its members and seen marks.
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The chat.
          content: {application/json: {schema: {$ref: '#/components/schemas/ChatDetail'}}}
        default: {$ref: '#/components/responses/Refusal'}
    patch:
      operationId: updateGroup
      summary: Lets an admin change a group's name or picture.
      x-rate-limit: {count: 200, periodSeconds: 3600}
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/GroupUpdate'}}}
      responses:
        '204': {description: Done.}
        default: {$ref: '#/components/responses/Refusal'}
  /chats/{id}/members:
    post:
      operationId: addGroupMembers
      summary: Lets an admin add own buddies, up to 50 members in all. They see no earlier message.
      x-rate-limit: {count: 200, periodSeconds: 3600}
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/GroupMembersInput'}}}
      responses:
        '204': {description: Done.}
        default: {$ref: '#/components/responses/Refusal'}
  /chats/{id}/members/{userId}:
    delete:
      operationId: removeGroupMember
      summary: Leaves a group (with the own id), or lets an admin remove a member.
      description: When the admin leaves, the longest-standing member takes over. The last member's leaving deletes the group.
      parameters:
        - $ref: '#/components/parameters/ID'
        - {name: userId, in: path, required: true, schema: {type: string, format: uuid}}
      responses:
        '204': {description: Done.}
        default: {$ref: '#/components/responses/Refusal'}
  /chats/{id}/hidden-members:
    delete:
      operationId: removeHiddenGroupMembers
      summary: Lets the admin remove the members that `hiddenMemberCount` counts.
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '204': {description: Done.}
        default: {$ref: '#/components/responses/Refusal'}
  /chats/{id}/admin:
    put:
      operationId: transferGroupAdmin
      summary: Lets the admin hand the role to another member.
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/GroupAdminInput'}}}
      responses:
        '204': {description: Done.}
        default: {$ref: '#/components/responses/Refusal'}
  /chats/{id}/request:
    put:
      operationId: acceptChatRequest
      summary: Accepts a message request. A reply accepts it too.
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '204': {description: Done.}
        default: {$ref: '#/components/responses/Refusal'}
    delete:
      operationId: declineChatRequest
      summary: Declines a message request. The chat disappears, and its sender is not told.
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '204': {description: Done.}
        default: {$ref: '#/components/responses/Refusal'}
  /chats/{id}/mute:
    put:
      operationId: muteChat
      summary: Stops a chat's pushes and takes it out of the tab badge.
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '204': {description: Done.}
        default: {$ref: '#/components/responses/Refusal'}
    delete:
      operationId: unmuteChat
      summary: Reverses muting.
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '204': {description: Done.}
        default: {$ref: '#/components/responses/Refusal'}
  /chats/{id}/messages:
    get:
      operationId: listMessages
      summary: Lists a chat's messages, newest first. The cursor leads to older ones.
      parameters:
        - $ref: '#/components/parameters/ID'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of up to 40 messages.
          content: {application/json: {schema: {$ref: '#/components/schemas/MessagePage'}}}
        default: {$ref: '#/components/responses/Refusal'}
  /chats/{id}/changes:
    get:
      operationId: listChatChanges
      summary: Returns what happened in a chat after a change sequence number.
      parameters:
        - $ref: '#/components/parameters/ID'
        - {name: after, in: query, required: true, schema: {type: integer, format: int64, minimum: 0}}
      responses:
        '200':
          description: Up to 200 changes.
          content: {application/json: {schema: {$ref: '#/components/schemas/ChatChanges'}}}
        default: {$ref: '#/components/responses/Refusal'}
  /messages:
    post:
      operationId: sendMessage
      summary: Does what the socket event `message:send` does, for a client without a socket.
      x-rate-limit: {count: 120, periodSeconds: 60}
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/MessageInput'}}}
      responses:
        '201':
          description: The message.
          content: {application/json: {schema: {$ref: '#/components/schemas/Message'}}}
        default: {$ref: '#/components/responses/Refusal'}
  /shares:
    post:
      operationId: shareCard
      summary: Sends a card to all of the given chats, or to none. A repeated clientId returns the stored messages.
      x-rate-limit: {count: 120, periodSeconds: 3600}
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/ShareInput'}}}
      responses:
        '201':
          description: One message for each chat.
          content: {application/json: {schema: {$ref: '#/components/schemas/ShareResult'}}}
        default: {$ref: '#/components/responses/Refusal'}
  /posts/{id}/comments:
    get:
      operationId: listComments
      summary: Lists a post's comments, newest first.
      parameters:
        - $ref: '#/components/parameters/ID'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of comments.
          content: {application/json: {schema: {$ref: '#/components/schemas/CommentPage'}}}
        default: {$ref: '#/components/responses/Refusal'}
    post:
      operationId: createComment
      summary: Comments on a post. A repeated clientId returns the stored comment.
      x-rate-limit: {count: 300, periodSeconds: 3600}
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/CommentInput'}}}
      responses:
        '201':
          description: The comment.
          content: {application/json: {schema: {$ref: '#/components/schemas/Comment'}}}
        default: {$ref: '#/components/responses/Refusal'}
  /comments/{id}:
    delete:
      operationId: deleteComment
      summary: Deletes an own comment, or any comment on an own post.
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '204': {description: Done.}
        default: {$ref: '#/components/responses/Refusal'}
  /me/consents:
    get:
      operationId: listConsents
      summary: Lists every consent with its state.
      x-allow-suspended: true
      responses:
        '200':
          description: Every consent.
          content: {application/json: {schema: {$ref: '#/components/schemas/ConsentPage'}}}
        default: {$ref: '#/components/responses/Refusal'}
  /me/consents/{kind}:
    put:
      operationId: setConsent
      summary: Grants or withdraws a consent.
      x-allow-incomplete-profile: true
      x-allow-suspended: true
      parameters:
        - {name: kind, in: path, required: true, schema: {$ref: '#/components/schemas/ConsentKind'}}
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/ConsentUpdate'}}}
      responses:
        '200':
          description: The consent afterwards.
          content: {application/json: {schema: {$ref: '#/components/schemas/Consent'}}}
        default: {$ref: '#/components/responses/Refusal'}
  /staff/works:
    get:
      operationId: listStaffWorks
      summary: Lists works by title or author, last changed first. status=review is the review queue. Authors' drafts are private.
      parameters:
        - {name: status, in: query, schema: {$ref: '#/components/schemas/WorkStatus'}}
        - {name: kind, in: query, schema: {$ref: '#/components/schemas/WorkKind'}}
        - {name: section, in: query, schema: {$ref: '#/components/schemas/ArticleSection'}}
        - $ref: '#/components/parameters/Query'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of works.
          content: {application/json: {schema: {$ref: '#/components/schemas/WorkPage'}}}
        default: {$ref: '#/components/responses/Refusal'}
    post:
      operationId: createStaffWork
      summary: Starts a draft with the byline "Sepal editors". A repeated clientId returns the stored work.
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/StaffWorkCreation'}}}
      responses:
        '201':
          description: The work.
          content: {application/json: {schema: {$ref: '#/components/schemas/Work'}}}
        default: {$ref: '#/components/responses/Refusal'}
  /staff/works/{id}:
    get:
      operationId: getStaffWork
      summary: Returns the revision to preview, and the published one that it would replace.
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The revisions.
          content: {application/json: {schema: {$ref: '#/components/schemas/WorkPreview'}}}
        default: {$ref: '#/components/responses/Refusal'}
    put:
      operationId: saveStaffWork
      summary: Saves an unpublished revision. Answers 409 version_conflict, or with_author while the author is editing.
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/StaffWorkUpdate'}}}
      responses:
        '200':
          description: The work.
          content: {application/json: {schema: {$ref: '#/components/schemas/Work'}}}
        default: {$ref: '#/components/responses/Refusal'}
  /staff/works/{id}/publish:
    post:
      operationId: publishWork
      summary: Publishes the previewed version. Answers 409 if the work has changed or was withdrawn, and 422 if it is incomplete.
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/WorkDecision'}}}
      responses:
        '200':
          description: The work.
          content: {application/json: {schema: {$ref: '#/components/schemas/Work'}}}
        default: {$ref: '#/components/responses/Refusal'}
  /staff/works/{id}/return:
    post:
      operationId: returnWork
      summary: Returns a submission to its author, who reads the reason as the note.
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/WorkDecision'}}}
      responses:
        '200':
          description: The work.
          content: {application/json: {schema: {$ref: '#/components/schemas/Work'}}}
        default: {$ref: '#/components/responses/Refusal'}
  /staff/works/{id}/unpublish:
    post:
      operationId: unpublishWork
      summary: Takes a work offline. Its author reads the reason.
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/StaffReason'}}}
      responses:
        '204': {description: Done.}
        default: {$ref: '#/components/responses/Refusal'}
  /staff/works/{id}/featured:
    put:
      operationId: setWorkFeatured
      summary: Adds an article to the top of the hub, or takes it off.
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/WorkFeatureUpdate'}}}
      responses:
        '200':
          description: The work.
          content: {application/json: {schema: {$ref: '#/components/schemas/Work'}}}
        default: {$ref: '#/components/responses/Refusal'}
  /staff/works/{id}/delete:
    post:
      operationId: deleteStaffWork
      summary: Deletes a work that has no author. A member's work can only be unpublished.
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/StaffReason'}}}
      responses:
        '204': {description: Done.}
        default: {$ref: '#/components/responses/Refusal'}
  /staff/terpenes/{id}:
    put:
      operationId: saveTerpene
      summary: Creates or replaces a terpene. The console chooses the id of a new one.
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/TerpeneInput'}}}
      responses:
        '200':
          description: The terpene.
          content: {application/json: {schema: {$ref: '#/components/schemas/Terpene'}}}
        default: {$ref: '#/components/responses/Refusal'}
  /staff/terpenes/{id}/delete:
    post:
      operationId: deleteTerpene
      summary: Deletes a terpene.
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/StaffReason'}}}
      responses:
        '204': {description: Done.}
        default: {$ref: '#/components/responses/Refusal'}
  /staff/cannabinoids/{id}:
    put:
      operationId: saveCannabinoid
      summary: Creates or replaces a cannabinoid. The console chooses the id of a new one.
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/CannabinoidInput'}}}
      responses:
        '200':
          description: The cannabinoid.
          content: {application/json: {schema: {$ref: '#/components/schemas/Cannabinoid'}}}
        default: {$ref: '#/components/responses/Refusal'}
  /staff/cannabinoids/{id}/delete:
    post:
      operationId: deleteCannabinoid
      summary: Deletes a cannabinoid from which no other one forms.
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/StaffReason'}}}
      responses:
        '204': {description: Done.}
        default: {$ref: '#/components/responses/Refusal'}
  /staff/alerts:
    get:
      operationId: listSafetyAlerts
      summary: Lists active and expired safety alerts, newest first.
      parameters:
        - $ref: '#/components/parameters/Query'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of alerts.
          content: {application/json: {schema: {$ref: '#/components/schemas/SafetyAlertPage'}}}
        default: {$ref: '#/components/responses/Refusal'}
  /staff/alerts/{id}:
    put:
      operationId: saveSafetyAlert
      summary: Publishes or replaces a safety alert. The console chooses the id of a new one.
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/SafetyAlertInput'}}}
      responses:
        '200':
          description: The alert.
          content: {application/json: {schema: {$ref: '#/components/schemas/SafetyAlert'}}}
        default: {$ref: '#/components/responses/Refusal'}
  /staff/alerts/{id}/expire:
    post:
      operationId: expireSafetyAlert
      summary: Ends a safety alert now.
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/StaffReason'}}}
      responses:
        '204': {description: Done.}
        default: {$ref: '#/components/responses/Refusal'}
  /me/invite:
    put:
      operationId: issueInvite
      summary: Returns the own invite code, and creates one unless the newest has over 24 hours left.
      responses:
        '200':
          description: The invite.
          content: {application/json: {schema: {$ref: '#/components/schemas/Invite'}}}
        default: {$ref: '#/components/responses/Refusal'}
    delete:
      operationId: revokeInvites
      summary: Makes every own invite code expire now.
      x-rate-limit: {count: 30, periodSeconds: 3600}
      responses:
        '204': {description: Done.}
        default: {$ref: '#/components/responses/Refusal'}
  /invites/{code}:
    get:
      operationId: getInviteOwner
      summary: Returns the owner of an invite code.
      description: Refuses with `invite_own`, `invite_expired` or `invite_unknown`. The code of a hidden member is unknown.
      x-rate-limit: {count: 300, periodSeconds: 3600}
      parameters:
        - $ref: '#/components/parameters/InviteCode'
      responses:
        '200':
          description: The owner.
          content: {application/json: {schema: {$ref: '#/components/schemas/Person'}}}
        default: {$ref: '#/components/responses/Refusal'}
  /invites/{code}/redemption:
    put:
      operationId: redeemInvite
      summary: Sends a buddy request to the owner of an invite code, or accepts the owner's request.
      x-rate-limit: {count: 300, periodSeconds: 3600}
      parameters:
        - $ref: '#/components/parameters/InviteCode'
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/InviteRedemption'}}}
      responses:
        '200':
          description: The relationship afterwards.
          content: {application/json: {schema: {$ref: '#/components/schemas/Relationship'}}}
        default: {$ref: '#/components/responses/Refusal'}
  /journal/entries:
    get:
      operationId: listJournalEntries
      summary: Lists the own entries, last created first. Every journal operation answers 403 consent_required without the journal consent.
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of entries.
          content: {application/json: {schema: {$ref: '#/components/schemas/JournalEntryPage'}}}
        default: {$ref: '#/components/responses/Refusal'}
  /journal/entries/{id}:
    put:
      operationId: saveJournalEntry
      summary: Creates or replaces an entry. A repeated write returns the stored entry, or 404 if it has since been deleted.
      description: Answers 409 with entry_changed, entry_deleted or journal_erased when the write is based on an outdated state.
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/JournalEntryInput'}}}
      responses:
        '200':
          description: The stored entry.
          content: {application/json: {schema: {$ref: '#/components/schemas/JournalEntry'}}}
        default: {$ref: '#/components/responses/Refusal'}
    delete:
      operationId: deleteJournalEntry
      summary: Erases an entry's content and retires its id, also if the entry has not arrived yet.
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '204': {description: The entry is deleted.}
        default: {$ref: '#/components/responses/Refusal'}
  /journal/changes:
    get:
      operationId: listJournalChanges
      summary: Lists what changed after a cursor, oldest first. The cursor of an erased journal counts as absent.
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A batch of changes.
          content: {application/json: {schema: {$ref: '#/components/schemas/JournalChanges'}}}
        default: {$ref: '#/components/responses/Refusal'}
  /staff/statistics/moods:
    get:
      operationId: listMoodWeeks
      summary: Lists the anonymous mood totals of the last twelve finished weeks, oldest first.
      responses:
        '200':
          description: Every counted week.
          content: {application/json: {schema: {$ref: '#/components/schemas/MoodWeekPage'}}}
        default: {$ref: '#/components/responses/Refusal'}
  /knowledge/hub:
    get:
      operationId: getKnowledgeHub
      summary: Returns the featured and latest articles and the active safety alerts.
      responses:
        '200':
          description: The hub.
          content: {application/json: {schema: {$ref: '#/components/schemas/KnowledgeHub'}}}
        default: {$ref: '#/components/responses/Refusal'}
  /knowledge/search:
    get:
      operationId: searchKnowledge
      summary: Returns the 30 best matches among articles, myth checks, videos, recipes, terpenes and cannabinoids.
      x-rate-limit: {count: 240, periodSeconds: 60}
      parameters:
        - $ref: '#/components/parameters/Query'
      responses:
        '200':
          description: The matches, best first.
          content: {application/json: {schema: {$ref: '#/components/schemas/KnowledgeResultPage'}}}
        default: {$ref: '#/components/responses/Refusal'}
  /articles:
    get:
      operationId: listArticles
      summary: Lists a section newest first, or the whole video series in order. Without a section, myth checks and videos are left out.
      parameters:
        - {name: section, in: query, schema: {$ref: '#/components/schemas/ArticleSection'}}
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of articles.
          content: {application/json: {schema: {$ref: '#/components/schemas/ArticlePage'}}}
        default: {$ref: '#/components/responses/Refusal'}
  /articles/{id}:
    get:
      operationId: getArticle
      summary: Returns a published article, myth check or episode.
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The article.
          content: {application/json: {schema: {$ref: '#/components/schemas/Article'}}}
        default: {$ref: '#/components/responses/Refusal'}
  /recipes:
    get:
      operationId: listRecipes
      summary: Lists recipes, newest first.
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of recipes.
          content: {application/json: {schema: {$ref: '#/components/schemas/RecipePage'}}}
        default: {$ref: '#/components/responses/Refusal'}
  /recipes/{id}:
    get:
      operationId: getRecipe
      summary: Returns a published recipe.
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The recipe.
          content: {application/json: {schema: {$ref: '#/components/schemas/Recipe'}}}
        default: {$ref: '#/components/responses/Refusal'}
  /terpenes:
    get:
      operationId: listTerpenes
      summary: Lists every terpene in the order of the aroma wheel.
      responses:
        '200':
          description: Every terpene.
          content: {application/json: {schema: {$ref: '#/components/schemas/TerpenePage'}}}
        default: {$ref: '#/components/responses/Refusal'}
  /cannabinoids:
    get:
      operationId: listCannabinoids
      summary: Lists every cannabinoid, oldest entry first.
      responses:
        '200':
          description: Every cannabinoid.
          content: {application/json: {schema: {$ref: '#/components/schemas/CannabinoidPage'}}}
        default: {$ref: '#/components/responses/Refusal'}
  /bookmarks:
    get:
      operationId: listBookmarks
      summary: Lists the own bookmarks with their full content, newest first.
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of bookmarks.
          content: {application/json: {schema: {$ref: '#/components/schemas/BookmarkPage'}}}
        default: {$ref: '#/components/responses/Refusal'}
  /bookmarks/{kind}/{id}:
    put:
      operationId: addBookmark
      summary: Bookmarks an article or recipe. A repeat changes nothing.
      parameters:
        - {name: kind, in: path, required: true, schema: {$ref: '#/components/schemas/WorkKind'}}
        - $ref: '#/components/parameters/ID'
      responses:
        '204': {description: Done.}
        default: {$ref: '#/components/responses/Refusal'}
    delete:
      operationId: removeBookmark
      summary: Removes a bookmark if there is one.
      parameters:
        - {name: kind, in: path, required: true, schema: {$ref: '#/components/schemas/WorkKind'}}
        - $ref: '#/components/parameters/ID'
      responses:
        '204': {description: Done.}
        default: {$ref: '#/components/responses/Refusal'}
  /media:
    post:
      operationId: uploadMedia
      summary: Stores a photo or video without its metadata.
      x-allow-incomplete-profile: true
      x-rate-limit: {count: 120, periodSeconds: 3600}
      x-max-body-bytes: 210763776
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file: {type: string, format: binary}
      responses:
        '201':
          description: The stored file.
          content: {application/json: {schema: {$ref: '#/components/schemas/Media'}}}
        default: {$ref: '#/components/responses/Refusal'}
  /media/{key}:
    parameters:
      - $ref: '#/components/parameters/MediaPathKey'
      - $ref: '#/components/parameters/MediaExpires'
      - $ref: '#/components/parameters/MediaSignature'
    get:
      operationId: getMediaFile
      summary: Returns a file, or a byte range of it, to the holder of a signed URL.
      security: []
      responses:
        '200': {$ref: '#/components/responses/MediaFile'}
        '206': {$ref: '#/components/responses/MediaFile'}
        '304': {description: The cached copy is current.}
        '416': {description: The range is outside the file.}
        default: {$ref: '#/components/responses/Refusal'}
    head:
      operationId: headMediaFile
      summary: Returns the headers of a file.
      security: []
      responses:
        '200': {description: The file exists.}
        default: {$ref: '#/components/responses/Refusal'}
  /media/{key}/thumbnail:
    parameters:
      - $ref: '#/components/parameters/MediaPathKey'
      - $ref: '#/components/parameters/MediaExpires'
      - $ref: '#/components/parameters/MediaSignature'
    get:
      operationId: getMediaThumbnail
      summary: Returns the thumbnail of an image to the holder of a signed URL.
      security: []
      responses:
        '200': {$ref: '#/components/responses/MediaFile'}
        '206': {$ref: '#/components/responses/MediaFile'}
        '304': {description: The cached copy is current.}
        '416': {description: The range is outside the file.}
        default: {$ref: '#/components/responses/Refusal'}
    head:
      operationId: headMediaThumbnail
      summary: Returns the headers of a thumbnail.
      security: []
      responses:
        '200': {description: The file exists.}
        default: {$ref: '#/components/responses/Refusal'}
  /staff/members:
    get:
      operationId: listStaffMembers
      summary: Lists members, newest first. The query matches part of a handle or name, or a whole email address.
      parameters:
        - $ref: '#/components/parameters/Query'
        - {name: role, in: query, schema: {$ref: '#/components/schemas/Role'}}
        - {name: suspended, in: query, schema: {type: boolean}}
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of members.
          content: {application/json: {schema: {$ref: '#/components/schemas/StaffMemberPage'}}}
        default: {$ref: '#/components/responses/Refusal'}
  /staff/members/{id}:
    get:
      operationId: getStaffMember
      summary: Returns a member with their moderation history.
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The member.
          content: {application/json: {schema: {$ref: '#/components/schemas/StaffMemberDetail'}}}
        default: {$ref: '#/components/responses/Refusal'}
  /staff/members/{id}/actions:
    post:
      operationId: applyMemberAction
      summary: Applies one of the member's availableActions. Any other gets 409 member_changed. The member reads the reason.
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/MemberActionInput'}}}
      responses:
        '200':
          description: The member.
          content: {application/json: {schema: {$ref: '#/components/schemas/StaffMemberDetail'}}}
        default: {$ref: '#/components/responses/Refusal'}
  /staff/members/{id}/role:
    put:
      operationId: setMemberRole
      summary: Grants a role, or revokes one by setting member. The last moderator gets 409 last_moderator.
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/MemberRoleInput'}}}
      responses:
        '200':
          description: The member.
          content: {application/json: {schema: {$ref: '#/components/schemas/StaffMemberDetail'}}}
        default: {$ref: '#/components/responses/Refusal'}
  /staff/members/{id}/birth-date:
    put:
      operationId: correctBirthDate
      summary: Replaces another member's birth date. One under 18 suspends the account.
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/BirthDateCorrectionInput'}}}
      responses:
        '200':
          description: The member.
          content: {application/json: {schema: {$ref: '#/components/schemas/StaffMemberDetail'}}}
        default: {$ref: '#/components/responses/Refusal'}
  /staff/overview:
    get:
      operationId: getStaffOverview
      summary: Counts what waits for the caller in each queue.
      responses:
        '200':
          description: The counts.
          content: {application/json: {schema: {$ref: '#/components/schemas/StaffOverview'}}}
        default: {$ref: '#/components/responses/Refusal'}
  /staff/cases:
    get:
      operationId: listCases
      summary: Lists open cases (the default) by urgency, then oldest first, or closed cases, last closed first. The query matches the copied text or the author's handle. Cases about the caller are left out.
      parameters:
        - {name: status, in: query, schema: {$ref: '#/components/schemas/CaseStatus'}}
        - {name: kind, in: query, schema: {$ref: '#/components/schemas/ReportTargetKind'}}
        - {name: reason, in: query, schema: {$ref: '#/components/schemas/ReportReason'}}
        - {name: authorId, in: query, schema: {type: string, format: uuid}}
        - $ref: '#/components/parameters/Query'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of cases.
          content: {application/json: {schema: {$ref: '#/components/schemas/ModerationCasePage'}}}
        default: {$ref: '#/components/responses/Refusal'}
  /staff/cases/{id}:
    get:
      operationId: getCase
      summary: Returns a case. One about the caller gets 403 own_case.
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The case.
          content: {application/json: {schema: {$ref: '#/components/schemas/CaseDetail'}}}
        default: {$ref: '#/components/responses/Refusal'}
  /staff/cases/{id}/actions:
    post:
      operationId: decideCase
      summary: Applies one of the case's availableActions. Any other, such as a second decision, gets 409 case_changed.
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/CaseActionInput'}}}
      responses:
        '200':
          description: The case after the action.
          content: {application/json: {schema: {$ref: '#/components/schemas/CaseDetail'}}}
        default: {$ref: '#/components/responses/Refusal'}
  /staff/appeals:
    get:
      operationId: listAppeals
      summary: Lists open (the default) or closed appeals, newest first, without the caller's own. The query matches the appeal or the member's handle.
      parameters:
        - {name: status, in: query, schema: {$ref: '#/components/schemas/CaseStatus'}}
        - $ref: '#/components/parameters/Query'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of appeals.
          content: {application/json: {schema: {$ref: '#/components/schemas/StaffAppealPage'}}}
        default: {$ref: '#/components/responses/Refusal'}
  /staff/appeals/{id}/decision:
    post:
      operationId: decideAppeal
      summary: Closes an appeal. Overturning restores the content, withdraws the warning or lifts the suspension. A second decision gets 409 appeal_closed.
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/AppealDecisionInput'}}}
      responses:
        '200':
          description: The closed appeal.
          content: {application/json: {schema: {$ref: '#/components/schemas/StaffAppeal'}}}
        default: {$ref: '#/components/responses/Refusal'}
  /staff/terms:
    get:
      operationId: listTerms
      summary: Lists the terms that send a post or comment to the queue, newest first.
      parameters:
        - $ref: '#/components/parameters/Query'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of terms.
          content: {application/json: {schema: {$ref: '#/components/schemas/ModerationTermPage'}}}
        default: {$ref: '#/components/responses/Refusal'}
    post:
      operationId: createTerm
      summary: Adds a word or phrase. It matches whole words, whatever their case and accents. One that is listed gets 409 term_exists.
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/ModerationTermInput'}}}
      responses:
        '200':
          description: The term.
          content: {application/json: {schema: {$ref: '#/components/schemas/ModerationTerm'}}}
        default: {$ref: '#/components/responses/Refusal'}
  /staff/terms/{id}/delete:
    post:
      operationId: deleteTerm
      summary: Deletes a term. Its cases stay.
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/StaffReason'}}}
      responses:
        '204': {description: Done.}
        default: {$ref: '#/components/responses/Refusal'}
  /notifications:
    get:
      operationId: listNotifications
      summary: Lists the member's notifications, newest first.
      parameters:
        - {name: topic, in: query, schema: {$ref: '#/components/schemas/NotificationTopic'}}
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of notifications.
          content: {application/json: {schema: {$ref: '#/components/schemas/NotificationPage'}}}
        default: {$ref: '#/components/responses/Refusal'}
  /notifications/unread-count:
    get:
      operationId: countUnreadNotifications
      summary: Counts the unread notifications, up to 100.
      responses:
        '200':
          description: The count.
          content: {application/json: {schema: {$ref: '#/components/schemas/UnreadNotifications'}}}
        default: {$ref: '#/components/responses/Refusal'}
  /notifications/read:
    post:
      operationId: markNotificationsRead
      summary: Marks notifications as read, except those that arrived or grew after a sequence number.
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/NotificationReadInput'}}}
      responses:
        '200':
          description: What is still unread.
          content: {application/json: {schema: {$ref: '#/components/schemas/UnreadNotifications'}}}
        default: {$ref: '#/components/responses/Refusal'}
  /me/notification-settings:
    get:
      operationId: getNotificationSettings
      summary: Returns the member's push settings.
      responses:
        '200':
          description: The settings.
          content: {application/json: {schema: {$ref: '#/components/schemas/NotificationSettings'}}}
        default: {$ref: '#/components/responses/Refusal'}
    patch:
      operationId: updateNotificationSettings
      summary: Changes the given push settings.
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/NotificationSettingsUpdate'}}}
      responses:
        '200':
          description: The settings afterwards.
          content: {application/json: {schema: {$ref: '#/components/schemas/NotificationSettings'}}}
        default: {$ref: '#/components/responses/Refusal'}
  /me/push-token:
    put:
      operationId: registerPushToken
      summary: Binds an Expo push token to this session, and to no other. Needs the push consent.
      x-rate-limit: {count: 120, periodSeconds: 3600}
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/PushTokenInput'}}}
      responses:
        '204': {description: Done.}
        default: {$ref: '#/components/responses/Refusal'}
  /operator:
    get:
      operationId: getOperator
      summary: Names who runs the service, for the legal texts.
      security: []
      responses:
        '200':
          description: The operator's name and contact details.
          content: {application/json: {schema: {$ref: '#/components/schemas/Operator'}}}
        default: {$ref: '#/components/responses/Refusal'}
  /users/{id}/followers:
    get:
      operationId: listFollowers
      summary: Lists a member's followers, newest first.
      parameters:
        - $ref: '#/components/parameters/ID'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of members.
          content: {application/json: {schema: {$ref: '#/components/schemas/PersonPage'}}}
        default: {$ref: '#/components/responses/Refusal'}
  /users/{id}/following:
    get:
      operationId: listFollowees
      summary: Lists whom a member follows, newest first.
      parameters:
        - $ref: '#/components/parameters/ID'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of members.
          content: {application/json: {schema: {$ref: '#/components/schemas/PersonPage'}}}
        default: {$ref: '#/components/responses/Refusal'}
  /me/buddies/{state}:
    get:
      operationId: listBuddies
      summary: Lists the own buddies or open requests, newest first.
      parameters:
        - {name: state, in: path, required: true, schema: {$ref: '#/components/schemas/BuddyList'}}
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of members.
          content: {application/json: {schema: {$ref: '#/components/schemas/PersonPage'}}}
        default: {$ref: '#/components/responses/Refusal'}
  /me/blocks:
    get:
      operationId: listBlockedUsers
      summary: Lists the members whom the signed-in account has blocked, newest first.
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of members.
          content: {application/json: {schema: {$ref: '#/components/schemas/PersonPage'}}}
        default: {$ref: '#/components/responses/Refusal'}
  /posts:
    post:
      operationId: createPost
      summary: Publishes a post. A repeated clientId returns the stored post.
      x-rate-limit: {count: 120, periodSeconds: 3600}
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/PostInput'}}}
      responses:
        '201':
          description: The post.
          content: {application/json: {schema: {$ref: '#/components/schemas/Post'}}}
        default: {$ref: '#/components/responses/Refusal'}
  /posts/{id}:
    get:
      operationId: getPost
      summary: Returns one post.
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The post.
          content: {application/json: {schema: {$ref: '#/components/schemas/Post'}}}
        default: {$ref: '#/components/responses/Refusal'}
    patch:
      operationId: updatePost
      summary: Changes the given fields of an own post.
      x-rate-limit: {count: 120, periodSeconds: 3600}
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/PostUpdate'}}}
      responses:
        '200':
          description: The post.
          content: {application/json: {schema: {$ref: '#/components/schemas/Post'}}}
        default: {$ref: '#/components/responses/Refusal'}
    delete:
      operationId: deletePost
      summary: Deletes an own post with its media, likes and comments.
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '204': {description: Done.}
        default: {$ref: '#/components/responses/Refusal'}
  /posts/{id}/like:
    put:
      operationId: likePost
      summary: Likes a post.
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The like state afterwards.
          content: {application/json: {schema: {$ref: '#/components/schemas/LikeState'}}}
        default: {$ref: '#/components/responses/Refusal'}
    delete:
      operationId: unlikePost
      summary: Takes back a like.
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The like state afterwards.
          content: {application/json: {schema: {$ref: '#/components/schemas/LikeState'}}}
        default: {$ref: '#/components/responses/Refusal'}
  /posts/{id}/likes:
    get:
      operationId: listPostLikers
      summary: Lists the members who like a post, newest first.
      parameters:
        - $ref: '#/components/parameters/ID'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of members.
          content: {application/json: {schema: {$ref: '#/components/schemas/PersonPage'}}}
        default: {$ref: '#/components/responses/Refusal'}
  /feeds/{feed}:
    get:
      operationId: listFeedPosts
      summary: Returns a page of a home feed.
      parameters:
        - {name: feed, in: path, required: true, schema: {$ref: '#/components/schemas/Feed'}}
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of posts.
          content: {application/json: {schema: {$ref: '#/components/schemas/PostPage'}}}
        default: {$ref: '#/components/responses/Refusal'}
  /users/{id}/posts:
    get:
      operationId: listUserPosts
      summary: Lists a member's posts, newest first.
      parameters:
        - $ref: '#/components/parameters/ID'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of posts.
          content: {application/json: {schema: {$ref: '#/components/schemas/PostPage'}}}
        default: {$ref: '#/components/responses/Refusal'}
  /hashtags:
    get:
      operationId: suggestHashtags
      summary: Suggests hashtags that start with the query, from posts that the viewer can see.
      parameters:
        - $ref: '#/components/parameters/Query'
      responses:
        '200':
          description: The suggestions.
          content: {application/json: {schema: {$ref: '#/components/schemas/HashtagPage'}}}
        default: {$ref: '#/components/responses/Refusal'}
  /hashtags/{tag}/posts:
    get:
      operationId: listHashtagPosts
      summary: Lists the posts with a hashtag, newest first.
      parameters:
        - {name: tag, in: path, required: true, schema: {type: string, maxLength: 2200}}
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of posts.
          content: {application/json: {schema: {$ref: '#/components/schemas/PostPage'}}}
        default: {$ref: '#/components/responses/Refusal'}
  /users/{id}/products:
    get:
      operationId: listBrandProducts
      summary: Lists a brand's products, newest first.
      parameters:
        - $ref: '#/components/parameters/ID'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of products.
          content: {application/json: {schema: {$ref: '#/components/schemas/ProductPage'}}}
        default: {$ref: '#/components/responses/Refusal'}
  /products:
    post:
      operationId: createProduct
      summary: Adds a product to the own brand. A repeated clientId returns the stored product.
      x-roles: [brand]
      x-rate-limit: {count: 120, periodSeconds: 3600}
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/ProductInput'}}}
      responses:
        '201':
          description: The product.
          content: {application/json: {schema: {$ref: '#/components/schemas/Product'}}}
        default: {$ref: '#/components/responses/Refusal'}
  /products/{id}:
    get:
      operationId: getProduct
      summary: Returns a product.
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The product.
          content: {application/json: {schema: {$ref: '#/components/schemas/Product'}}}
        default: {$ref: '#/components/responses/Refusal'}
    patch:
      operationId: updateProduct
      summary: Changes the given fields of an own product.
      x-roles: [brand]
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/ProductUpdate'}}}
      responses:
        '200':
          description: The product.
          content: {application/json: {schema: {$ref: '#/components/schemas/Product'}}}
        default: {$ref: '#/components/responses/Refusal'}
    delete:
      operationId: deleteProduct
      summary: Deletes an own product.
      x-roles: [brand]
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '204': {description: Done.}
        default: {$ref: '#/components/responses/Refusal'}
  /staff/products:
    get:
      operationId: searchProducts
      summary: Lists the products of all brands, newest first. The query matches the product's or the brand's name.
      parameters:
        - $ref: '#/components/parameters/Query'
        - {name: promoted, in: query, schema: {type: boolean}}
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of products.
          content: {application/json: {schema: {$ref: '#/components/schemas/ProductPage'}}}
        default: {$ref: '#/components/responses/Refusal'}
  /staff/products/{id}/promotion:
    put:
      operationId: setProductPromotion
      summary: Starts or ends a product's promotion.
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/ProductPromotion'}}}
      responses:
        '200':
          description: The product.
          content: {application/json: {schema: {$ref: '#/components/schemas/Product'}}}
        default: {$ref: '#/components/responses/Refusal'}
  /interests:
    get:
      operationId: listInterests
      summary: Lists the interests that a member can choose.
      responses:
        '200':
          description: Every interest.
          content: {application/json: {schema: {$ref: '#/components/schemas/InterestPage'}}}
        default: {$ref: '#/components/responses/Refusal'}
  /handle-availability:
    get:
      operationId: getHandleAvailability
      summary: Tells whether the signed-in account can take a handle.
      x-rate-limit: {count: 120, periodSeconds: 60}
      parameters:
        - {name: handle, in: query, required: true, schema: {type: string, maxLength: 100}}
      responses:
        '200':
          description: The verdict.
          content: {application/json: {schema: {$ref: '#/components/schemas/HandleAvailability'}}}
        default: {$ref: '#/components/responses/Refusal'}
  /users:
    get:
      operationId: searchPeople
      summary: Finds members by handle or name. An empty query finds nobody.
      parameters:
        - $ref: '#/components/parameters/Query'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of members.
          content: {application/json: {schema: {$ref: '#/components/schemas/PersonPage'}}}
        default: {$ref: '#/components/responses/Refusal'}
  /handles/{handle}:
    get:
      operationId: getProfile
      summary: Returns a member's profile.
      parameters:
        - {name: handle, in: path, required: true, schema: {type: string, maxLength: 100}}
      responses:
        '200':
          description: The profile.
          content: {application/json: {schema: {$ref: '#/components/schemas/Profile'}}}
        default: {$ref: '#/components/responses/Refusal'}
  /suggestions:
    get:
      operationId: listSuggestions
      summary: Suggests members, those who share the most interests first.
      parameters:
        - {name: creatorsOnly, in: query, description: 'Only authors and brands.', schema: {type: boolean}}
      responses:
        '200':
          description: The suggestions.
          content: {application/json: {schema: {$ref: '#/components/schemas/SuggestionPage'}}}
        default: {$ref: '#/components/responses/Refusal'}
  /quiz/categories:
    get:
      operationId: listQuizCategories
      summary: Lists the categories that have questions, with the viewer's progress.
      responses:
        '200':
          description: Every category.
          content: {application/json: {schema: {$ref: '#/components/schemas/QuizProgressPage'}}}
        default: {$ref: '#/components/responses/Refusal'}
  /quiz/categories/{category}/round:
    get:
      operationId: getQuizRound
      summary: Returns up to five questions, unanswered ones first, then unsolved ones.
      parameters:
        - {name: category, in: path, required: true, schema: {$ref: '#/components/schemas/QuizCategory'}}
      responses:
        '200':
          description: The questions.
          content: {application/json: {schema: {$ref: '#/components/schemas/QuizQuestionPage'}}}
        default: {$ref: '#/components/responses/Refusal'}
  /quiz/answers:
    post:
      operationId: answerCategoryQuestion
      summary: Answers a question of a round. Only a correct first attempt gives XP.
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/QuizAnswerInput'}}}
      responses:
        '200':
          description: The result.
          content: {application/json: {schema: {$ref: '#/components/schemas/QuizResult'}}}
        default: {$ref: '#/components/responses/Refusal'}
  /quiz/daily:
    get:
      operationId: getDailyQuestion
      summary: Returns today's question, and the result if the viewer has answered it.
      responses:
        '200':
          description: Today's question.
          content: {application/json: {schema: {$ref: '#/components/schemas/DailyQuestion'}}}
        default: {$ref: '#/components/responses/Refusal'}
  /quiz/daily/answer:
    post:
      operationId: answerDailyQuestion
      summary: Answers today's question. A second answer on the same day gets 409.
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/QuizAnswerInput'}}}
      responses:
        '200':
          description: The result.
          content: {application/json: {schema: {$ref: '#/components/schemas/QuizResult'}}}
        default: {$ref: '#/components/responses/Refusal'}
  /leaderboards/{period}:
    get:
      operationId: getLeaderboard
      summary: Returns the twenty members with the most XP, and the viewer's own rank.
      parameters:
        - {name: period, in: path, required: true, schema: {$ref: '#/components/schemas/LeaderboardPeriod'}}
      responses:
        '200':
          description: The leaderboard.
          content: {application/json: {schema: {$ref: '#/components/schemas/Leaderboard'}}}
        default: {$ref: '#/components/responses/Refusal'}
  /staff/quiz/questions:
    get:
      operationId: listStaffQuestions
      summary: Lists questions with their answers, newest first.
      parameters:
        - $ref: '#/components/parameters/Query'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of questions.
          content: {application/json: {schema: {$ref: '#/components/schemas/StaffQuestionPage'}}}
        default: {$ref: '#/components/responses/Refusal'}
  /staff/quiz/questions/{id}:
    put:
      operationId: saveQuestion
      summary: Creates or replaces a question. The console chooses the id of a new one.
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/QuestionInput'}}}
      responses:
        '200':
          description: The question.
          content: {application/json: {schema: {$ref: '#/components/schemas/StaffQuestion'}}}
        default: {$ref: '#/components/responses/Refusal'}
  /staff/quiz/questions/{id}/delete:
    post:
      operationId: deleteQuestion
      summary: Deletes a question that is not today's. Members keep their XP.
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/StaffReason'}}}
      responses:
        '204': {description: Done.}
        default: {$ref: '#/components/responses/Refusal'}
  /staff/quiz/schedule:
    get:
      operationId: listScheduledQuestions
      summary: Lists today and the next 29 days. A day without a question gets the least recently used one.
      responses:
        '200':
          description: The days.
          content: {application/json: {schema: {$ref: '#/components/schemas/ScheduledDayPage'}}}
        default: {$ref: '#/components/responses/Refusal'}
  /staff/quiz/schedule/{day}:
    put:
      operationId: scheduleQuestion
      summary: Sets the question of a day that nobody has answered yet, or clears it without questionId.
      parameters:
        - {name: day, in: path, required: true, schema: {type: string, format: date}}
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/ScheduleInput'}}}
      responses:
        '204': {description: Done.}
        default: {$ref: '#/components/responses/Refusal'}
  /users/{id}/follow:
    put:
      operationId: followUser
      summary: Follows a member.
      x-rate-limit: {count: 300, periodSeconds: 3600}
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The relationship afterwards.
          content: {application/json: {schema: {$ref: '#/components/schemas/Relationship'}}}
        default: {$ref: '#/components/responses/Refusal'}
    delete:
      operationId: unfollowUser
      summary: Stops following a member.
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The relationship afterwards.
          content: {application/json: {schema: {$ref: '#/components/schemas/Relationship'}}}
        default: {$ref: '#/components/responses/Refusal'}
  /users/{id}/buddy:
    put:
      operationId: addBuddy
      summary: Sends a buddy request, or accepts the member's request.
      x-rate-limit: {count: 300, periodSeconds: 3600}
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The relationship afterwards.
          content: {application/json: {schema: {$ref: '#/components/schemas/Relationship'}}}
        default: {$ref: '#/components/responses/Refusal'}
    delete:
      operationId: removeBuddy
      summary: Cancels or declines a request, or ends the buddy relation.
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The relationship afterwards.
          content: {application/json: {schema: {$ref: '#/components/schemas/Relationship'}}}
        default: {$ref: '#/components/responses/Refusal'}
  /users/{id}/block:
    put:
      operationId: blockUser
      summary: Blocks a member, and ends follows and the buddy relation.
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '204': {description: Done.}
        default: {$ref: '#/components/responses/Refusal'}
    delete:
      operationId: unblockUser
      summary: Lifts the own block of a member.
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '204': {description: Done.}
        default: {$ref: '#/components/responses/Refusal'}
  /reports:
    post:
      operationId: createReport
      summary: Reports something that the caller can see and does not own. Content is hidden from the caller at once. A repeat changes nothing.
      x-rate-limit: {count: 30, periodSeconds: 3600}
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/ReportInput'}}}
      responses:
        '204': {description: Done.}
        default: {$ref: '#/components/responses/Refusal'}
  /me/moderation-notices:
    get:
      operationId: listModerationNotices
      summary: Lists what staff decided about the caller, newest first.
      x-allow-suspended: true
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of notices.
          content: {application/json: {schema: {$ref: '#/components/schemas/ModerationNoticePage'}}}
        default: {$ref: '#/components/responses/Refusal'}
  /me/moderation-notices/{id}:
    get:
      operationId: getModerationNotice
      summary: Returns one notice of the caller.
      x-allow-suspended: true
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The notice.
          content: {application/json: {schema: {$ref: '#/components/schemas/ModerationNotice'}}}
        default: {$ref: '#/components/responses/Refusal'}
  /me/moderation-notices/{id}/appeal:
    put:
      operationId: appealModerationNotice
      summary: Appeals a notice, once. A repeat with the same text changes nothing; any other gets 409 appeal_unavailable.
      x-allow-suspended: true
      x-allow-incomplete-profile: true
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/AppealInput'}}}
      responses:
        '200':
          description: The notice with its appeal.
          content: {application/json: {schema: {$ref: '#/components/schemas/ModerationNotice'}}}
        default: {$ref: '#/components/responses/Refusal'}
  /me/suspension:
    get:
      operationId: getSuspension
      summary: Returns the notice of the current suspension, or 404.
      x-allow-suspended: true
      responses:
        '200':
          description: The notice.
          content: {application/json: {schema: {$ref: '#/components/schemas/ModerationNotice'}}}
        default: {$ref: '#/components/responses/Refusal'}
  /spots:
    get:
      operationId: listSpots
      summary: Lists spots by distance from lat and lon, or from the middle of Germany. The query matches name, city and address.
      parameters:
        - $ref: '#/components/parameters/Query'
        - {name: type, in: query, schema: {$ref: '#/components/schemas/SpotType'}}
        - {name: lat, in: query, schema: {$ref: '#/components/schemas/Latitude'}}
        - {name: lon, in: query, schema: {$ref: '#/components/schemas/Longitude'}}
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of spots.
          content: {application/json: {schema: {$ref: '#/components/schemas/SpotPage'}}}
        default: {$ref: '#/components/responses/Refusal'}
    post:
      operationId: createSpot
      summary: Adds a spot. Only brands and staff add pharmacies and shops. A repeated clientId returns the stored spot.
      x-rate-limit: {count: 60, periodSeconds: 3600}
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/SpotInput'}}}
      responses:
        '201':
          description: The spot.
          content: {application/json: {schema: {$ref: '#/components/schemas/Spot'}}}
        default: {$ref: '#/components/responses/Refusal'}
  /spots/{id}:
    get:
      operationId: getSpot
      summary: Returns one spot.
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The spot.
          content: {application/json: {schema: {$ref: '#/components/schemas/Spot'}}}
        default: {$ref: '#/components/responses/Refusal'}
    patch:
      operationId: updateSpot
      summary: Changes the given fields of an own spot.
      x-rate-limit: {count: 120, periodSeconds: 3600}
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/SpotUpdate'}}}
      responses:
        '200':
          description: The spot.
          content: {application/json: {schema: {$ref: '#/components/schemas/Spot'}}}
        default: {$ref: '#/components/responses/Refusal'}
    delete:
      operationId: deleteSpot
      summary: Deletes an own spot. Its posts stay, without a spot.
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '204': {description: Done.}
        default: {$ref: '#/components/responses/Refusal'}
  /spots/{id}/posts:
    get:
      operationId: listSpotPosts
      summary: Lists the posts at a spot, newest first.
      parameters:
        - $ref: '#/components/parameters/ID'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of posts.
          content: {application/json: {schema: {$ref: '#/components/schemas/PostPage'}}}
        default: {$ref: '#/components/responses/Refusal'}
  /map/markers:
    get:
      operationId: getMapMarkers
      summary: Returns every spot inside the bounds once, as a pin or as part of a cluster.
      parameters:
        - {name: south, in: query, required: true, schema: {$ref: '#/components/schemas/Latitude'}}
        - {name: west, in: query, required: true, schema: {$ref: '#/components/schemas/Longitude'}}
        - {name: north, in: query, required: true, schema: {$ref: '#/components/schemas/Latitude'}}
        - {name: east, in: query, required: true, schema: {$ref: '#/components/schemas/Longitude'}}
        - name: zoom
          in: query
          required: true
          description: The world is 512 px wide at zoom 0 and doubles with each step.
          schema: {type: integer, minimum: 0, maximum: 22}
        - {name: type, in: query, schema: {$ref: '#/components/schemas/SpotType'}}
      responses:
        '200':
          description: The pins and clusters.
          content: {application/json: {schema: {$ref: '#/components/schemas/MapMarkers'}}}
        default: {$ref: '#/components/responses/Refusal'}
  /staff/spots:
    get:
      operationId: listStaffSpots
      summary: Lists pharmacies and shops, newest first. The query matches name, city and address.
      parameters:
        - $ref: '#/components/parameters/Query'
        - {name: type, in: query, schema: {$ref: '#/components/schemas/StaffSpotType'}}
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of pharmacies and shops.
          content: {application/json: {schema: {$ref: '#/components/schemas/StaffSpotPage'}}}
        default: {$ref: '#/components/responses/Refusal'}
  /staff/spots/{id}:
    put:
      operationId: saveStaffSpot
      summary: Creates or replaces a pharmacy or shop. The console chooses the id of a new one.
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/StaffSpotInput'}}}
      responses:
        '200':
          description: The pharmacy or shop.
          content: {application/json: {schema: {$ref: '#/components/schemas/StaffSpot'}}}
        default: {$ref: '#/components/responses/Refusal'}
  /staff/spots/{id}/delete:
    post:
      operationId: deleteStaffSpot
      summary: Deletes a pharmacy or shop. Its posts stay, without a spot.
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/StaffReason'}}}
      responses:
        '204': {description: Done.}
        default: {$ref: '#/components/responses/Refusal'}
  /staff/spot-imports/preview:
    post:
      operationId: previewSpotImport
      summary: Shows what importing a file would do. A refusal (invalid_file) has one message per bad row, in the fields rows.<number>.
      x-max-body-bytes: 6291456
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/SpotImportPreviewInput'}}}
      responses:
        '200':
          description: The rows as they were read.
          content: {application/json: {schema: {$ref: '#/components/schemas/SpotImport'}}}
        default: {$ref: '#/components/responses/Refusal'}
  /staff/spot-imports:
    post:
      operationId: importSpots
      summary: Adds every row of a file that is no duplicate, or nothing. It refuses what the preview refuses.
      x-max-body-bytes: 6291456
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/SpotImportInput'}}}
      responses:
        '200':
          description: The rows as they were imported.
          content: {application/json: {schema: {$ref: '#/components/schemas/SpotImport'}}}
        default: {$ref: '#/components/responses/Refusal'}
  /stories:
    post:
      operationId: createStory
      summary: Publishes a story for 24 hours. A repeated clientId returns the stored story.
      x-rate-limit: {count: 120, periodSeconds: 3600}
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/StoryInput'}}}
      responses:
        '201':
          description: The story.
          content: {application/json: {schema: {$ref: '#/components/schemas/Story'}}}
        default: {$ref: '#/components/responses/Refusal'}
  /stories/rail:
    get:
      operationId: listStoryRail
      summary: Lists up to 100 authors of active stories, the viewer first, then buddies and followed members, unseen before seen.
      responses:
        '200':
          description: The only page of the rail.
          content: {application/json: {schema: {$ref: '#/components/schemas/StoryRailPage'}}}
        default: {$ref: '#/components/responses/Refusal'}
  /stories/archive:
    get:
      operationId: listArchivedStories
      summary: Lists the own expired stories, newest first.
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of stories.
          content: {application/json: {schema: {$ref: '#/components/schemas/StoryPage'}}}
        default: {$ref: '#/components/responses/Refusal'}
  /stories/{id}:
    get:
      operationId: getStory
      summary: Returns one story. Only its author receives an expired one.
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The story.
          content: {application/json: {schema: {$ref: '#/components/schemas/Story'}}}
        default: {$ref: '#/components/responses/Refusal'}
    delete:
      operationId: deleteStory
      summary: Deletes an own story with its media, tags and views.
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '204': {description: Done.}
        default: {$ref: '#/components/responses/Refusal'}
  /stories/{id}/view:
    put:
      operationId: viewStory
      summary: Marks a story as seen.
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '204': {description: Done.}
        default: {$ref: '#/components/responses/Refusal'}
  /stories/{id}/heart:
    put:
      operationId: heartStory
      summary: Hearts another member's story, which also marks it as seen.
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '204': {description: Done.}
        default: {$ref: '#/components/responses/Refusal'}
    delete:
      operationId: unheartStory
      summary: Takes back a heart.
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '204': {description: Done.}
        default: {$ref: '#/components/responses/Refusal'}
  /stories/{id}/viewers:
    get:
      operationId: listStoryViewers
      summary: Lists who has seen an own story, newest first.
      parameters:
        - $ref: '#/components/parameters/ID'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of views.
          content: {application/json: {schema: {$ref: '#/components/schemas/StoryViewPage'}}}
        default: {$ref: '#/components/responses/Refusal'}
  /stories/{id}/tags/me:
    delete:
      operationId: removeOwnStoryTag
      summary: Removes the tag that names the caller.
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '204': {description: Done.}
        default: {$ref: '#/components/responses/Refusal'}
  /users/{id}/stories:
    get:
      operationId: listUserStories
      summary: Lists a member's active stories, oldest first.
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The only page of stories.
          content: {application/json: {schema: {$ref: '#/components/schemas/StoryPage'}}}
        default: {$ref: '#/components/responses/Refusal'}
  /writing:
    get:
      operationId: listOwnWorks
      summary: Lists the own articles and recipes, last changed first.
      x-roles: [author, moderator]
      parameters:
        - {name: status, in: query, schema: {$ref: '#/components/schemas/WorkStatus'}}
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of works.
          content: {application/json: {schema: {$ref: '#/components/schemas/WorkPage'}}}
        default: {$ref: '#/components/responses/Refusal'}
    post:
      operationId: createOwnWork
      summary: Starts a draft, which may be incomplete. A repeated clientId returns the stored work.
      x-roles: [author, moderator]
      x-rate-limit: {count: 60, periodSeconds: 3600}
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/WorkCreation'}}}
      responses:
        '201':
          description: The work.
          content: {application/json: {schema: {$ref: '#/components/schemas/Work'}}}
        default: {$ref: '#/components/responses/Refusal'}
  /writing/{id}:
    get:
      operationId: getOwnWork
      summary: Returns the newest revision of an own work.
      x-roles: [author, moderator]
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The work.
          content: {application/json: {schema: {$ref: '#/components/schemas/Work'}}}
        default: {$ref: '#/components/responses/Refusal'}
    put:
      operationId: saveOwnWork
      summary: Replaces the content. A published revision stays as it is. Answers 409 in_review or version_conflict.
      x-roles: [author, moderator]
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/WorkUpdate'}}}
      responses:
        '200':
          description: The work.
          content: {application/json: {schema: {$ref: '#/components/schemas/Work'}}}
        default: {$ref: '#/components/responses/Refusal'}
    delete:
      operationId: deleteOwnWork
      summary: Deletes an own work, including its published revision.
      x-roles: [author, moderator]
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '204': {description: Done.}
        default: {$ref: '#/components/responses/Refusal'}
  /writing/{id}/submission:
    put:
      operationId: submitOwnWork
      summary: Sends the work to review. Answers 422 with every incomplete field, keyed content.<name>.
      x-roles: [author, moderator]
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The work.
          content: {application/json: {schema: {$ref: '#/components/schemas/Work'}}}
        default: {$ref: '#/components/responses/Refusal'}
    delete:
      operationId: withdrawOwnWork
      summary: Takes the work out of review and makes it a draft again.
      x-roles: [author, moderator]
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The work.
          content: {application/json: {schema: {$ref: '#/components/schemas/Work'}}}
        default: {$ref: '#/components/responses/Refusal'}
  /writing/{id}/changes:
    delete:
      operationId: discardOwnWorkChanges
      summary: Discards the unpublished changes to a published work.
      x-roles: [author, moderator]
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The published revision.
          content: {application/json: {schema: {$ref: '#/components/schemas/Work'}}}
        default: {$ref: '#/components/responses/Refusal'}
components:
  securitySchemes:
    bearerAuth: {type: http, scheme: bearer, bearerFormat: JWT}
  parameters:
    ID: {name: id, in: path, required: true, schema: {type: string, format: uuid}}
    Cursor: {name: cursor, in: query, allowEmptyValue: true, schema: {type: string, maxLength: 1024}}
    Query: {name: query, in: query, allowEmptyValue: true, schema: {type: string, maxLength: 200}}
    InviteCode: {name: code, in: path, required: true, schema: {type: string, maxLength: 100}}
    MediaPathKey: {name: key, in: path, required: true, schema: {$ref: '#/components/schemas/MediaKey'}}
    MediaExpires: {name: expires, in: query, schema: {type: integer, format: int64}}
    MediaSignature:
      name: signature
      in: query
      description: A missing, wrong or expired signature gets 403.
      schema: {type: string}
  responses:
    Refusal:
      description: The request was refused or failed.
      content: {application/json: {schema: {$ref: '#/components/schemas/Error'}}}
    MediaFile:
      description: The content of the file, or the requested range.
      content:
        image/jpeg: {schema: {type: string, format: binary}}
        video/mp4: {schema: {type: string, format: binary}}
  schemas:
    Health:
      type: object
      required: [status]
      properties:
        status: {type: string}
    Error:
      type: object
      required: [code, message, fields]
      properties:
        code: {type: string, description: A stable identifier for programs.}
        message: {type: string, description: A sentence for the member.}
        fields:
          type: object
          description: A sentence for each refused field, keyed by its dotted path.
          additionalProperties: {type: string}
    Role: {type: string, enum: [member, author, brand, moderator]}
    Audience: {type: string, enum: [members, buddies]}
    ContentStatus: {type: string, enum: [visible, hidden, removed]}
    UserSummary:
      type: object
      required: [id, handle, displayName, role]
      properties:
        id: {type: string, format: uuid}
        handle: {type: string}
        displayName: {type: string}
        role: {$ref: '#/components/schemas/Role'}
        avatarUrl: {type: string}
    ContentKind: {type: string, enum: [post, story, article, recipe, spot, product]}
    ContentRef:
      type: object
      additionalProperties: false
      required: [kind, id]
      properties:
        kind: {$ref: '#/components/schemas/ContentKind'}
        id: {type: string, format: uuid}
    ContentCard:
      type: object
      description: A reference as one reader sees it. It has no preview where that reader may not see the target.
      required: [kind, id]
      properties:
        kind: {$ref: '#/components/schemas/ContentKind'}
        id: {type: string, format: uuid}
        preview: {$ref: '#/components/schemas/ContentPreview'}
    ContentPreview:
      type: object
      required: [title, detail, promoted]
      properties:
        title: {type: string}
        detail: {type: string, description: 'A short qualifier, such as the author or the reading time.'}
        promoted: {type: boolean}
        imageUrl: {type: string}
        authorId:
          type: string
          format: uuid
          description: Lets the app hide a cached preview after a block. Absent for content that names no author, such as a public spot.
    ClientID:
      type: string
      description: Chosen once by the app, so that a repeated write is stored once.
      minLength: 1
      maxLength: 64
    AuditReason: {type: string, description: 'Why staff acted, in 1 to 1,000 characters.'}
    StaffReason:
      type: object
      additionalProperties: false
      required: [reason]
      properties:
        reason: {$ref: '#/components/schemas/AuditReason'}
    AuditEntry:
      type: object
      description: 'The actor is absent once their account is deleted.'
      required: [id, action, targetKind, targetId, targetLabel, reason, createdAt]
      properties:
        id: {type: string, format: uuid}
        actor: {$ref: '#/components/schemas/UserSummary'}
        action: {type: string, description: 'A verb, such as publish.'}
        targetKind: {type: string}
        targetId: {type: string, format: uuid}
        targetLabel: {type: string}
        reason: {type: string}
        createdAt: {type: string, format: date-time}
    AuditEntryPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/AuditEntry'}}
        nextCursor: {type: string, nullable: true}
    Session:
      type: object
      required: [token, user]
      properties:
        token: {type: string}
        user: {$ref: '#/components/schemas/Me'}
    Nonce:
      type: object
      required: [nonce]
      properties:
        nonce: {type: string}
    SignUpRequest:
      type: object
      additionalProperties: false
      required: [email, password, birthDate]
      properties:
        email: {type: string, maxLength: 320}
        password: {type: string, maxLength: 200, description: '8 characters to 72 bytes.'}
        birthDate: {type: string, format: date}
    LoginRequest:
      type: object
      additionalProperties: false
      required: [email, password]
      properties:
        email: {type: string, maxLength: 320}
        password: {type: string, maxLength: 200}
    ProviderLoginRequest:
      type: object
      additionalProperties: false
      required: [idToken, nonce]
      properties:
        idToken: {type: string, maxLength: 8192}
        nonce: {type: string, maxLength: 128}
        birthDate: {type: string, format: date}
        displayName: {type: string, maxLength: 200}
        authorizationCode: {type: string, maxLength: 1024}
    PasswordResetRequest:
      type: object
      additionalProperties: false
      required: [email]
      properties:
        email: {type: string, maxLength: 320}
    PasswordResetConfirmation:
      type: object
      additionalProperties: false
      required: [email, code, password]
      properties:
        email: {type: string, maxLength: 320}
        code: {type: string, maxLength: 32}
        password: {type: string, maxLength: 200, description: '8 characters to 72 bytes.'}
    PasswordChangeRequest:
      type: object
      additionalProperties: false
      required: [password]
      properties:
        currentPassword: {type: string, maxLength: 200, description: 'Required if the account has one.'}
        password: {type: string, maxLength: 200, description: '8 characters to 72 bytes.'}
    EmailChangeRequest:
      type: object
      additionalProperties: false
      required: [email]
      properties:
        email: {type: string, maxLength: 320}
        password: {type: string, maxLength: 200, description: 'Required if the account has one.'}
    EmailVerificationConfirmation:
      type: object
      additionalProperties: false
      required: [code]
      properties:
        code: {type: string, maxLength: 32}
    ChatType: {type: string, enum: [direct, group]}
    ChatFilter:
      type: string
      description: Only `requests` lists requests. `tags` lists chats with a mention of the member or a story that tags them.
      enum: [all, unread, groups, tags, requests]
    Chat:
      type: object
      required: [id, type, name, otherMembers, memberCount, unreadCount, muted, isRequest, lastActivityAt]
      properties:
        id: {type: string, format: uuid}
        type: {$ref: '#/components/schemas/ChatType'}
        name: {type: string, description: "The group's name, or the other member's."}
        imageUrl: {type: string, description: "The group's picture, or the other member's avatar."}
        otherMembers:
          type: array
          description: The other member of a direct chat, or up to three of a group.
          items: {$ref: '#/components/schemas/UserSummary'}
        memberCount: {type: integer}
        lastMessage: {$ref: '#/components/schemas/Message'}
        unreadCount: {type: integer, description: 'Counting stops at 100.'}
        muted: {type: boolean}
        isRequest: {type: boolean, description: 'The member has yet to accept, answer or decline it.'}
        lastActivityAt: {type: string, format: date-time}
    ChatPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Chat'}}
        nextCursor: {type: string, nullable: true}
    ChatDetail:
      type: object
      required: [chat, members, seenMarks]
      properties:
        chat: {$ref: '#/components/schemas/Chat'}
        members:
          type: array
          description: Everyone whom the member may see, the member included, in order of joining.
          items: {$ref: '#/components/schemas/ChatMember'}
        hiddenMemberCount:
          type: integer
          description: For a group's admin only. How many members a block or a suspension keeps out of `members`.
        seenMarks: {type: array, items: {$ref: '#/components/schemas/SeenMark'}}
    ChatMember:
      type: object
      required: [user, relationship, isAdmin]
      properties:
        user: {$ref: '#/components/schemas/UserSummary'}
        relationship: {$ref: '#/components/schemas/Relationship'}
        isAdmin: {type: boolean}
    ChatCounts:
      type: object
      required: [badgeCount, unreadCount, requestCount]
      properties:
        badgeCount: {type: integer, description: Unread chats that are not muted.}
        unreadCount: {type: integer, description: Chats that the `unread` filter lists.}
        requestCount: {type: integer, description: Chats that the `requests` filter lists.}
    ChatInput:
      type: object
      additionalProperties: false
      required: [type, memberIds]
      properties:
        type: {$ref: '#/components/schemas/ChatType'}
        memberIds:
          type: array
          description: The other members. The own id and repeats are ignored.
          minItems: 1
          maxItems: 50
          items: {type: string, format: uuid}
        clientId: {$ref: '#/components/schemas/ClientID'}
        name: {type: string, description: 'Of a group: 1 to 50 characters, "New group" when absent.'}
        imageKey: {type: string, maxLength: 200, description: 'Of a group: an uploaded image.'}
    GroupUpdate:
      type: object
      additionalProperties: false
      properties:
        name: {type: string, description: '1 to 50 characters.'}
        imageKey: {type: string, maxLength: 200, description: 'An uploaded image, or "" to remove the picture.'}
    GroupMembersInput:
      type: object
      additionalProperties: false
      required: [memberIds]
      properties:
        memberIds: {type: array, minItems: 1, maxItems: 50, items: {type: string, format: uuid}}
    GroupAdminInput:
      type: object
      additionalProperties: false
      required: [userId]
      properties:
        userId: {type: string, format: uuid}
    Message:
      type: object
      description: |
        Also the payload of the server's events `message:new` and `message:deleteAll`, which reach the sender's sockets too.
        Order messages by sequenceNumber. Of two copies with one id, keep that with the higher changeSequenceNumber.
      required: [id, chatId, sender, isStoryTag, deletedForAll, status, sequenceNumber, changeSequenceNumber, sentAt]
      properties:
        id: {type: string, format: uuid}
        chatId: {type: string, format: uuid}
        clientId: {type: string, description: 'Only the sender receives it. The messages of one share have the same.'}
        sender: {$ref: '#/components/schemas/UserSummary'}
        text: {type: string}
        card: {$ref: '#/components/schemas/ContentCard'}
        isStoryTag: {type: boolean, description: The card is a story in which the sender tagged the other member.}
        deletedForAll: {type: boolean, description: The text and the card are erased.}
        status: {$ref: '#/components/schemas/ContentStatus'}
        sequenceNumber: {type: integer, format: int64, description: 'Fixed and rising within a chat, with gaps.'}
        changeSequenceNumber:
          type: integer
          format: int64
          description: The chat's counter at the message's last change. Each send and each deletion adds one to the counter.
        sentAt: {type: string, format: date-time}
    MessagePage:
      type: object
      required: [items, nextCursor, changeSequenceNumber]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Message'}}
        nextCursor: {type: string, nullable: true}
        changeSequenceNumber:
          type: integer
          format: int64
          description: That of the first page is the `after` of the first catch-up.
    ChatChanges:
      type: object
      description: |
        Events are delivered at most once and may overtake each other. Catch up after every connect, after `chat:changed`,
        and when an event's changeSequenceNumber is more than one above the stored number. Store an event's number only
        when it is exactly one above.
      required: [messages, removedMessageIds, seenMarks, changeSequenceNumber, hasMore]
      properties:
        messages:
          type: array
          description: New and deleted messages. A deleted one may be older than any that the client holds.
          items: {$ref: '#/components/schemas/Message'}
        removedMessageIds:
          type: array
          description: Messages to drop, because moderation hid them or their sender's account is deleted.
          items: {type: string, format: uuid}
        seenMarks: {type: array, items: {$ref: '#/components/schemas/SeenMark'}}
        changeSequenceNumber: {type: integer, format: int64, description: The next `after`.}
        hasMore: {type: boolean}
    SeenMark:
      type: object
      description: |
        A member has seen the messages after joinedSequenceNumber, up to sequenceNumber. Lists of marks include the own one.
        Also the payload of the server's event `message:seen`. A mark never moves back.
      required: [chatId, userId, joinedSequenceNumber, sequenceNumber, seenAt]
      properties:
        chatId: {type: string, format: uuid}
        userId: {type: string, format: uuid}
        joinedSequenceNumber: {type: integer, format: int64}
        sequenceNumber: {type: integer, format: int64}
        seenAt: {type: string, format: date-time}
    ShareInput:
      type: object
      additionalProperties: false
      required: [clientId, card, chatIds]
      properties:
        clientId: {$ref: '#/components/schemas/ClientID'}
        card: {$ref: '#/components/schemas/ContentRef'}
        chatIds: {type: array, minItems: 1, maxItems: 10, items: {type: string, format: uuid}}
        text: {type: string, description: 'At most 4,000 characters, in the same message as the card.'}
    ShareResult:
      type: object
      required: [items]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Message'}}
    MessageInput:
      type: object
      description: |
        The payload of the client's event `message:send`, with a text, a card or both. It is acknowledged with the
        message once that is stored. A repeated clientId returns the stored message.
      additionalProperties: false
      required: [chatId, clientId]
      properties:
        chatId: {type: string, format: uuid}
        clientId: {$ref: '#/components/schemas/ClientID'}
        text: {type: string, description: 'At most 4,000 characters.'}
        card: {$ref: '#/components/schemas/ContentRef'}
    MessageDeletionInput:
      type: object
      description: The payload of the client's event `message:deleteAll`, acknowledged with the erased message.
      additionalProperties: false
      required: [chatId, messageId]
      properties:
        chatId: {type: string, format: uuid}
        messageId: {type: string, format: uuid}
    SeenInput:
      type: object
      description: The payload of the client's event `message:seen`, with the sequenceNumber of the newest message shown.
      additionalProperties: false
      required: [chatId, sequenceNumber]
      properties:
        chatId: {type: string, format: uuid}
        sequenceNumber: {type: integer, format: int64, minimum: 0}
    TypingInput:
      type: object
      description: The payload of the client's event `chat:typing`. Send it as volatile, at most every 3 seconds.
      additionalProperties: false
      required: [chatId]
      properties:
        chatId: {type: string, format: uuid}
    TypingEvent:
      type: object
      description: The payload of the server's event `chat:typing`. Show it for 5 seconds, or until that member's next message.
      required: [chatId, user]
      properties:
        chatId: {type: string, format: uuid}
        user: {$ref: '#/components/schemas/UserSummary'}
    ChatChangedEvent:
      type: object
      description: |
        The payload of the server's event `chat:changed`: the chat is new, or its name, members, request state, muting or
        visible messages changed. Load it again and catch up; a 404 means that it is gone.
      required: [chatId]
      properties:
        chatId: {type: string, format: uuid}
    SocketAck:
      type: object
      description: Answers every client event that asks for it. It is empty after a successful `message:seen` or `chat:typing`.
      properties:
        message: {$ref: '#/components/schemas/Message'}
        error: {$ref: '#/components/schemas/SocketError'}
    SocketError:
      type: object
      description: |
        An Error with the status that HTTP would give; repeat the event after 429 and 5xx. Also the `data` of `connect_error`.
        Connect to the API's address with `transports: ['websocket']` and `auth: {token}`. Only status 401 means that the
        session has ended; after another refusal, call `connect()` again later.
      required: [status, code, message, fields]
      properties:
        status: {type: integer}
        code: {type: string}
        message: {type: string}
        fields: {type: object, additionalProperties: {type: string}}
    Comment:
      type: object
      required: [id, postId, author, text, status, createdAt]
      properties:
        id: {type: string, format: uuid}
        clientId: {type: string, description: 'Only the author receives it.'}
        postId: {type: string, format: uuid}
        author: {$ref: '#/components/schemas/UserSummary'}
        text: {type: string}
        status: {$ref: '#/components/schemas/ContentStatus'}
        createdAt: {type: string, format: date-time}
    CommentPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Comment'}}
        nextCursor: {type: string, nullable: true}
    CommentInput:
      type: object
      additionalProperties: false
      required: [clientId, text]
      properties:
        clientId: {$ref: '#/components/schemas/ClientID'}
        text: {type: string, description: '1 to 1,000 characters.'}
    ConsentKind: {type: string, enum: [journal, anonStats, push]}
    Consent:
      type: object
      required: [kind, granted]
      properties:
        kind: {$ref: '#/components/schemas/ConsentKind'}
        granted: {type: boolean}
        changedAt: {type: string, format: date-time}
    ConsentPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Consent'}}
        nextCursor: {type: string, nullable: true}
    ConsentUpdate:
      type: object
      additionalProperties: false
      required: [granted]
      properties:
        granted: {type: boolean}
    StaffWorkCreation:
      type: object
      additionalProperties: false
      required: [clientId, kind, content, reason]
      properties:
        clientId: {$ref: '#/components/schemas/ClientID'}
        kind: {$ref: '#/components/schemas/WorkKind'}
        content: {$ref: '#/components/schemas/WorkContent'}
        reason: {$ref: '#/components/schemas/AuditReason'}
    StaffWorkUpdate:
      type: object
      additionalProperties: false
      required: [baseVersion, content, reason]
      properties:
        baseVersion: {type: integer}
        content: {$ref: '#/components/schemas/WorkContent'}
        reason: {$ref: '#/components/schemas/AuditReason'}
    WorkPreview:
      type: object
      required: [work]
      properties:
        work: {$ref: '#/components/schemas/Work'}
        published: {$ref: '#/components/schemas/Work'}
    WorkDecision:
      type: object
      additionalProperties: false
      required: [version, reason]
      properties:
        version: {type: integer, description: 'The version that was previewed.'}
        reason: {$ref: '#/components/schemas/AuditReason'}
    WorkFeatureUpdate:
      type: object
      additionalProperties: false
      required: [featured, reason]
      properties:
        featured: {type: boolean}
        reason: {$ref: '#/components/schemas/AuditReason'}
    TerpeneInput:
      type: object
      additionalProperties: false
      required: [name, aromaSegment, aromas, alsoFoundIn, notes, reason]
      properties:
        name: {type: string}
        aromaSegment: {$ref: '#/components/schemas/AromaSegment'}
        aromas: {type: array, items: {type: string}, minItems: 1, maxItems: 8}
        alsoFoundIn: {type: array, items: {type: string}, maxItems: 8}
        notes: {type: string}
        picture: {$ref: '#/components/schemas/MediaInput'}
        relatedArticleId: {type: string, format: uuid}
        reason: {$ref: '#/components/schemas/AuditReason'}
    CannabinoidInput:
      type: object
      additionalProperties: false
      required: [name, fullName, intoxicating, notes, reason]
      properties:
        name: {type: string}
        fullName: {type: string}
        parentId: {type: string, format: uuid}
        conversion: {$ref: '#/components/schemas/CannabinoidConversion'}
        intoxicating: {type: boolean}
        notes: {type: string}
        relatedArticleId: {type: string, format: uuid}
        reason: {$ref: '#/components/schemas/AuditReason'}
    SafetyAlertInput:
      type: object
      additionalProperties: false
      required: [title, body, region, source, expiresAt, reason]
      properties:
        title: {type: string}
        body: {type: string}
        region: {type: string}
        source: {$ref: '#/components/schemas/Citation'}
        expiresAt: {type: string, format: date-time, description: 'Within the next 365 days.'}
        reason: {$ref: '#/components/schemas/AuditReason'}
    SafetyAlertPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/SafetyAlert'}}
        nextCursor: {type: string, nullable: true}
    Invite:
      type: object
      required: [code, url, expiresAt, uses]
      properties:
        code: {type: string, description: 128 random bits as 32 hexadecimal digits.}
        url: {type: string, description: 'The invite link, which is also the QR payload.'}
        expiresAt: {type: string, format: date-time}
        uses: {type: integer, description: The number of buddy requests made with the code.}
    InviteSource: {type: string, enum: [qr, invite]}
    InviteRedemption:
      type: object
      additionalProperties: false
      required: [source]
      properties:
        source: {$ref: '#/components/schemas/InviteSource'}
    JournalMethod: {type: string, enum: [vaporised, smoked, edible, oil, topical, other]}
    JournalUnit: {type: string, enum: [g, mg, ml, drops, puffs]}
    JournalAmount:
      type: object
      additionalProperties: false
      required: [value, unit]
      properties:
        value: {type: number, minimum: 0.001, maximum: 9999}
        unit: {$ref: '#/components/schemas/JournalUnit'}
    JournalEntryInput:
      type: object
      additionalProperties: false
      required: [date, mood]
      properties:
        date: {type: string, format: date, description: "The phone's calendar date; never converted."}
        mood: {type: integer, minimum: 1, maximum: 5}
        note: {type: string, description: 'At most 5,000 characters.'}
        tags: {type: array, maxItems: 10, items: {type: string, description: At most 30 characters.}}
        product: {type: string, description: At most 80 characters.}
        method: {$ref: '#/components/schemas/JournalMethod'}
        amount: {$ref: '#/components/schemas/JournalAmount'}
        aromas: {type: array, maxItems: 6, uniqueItems: true, items: {$ref: '#/components/schemas/AromaSegment'}}
        conflictOf: {type: string, format: uuid, description: The entry of which this one is a conflicting edit.}
        createdAt: {type: string, format: date-time, description: Orders the entries of one day. An edit cannot change it.}
        baseVersion: {type: integer, minimum: 0, description: The version that was edited; absent or 0 for a new entry.}
        saveIds:
          type: array
          description: One random id for each save on the phone since baseVersion, oldest first. They tell a lost response from a conflict.
          maxItems: 100
          items: {type: string, format: uuid}
        journalId: {type: string, format: uuid, description: The journal that the phone holds a copy of.}
    JournalEntry:
      type: object
      required: [id, version, date, mood, note, tags, product, aromas, createdAt]
      properties:
        id: {type: string, format: uuid}
        version: {type: integer}
        date: {type: string, format: date}
        mood: {type: integer}
        note: {type: string}
        tags: {type: array, items: {type: string}}
        product: {type: string}
        method: {$ref: '#/components/schemas/JournalMethod'}
        amount: {$ref: '#/components/schemas/JournalAmount'}
        aromas: {type: array, items: {$ref: '#/components/schemas/AromaSegment'}}
        conflictOf: {type: string, format: uuid}
        createdAt: {type: string, format: date-time}
    JournalEntryPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/JournalEntry'}}
        nextCursor: {type: string, nullable: true}
    JournalChanges:
      type: object
      required: [journalId, entries, deletedIds, cursor, hasMore]
      properties:
        journalId: {type: string, format: uuid, description: Changes when the consent is withdrawn and given again.}
        entries: {type: array, items: {$ref: '#/components/schemas/JournalEntry'}}
        deletedIds: {type: array, items: {type: string, format: uuid}}
        cursor: {type: string}
        hasMore: {type: boolean}
    MoodTotal:
      type: object
      required: [mood]
      properties:
        mood: {type: integer}
        entryCount: {type: integer, description: Absent when fewer than five members contributed.}
    MoodWeek:
      type: object
      required: [weekStart, totals]
      properties:
        weekStart: {type: string, format: date, description: A Monday.}
        totals: {type: array, description: Moods 1 to 5., items: {$ref: '#/components/schemas/MoodTotal'}}
    MoodWeekPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/MoodWeek'}}
        nextCursor: {type: string, nullable: true}
    WorkKind: {type: string, enum: [article, recipe]}
    ArticleSection: {type: string, enum: [basics, health, law, safety, extracts, myth, video]}
    MythVerdict: {type: string, enum: [untrue, mostly_untrue, unsupported, partly_true, confirmed]}
    Citation:
      type: object
      additionalProperties: false
      required: [title, url]
      properties:
        title: {type: string}
        url: {type: string, description: 'An https address.'}
    MythCheck:
      type: object
      required: [claim, verdict, reason]
      properties:
        claim: {type: string}
        verdict: {$ref: '#/components/schemas/MythVerdict'}
        reason: {type: string}
    Episode:
      type: object
      required: [number, video]
      properties:
        number: {type: integer}
        video: {$ref: '#/components/schemas/Media'}
    ArticleSummary:
      type: object
      required: [id, title, summary, byline, status, bookmarked, publishedAt, updatedAt, section, readingMinutes]
      properties:
        id: {type: string, format: uuid}
        title: {type: string}
        summary: {type: string}
        cover: {$ref: '#/components/schemas/Media'}
        byline: {type: string, description: 'The name to show: the author, "Sepal editors" or "A former member".'}
        author: {$ref: '#/components/schemas/UserSummary'}
        status: {$ref: '#/components/schemas/ContentStatus'}
        bookmarked: {type: boolean}
        publishedAt: {type: string, format: date-time}
        updatedAt: {type: string, format: date-time}
        section: {$ref: '#/components/schemas/ArticleSection'}
        readingMinutes: {type: integer}
        myth: {$ref: '#/components/schemas/MythCheck'}
        episode: {$ref: '#/components/schemas/Episode'}
    Article:
      type: object
      required: [id, title, summary, byline, status, bookmarked, publishedAt, updatedAt, section, readingMinutes, body, sources]
      properties:
        id: {type: string, format: uuid}
        title: {type: string}
        summary: {type: string}
        cover: {$ref: '#/components/schemas/Media'}
        byline: {type: string, description: 'The name to show: the author, "Sepal editors" or "A former member".'}
        author: {$ref: '#/components/schemas/UserSummary'}
        status: {$ref: '#/components/schemas/ContentStatus'}
        bookmarked: {type: boolean}
        publishedAt: {type: string, format: date-time}
        updatedAt: {type: string, format: date-time}
        section: {$ref: '#/components/schemas/ArticleSection'}
        readingMinutes: {type: integer}
        myth: {$ref: '#/components/schemas/MythCheck'}
        episode: {$ref: '#/components/schemas/Episode'}
        body: {type: string, description: 'Markdown without HTML or images. For an episode, its transcript.'}
        sources: {type: array, items: {$ref: '#/components/schemas/Citation'}}
        nextEpisode: {$ref: '#/components/schemas/ArticleSummary'}
    ArticlePage:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/ArticleSummary'}}
        nextCursor: {type: string, nullable: true}
    Ingredient:
      type: object
      additionalProperties: false
      required: [name, amount]
      properties:
        name: {type: string}
        amount: {type: string}
    RecipeStep:
      type: object
      additionalProperties: false
      required: [text]
      properties:
        text: {type: string}
        timerSeconds: {type: integer, minimum: 1, maximum: 86400}
    Recipe:
      type: object
      required: [id, title, summary, byline, status, bookmarked, publishedAt, updatedAt, totalMinutes, servings, ingredients, steps, body, sources]
      properties:
        id: {type: string, format: uuid}
        title: {type: string}
        summary: {type: string}
        cover: {$ref: '#/components/schemas/Media'}
        byline: {type: string, description: 'The name to show: the author, "Sepal editors" or "A former member".'}
        author: {$ref: '#/components/schemas/UserSummary'}
        status: {$ref: '#/components/schemas/ContentStatus'}
        bookmarked: {type: boolean}
        publishedAt: {type: string, format: date-time}
        updatedAt: {type: string, format: date-time}
        totalMinutes: {type: integer}
        servings: {type: integer}
        ingredients: {type: array, items: {$ref: '#/components/schemas/Ingredient'}}
        steps: {type: array, items: {$ref: '#/components/schemas/RecipeStep'}}
        body: {type: string, description: 'Notes in Markdown, possibly empty.'}
        sources: {type: array, items: {$ref: '#/components/schemas/Citation'}}
    RecipePage:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Recipe'}}
        nextCursor: {type: string, nullable: true}
    AromaSegment: {type: string, enum: [citrus, pine, herbal, earthy, spicy, floral]}
    ArticleLink:
      type: object
      required: [id, title]
      properties:
        id: {type: string, format: uuid}
        title: {type: string}
    Terpene:
      type: object
      required: [id, name, aromaSegment, aromas, alsoFoundIn, notes]
      properties:
        id: {type: string, format: uuid}
        name: {type: string}
        aromaSegment: {$ref: '#/components/schemas/AromaSegment'}
        aromas: {type: array, items: {type: string}}
        alsoFoundIn: {type: array, items: {type: string}}
        notes: {type: string}
        picture: {$ref: '#/components/schemas/Media'}
        relatedArticle: {$ref: '#/components/schemas/ArticleLink'}
    TerpenePage:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Terpene'}}
        nextCursor: {type: string, nullable: true}
    CannabinoidConversion: {type: string, enum: [enzyme, heat, air, light]}
    Cannabinoid:
      type: object
      description: 'A root has neither parentId nor conversion.'
      required: [id, name, fullName, intoxicating, notes]
      properties:
        id: {type: string, format: uuid}
        name: {type: string}
        fullName: {type: string}
        parentId: {type: string, format: uuid}
        conversion: {$ref: '#/components/schemas/CannabinoidConversion'}
        intoxicating: {type: boolean}
        notes: {type: string}
        relatedArticle: {$ref: '#/components/schemas/ArticleLink'}
    CannabinoidPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Cannabinoid'}}
        nextCursor: {type: string, nullable: true}
    SafetyAlert:
      type: object
      required: [id, title, body, region, source, publishedAt, expiresAt]
      properties:
        id: {type: string, format: uuid}
        title: {type: string}
        body: {type: string, description: 'Plain text.'}
        region: {type: string}
        source: {$ref: '#/components/schemas/Citation'}
        publishedAt: {type: string, format: date-time}
        expiresAt: {type: string, format: date-time}
    KnowledgeHub:
      type: object
      required: [featured, latest, alerts]
      properties:
        featured: {type: array, items: {$ref: '#/components/schemas/ArticleSummary'}}
        latest: {type: array, items: {$ref: '#/components/schemas/ArticleSummary'}}
        alerts: {type: array, items: {$ref: '#/components/schemas/SafetyAlert'}}
    Bookmark:
      type: object
      description: 'It holds the article (without nextEpisode) or the recipe that kind and id name.'
      required: [kind, id, createdAt]
      properties:
        kind: {$ref: '#/components/schemas/WorkKind'}
        id: {type: string, format: uuid}
        createdAt: {type: string, format: date-time}
        article: {$ref: '#/components/schemas/Article'}
        recipe: {$ref: '#/components/schemas/Recipe'}
    BookmarkPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Bookmark'}}
        nextCursor: {type: string, nullable: true}
    KnowledgeKind: {type: string, enum: [article, myth, video, recipe, terpene, cannabinoid]}
    SnippetSegment:
      type: object
      required: [text, highlighted]
      properties:
        text: {type: string, description: 'Plain text.'}
        highlighted: {type: boolean}
    KnowledgeResult:
      type: object
      required: [kind, id, title, snippet]
      properties:
        kind: {$ref: '#/components/schemas/KnowledgeKind'}
        id: {type: string, format: uuid}
        title: {type: string}
        snippet: {type: array, items: {$ref: '#/components/schemas/SnippetSegment'}}
        section: {$ref: '#/components/schemas/ArticleSection'}
        imageUrl: {type: string}
    KnowledgeResultPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/KnowledgeResult'}}
        nextCursor: {type: string, nullable: true}
    MediaType: {type: string, enum: [image, video]}
    MediaKey: {type: string, maxLength: 64}
    Media:
      type: object
      required: [key, type, url, width, height]
      properties:
        key: {$ref: '#/components/schemas/MediaKey'}
        type: {$ref: '#/components/schemas/MediaType'}
        url: {type: string}
        thumbnailUrl: {type: string, description: Absent for a video without a poster.}
        width: {type: integer}
        height: {type: integer}
        durationSec: {type: number}
        altText: {type: string}
    MediaInput:
      type: object
      additionalProperties: false
      required: [key]
      properties:
        key: {$ref: '#/components/schemas/MediaKey'}
        posterKey: {$ref: '#/components/schemas/MediaKey'}
        altText: {type: string, description: At most 500 characters.}
    StaffMember:
      type: object
      description: 'Staff receive neither the email address nor the birth date of a member.'
      required: [user, emailVerified, underAge, createdAt]
      properties:
        user: {$ref: '#/components/schemas/UserSummary'}
        emailVerified: {type: boolean}
        underAge: {type: boolean, description: 'Whether a corrected birth date is under 18.'}
        createdAt: {type: string, format: date-time}
        suspendedAt: {type: string, format: date-time}
    StaffMemberPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/StaffMember'}}
        nextCursor: {type: string, nullable: true}
    StaffMemberDetail:
      type: object
      description: 'notices holds the newest 100. The counts leave out decisions that were taken back.'
      required: [member, removalCount, warningCount, suspensionCount, notices, availableActions]
      properties:
        member: {$ref: '#/components/schemas/StaffMember'}
        removalCount: {type: integer}
        warningCount: {type: integer}
        suspensionCount: {type: integer}
        notices: {type: array, items: {$ref: '#/components/schemas/ModerationNotice'}}
        availableActions: {type: array, items: {$ref: '#/components/schemas/MemberAction'}}
    MemberAction: {type: string, enum: [warn, suspend, lift_suspension]}
    MemberActionInput:
      type: object
      additionalProperties: false
      required: [action, reason]
      properties:
        action: {$ref: '#/components/schemas/MemberAction'}
        reason: {$ref: '#/components/schemas/AuditReason'}
    MemberRoleInput:
      type: object
      additionalProperties: false
      required: [role, reason]
      properties:
        role: {$ref: '#/components/schemas/Role'}
        reason: {$ref: '#/components/schemas/AuditReason'}
    BirthDateCorrectionInput:
      type: object
      additionalProperties: false
      required: [birthDate, reason]
      properties:
        birthDate: {type: string, format: date}
        reason: {$ref: '#/components/schemas/AuditReason'}
    StaffOverview:
      type: object
      required: [openCaseCount, urgentCaseCount, openAppealCount, reviewCount, activeAlertCount, memberCount, suspendedMemberCount]
      properties:
        openCaseCount: {type: integer}
        urgentCaseCount: {type: integer, description: 'The open cases that are urgent.'}
        openAppealCount: {type: integer}
        reviewCount: {type: integer, description: 'Works that wait for editorial review.'}
        activeAlertCount: {type: integer}
        memberCount: {type: integer}
        suspendedMemberCount: {type: integer}
        oldestOpenCaseAt: {type: string, format: date-time}
    CaseStatus: {type: string, enum: [open, closed]}
    CaseAction:
      type: string
      description: |
        - `dismiss`: no rule was broken. Hidden content returns for everyone but its reporters.
        - `warn`: like dismiss, and the author gets a warning.
        - `remove`: nobody sees the content any more. Not for a user.
        - `suspend`: removes the content and suspends its author.
        - `restore`: takes back the removal of a closed case. It lifts no suspension.
      enum: [dismiss, warn, remove, suspend, restore]
    CaseActionInput:
      type: object
      description: 'The author reads the reason of every action but dismiss.'
      additionalProperties: false
      required: [action, reason]
      properties:
        action: {$ref: '#/components/schemas/CaseAction'}
        reason: {$ref: '#/components/schemas/AuditReason'}
    ModerationCase:
      type: object
      description: 'The reports and term matches of one target. The author is absent for staff content and deleted accounts.'
      required: [id, target, status, excerpt, reasons, matchedTerms, reportCount, urgent, autoHidden, createdAt]
      properties:
        id: {type: string, format: uuid}
        target: {$ref: '#/components/schemas/ReportTarget'}
        author: {$ref: '#/components/schemas/UserSummary'}
        status: {$ref: '#/components/schemas/CaseStatus'}
        excerpt: {type: string}
        thumbnailUrl: {type: string}
        reasons: {type: array, items: {$ref: '#/components/schemas/ReportReason'}}
        matchedTerms: {type: array, items: {type: string}}
        reportCount: {type: integer}
        urgent: {type: boolean, description: 'Reported as minor or illegal_sale, or a user with three reporters.'}
        autoHidden: {type: boolean, description: 'Whether three reporters hid the content pending review.'}
        outcome: {$ref: '#/components/schemas/CaseAction'}
        createdAt: {type: string, format: date-time}
        closedAt: {type: string, format: date-time}
    ModerationCasePage:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/ModerationCase'}}
        nextCursor: {type: string, nullable: true}
    CaseCopy:
      type: object
      description: 'The target as it was when reported. Its media URLs work although members get 404.'
      required: [id, text, media, createdAt]
      properties:
        id: {type: string, format: uuid}
        text: {type: string}
        media: {type: array, items: {$ref: '#/components/schemas/Media'}}
        createdAt: {type: string, format: date-time}
    CaseReport:
      type: object
      required: [id, reporter, reason, note, createdAt]
      properties:
        id: {type: string, format: uuid}
        reporter: {$ref: '#/components/schemas/UserSummary'}
        reason: {$ref: '#/components/schemas/ReportReason'}
        note: {type: string}
        createdAt: {type: string, format: date-time}
    CaseDetail:
      type: object
      description: 'Each list holds its newest 100 entries, newest first. contentStatus is absent for a user, and once the author has deleted the content. copies is empty once they are erased.'
      required: [case, copies, reports, availableActions, decisionReason]
      properties:
        case: {$ref: '#/components/schemas/ModerationCase'}
        contentStatus: {$ref: '#/components/schemas/ContentStatus'}
        copies: {type: array, items: {$ref: '#/components/schemas/CaseCopy'}}
        reports: {type: array, items: {$ref: '#/components/schemas/CaseReport'}}
        authorHistory: {$ref: '#/components/schemas/StaffMemberDetail'}
        availableActions: {type: array, items: {$ref: '#/components/schemas/CaseAction'}}
        decidedBy: {$ref: '#/components/schemas/UserSummary'}
        decisionReason: {type: string, description: 'Empty while the case is open.'}
    StaffAppeal:
      type: object
      description: 'An appeal has the id of its notice.'
      required: [id, member, appeal, notice]
      properties:
        id: {type: string, format: uuid}
        member: {$ref: '#/components/schemas/UserSummary'}
        appeal: {$ref: '#/components/schemas/Appeal'}
        notice: {$ref: '#/components/schemas/ModerationNotice'}
        caseId: {type: string, format: uuid}
    StaffAppealPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/StaffAppeal'}}
        nextCursor: {type: string, nullable: true}
    AppealAction: {type: string, enum: [uphold, overturn]}
    AppealDecisionInput:
      type: object
      description: 'The member reads the reason.'
      additionalProperties: false
      required: [action, reason]
      properties:
        action: {$ref: '#/components/schemas/AppealAction'}
        reason: {$ref: '#/components/schemas/AuditReason'}
    ModerationTerm:
      type: object
      required: [id, term, createdAt]
      properties:
        id: {type: string, format: uuid}
        term: {type: string}
        createdAt: {type: string, format: date-time}
    ModerationTermPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/ModerationTerm'}}
        nextCursor: {type: string, nullable: true}
    ModerationTermInput:
      type: object
      additionalProperties: false
      required: [term, reason]
      properties:
        term: {type: string, description: '1 to 60 characters.'}
        reason: {$ref: '#/components/schemas/AuditReason'}
    NotificationKind:
      type: string
      enum:
        - like
        - follow
        - comment
        - tag
        - buddyRequest
        - buddyAccepted
        - storyHeart
        - workPublished
        - workReturned
        - workUnpublished
        - moderationNotice
    NotificationTopic:
      type: string
      description: A group of kinds with one filter and one push switch. Messages are pushed but never listed.
      enum: [likes, followers, comments, tags, buddies, messages, team]
    NotificationLinkKind:
      type: string
      description: Every ContentKind, then the other screens that a notification opens.
      enum: [post, story, article, recipe, spot, product, profile, buddyRequest, chat, ownWork, moderationNotice]
    NotificationLink:
      type: object
      description: What a notification opens. It is also the data of a push message.
      required: [kind, id]
      properties:
        kind: {$ref: '#/components/schemas/NotificationLinkKind'}
        id: {type: string, format: uuid}
    Notification:
      type: object
      required: [id, kind, actors, actorCount, text, link, read, sequenceNumber, createdAt]
      properties:
        id: {type: string, format: uuid}
        kind: {$ref: '#/components/schemas/NotificationKind'}
        actors:
          type: array
          description: The two newest actors. Empty for a decision of the staff.
          items: {$ref: '#/components/schemas/Person'}
        actorCount: {type: integer, description: 'Counts up to 1,001.'}
        target: {$ref: '#/components/schemas/ContentCard'}
        text: {type: string, description: 'The start of the comment or the title of the work, if there is one.'}
        link: {$ref: '#/components/schemas/NotificationLink'}
        read: {type: boolean}
        sequenceNumber: {type: integer, format: int64, description: Grows with every new or merged notification.}
        createdAt: {type: string, format: date-time, description: When the newest actor was added.}
    NotificationPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Notification'}}
        nextCursor: {type: string, nullable: true}
    UnreadNotifications:
      type: object
      required: [unreadCount]
      properties:
        unreadCount: {type: integer}
    NotificationReadInput:
      type: object
      additionalProperties: false
      required: [throughSequenceNumber]
      properties:
        throughSequenceNumber: {type: integer, format: int64, description: The highest one that the member saw.}
    NotificationSettings:
      type: object
      required: [mutedTopics, showNames]
      properties:
        mutedTopics: {type: array, items: {$ref: '#/components/schemas/NotificationTopic'}}
        showNames: {type: boolean, description: Whether a push says who did what. It never quotes content.}
        socialPausedAt: {type: string, format: date-time, description: When the current pause began.}
        socialPausedUntil:
          type: string
          format: date-time
          description: Until then only messages and notices from staff are pushed. Absent while there is no pause.
    NotificationSettingsUpdate:
      type: object
      additionalProperties: false
      properties:
        mutedTopics: {type: array, maxItems: 7, uniqueItems: true, items: {$ref: '#/components/schemas/NotificationTopic'}}
        showNames: {type: boolean}
        socialPausedUntil: {type: string, format: date-time, description: A past time ends the pause.}
    PushTokenInput:
      type: object
      additionalProperties: false
      required: [token]
      properties:
        token: {type: string, maxLength: 200, pattern: '^Expo(nent)?PushToken\[[!-~]+\]$'}
    Operator:
      type: object
      required: [name, address, email]
      properties:
        name: {type: string}
        address: {type: string}
        email: {type: string}
    BuddyList: {type: string, enum: [accepted, incoming, outgoing]}
    Profile:
      type: object
      description: A member as the viewer sees them. Each count covers only what the viewer may see.
      required: [user, relationship, bio, interests, level, counts]
      properties:
        user: {$ref: '#/components/schemas/UserSummary'}
        relationship: {$ref: '#/components/schemas/Relationship'}
        bio: {type: string}
        coverUrl: {type: string}
        interests: {type: array, items: {type: string}, description: Interest ids.}
        level: {type: integer}
        counts: {$ref: '#/components/schemas/ProfileCounts'}
        shops:
          type: array
          description: A brand's first shop pins. Absent for other roles.
          items: {$ref: '#/components/schemas/ShopPin'}
    ShopPin:
      type: object
      required: [id, name, city]
      properties:
        id: {type: string, format: uuid, description: The spot's id.}
        name: {type: string}
        city: {type: string}
    ProfileCounts:
      type: object
      required: [posts, followers, following]
      properties:
        posts: {type: integer}
        followers: {type: integer}
        following: {type: integer}
    Feed: {type: string, enum: [personalised, buddies, creators]}
    Post:
      type: object
      required: [id, author, media, caption, hashtags, audience, status, likeCount, commentCount, liked, createdAt]
      properties:
        id: {type: string, format: uuid}
        clientId: {type: string, description: 'Only the author receives it.'}
        author: {$ref: '#/components/schemas/UserSummary'}
        media: {type: array, items: {$ref: '#/components/schemas/Media'}}
        caption: {type: string}
        hashtags: {type: array, items: {type: string}}
        audience: {$ref: '#/components/schemas/Audience'}
        status: {$ref: '#/components/schemas/ContentStatus'}
        spotId: {type: string, format: uuid, description: Only a reader who may see the spot receives it.}
        spotName: {type: string, description: Comes with spotId.}
        spotUnavailable: {type: boolean, description: The post has a spot that the reader may not see.}
        likeCount: {type: integer}
        commentCount: {type: integer}
        liked: {type: boolean}
        createdAt: {type: string, format: date-time}
        editedAt: {type: string, format: date-time}
    PostPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Post'}}
        nextCursor: {type: string, nullable: true}
    PostInput:
      type: object
      additionalProperties: false
      required: [clientId, media]
      properties:
        clientId: {$ref: '#/components/schemas/ClientID'}
        media: {type: array, minItems: 1, maxItems: 10, items: {$ref: '#/components/schemas/MediaInput'}}
        caption: {type: string, description: 'At most 2,200 characters.'}
        audience: {$ref: '#/components/schemas/Audience'}
        spotId: {type: string, format: uuid}
    PostUpdate:
      type: object
      additionalProperties: false
      properties:
        caption: {type: string, description: 'At most 2,200 characters.'}
        audience: {$ref: '#/components/schemas/Audience'}
        spotId:
          type: string
          format: uuid
          nullable: true
          description: Null removes the spot.
          x-go-type: nullable.Nullable[openapi_types.UUID]
          x-go-type-skip-optional-pointer: true
          x-omitempty: true
        altTexts: {type: array, maxItems: 10, description: One for each media item in order., items: {type: string}}
    LikeState:
      type: object
      required: [liked, likeCount]
      properties:
        liked: {type: boolean}
        likeCount: {type: integer}
    Hashtag:
      type: object
      required: [tag]
      properties:
        tag: {type: string}
    HashtagPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Hashtag'}}
        nextCursor: {type: string, nullable: true}
    ProductCategory: {type: string, enum: [garden, kitchen, stationery, accessories, clothing, books, other]}
    Product:
      type: object
      required: [id, brand, name, category, description, imageUrl, thumbnailUrl, promoted, status, createdAt]
      properties:
        id: {type: string, format: uuid}
        brand: {$ref: '#/components/schemas/UserSummary'}
        name: {type: string}
        category: {$ref: '#/components/schemas/ProductCategory'}
        description: {type: string}
        imageUrl: {type: string}
        thumbnailUrl: {type: string}
        promoted: {type: boolean, description: A client must label a promoted product as an ad.}
        status: {$ref: '#/components/schemas/ContentStatus'}
        createdAt: {type: string, format: date-time}
    ProductPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Product'}}
        nextCursor: {type: string, nullable: true}
    ProductInput:
      type: object
      additionalProperties: false
      required: [clientId, name, category, imageKey]
      properties:
        clientId: {$ref: '#/components/schemas/ClientID'}
        name: {type: string, description: '1 to 60 characters, without a link or a price.'}
        category: {$ref: '#/components/schemas/ProductCategory'}
        description: {type: string, description: 'At most 1,000 characters, without a link or a price.'}
        imageKey: {type: string, minLength: 1, maxLength: 64}
    ProductUpdate:
      type: object
      additionalProperties: false
      description: The limits of ProductInput apply.
      properties:
        name: {type: string}
        category: {$ref: '#/components/schemas/ProductCategory'}
        description: {type: string}
        imageKey: {type: string, minLength: 1, maxLength: 64}
    ProductPromotion:
      type: object
      additionalProperties: false
      required: [promoted, reason]
      properties:
        promoted: {type: boolean}
        reason: {$ref: '#/components/schemas/AuditReason'}
    OnboardingStep: {type: string, enum: [profile, interests, buddies, tour, done]}
    Me:
      type: object
      required: [id, displayName, bio, emailVerified, hasPassword, birthDate, interests, role, onboardingStep, xp, level, hiddenFromSuggestions, hiddenFromLeaderboard, suspended, createdAt]
      properties:
        id: {type: string, format: uuid}
        handle: {type: string}
        displayName: {type: string}
        bio: {type: string}
        avatarUrl: {type: string}
        coverUrl: {type: string}
        email: {type: string}
        pendingEmail: {type: string}
        emailVerified: {type: boolean}
        hasPassword: {type: boolean}
        birthDate: {type: string, format: date}
        interests: {type: array, items: {type: string}}
        role: {$ref: '#/components/schemas/Role'}
        onboardingStep: {$ref: '#/components/schemas/OnboardingStep'}
        xp: {type: integer}
        level: {type: integer}
        hiddenFromSuggestions: {type: boolean}
        hiddenFromLeaderboard: {type: boolean}
        suspended: {type: boolean}
        createdAt: {type: string, format: date-time}
    ProfileUpdate:
      type: object
      additionalProperties: false
      properties:
        handle: {type: string, maxLength: 100, description: '3 to 20 of a-z, 0-9 and _.'}
        displayName: {type: string, description: '1 to 50 characters.'}
        bio: {type: string, description: 'At most 160 characters.'}
        avatarKey: {type: string, maxLength: 64, description: 'An empty key removes the avatar.'}
        coverKey: {type: string, maxLength: 64, description: 'An empty key removes the cover.'}
        interests: {type: array, maxItems: 50, items: {type: string, maxLength: 40}}
        onboardingStep: {$ref: '#/components/schemas/OnboardingStep'}
        hiddenFromSuggestions: {type: boolean}
        hiddenFromLeaderboard: {type: boolean}
    Interest:
      type: object
      required: [id, name]
      properties:
        id: {type: string}
        name: {type: string}
    InterestPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Interest'}}
        nextCursor: {type: string, nullable: true}
    HandleAvailability:
      type: object
      required: [available]
      properties:
        available: {type: boolean}
    Suggestion:
      type: object
      required: [person, sharedInterests]
      properties:
        person: {$ref: '#/components/schemas/Person'}
        sharedInterests: {type: array, items: {type: string}, description: Interest ids.}
    SuggestionPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Suggestion'}}
        nextCursor: {type: string, nullable: true}
    QuizCategory: {type: string, enum: [basics, health, law, safety, terpenes, cannabinoids]}
    LeaderboardPeriod: {type: string, enum: [weekly, allTime]}
    QuizProgress:
      type: object
      required: [category, questionCount, solvedCount]
      properties:
        category: {$ref: '#/components/schemas/QuizCategory'}
        questionCount: {type: integer}
        solvedCount: {type: integer}
    QuizProgressPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/QuizProgress'}}
        nextCursor: {type: string, nullable: true}
    QuizQuestion:
      type: object
      required: [id, category, text, options, xp]
      properties:
        id: {type: string, format: uuid}
        category: {$ref: '#/components/schemas/QuizCategory'}
        text: {type: string}
        options: {type: array, items: {type: string}}
        xp: {type: integer, description: What a correct answer gives the viewer.}
    QuizQuestionPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/QuizQuestion'}}
        nextCursor: {type: string, nullable: true}
    QuizAnswerInput:
      type: object
      additionalProperties: false
      required: [questionId, optionIndex]
      properties:
        questionId: {type: string, format: uuid}
        optionIndex: {type: integer, minimum: 0, maximum: 5}
    QuizResult:
      type: object
      required: [optionIndex, correctIndex, correct, explanation, xp]
      properties:
        optionIndex: {type: integer}
        correctIndex: {type: integer}
        correct: {type: boolean}
        explanation: {type: string}
        xp: {type: integer, description: What this answer gave.}
        newLevel: {type: integer, description: Present if this answer raised the level.}
        article: {$ref: '#/components/schemas/ContentCard'}
    DailyQuestion:
      type: object
      required: [question]
      properties:
        question: {$ref: '#/components/schemas/QuizQuestion'}
        result: {$ref: '#/components/schemas/QuizResult'}
    LeaderboardEntry:
      type: object
      required: [rank, xp, user]
      properties:
        rank: {type: integer}
        xp: {type: integer}
        user: {$ref: '#/components/schemas/UserSummary'}
    Leaderboard:
      type: object
      required: [items, ownXp]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/LeaderboardEntry'}}
        ownXp: {type: integer}
        ownRank: {type: integer, description: Absent for brands and staff.}
    StaffQuestion:
      type: object
      required: [id, category, text, options, correctIndex, explanation]
      properties:
        id: {type: string, format: uuid}
        category: {$ref: '#/components/schemas/QuizCategory'}
        text: {type: string}
        options: {type: array, items: {type: string}}
        correctIndex: {type: integer}
        explanation: {type: string}
        articleId: {type: string, format: uuid}
    StaffQuestionPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/StaffQuestion'}}
        nextCursor: {type: string, nullable: true}
    QuestionInput:
      type: object
      additionalProperties: false
      required: [category, text, options, correctIndex, explanation, reason]
      properties:
        category: {$ref: '#/components/schemas/QuizCategory'}
        text: {type: string, description: '1 to 300 characters.'}
        options: {type: array, minItems: 2, maxItems: 6, items: {type: string, description: '1 to 200 characters.'}}
        correctIndex: {type: integer, minimum: 0, maximum: 5}
        explanation: {type: string, description: '1 to 1,000 characters.'}
        articleId: {type: string, format: uuid}
        reason: {$ref: '#/components/schemas/AuditReason'}
    ScheduledDay:
      type: object
      required: [day]
      properties:
        day: {type: string, format: date}
        question: {$ref: '#/components/schemas/StaffQuestion'}
    ScheduledDayPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/ScheduledDay'}}
        nextCursor: {type: string, nullable: true}
    ScheduleInput:
      type: object
      additionalProperties: false
      required: [reason]
      properties:
        questionId: {type: string, format: uuid}
        reason: {$ref: '#/components/schemas/AuditReason'}
    BuddyState: {type: string, enum: [none, outgoing, incoming, accepted]}
    Relationship:
      type: object
      description: How the viewer relates to another member.
      required: [following, buddy]
      properties:
        following: {type: boolean}
        buddy: {$ref: '#/components/schemas/BuddyState'}
    Person:
      type: object
      required: [user, relationship]
      properties:
        user: {$ref: '#/components/schemas/UserSummary'}
        relationship: {$ref: '#/components/schemas/Relationship'}
    PersonPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Person'}}
        nextCursor: {type: string, nullable: true}
    ReportTargetKind: {type: string, enum: [post, comment, story, message, spot, product, article, recipe, user]}
    ReportTarget:
      type: object
      additionalProperties: false
      required: [kind, id]
      properties:
        kind: {$ref: '#/components/schemas/ReportTargetKind'}
        id: {type: string, format: uuid}
    ReportReason: {type: string, enum: [spam, harassment, illegal_sale, minor, other]}
    ReportInput:
      type: object
      additionalProperties: false
      required: [target, reason]
      properties:
        target: {$ref: '#/components/schemas/ReportTarget'}
        reason: {$ref: '#/components/schemas/ReportReason'}
        note: {type: string, description: 'At most 500 characters.'}
    ModerationNoticeKind: {type: string, enum: [removal, warning, suspension, restoration, suspension_lifted, role_change, birth_date_correction, spot_edit, spot_deletion, promotion_start, promotion_end]}
    ModerationNotice:
      type: object
      description: 'A decision as the affected member reads it. It names neither reporters nor staff.'
      required: [id, kind, reason, excerpt, reversed, canAppeal, createdAt]
      properties:
        id: {type: string, format: uuid}
        kind: {$ref: '#/components/schemas/ModerationNoticeKind'}
        reason: {type: string}
        targetKind: {$ref: '#/components/schemas/ReportTargetKind'}
        excerpt: {type: string, description: 'The start of the text concerned. Empty for a decision about the account, or once the copies of its case are erased.'}
        role: {$ref: '#/components/schemas/Role'}
        reversed: {type: boolean, description: 'Whether staff took the decision back.'}
        canAppeal: {type: boolean}
        appeal: {$ref: '#/components/schemas/Appeal'}
        createdAt: {type: string, format: date-time}
    ModerationNoticePage:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/ModerationNotice'}}
        nextCursor: {type: string, nullable: true}
    AppealStatus:
      type: string
      description: |
        `upheld` means that the decision stands, and `overturned` that it was taken back.
      enum: [open, upheld, overturned]
    Appeal:
      type: object
      required: [text, status, response, createdAt]
      properties:
        text: {type: string}
        status: {$ref: '#/components/schemas/AppealStatus'}
        response: {type: string, description: 'The reason that staff gave. Empty while the appeal is open.'}
        createdAt: {type: string, format: date-time}
        decidedAt: {type: string, format: date-time}
    AppealInput:
      type: object
      additionalProperties: false
      required: [text]
      properties:
        text: {type: string, description: '1 to 1,000 characters.'}
    Latitude: {type: number, minimum: -90, maximum: 90}
    Longitude: {type: number, minimum: -180, maximum: 180}
    SpotType: {type: string, enum: [community, pharmacy, shop]}
    SpotVisibility:
      type: string
      description: A community spot defaults to buddies. Pharmacies and shops are always public.
      enum: [public, buddies]
    Spot:
      type: object
      description: The count and the cover come from the posts that the viewer may see. Only a buddies-only spot has a creator.
      required: [id, type, name, city, address, description, lat, lon, visibility, status, isOwn, postCount]
      properties:
        id: {type: string, format: uuid}
        type: {$ref: '#/components/schemas/SpotType'}
        name: {type: string}
        city: {type: string}
        address: {type: string}
        description: {type: string}
        lat: {$ref: '#/components/schemas/Latitude'}
        lon: {$ref: '#/components/schemas/Longitude'}
        visibility: {$ref: '#/components/schemas/SpotVisibility'}
        status: {$ref: '#/components/schemas/ContentStatus'}
        creator: {$ref: '#/components/schemas/UserSummary'}
        isOwn: {type: boolean}
        postCount: {type: integer}
        coverUrl: {type: string}
        thumbnailUrl: {type: string}
    SpotPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Spot'}}
        nextCursor: {type: string, nullable: true}
    SpotInput:
      type: object
      additionalProperties: false
      required: [type, name, lat, lon]
      properties:
        clientId: {$ref: '#/components/schemas/ClientID'}
        type: {$ref: '#/components/schemas/SpotType'}
        name: {type: string, description: At most 80 characters.}
        city: {type: string, description: At most 80 characters.}
        address: {type: string, description: At most 120 characters.}
        description: {type: string, description: At most 500 characters.}
        lat: {$ref: '#/components/schemas/Latitude'}
        lon: {$ref: '#/components/schemas/Longitude'}
        visibility: {$ref: '#/components/schemas/SpotVisibility'}
    SpotUpdate:
      type: object
      description: The limits are those of SpotInput.
      additionalProperties: false
      properties:
        name: {type: string}
        city: {type: string}
        address: {type: string}
        description: {type: string}
        lat: {$ref: '#/components/schemas/Latitude'}
        lon: {$ref: '#/components/schemas/Longitude'}
        visibility: {$ref: '#/components/schemas/SpotVisibility'}
    MapBounds:
      type: object
      required: [south, west, north, east]
      properties:
        south: {$ref: '#/components/schemas/Latitude'}
        west: {$ref: '#/components/schemas/Longitude'}
        north: {$ref: '#/components/schemas/Latitude'}
        east: {$ref: '#/components/schemas/Longitude'}
    MapPin:
      type: object
      required: [id, type, name, lat, lon]
      properties:
        id: {type: string, format: uuid}
        type: {$ref: '#/components/schemas/SpotType'}
        name: {type: string}
        lat: {$ref: '#/components/schemas/Latitude'}
        lon: {$ref: '#/components/schemas/Longitude'}
        creatorId:
          type: string
          format: uuid
          description: Lets the app hide a cached pin after a block. Absent for public spots, which are anonymous.
    MapCluster:
      type: object
      required: [lat, lon, spotCount, bounds]
      properties:
        lat: {$ref: '#/components/schemas/Latitude'}
        lon: {$ref: '#/components/schemas/Longitude'}
        spotCount: {type: integer}
        bounds: {$ref: '#/components/schemas/MapBounds'}
    MapMarkers:
      type: object
      required: [pins, clusters]
      properties:
        pins: {type: array, items: {$ref: '#/components/schemas/MapPin'}}
        clusters: {type: array, items: {$ref: '#/components/schemas/MapCluster'}}
    StaffSpotType: {type: string, enum: [pharmacy, shop]}
    StaffSpotDetails:
      type: object
      description: The limits are those of SpotInput. City, address and description may be empty.
      additionalProperties: false
      required: [type, name, city, address, description, lat, lon]
      properties:
        type: {$ref: '#/components/schemas/StaffSpotType'}
        name: {type: string}
        city: {type: string}
        address: {type: string}
        description: {type: string}
        lat: {$ref: '#/components/schemas/Latitude'}
        lon: {$ref: '#/components/schemas/Longitude'}
    StaffSpot:
      type: object
      required: [id, details, status, hasOwner, createdAt]
      properties:
        id: {type: string, format: uuid}
        details: {$ref: '#/components/schemas/StaffSpotDetails'}
        status: {$ref: '#/components/schemas/ContentStatus'}
        hasOwner: {type: boolean, description: 'Whether an account added it, and is told about changes by staff.'}
        createdAt: {type: string, format: date-time}
    StaffSpotPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/StaffSpot'}}
        nextCursor: {type: string, nullable: true}
    StaffSpotInput:
      type: object
      additionalProperties: false
      required: [details, reason]
      properties:
        details: {$ref: '#/components/schemas/StaffSpotDetails'}
        reason: {$ref: '#/components/schemas/AuditReason'}
    SpotFile: {type: string, format: byte, description: 'The bytes of a CSV file with at most 20,000 rows, in Base64.'}
    SpotImportPreviewInput:
      type: object
      additionalProperties: false
      required: [file]
      properties:
        file: {$ref: '#/components/schemas/SpotFile'}
    SpotImportInput:
      type: object
      additionalProperties: false
      required: [file, reason]
      properties:
        file: {$ref: '#/components/schemas/SpotFile'}
        reason: {$ref: '#/components/schemas/AuditReason'}
    SpotImportRow:
      type: object
      required: [rowNumber, details, isDuplicate]
      properties:
        rowNumber: {type: integer, description: As a spreadsheet shows it.}
        details: {$ref: '#/components/schemas/StaffSpotDetails'}
        isDuplicate: {type: boolean, description: 'The row repeats a stored spot or an earlier row, and is skipped.'}
    SpotImport:
      type: object
      required: [rows, newCount, duplicateCount, ignoredColumns]
      properties:
        rows: {type: array, items: {$ref: '#/components/schemas/SpotImportRow'}}
        newCount: {type: integer}
        duplicateCount: {type: integer}
        ignoredColumns: {type: array, items: {type: string}}
    Story:
      type: object
      description: It has either media or a sharedRef.
      required: [id, author, tags, audience, status, archived, seen, hearted, createdAt, expiresAt]
      properties:
        id: {type: string, format: uuid}
        author: {$ref: '#/components/schemas/UserSummary'}
        media: {$ref: '#/components/schemas/Media'}
        sharedRef: {$ref: '#/components/schemas/ContentCard'}
        tags: {type: array, items: {$ref: '#/components/schemas/StoryTag'}}
        audience: {$ref: '#/components/schemas/Audience'}
        status: {$ref: '#/components/schemas/ContentStatus'}
        archived: {type: boolean}
        seen: {type: boolean}
        hearted: {type: boolean}
        viewCount: {type: integer, description: Only the author receives it.}
        heartCount: {type: integer, description: Only the author receives it.}
        createdAt: {type: string, format: date-time}
        expiresAt: {type: string, format: date-time}
    StoryPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Story'}}
        nextCursor: {type: string, nullable: true}
    StoryInput:
      type: object
      description: It needs either a mediaKey or a sharedRef.
      additionalProperties: false
      required: [clientId]
      properties:
        clientId: {$ref: '#/components/schemas/ClientID'}
        mediaKey: {$ref: '#/components/schemas/MediaKey'}
        posterKey: {$ref: '#/components/schemas/MediaKey'}
        altText: {type: string, description: At most 500 characters.}
        sharedRef: {$ref: '#/components/schemas/ContentRef'}
        tags:
          type: array
          maxItems: 10
          description: A repeated target, and one that the author may not see, is left out.
          items: {$ref: '#/components/schemas/StoryTagInput'}
          x-go-type-skip-optional-pointer: true
        audience: {$ref: '#/components/schemas/Audience'}
    StoryTagStyle: {type: string, enum: [light, dark, colour]}
    StoryTagTargetType:
      type: string
      enum: [user, brand]
      description: The server derives it from the role of the tagged account.
    StoryCoordinate:
      type: number
      minimum: 0
      maximum: 1
      description: The tag's centre as a fraction of the story's 9:16 frame, from the top left.
    StoryTagInput:
      type: object
      additionalProperties: false
      required: [targetId, x, 'y', style]
      properties:
        targetType: {$ref: '#/components/schemas/StoryTagTargetType'}
        targetId: {type: string, format: uuid, description: The user id of the member or brand.}
        x: {$ref: '#/components/schemas/StoryCoordinate'}
        'y': {$ref: '#/components/schemas/StoryCoordinate'}
        style: {$ref: '#/components/schemas/StoryTagStyle'}
    StoryTag:
      type: object
      required: [targetType, targetId, handle, x, 'y', style]
      properties:
        targetType: {$ref: '#/components/schemas/StoryTagTargetType'}
        targetId: {type: string, format: uuid}
        handle: {type: string}
        x: {$ref: '#/components/schemas/StoryCoordinate'}
        'y': {$ref: '#/components/schemas/StoryCoordinate'}
        style: {$ref: '#/components/schemas/StoryTagStyle'}
    StoryRailEntry:
      type: object
      required: [author, hasUnseen, expiresAt]
      properties:
        author: {$ref: '#/components/schemas/UserSummary'}
        hasUnseen: {type: boolean}
        expiresAt: {type: string, format: date-time, description: When the author's newest story expires.}
    StoryRailPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/StoryRailEntry'}}
        nextCursor: {type: string, nullable: true}
    StoryView:
      type: object
      required: [viewer, hearted, viewedAt]
      properties:
        viewer: {$ref: '#/components/schemas/UserSummary'}
        hearted: {type: boolean}
        viewedAt: {type: string, format: date-time}
    StoryViewPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/StoryView'}}
        nextCursor: {type: string, nullable: true}
    WorkStatus: {type: string, enum: [draft, review, returned, published, unpublished]}
    WorkContent:
      type: object
      description: 'What an editor form holds. Only staff set the section video.'
      additionalProperties: false
      required: [title, summary, body]
      properties:
        title: {type: string, description: 'At most 120 characters. For a myth check, the claim.'}
        summary: {type: string, description: 'At most 300 characters. For a myth check, the reason.'}
        body: {type: string, description: 'Markdown, at most 40,000 characters. For an episode the transcript, for a recipe optional notes.'}
        cover: {$ref: '#/components/schemas/MediaInput'}
        sources: {type: array, items: {$ref: '#/components/schemas/Citation'}, maxItems: 30}
        section: {$ref: '#/components/schemas/ArticleSection'}
        verdict: {$ref: '#/components/schemas/MythVerdict'}
        episodeNumber: {type: integer, minimum: 1, maximum: 999}
        video: {$ref: '#/components/schemas/MediaInput'}
        totalMinutes: {type: integer, minimum: 1, maximum: 10080}
        servings: {type: integer, minimum: 1, maximum: 100}
        ingredients: {type: array, items: {$ref: '#/components/schemas/Ingredient'}, maxItems: 50}
        steps: {type: array, items: {$ref: '#/components/schemas/RecipeStep'}, maxItems: 40}
    WorkCreation:
      type: object
      additionalProperties: false
      required: [clientId, kind, content]
      properties:
        clientId: {$ref: '#/components/schemas/ClientID'}
        kind: {$ref: '#/components/schemas/WorkKind'}
        content: {$ref: '#/components/schemas/WorkContent'}
    WorkUpdate:
      type: object
      additionalProperties: false
      required: [content]
      properties:
        baseVersion: {type: integer, description: 'If given, the save is refused unless it is the current version.'}
        content: {$ref: '#/components/schemas/WorkContent'}
    Work:
      type: object
      description: 'An article or recipe at one revision.'
      required: [id, kind, status, version, live, featured, moderationStatus, byline, content, readingMinutes, updatedAt]
      properties:
        id: {type: string, format: uuid}
        kind: {$ref: '#/components/schemas/WorkKind'}
        status: {$ref: '#/components/schemas/WorkStatus'}
        version: {type: integer, description: 'Advances with every change of content.'}
        live: {type: boolean, description: 'Whether a revision is published, this one or an earlier one.'}
        featured: {type: boolean}
        moderationStatus: {$ref: '#/components/schemas/ContentStatus'}
        editorNote: {type: string, description: 'Why it was returned or unpublished.'}
        byline: {type: string}
        author: {$ref: '#/components/schemas/UserSummary'}
        content: {$ref: '#/components/schemas/WorkContent'}
        cover: {$ref: '#/components/schemas/Media'}
        video: {$ref: '#/components/schemas/Media'}
        readingMinutes: {type: integer}
        publishedAt: {type: string, format: date-time}
        updatedAt: {type: string, format: date-time}
    WorkPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Work'}}
        nextCursor: {type: string, nullable: true}
