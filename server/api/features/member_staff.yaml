paths:
  /staff/members:
    get:
      operationId: listStaffMembers
      summary: Lists members, newest first. The query matches part of a handle or name, or a whole email address.
      parameters:
        - $ref: '#/components/parameters/Query'
        - { name: role, in: query, schema: { $ref: '#/components/schemas/Role' } }
        - { name: suspended, in: query, schema: { type: boolean } }
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of members.
          content: { application/json: { schema: { $ref: '#/components/schemas/StaffMemberPage' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /staff/members/{id}:
    get:
      operationId: getStaffMember
      summary: Returns a member with their moderation history.
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The member.
          content: { application/json: { schema: { $ref: '#/components/schemas/StaffMemberDetail' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /staff/members/{id}/actions:
    post:
      operationId: applyMemberAction
      summary: Applies one of the member's availableActions. Any other gets 409 member_changed. The member reads the reason.
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/MemberActionInput' } } }
      responses:
        '200':
          description: The member.
          content: { application/json: { schema: { $ref: '#/components/schemas/StaffMemberDetail' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /staff/members/{id}/role:
    put:
      operationId: setMemberRole
      summary: Grants a role, or revokes one by setting member. The last moderator gets 409 last_moderator.
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/MemberRoleInput' } } }
      responses:
        '200':
          description: The member.
          content: { application/json: { schema: { $ref: '#/components/schemas/StaffMemberDetail' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /staff/members/{id}/birth-date:
    put:
      operationId: correctBirthDate
      summary: Replaces another member's birth date. One under 18 suspends the account.
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/BirthDateCorrectionInput' } } }
      responses:
        '200':
          description: The member.
          content: { application/json: { schema: { $ref: '#/components/schemas/StaffMemberDetail' } } }
        default: { $ref: '#/components/responses/Refusal' }

components:
  schemas:
    StaffMember:
      type: object
      description: 'Staff receive neither the email address nor the birth date of a member.'
      required: [user, emailVerified, underAge, createdAt]
      properties:
        user: { $ref: '#/components/schemas/UserSummary' }
        emailVerified: { type: boolean }
        underAge: { type: boolean, description: 'Whether a corrected birth date is under 18.' }
        createdAt: { type: string, format: date-time }
        suspendedAt: { type: string, format: date-time }
    StaffMemberPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/StaffMember' } }
        nextCursor: { type: string, nullable: true }
    StaffMemberDetail:
      type: object
      description: 'notices holds the newest 100. The counts leave out decisions that were taken back.'
      required: [member, removalCount, warningCount, suspensionCount, notices, availableActions]
      properties:
        member: { $ref: '#/components/schemas/StaffMember' }
        removalCount: { type: integer }
        warningCount: { type: integer }
        suspensionCount: { type: integer }
        notices: { type: array, items: { $ref: '#/components/schemas/ModerationNotice' } }
        availableActions: { type: array, items: { $ref: '#/components/schemas/MemberAction' } }
    MemberAction: { type: string, enum: [warn, suspend, lift_suspension] }
    MemberActionInput:
      type: object
      additionalProperties: false
      required: [action, reason]
      properties:
        action: { $ref: '#/components/schemas/MemberAction' }
        reason: { $ref: '#/components/schemas/AuditReason' }
    MemberRoleInput:
      type: object
      additionalProperties: false
      required: [role, reason]
      properties:
        role: { $ref: '#/components/schemas/Role' }
        reason: { $ref: '#/components/schemas/AuditReason' }
    BirthDateCorrectionInput:
      type: object
      additionalProperties: false
      required: [birthDate, reason]
      properties:
        birthDate: { type: string, format: date }
        reason: { $ref: '#/components/schemas/AuditReason' }
