paths:
  /chats:
    get:
      operationId: listChats
      summary: Lists the member's chats, most recently active first. The query matches group names, names and handles.
      parameters:
        - { name: filter, in: query, schema: { $ref: '#/components/schemas/ChatFilter' } }
        - $ref: '#/components/parameters/Query'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of chats.
          content: { application/json: { schema: { $ref: '#/components/schemas/ChatPage' } } }
        default: { $ref: '#/components/responses/Refusal' }
    post:
      operationId: createChat
      summary: Opens the direct chat with one member, or creates a group of buddies.
      description: |
        A pair has one direct chat, which the other member sees from its first message on.
        A repeated clientId returns the stored group.
      x-rate-limit: { count: 200, periodSeconds: 3600 }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ChatInput' } } }
      responses:
        '201':
          description: The chat.
          content: { application/json: { schema: { $ref: '#/components/schemas/Chat' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /me/chat-counts:
    get:
      operationId: getChatCounts
      summary: Counts the chats behind the tab badge and the filter chips.
      responses:
        '200':
          description: The counts.
          content: { application/json: { schema: { $ref: '#/components/schemas/ChatCounts' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /chats/{id}:
    get:
      operationId: getChat
      summary: Returns a chat with its members and seen marks.
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The chat.
          content: { application/json: { schema: { $ref: '#/components/schemas/ChatDetail' } } }
        default: { $ref: '#/components/responses/Refusal' }
    patch:
      operationId: updateGroup
      summary: Lets an admin change a group's name or picture.
      x-rate-limit: { count: 200, periodSeconds: 3600 }
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/GroupUpdate' } } }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Refusal' }
  /chats/{id}/members:
    post:
      operationId: addGroupMembers
      summary: Lets an admin add own buddies, up to 50 members in all. They see no earlier message.
      x-rate-limit: { count: 200, periodSeconds: 3600 }
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/GroupMembersInput' } } }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Refusal' }
  /chats/{id}/members/{userId}:
    delete:
      operationId: removeGroupMember
      summary: Leaves a group (with the own id), or lets an admin remove a member.
      description: When the admin leaves, the longest-standing member takes over. The last member's leaving deletes the group.
      parameters:
        - $ref: '#/components/parameters/ID'
        - { name: userId, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Refusal' }
  /chats/{id}/hidden-members:
    delete:
      operationId: removeHiddenGroupMembers
      summary: Lets the admin remove the members that `hiddenMemberCount` counts.
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Refusal' }
  /chats/{id}/admin:
    put:
      operationId: transferGroupAdmin
      summary: Lets the admin hand the role to another member.
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/GroupAdminInput' } } }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Refusal' }
  /chats/{id}/request:
    put:
      operationId: acceptChatRequest
      summary: Accepts a message request. A reply accepts it too.
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Refusal' }
    delete:
      operationId: declineChatRequest
      summary: Declines a message request. The chat disappears, and its sender is not told.
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Refusal' }
  /chats/{id}/mute:
    put:
      operationId: muteChat
      summary: Stops a chat's pushes and takes it out of the tab badge.
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Refusal' }
    delete:
      operationId: unmuteChat
      summary: Reverses muting.
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Refusal' }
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
          content: { application/json: { schema: { $ref: '#/components/schemas/MessagePage' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /chats/{id}/changes:
    get:
      operationId: listChatChanges
      summary: Returns what happened in a chat after a change sequence number.
      parameters:
        - $ref: '#/components/parameters/ID'
        - { name: after, in: query, required: true, schema: { type: integer, format: int64, minimum: 0 } }
      responses:
        '200':
          description: Up to 200 changes.
          content: { application/json: { schema: { $ref: '#/components/schemas/ChatChanges' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /messages:
    post:
      operationId: sendMessage
      summary: Does what the socket event `message:send` does, for a client without a socket.
      x-rate-limit: { count: 120, periodSeconds: 60 }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/MessageInput' } } }
      responses:
        '201':
          description: The message.
          content: { application/json: { schema: { $ref: '#/components/schemas/Message' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /shares:
    post:
      operationId: shareCard
      summary: Sends a card to all of the given chats, or to none. A repeated clientId returns the stored messages.
      x-rate-limit: { count: 120, periodSeconds: 3600 }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ShareInput' } } }
      responses:
        '201':
          description: One message for each chat.
          content: { application/json: { schema: { $ref: '#/components/schemas/ShareResult' } } }
        default: { $ref: '#/components/responses/Refusal' }

components:
  schemas:
    ChatType: { type: string, enum: [direct, group] }
    ChatFilter:
      type: string
      description: Only `requests` lists requests. `tags` lists chats with a mention of the member or a story that tags them.
      enum: [all, unread, groups, tags, requests]
    Chat:
      type: object
      required: [id, type, name, otherMembers, memberCount, unreadCount, muted, isRequest, lastActivityAt]
      properties:
        id: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/ChatType' }
        name: { type: string, description: "The group's name, or the other member's." }
        imageUrl: { type: string, description: "The group's picture, or the other member's avatar." }
        otherMembers:
          type: array
          description: The other member of a direct chat, or up to three of a group.
          items: { $ref: '#/components/schemas/UserSummary' }
        memberCount: { type: integer }
        lastMessage: { $ref: '#/components/schemas/Message' }
        unreadCount: { type: integer, description: 'Counting stops at 100.' }
        muted: { type: boolean }
        isRequest: { type: boolean, description: 'The member has yet to accept, answer or decline it.' }
        lastActivityAt: { type: string, format: date-time }
    ChatPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Chat' } }
        nextCursor: { type: string, nullable: true }
    ChatDetail:
      type: object
      required: [chat, members, seenMarks]
      properties:
        chat: { $ref: '#/components/schemas/Chat' }
        members:
          type: array
          description: Everyone whom the member may see, the member included, in order of joining.
          items: { $ref: '#/components/schemas/ChatMember' }
        hiddenMemberCount:
          type: integer
          description: For a group's admin only. How many members a block or a suspension keeps out of `members`.
        seenMarks: { type: array, items: { $ref: '#/components/schemas/SeenMark' } }
    ChatMember:
      type: object
      required: [user, relationship, isAdmin]
      properties:
        user: { $ref: '#/components/schemas/UserSummary' }
        relationship: { $ref: '#/components/schemas/Relationship' }
        isAdmin: { type: boolean }
    ChatCounts:
      type: object
      required: [badgeCount, unreadCount, requestCount]
      properties:
        badgeCount: { type: integer, description: Unread chats that are not muted. }
        unreadCount: { type: integer, description: Chats that the `unread` filter lists. }
        requestCount: { type: integer, description: Chats that the `requests` filter lists. }
    ChatInput:
      type: object
      additionalProperties: false
      required: [type, memberIds]
      properties:
        type: { $ref: '#/components/schemas/ChatType' }
        memberIds:
          type: array
          description: The other members. The own id and repeats are ignored.
          minItems: 1
          maxItems: 50
          items: { type: string, format: uuid }
        clientId: { $ref: '#/components/schemas/ClientID' }
        name: { type: string, description: 'Of a group: 1 to 50 characters, "New group" when absent.' }
        imageKey: { type: string, maxLength: 200, description: 'Of a group: an uploaded image.' }
    GroupUpdate:
      type: object
      additionalProperties: false
      properties:
        name: { type: string, description: '1 to 50 characters.' }
        imageKey:
          { type: string, maxLength: 200, description: 'An uploaded image, or "" to remove the picture.' }
    GroupMembersInput:
      type: object
      additionalProperties: false
      required: [memberIds]
      properties:
        memberIds: { type: array, minItems: 1, maxItems: 50, items: { type: string, format: uuid } }
    GroupAdminInput:
      type: object
      additionalProperties: false
      required: [userId]
      properties:
        userId: { type: string, format: uuid }
    Message:
      type: object
      description: |
        Also the payload of the server's events `message:new` and `message:deleteAll`, which reach the sender's sockets too.
        Order messages by sequenceNumber. Of two copies with one id, keep that with the higher changeSequenceNumber.
      required:
        [id, chatId, sender, isStoryTag, deletedForAll, status, sequenceNumber, changeSequenceNumber, sentAt]
      properties:
        id: { type: string, format: uuid }
        chatId: { type: string, format: uuid }
        clientId:
          {
            type: string,
            description: 'Only the sender receives it. The messages of one share have the same.',
          }
        sender: { $ref: '#/components/schemas/UserSummary' }
        text: { type: string }
        card: { $ref: '#/components/schemas/ContentCard' }
        isStoryTag:
          { type: boolean, description: The card is a story in which the sender tagged the other member. }
        deletedForAll: { type: boolean, description: The text and the card are erased. }
        status: { $ref: '#/components/schemas/ContentStatus' }
        sequenceNumber:
          { type: integer, format: int64, description: 'Fixed and rising within a chat, with gaps.' }
        changeSequenceNumber:
          type: integer
          format: int64
          description: The chat's counter at the message's last change. Each send and each deletion adds one to the counter.
        sentAt: { type: string, format: date-time }
    MessagePage:
      type: object
      required: [items, nextCursor, changeSequenceNumber]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Message' } }
        nextCursor: { type: string, nullable: true }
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
          items: { $ref: '#/components/schemas/Message' }
        removedMessageIds:
          type: array
          description: Messages to drop, because moderation hid them or their sender's account is deleted.
          items: { type: string, format: uuid }
        seenMarks: { type: array, items: { $ref: '#/components/schemas/SeenMark' } }
        changeSequenceNumber: { type: integer, format: int64, description: The next `after`. }
        hasMore: { type: boolean }
    SeenMark:
      type: object
      description: |
        A member has seen the messages after joinedSequenceNumber, up to sequenceNumber. Lists of marks include the own one.
        Also the payload of the server's event `message:seen`. A mark never moves back.
      required: [chatId, userId, joinedSequenceNumber, sequenceNumber, seenAt]
      properties:
        chatId: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        joinedSequenceNumber: { type: integer, format: int64 }
        sequenceNumber: { type: integer, format: int64 }
        seenAt: { type: string, format: date-time }
    ShareInput:
      type: object
      additionalProperties: false
      required: [clientId, card, chatIds]
      properties:
        clientId: { $ref: '#/components/schemas/ClientID' }
        card: { $ref: '#/components/schemas/ContentRef' }
        chatIds: { type: array, minItems: 1, maxItems: 10, items: { type: string, format: uuid } }
        text: { type: string, description: 'At most 4,000 characters, in the same message as the card.' }
    ShareResult:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Message' } }

    MessageInput:
      type: object
      description: |
        The payload of the client's event `message:send`, with a text, a card or both. It is acknowledged with the
        message once that is stored. A repeated clientId returns the stored message.
      additionalProperties: false
      required: [chatId, clientId]
      properties:
        chatId: { type: string, format: uuid }
        clientId: { $ref: '#/components/schemas/ClientID' }
        text: { type: string, description: 'At most 4,000 characters.' }
        card: { $ref: '#/components/schemas/ContentRef' }
    MessageDeletionInput:
      type: object
      description: The payload of the client's event `message:deleteAll`, acknowledged with the erased message.
      additionalProperties: false
      required: [chatId, messageId]
      properties:
        chatId: { type: string, format: uuid }
        messageId: { type: string, format: uuid }
    SeenInput:
      type: object
      description: The payload of the client's event `message:seen`, with the sequenceNumber of the newest message shown.
      additionalProperties: false
      required: [chatId, sequenceNumber]
      properties:
        chatId: { type: string, format: uuid }
        sequenceNumber: { type: integer, format: int64, minimum: 0 }
    TypingInput:
      type: object
      description: The payload of the client's event `chat:typing`. Send it as volatile, at most every 3 seconds.
      additionalProperties: false
      required: [chatId]
      properties:
        chatId: { type: string, format: uuid }
    TypingEvent:
      type: object
      description: The payload of the server's event `chat:typing`. Show it for 5 seconds, or until that member's next message.
      required: [chatId, user]
      properties:
        chatId: { type: string, format: uuid }
        user: { $ref: '#/components/schemas/UserSummary' }
    ChatChangedEvent:
      type: object
      description: |
        The payload of the server's event `chat:changed`: the chat is new, or its name, members, request state, muting or
        visible messages changed. Load it again and catch up; a 404 means that it is gone.
      required: [chatId]
      properties:
        chatId: { type: string, format: uuid }
    SocketAck:
      type: object
      description: Answers every client event that asks for it. It is empty after a successful `message:seen` or `chat:typing`.
      properties:
        message: { $ref: '#/components/schemas/Message' }
        error: { $ref: '#/components/schemas/SocketError' }
    SocketError:
      type: object
      description: |
        An Error with the status that HTTP would give; repeat the event after 429 and 5xx. Also the `data` of `connect_error`.
        Connect to the API's address with `transports: ['websocket']` and `auth: {token}`. Only status 401 means that the
        session has ended; after another refusal, call `connect()` again later.
      required: [status, code, message, fields]
      properties:
        status: { type: integer }
        code: { type: string }
        message: { type: string }
        fields: { type: object, additionalProperties: { type: string } }
