paths:
  /users/{id}/follow:
    put:
      operationId: followUser
      summary: Follows a member.
      x-rate-limit: { count: 300, periodSeconds: 3600 }
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The relationship afterwards.
          content: { application/json: { schema: { $ref: '#/components/schemas/Relationship' } } }
        default: { $ref: '#/components/responses/Refusal' }
    delete:
      operationId: unfollowUser
      summary: Stops following a member.
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The relationship afterwards.
          content: { application/json: { schema: { $ref: '#/components/schemas/Relationship' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /users/{id}/buddy:
    put:
      operationId: addBuddy
      summary: Sends a buddy request, or accepts the member's request.
      x-rate-limit: { count: 300, periodSeconds: 3600 }
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The relationship afterwards.
          content: { application/json: { schema: { $ref: '#/components/schemas/Relationship' } } }
        default: { $ref: '#/components/responses/Refusal' }
    delete:
      operationId: removeBuddy
      summary: Cancels or declines a request, or ends the buddy relation.
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The relationship afterwards.
          content: { application/json: { schema: { $ref: '#/components/schemas/Relationship' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /users/{id}/block:
    put:
      operationId: blockUser
      summary: Blocks a member, and ends follows and the buddy relation.
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Refusal' }
    delete:
      operationId: unblockUser
      summary: Lifts the own block of a member.
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Refusal' }

components:
  schemas:
    BuddyState: { type: string, enum: [none, outgoing, incoming, accepted] }
    Relationship:
      type: object
      description: How the viewer relates to another member.
      required: [following, buddy]
      properties:
        following: { type: boolean }
        buddy: { $ref: '#/components/schemas/BuddyState' }
    Person:
      type: object
      required: [user, relationship]
      properties:
        user: { $ref: '#/components/schemas/UserSummary' }
        relationship: { $ref: '#/components/schemas/Relationship' }
    PersonPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Person' } }
        nextCursor: { type: string, nullable: true }
