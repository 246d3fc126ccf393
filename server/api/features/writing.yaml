paths:
  /writing:
    get:
      operationId: listOwnWorks
      summary: Lists the own articles and recipes, last changed first.
      x-roles: [author, moderator]
      parameters:
        - { name: status, in: query, schema: { $ref: '#/components/schemas/WorkStatus' } }
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of works.
          content: { application/json: { schema: { $ref: '#/components/schemas/WorkPage' } } }
        default: { $ref: '#/components/responses/Refusal' }
    post:
      operationId: createOwnWork
      summary: Starts a draft, which may be incomplete. A repeated clientId returns the stored work.
      x-roles: [author, moderator]
      x-rate-limit: { count: 60, periodSeconds: 3600 }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/WorkCreation' } } }
      responses:
        '201':
          description: The work.
          content: { application/json: { schema: { $ref: '#/components/schemas/Work' } } }
        default: { $ref: '#/components/responses/Refusal' }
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
          content: { application/json: { schema: { $ref: '#/components/schemas/Work' } } }
        default: { $ref: '#/components/responses/Refusal' }
    put:
      operationId: saveOwnWork
      summary: Replaces the content. A published revision stays as it is. Answers 409 in_review or version_conflict.
      x-roles: [author, moderator]
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/WorkUpdate' } } }
      responses:
        '200':
          description: The work.
          content: { application/json: { schema: { $ref: '#/components/schemas/Work' } } }
        default: { $ref: '#/components/responses/Refusal' }
    delete:
      operationId: deleteOwnWork
      summary: Deletes an own work, including its published revision.
      x-roles: [author, moderator]
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Refusal' }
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
          content: { application/json: { schema: { $ref: '#/components/schemas/Work' } } }
        default: { $ref: '#/components/responses/Refusal' }
    delete:
      operationId: withdrawOwnWork
      summary: Takes the work out of review and makes it a draft again.
      x-roles: [author, moderator]
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The work.
          content: { application/json: { schema: { $ref: '#/components/schemas/Work' } } }
        default: { $ref: '#/components/responses/Refusal' }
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
          content: { application/json: { schema: { $ref: '#/components/schemas/Work' } } }
        default: { $ref: '#/components/responses/Refusal' }

components:
  schemas:
    WorkStatus: { type: string, enum: [draft, review, returned, published, unpublished] }
    WorkContent:
      type: object
      description: 'What an editor form holds. Only staff set the section video.'
      additionalProperties: false
      required: [title, summary, body]
      properties:
        title: { type: string, description: 'At most 120 characters. For a myth check, the claim.' }
        summary: { type: string, description: 'At most 300 characters. For a myth check, the reason.' }
        body:
          {
            type: string,
            description: 'Markdown, at most 40,000 characters. For an episode the transcript, for a recipe optional notes.',
          }
        cover: { $ref: '#/components/schemas/MediaInput' }
        sources: { type: array, items: { $ref: '#/components/schemas/Citation' }, maxItems: 30 }
        section: { $ref: '#/components/schemas/ArticleSection' }
        verdict: { $ref: '#/components/schemas/MythVerdict' }
        episodeNumber: { type: integer, minimum: 1, maximum: 999 }
        video: { $ref: '#/components/schemas/MediaInput' }
        totalMinutes: { type: integer, minimum: 1, maximum: 10080 }
        servings: { type: integer, minimum: 1, maximum: 100 }
        ingredients: { type: array, items: { $ref: '#/components/schemas/Ingredient' }, maxItems: 50 }
        steps: { type: array, items: { $ref: '#/components/schemas/RecipeStep' }, maxItems: 40 }
    WorkCreation:
      type: object
      additionalProperties: false
      required: [clientId, kind, content]
      properties:
        clientId: { $ref: '#/components/schemas/ClientID' }
        kind: { $ref: '#/components/schemas/WorkKind' }
        content: { $ref: '#/components/schemas/WorkContent' }
    WorkUpdate:
      type: object
      additionalProperties: false
      required: [content]
      properties:
        baseVersion:
          { type: integer, description: 'If given, the save is refused unless it is the current version.' }
        content: { $ref: '#/components/schemas/WorkContent' }
    Work:
      type: object
      description: 'An article or recipe at one revision.'
      required:
        [
          id,
          kind,
          status,
          version,
          live,
          featured,
          moderationStatus,
          byline,
          content,
          readingMinutes,
          updatedAt,
        ]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/WorkKind' }
        status: { $ref: '#/components/schemas/WorkStatus' }
        version: { type: integer, description: 'Advances with every change of content.' }
        live: { type: boolean, description: 'Whether a revision is published, this one or an earlier one.' }
        featured: { type: boolean }
        moderationStatus: { $ref: '#/components/schemas/ContentStatus' }
        editorNote: { type: string, description: 'Why it was returned or unpublished.' }
        byline: { type: string }
        author: { $ref: '#/components/schemas/UserSummary' }
        content: { $ref: '#/components/schemas/WorkContent' }
        cover: { $ref: '#/components/schemas/Media' }
        video: { $ref: '#/components/schemas/Media' }
        readingMinutes: { type: integer }
        publishedAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }
    WorkPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Work' } }
        nextCursor: { type: string, nullable: true }
