paths:
  /reports:
    post:
      operationId: createReport
      summary: Reports something that the caller can see and does not own. Content is hidden from the caller at once. A repeat changes nothing.
      x-rate-limit: { count: 30, periodSeconds: 3600 }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ReportInput' } } }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Refusal' }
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
          content: { application/json: { schema: { $ref: '#/components/schemas/ModerationNoticePage' } } }
        default: { $ref: '#/components/responses/Refusal' }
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
          content: { application/json: { schema: { $ref: '#/components/schemas/ModerationNotice' } } }
        default: { $ref: '#/components/responses/Refusal' }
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
        content: { application/json: { schema: { $ref: '#/components/schemas/AppealInput' } } }
      responses:
        '200':
          description: The notice with its appeal.
          content: { application/json: { schema: { $ref: '#/components/schemas/ModerationNotice' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /me/suspension:
    get:
      operationId: getSuspension
      summary: Returns the notice of the current suspension, or 404.
      x-allow-suspended: true
      responses:
        '200':
          description: The notice.
          content: { application/json: { schema: { $ref: '#/components/schemas/ModerationNotice' } } }
        default: { $ref: '#/components/responses/Refusal' }

components:
  schemas:
    ReportTargetKind:
      { type: string, enum: [post, comment, story, message, spot, product, article, recipe, user] }
    ReportTarget:
      type: object
      additionalProperties: false
      required: [kind, id]
      properties:
        kind: { $ref: '#/components/schemas/ReportTargetKind' }
        id: { type: string, format: uuid }
    ReportReason: { type: string, enum: [spam, harassment, illegal_sale, minor, other] }
    ReportInput:
      type: object
      additionalProperties: false
      required: [target, reason]
      properties:
        target: { $ref: '#/components/schemas/ReportTarget' }
        reason: { $ref: '#/components/schemas/ReportReason' }
        note: { type: string, description: 'At most 500 characters.' }
    ModerationNoticeKind:
      {
        type: string,
        enum:
          [
            removal,
            warning,
            suspension,
            restoration,
            suspension_lifted,
            role_change,
            birth_date_correction,
            spot_edit,
            spot_deletion,
            promotion_start,
            promotion_end,
          ],
      }
    ModerationNotice:
      type: object
      description: 'A decision as the affected member reads it. It names neither reporters nor staff.'
      required: [id, kind, reason, excerpt, reversed, canAppeal, createdAt]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/ModerationNoticeKind' }
        reason: { type: string }
        targetKind: { $ref: '#/components/schemas/ReportTargetKind' }
        excerpt:
          {
            type: string,
            description: 'The start of the text concerned. Empty for a decision about the account, or once the copies of its case are erased.',
          }
        role: { $ref: '#/components/schemas/Role' }
        reversed: { type: boolean, description: 'Whether staff took the decision back.' }
        canAppeal: { type: boolean }
        appeal: { $ref: '#/components/schemas/Appeal' }
        createdAt: { type: string, format: date-time }
    ModerationNoticePage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ModerationNotice' } }
        nextCursor: { type: string, nullable: true }
    AppealStatus:
      type: string
      description: |
        `upheld` means that the decision stands, and `overturned` that it was taken back.
      enum: [open, upheld, overturned]
    Appeal:
      type: object
      required: [text, status, response, createdAt]
      properties:
        text: { type: string }
        status: { $ref: '#/components/schemas/AppealStatus' }
        response: { type: string, description: 'The reason that staff gave. Empty while the appeal is open.' }
        createdAt: { type: string, format: date-time }
        decidedAt: { type: string, format: date-time }
    AppealInput:
      type: object
      additionalProperties: false
      required: [text]
      properties:
        text: { type: string, description: '1 to 1,000 characters.' }
