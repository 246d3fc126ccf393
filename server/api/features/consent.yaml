paths:
  /me/consents:
    get:
      operationId: listConsents
      summary: Lists every consent with its state.
      x-allow-suspended: true
      responses:
        '200':
          description: Every consent.
          content: { application/json: { schema: { $ref: '#/components/schemas/ConsentPage' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /me/consents/{kind}:
    put:
      operationId: setConsent
      summary: Grants or withdraws a consent.
      x-allow-incomplete-profile: true
      x-allow-suspended: true
      parameters:
        - { name: kind, in: path, required: true, schema: { $ref: '#/components/schemas/ConsentKind' } }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ConsentUpdate' } } }
      responses:
        '200':
          description: The consent afterwards.
          content: { application/json: { schema: { $ref: '#/components/schemas/Consent' } } }
        default: { $ref: '#/components/responses/Refusal' }

components:
  schemas:
    ConsentKind: { type: string, enum: [journal, anonStats, push] }
    Consent:
      type: object
      required: [kind, granted]
      properties:
        kind: { $ref: '#/components/schemas/ConsentKind' }
        granted: { type: boolean }
        changedAt: { type: string, format: date-time }
    ConsentPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Consent' } }
        nextCursor: { type: string, nullable: true }
    ConsentUpdate:
      type: object
      additionalProperties: false
      required: [granted]
      properties:
        granted: { type: boolean }
