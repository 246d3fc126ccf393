paths:
  /notifications:
    get:
      operationId: listNotifications
      summary: Lists the member's notifications, newest first.
      parameters:
        - { name: topic, in: query, schema: { $ref: '#/components/schemas/NotificationTopic' } }
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of notifications.
          content: { application/json: { schema: { $ref: '#/components/schemas/NotificationPage' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /notifications/unread-count:
    get:
      operationId: countUnreadNotifications
      summary: Counts the unread notifications, up to 100.
      responses:
        '200':
          description: The count.
          content: { application/json: { schema: { $ref: '#/components/schemas/UnreadNotifications' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /notifications/read:
    post:
      operationId: markNotificationsRead
      summary: Marks notifications as read, except those that arrived or grew after a sequence number.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/NotificationReadInput' } } }
      responses:
        '200':
          description: What is still unread.
          content: { application/json: { schema: { $ref: '#/components/schemas/UnreadNotifications' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /me/notification-settings:
    get:
      operationId: getNotificationSettings
      summary: Returns the member's push settings.
      responses:
        '200':
          description: The settings.
          content: { application/json: { schema: { $ref: '#/components/schemas/NotificationSettings' } } }
        default: { $ref: '#/components/responses/Refusal' }
    patch:
      operationId: updateNotificationSettings
      summary: Changes the given push settings.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/NotificationSettingsUpdate' } } }
      responses:
        '200':
          description: The settings afterwards.
          content: { application/json: { schema: { $ref: '#/components/schemas/NotificationSettings' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /me/push-token:
    put:
      operationId: registerPushToken
      summary: Binds an Expo push token to this session, and to no other. Needs the push consent.
      x-rate-limit: { count: 120, periodSeconds: 3600 }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PushTokenInput' } } }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Refusal' }

components:
  schemas:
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
      enum:
        [post, story, article, recipe, spot, product, profile, buddyRequest, chat, ownWork, moderationNotice]
    NotificationLink:
      type: object
      description: What a notification opens. It is also the data of a push message.
      required: [kind, id]
      properties:
        kind: { $ref: '#/components/schemas/NotificationLinkKind' }
        id: { type: string, format: uuid }
    Notification:
      type: object
      required: [id, kind, actors, actorCount, text, link, read, sequenceNumber, createdAt]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/NotificationKind' }
        actors:
          type: array
          description: The two newest actors. Empty for a decision of the staff.
          items: { $ref: '#/components/schemas/Person' }
        actorCount: { type: integer, description: 'Counts up to 1,001.' }
        target: { $ref: '#/components/schemas/ContentCard' }
        text:
          { type: string, description: 'The start of the comment or the title of the work, if there is one.' }
        link: { $ref: '#/components/schemas/NotificationLink' }
        read: { type: boolean }
        sequenceNumber:
          { type: integer, format: int64, description: Grows with every new or merged notification. }
        createdAt: { type: string, format: date-time, description: When the newest actor was added. }
    NotificationPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Notification' } }
        nextCursor: { type: string, nullable: true }
    UnreadNotifications:
      type: object
      required: [unreadCount]
      properties:
        unreadCount: { type: integer }
    NotificationReadInput:
      type: object
      additionalProperties: false
      required: [throughSequenceNumber]
      properties:
        throughSequenceNumber:
          { type: integer, format: int64, description: The highest one that the member saw. }
    NotificationSettings:
      type: object
      required: [mutedTopics, showNames]
      properties:
        mutedTopics: { type: array, items: { $ref: '#/components/schemas/NotificationTopic' } }
        showNames: { type: boolean, description: Whether a push says who did what. It never quotes content. }
        socialPausedAt: { type: string, format: date-time, description: When the current pause began. }
        socialPausedUntil:
          type: string
          format: date-time
          description: Until then only messages and notices from staff are pushed. Absent while there is no pause.
    NotificationSettingsUpdate:
      type: object
      additionalProperties: false
      properties:
        mutedTopics:
          {
            type: array,
            maxItems: 7,
            uniqueItems: true,
            items: { $ref: '#/components/schemas/NotificationTopic' },
          }
        showNames: { type: boolean }
        socialPausedUntil: { type: string, format: date-time, description: A past time ends the pause. }
    PushTokenInput:
      type: object
      additionalProperties: false
      required: [token]
      properties:
        token: { type: string, maxLength: 200, pattern: '^Expo(nent)?PushToken\[[!-~]+\]$' }
