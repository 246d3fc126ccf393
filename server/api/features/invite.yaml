paths:
  /me/invite:
    put:
      operationId: issueInvite
      summary: Returns the own invite code, and creates one unless the newest has over 24 hours left.
      responses:
        '200':
          description: The invite.
          content: { application/json: { schema: { $ref: '#/components/schemas/Invite' } } }
        default: { $ref: '#/components/responses/Refusal' }
    delete:
      operationId: revokeInvites
      summary: Makes every own invite code expire now.
      x-rate-limit: { count: 30, periodSeconds: 3600 }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Refusal' }
  /invites/{code}:
    get:
      operationId: getInviteOwner
      summary: Returns the owner of an invite code.
      description: Refuses with `invite_own`, `invite_expired` or `invite_unknown`. The code of a hidden member is unknown.
      x-rate-limit: { count: 300, periodSeconds: 3600 }
      parameters:
        - $ref: '#/components/parameters/InviteCode'
      responses:
        '200':
          description: The owner.
          content: { application/json: { schema: { $ref: '#/components/schemas/Person' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /invites/{code}/redemption:
    put:
      operationId: redeemInvite
      summary: Sends a buddy request to the owner of an invite code, or accepts the owner's request.
      x-rate-limit: { count: 300, periodSeconds: 3600 }
      parameters:
        - $ref: '#/components/parameters/InviteCode'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/InviteRedemption' } } }
      responses:
        '200':
          description: The relationship afterwards.
          content: { application/json: { schema: { $ref: '#/components/schemas/Relationship' } } }
        default: { $ref: '#/components/responses/Refusal' }

components:
  parameters:
    InviteCode: { name: code, in: path, required: true, schema: { type: string, maxLength: 100 } }
  schemas:
    Invite:
      type: object
      required: [code, url, expiresAt, uses]
      properties:
        code: { type: string, description: 128 random bits as 32 hexadecimal digits. }
        url: { type: string, description: 'The invite link, which is also the QR payload.' }
        expiresAt: { type: string, format: date-time }
        uses: { type: integer, description: The number of buddy requests made with the code. }
    InviteSource: { type: string, enum: [qr, invite] }
    InviteRedemption:
      type: object
      additionalProperties: false
      required: [source]
      properties:
        source: { $ref: '#/components/schemas/InviteSource' }
