paths:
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
          content: { application/json: { schema: { $ref: '#/components/schemas/AuditEntryPage' } } }
        default: { $ref: '#/components/responses/Refusal' }

components:
  schemas:
    AuditReason: { type: string, description: 'Why staff acted, in 1 to 1,000 characters.' }
    StaffReason:
      type: object
      additionalProperties: false
      required: [reason]
      properties:
        reason: { $ref: '#/components/schemas/AuditReason' }
    AuditEntry:
      type: object
      description: 'The actor is absent once their account is deleted.'
      required: [id, action, targetKind, targetId, targetLabel, reason, createdAt]
      properties:
        id: { type: string, format: uuid }
        actor: { $ref: '#/components/schemas/UserSummary' }
        action: { type: string, description: 'A verb, such as publish.' }
        targetKind: { type: string }
        targetId: { type: string, format: uuid }
        targetLabel: { type: string }
        reason: { type: string }
        createdAt: { type: string, format: date-time }
    AuditEntryPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/AuditEntry' } }
        nextCursor: { type: string, nullable: true }
