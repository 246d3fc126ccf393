paths:
  /me:
    get:
      operationId: getMe
      summary: Returns the signed-in account.
      x-allow-suspended: true
      responses:
        '200':
          description: The signed-in account.
          content: { application/json: { schema: { $ref: '#/components/schemas/Me' } } }
        default: { $ref: '#/components/responses/Refusal' }
    patch:
      operationId: updateMe
      summary: Changes the given fields of the own profile.
      x-allow-incomplete-profile: true
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ProfileUpdate' } } }
      responses:
        '200':
          description: The signed-in account.
          content: { application/json: { schema: { $ref: '#/components/schemas/Me' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /interests:
    get:
      operationId: listInterests
      summary: Lists the interests that a member can choose.
      responses:
        '200':
          description: Every interest.
          content: { application/json: { schema: { $ref: '#/components/schemas/InterestPage' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /handle-availability:
    get:
      operationId: getHandleAvailability
      summary: Tells whether the signed-in account can take a handle.
      x-rate-limit: { count: 120, periodSeconds: 60 }
      parameters:
        - { name: handle, in: query, required: true, schema: { type: string, maxLength: 100 } }
      responses:
        '200':
          description: The verdict.
          content: { application/json: { schema: { $ref: '#/components/schemas/HandleAvailability' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /users:
    get:
      operationId: searchPeople
      summary: Finds members by handle or name. An empty query finds nobody.
      parameters:
        - $ref: '#/components/parameters/Query'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of members.
          content: { application/json: { schema: { $ref: '#/components/schemas/PersonPage' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /handles/{handle}:
    get:
      operationId: getProfile
      summary: Returns a member's profile.
      parameters:
        - { name: handle, in: path, required: true, schema: { type: string, maxLength: 100 } }
      responses:
        '200':
          description: The profile.
          content: { application/json: { schema: { $ref: '#/components/schemas/Profile' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /suggestions:
    get:
      operationId: listSuggestions
      summary: Suggests members, those who share the most interests first.
      parameters:
        - {
            name: creatorsOnly,
            in: query,
            description: 'Only authors and brands.',
            schema: { type: boolean },
          }
      responses:
        '200':
          description: The suggestions.
          content: { application/json: { schema: { $ref: '#/components/schemas/SuggestionPage' } } }
        default: { $ref: '#/components/responses/Refusal' }

components:
  schemas:
    OnboardingStep: { type: string, enum: [profile, interests, buddies, tour, done] }
    Me:
      type: object
      required:
        [
          id,
          displayName,
          bio,
          emailVerified,
          hasPassword,
          birthDate,
          interests,
          role,
          onboardingStep,
          xp,
          level,
          hiddenFromSuggestions,
          hiddenFromLeaderboard,
          suspended,
          createdAt,
        ]
      properties:
        id: { type: string, format: uuid }
        handle: { type: string }
        displayName: { type: string }
        bio: { type: string }
        avatarUrl: { type: string }
        coverUrl: { type: string }
        email: { type: string }
        pendingEmail: { type: string }
        emailVerified: { type: boolean }
        hasPassword: { type: boolean }
        birthDate: { type: string, format: date }
        interests: { type: array, items: { type: string } }
        role: { $ref: '#/components/schemas/Role' }
        onboardingStep: { $ref: '#/components/schemas/OnboardingStep' }
        xp: { type: integer }
        level: { type: integer }
        hiddenFromSuggestions: { type: boolean }
        hiddenFromLeaderboard: { type: boolean }
        suspended: { type: boolean }
        createdAt: { type: string, format: date-time }
    ProfileUpdate:
      type: object
      additionalProperties: false
      properties:
        handle: { type: string, maxLength: 100, description: '3 to 20 of a-z, 0-9 and _.' }
        displayName: { type: string, description: '1 to 50 characters.' }
        bio: { type: string, description: 'At most 160 characters.' }
        avatarKey: { type: string, maxLength: 64, description: 'An empty key removes the avatar.' }
        coverKey: { type: string, maxLength: 64, description: 'An empty key removes the cover.' }
        interests: { type: array, maxItems: 50, items: { type: string, maxLength: 40 } }
        onboardingStep: { $ref: '#/components/schemas/OnboardingStep' }
        hiddenFromSuggestions: { type: boolean }
        hiddenFromLeaderboard: { type: boolean }
    Interest:
      type: object
      required: [id, name]
      properties:
        id: { type: string }
        name: { type: string }
    InterestPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Interest' } }
        nextCursor: { type: string, nullable: true }
    HandleAvailability:
      type: object
      required: [available]
      properties:
        available: { type: boolean }
    Suggestion:
      type: object
      required: [person, sharedInterests]
      properties:
        person: { $ref: '#/components/schemas/Person' }
        sharedInterests: { type: array, items: { type: string }, description: Interest ids. }
    SuggestionPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Suggestion' } }
        nextCursor: { type: string, nullable: true }
