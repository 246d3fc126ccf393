paths:
  /stories:
    post:
      operationId: createStory
      summary: Publishes a story for 24 hours. A repeated clientId returns the stored story.
      x-rate-limit: { count: 120, periodSeconds: 3600 }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/StoryInput' } } }
      responses:
        '201':
          description: The story.
          content: { application/json: { schema: { $ref: '#/components/schemas/Story' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /stories/rail:
    get:
      operationId: listStoryRail
      summary: Lists up to 100 authors of active stories, the viewer first, then buddies and followed members, unseen before seen.
      responses:
        '200':
          description: The only page of the rail.
          content: { application/json: { schema: { $ref: '#/components/schemas/StoryRailPage' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /stories/archive:
    get:
      operationId: listArchivedStories
      summary: Lists the own expired stories, newest first.
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of stories.
          content: { application/json: { schema: { $ref: '#/components/schemas/StoryPage' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /stories/{id}:
    get:
      operationId: getStory
      summary: Returns one story. Only its author receives an expired one.
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The story.
          content: { application/json: { schema: { $ref: '#/components/schemas/Story' } } }
        default: { $ref: '#/components/responses/Refusal' }
    delete:
      operationId: deleteStory
      summary: Deletes an own story with its media, tags and views.
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Refusal' }
  /stories/{id}/view:
    put:
      operationId: viewStory
      summary: Marks a story as seen.
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Refusal' }
  /stories/{id}/heart:
    put:
      operationId: heartStory
      summary: Hearts another member's story, which also marks it as seen.
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Refusal' }
    delete:
      operationId: unheartStory
      summary: Takes back a heart.
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Refusal' }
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
          content: { application/json: { schema: { $ref: '#/components/schemas/StoryViewPage' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /stories/{id}/tags/me:
    delete:
      operationId: removeOwnStoryTag
      summary: Removes the tag that names the caller.
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Refusal' }
  /users/{id}/stories:
    get:
      operationId: listUserStories
      summary: Lists a member's active stories, oldest first.
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The only page of stories.
          content: { application/json: { schema: { $ref: '#/components/schemas/StoryPage' } } }
        default: { $ref: '#/components/responses/Refusal' }

components:
  schemas:
    Story:
      type: object
      description: It has either media or a sharedRef.
      required: [id, author, tags, audience, status, archived, seen, hearted, createdAt, expiresAt]
      properties:
        id: { type: string, format: uuid }
        author: { $ref: '#/components/schemas/UserSummary' }
        media: { $ref: '#/components/schemas/Media' }
        sharedRef: { $ref: '#/components/schemas/ContentCard' }
        tags: { type: array, items: { $ref: '#/components/schemas/StoryTag' } }
        audience: { $ref: '#/components/schemas/Audience' }
        status: { $ref: '#/components/schemas/ContentStatus' }
        archived: { type: boolean }
        seen: { type: boolean }
        hearted: { type: boolean }
        viewCount: { type: integer, description: Only the author receives it. }
        heartCount: { type: integer, description: Only the author receives it. }
        createdAt: { type: string, format: date-time }
        expiresAt: { type: string, format: date-time }
    StoryPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Story' } }
        nextCursor: { type: string, nullable: true }
    StoryInput:
      type: object
      description: It needs either a mediaKey or a sharedRef.
      additionalProperties: false
      required: [clientId]
      properties:
        clientId: { $ref: '#/components/schemas/ClientID' }
        mediaKey: { $ref: '#/components/schemas/MediaKey' }
        posterKey: { $ref: '#/components/schemas/MediaKey' }
        altText: { type: string, description: At most 500 characters. }
        sharedRef: { $ref: '#/components/schemas/ContentRef' }
        tags:
          type: array
          maxItems: 10
          description: A repeated target, and one that the author may not see, is left out.
          items: { $ref: '#/components/schemas/StoryTagInput' }
          x-go-type-skip-optional-pointer: true
        audience: { $ref: '#/components/schemas/Audience' }
    StoryTagStyle: { type: string, enum: [light, dark, colour] }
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
        targetType: { $ref: '#/components/schemas/StoryTagTargetType' }
        targetId: { type: string, format: uuid, description: The user id of the member or brand. }
        x: { $ref: '#/components/schemas/StoryCoordinate' }
        'y': { $ref: '#/components/schemas/StoryCoordinate' }
        style: { $ref: '#/components/schemas/StoryTagStyle' }
    StoryTag:
      type: object
      required: [targetType, targetId, handle, x, 'y', style]
      properties:
        targetType: { $ref: '#/components/schemas/StoryTagTargetType' }
        targetId: { type: string, format: uuid }
        handle: { type: string }
        x: { $ref: '#/components/schemas/StoryCoordinate' }
        'y': { $ref: '#/components/schemas/StoryCoordinate' }
        style: { $ref: '#/components/schemas/StoryTagStyle' }
    StoryRailEntry:
      type: object
      required: [author, hasUnseen, expiresAt]
      properties:
        author: { $ref: '#/components/schemas/UserSummary' }
        hasUnseen: { type: boolean }
        expiresAt: { type: string, format: date-time, description: When the author's newest story expires. }
    StoryRailPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/StoryRailEntry' } }
        nextCursor: { type: string, nullable: true }
    StoryView:
      type: object
      required: [viewer, hearted, viewedAt]
      properties:
        viewer: { $ref: '#/components/schemas/UserSummary' }
        hearted: { type: boolean }
        viewedAt: { type: string, format: date-time }
    StoryViewPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/StoryView' } }
        nextCursor: { type: string, nullable: true }
