paths:
  /users/{id}/followers:
    get:
      operationId: listFollowers
      summary: Lists a member's followers, newest first.
      parameters:
        - $ref: '#/components/parameters/ID'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of members.
          content: { application/json: { schema: { $ref: '#/components/schemas/PersonPage' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /users/{id}/following:
    get:
      operationId: listFollowees
      summary: Lists whom a member follows, newest first.
      parameters:
        - $ref: '#/components/parameters/ID'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of members.
          content: { application/json: { schema: { $ref: '#/components/schemas/PersonPage' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /me/buddies/{state}:
    get:
      operationId: listBuddies
      summary: Lists the own buddies or open requests, newest first.
      parameters:
        - { name: state, in: path, required: true, schema: { $ref: '#/components/schemas/BuddyList' } }
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of members.
          content: { application/json: { schema: { $ref: '#/components/schemas/PersonPage' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /me/blocks:
    get:
      operationId: listBlockedUsers
      summary: Lists the members whom the signed-in account has blocked, newest first.
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of members.
          content: { application/json: { schema: { $ref: '#/components/schemas/PersonPage' } } }
        default: { $ref: '#/components/responses/Refusal' }

components:
  schemas:
    BuddyList: { type: string, enum: [accepted, incoming, outgoing] }
    Profile:
      type: object
      description: A member as the viewer sees them. Each count covers only what the viewer may see.
      required: [user, relationship, bio, interests, level, counts]
      properties:
        user: { $ref: '#/components/schemas/UserSummary' }
        relationship: { $ref: '#/components/schemas/Relationship' }
        bio: { type: string }
        coverUrl: { type: string }
        interests: { type: array, items: { type: string }, description: Interest ids. }
        level: { type: integer }
        counts: { $ref: '#/components/schemas/ProfileCounts' }
        shops:
          type: array
          description: A brand's first shop pins. Absent for other roles.
          items: { $ref: '#/components/schemas/ShopPin' }
    ShopPin:
      type: object
      required: [id, name, city]
      properties:
        id: { type: string, format: uuid, description: The spot's id. }
        name: { type: string }
        city: { type: string }
    ProfileCounts:
      type: object
      required: [posts, followers, following]
      properties:
        posts: { type: integer }
        followers: { type: integer }
        following: { type: integer }
