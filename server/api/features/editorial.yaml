paths:
  /staff/works:
    get:
      operationId: listStaffWorks
      summary: Lists works by title or author, last changed first. status=review is the review queue. Authors' drafts are private.
      parameters:
        - { name: status, in: query, schema: { $ref: '#/components/schemas/WorkStatus' } }
        - { name: kind, in: query, schema: { $ref: '#/components/schemas/WorkKind' } }
        - { name: section, in: query, schema: { $ref: '#/components/schemas/ArticleSection' } }
        - $ref: '#/components/parameters/Query'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of works.
          content: { application/json: { schema: { $ref: '#/components/schemas/WorkPage' } } }
        default: { $ref: '#/components/responses/Refusal' }
    post:
      operationId: createStaffWork
      summary: Starts a draft with the byline "Sepal editors". A repeated clientId returns the stored work.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/StaffWorkCreation' } } }
      responses:
        '201':
          description: The work.
          content: { application/json: { schema: { $ref: '#/components/schemas/Work' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /staff/works/{id}:
    get:
      operationId: getStaffWork
      summary: Returns the revision to preview, and the published one that it would replace.
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The revisions.
          content: { application/json: { schema: { $ref: '#/components/schemas/WorkPreview' } } }
        default: { $ref: '#/components/responses/Refusal' }
    put:
      operationId: saveStaffWork
      summary: Saves an unpublished revision. Answers 409 version_conflict, or with_author while the author is editing.
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/StaffWorkUpdate' } } }
      responses:
        '200':
          description: The work.
          content: { application/json: { schema: { $ref: '#/components/schemas/Work' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /staff/works/{id}/publish:
    post:
      operationId: publishWork
      summary: Publishes the previewed version. Answers 409 if the work has changed or was withdrawn, and 422 if it is incomplete.
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/WorkDecision' } } }
      responses:
        '200':
          description: The work.
          content: { application/json: { schema: { $ref: '#/components/schemas/Work' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /staff/works/{id}/return:
    post:
      operationId: returnWork
      summary: Returns a submission to its author, who reads the reason as the note.
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/WorkDecision' } } }
      responses:
        '200':
          description: The work.
          content: { application/json: { schema: { $ref: '#/components/schemas/Work' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /staff/works/{id}/unpublish:
    post:
      operationId: unpublishWork
      summary: Takes a work offline. Its author reads the reason.
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/StaffReason' } } }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Refusal' }
  /staff/works/{id}/featured:
    put:
      operationId: setWorkFeatured
      summary: Adds an article to the top of the hub, or takes it off.
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/WorkFeatureUpdate' } } }
      responses:
        '200':
          description: The work.
          content: { application/json: { schema: { $ref: '#/components/schemas/Work' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /staff/works/{id}/delete:
    post:
      operationId: deleteStaffWork
      summary: Deletes a work that has no author. A member's work can only be unpublished.
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/StaffReason' } } }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Refusal' }
  /staff/terpenes/{id}:
    put:
      operationId: saveTerpene
      summary: Creates or replaces a terpene. The console chooses the id of a new one.
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/TerpeneInput' } } }
      responses:
        '200':
          description: The terpene.
          content: { application/json: { schema: { $ref: '#/components/schemas/Terpene' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /staff/terpenes/{id}/delete:
    post:
      operationId: deleteTerpene
      summary: Deletes a terpene.
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/StaffReason' } } }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Refusal' }
  /staff/cannabinoids/{id}:
    put:
      operationId: saveCannabinoid
      summary: Creates or replaces a cannabinoid. The console chooses the id of a new one.
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CannabinoidInput' } } }
      responses:
        '200':
          description: The cannabinoid.
          content: { application/json: { schema: { $ref: '#/components/schemas/Cannabinoid' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /staff/cannabinoids/{id}/delete:
    post:
      operationId: deleteCannabinoid
      summary: Deletes a cannabinoid from which no other one forms.
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/StaffReason' } } }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Refusal' }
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
          content: { application/json: { schema: { $ref: '#/components/schemas/SafetyAlertPage' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /staff/alerts/{id}:
    put:
      operationId: saveSafetyAlert
      summary: Publishes or replaces a safety alert. The console chooses the id of a new one.
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SafetyAlertInput' } } }
      responses:
        '200':
          description: The alert.
          content: { application/json: { schema: { $ref: '#/components/schemas/SafetyAlert' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /staff/alerts/{id}/expire:
    post:
      operationId: expireSafetyAlert
      summary: Ends a safety alert now.
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/StaffReason' } } }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Refusal' }

components:
  schemas:
    StaffWorkCreation:
      type: object
      additionalProperties: false
      required: [clientId, kind, content, reason]
      properties:
        clientId: { $ref: '#/components/schemas/ClientID' }
        kind: { $ref: '#/components/schemas/WorkKind' }
        content: { $ref: '#/components/schemas/WorkContent' }
        reason: { $ref: '#/components/schemas/AuditReason' }
    StaffWorkUpdate:
      type: object
      additionalProperties: false
      required: [baseVersion, content, reason]
      properties:
        baseVersion: { type: integer }
        content: { $ref: '#/components/schemas/WorkContent' }
        reason: { $ref: '#/components/schemas/AuditReason' }
    WorkPreview:
      type: object
      required: [work]
      properties:
        work: { $ref: '#/components/schemas/Work' }
        published: { $ref: '#/components/schemas/Work' }
    WorkDecision:
      type: object
      additionalProperties: false
      required: [version, reason]
      properties:
        version: { type: integer, description: 'The version that was previewed.' }
        reason: { $ref: '#/components/schemas/AuditReason' }
    WorkFeatureUpdate:
      type: object
      additionalProperties: false
      required: [featured, reason]
      properties:
        featured: { type: boolean }
        reason: { $ref: '#/components/schemas/AuditReason' }
    TerpeneInput:
      type: object
      additionalProperties: false
      required: [name, aromaSegment, aromas, alsoFoundIn, notes, reason]
      properties:
        name: { type: string }
        aromaSegment: { $ref: '#/components/schemas/AromaSegment' }
        aromas: { type: array, items: { type: string }, minItems: 1, maxItems: 8 }
        alsoFoundIn: { type: array, items: { type: string }, maxItems: 8 }
        notes: { type: string }
        picture: { $ref: '#/components/schemas/MediaInput' }
        relatedArticleId: { type: string, format: uuid }
        reason: { $ref: '#/components/schemas/AuditReason' }
    CannabinoidInput:
      type: object
      additionalProperties: false
      required: [name, fullName, intoxicating, notes, reason]
      properties:
        name: { type: string }
        fullName: { type: string }
        parentId: { type: string, format: uuid }
        conversion: { $ref: '#/components/schemas/CannabinoidConversion' }
        intoxicating: { type: boolean }
        notes: { type: string }
        relatedArticleId: { type: string, format: uuid }
        reason: { $ref: '#/components/schemas/AuditReason' }
    SafetyAlertInput:
      type: object
      additionalProperties: false
      required: [title, body, region, source, expiresAt, reason]
      properties:
        title: { type: string }
        body: { type: string }
        region: { type: string }
        source: { $ref: '#/components/schemas/Citation' }
        expiresAt: { type: string, format: date-time, description: 'Within the next 365 days.' }
        reason: { $ref: '#/components/schemas/AuditReason' }
    SafetyAlertPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/SafetyAlert' } }
        nextCursor: { type: string, nullable: true }
