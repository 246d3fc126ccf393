paths:
  /auth/signup:
    post:
      operationId: signUp
      summary: Creates an adult's account and records acceptance of the community rules.
      security: []
      x-rate-limit: { count: 10, periodSeconds: 3600 }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SignUpRequest' } } }
      responses:
        '201':
          description: The new session.
          content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /auth/login:
    post:
      operationId: logIn
      summary: Signs in with email and password.
      security: []
      x-rate-limit: { count: 30, periodSeconds: 900 }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/LoginRequest' } } }
      responses:
        '200':
          description: The new session.
          content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /auth/nonce:
    post:
      operationId: createNonce
      summary: Issues the single-use nonce for a Google or Apple sign-in.
      security: []
      x-rate-limit: { count: 30, periodSeconds: 900 }
      responses:
        '201':
          description: The nonce.
          content: { application/json: { schema: { $ref: '#/components/schemas/Nonce' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /auth/google:
    post:
      operationId: logInWithGoogle
      summary: Signs in with a Google id token. A new identity needs birthDate.
      security: []
      x-rate-limit: { count: 30, periodSeconds: 900 }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ProviderLoginRequest' } } }
      responses:
        '200':
          description: The new session.
          content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /auth/apple:
    post:
      operationId: logInWithApple
      summary: Signs in with an Apple id token. A new identity needs birthDate.
      security: []
      x-rate-limit: { count: 30, periodSeconds: 900 }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ProviderLoginRequest' } } }
      responses:
        '200':
          description: The new session.
          content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /auth/logout:
    post:
      operationId: logOut
      summary: Revokes the current session.
      x-allow-incomplete-profile: true
      x-allow-suspended: true
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Refusal' }
  /auth/password-reset:
    post:
      operationId: requestPasswordReset
      summary: Mails a reset code if the address is verified. The response is the same if not.
      security: []
      x-rate-limit: { count: 5, periodSeconds: 3600 }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PasswordResetRequest' } } }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Refusal' }
  /auth/password-reset/confirm:
    post:
      operationId: confirmPasswordReset
      summary: Sets a new password, revokes every session and starts a new one.
      security: []
      x-rate-limit: { count: 20, periodSeconds: 3600 }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PasswordResetConfirmation' } } }
      responses:
        '200':
          description: The new session.
          content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /me/password:
    put:
      operationId: changePassword
      summary: Sets a new password, revokes every session and starts a new one.
      x-allow-incomplete-profile: true
      x-allow-suspended: true
      x-rate-limit: { count: 10, periodSeconds: 3600 }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PasswordChangeRequest' } } }
      responses:
        '200':
          description: The new session.
          content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /me/email:
    put:
      operationId: changeEmail
      summary: Mails a code to a new address, which replaces the current one once verified.
      x-allow-incomplete-profile: true
      x-rate-limit: { count: 5, periodSeconds: 3600 }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/EmailChangeRequest' } } }
      responses:
        '200':
          description: The signed-in account.
          content: { application/json: { schema: { $ref: '#/components/schemas/Me' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /me/email/verification:
    post:
      operationId: requestEmailVerification
      summary: Mails a new code to the pending or unverified address.
      x-allow-incomplete-profile: true
      x-rate-limit: { count: 5, periodSeconds: 3600 }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Refusal' }
  /me/email/verification/confirm:
    post:
      operationId: confirmEmailVerification
      summary: Verifies the address that received the code.
      x-allow-incomplete-profile: true
      x-rate-limit: { count: 20, periodSeconds: 3600 }
      requestBody:
        required: true
        content:
          { application/json: { schema: { $ref: '#/components/schemas/EmailVerificationConfirmation' } } }
      responses:
        '200':
          description: The signed-in account.
          content: { application/json: { schema: { $ref: '#/components/schemas/Me' } } }
        default: { $ref: '#/components/responses/Refusal' }

components:
  schemas:
    Session:
      type: object
      required: [token, user]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/Me' }
    Nonce:
      type: object
      required: [nonce]
      properties:
        nonce: { type: string }
    SignUpRequest:
      type: object
      additionalProperties: false
      required: [email, password, birthDate]
      properties:
        email: { type: string, maxLength: 320 }
        password: { type: string, maxLength: 200, description: '8 characters to 72 bytes.' }
        birthDate: { type: string, format: date }
    LoginRequest:
      type: object
      additionalProperties: false
      required: [email, password]
      properties:
        email: { type: string, maxLength: 320 }
        password: { type: string, maxLength: 200 }
    ProviderLoginRequest:
      type: object
      additionalProperties: false
      required: [idToken, nonce]
      properties:
        idToken: { type: string, maxLength: 8192 }
        nonce: { type: string, maxLength: 128 }
        birthDate: { type: string, format: date }
        displayName: { type: string, maxLength: 200 }
        authorizationCode: { type: string, maxLength: 1024 }
    PasswordResetRequest:
      type: object
      additionalProperties: false
      required: [email]
      properties:
        email: { type: string, maxLength: 320 }
    PasswordResetConfirmation:
      type: object
      additionalProperties: false
      required: [email, code, password]
      properties:
        email: { type: string, maxLength: 320 }
        code: { type: string, maxLength: 32 }
        password: { type: string, maxLength: 200, description: '8 characters to 72 bytes.' }
    PasswordChangeRequest:
      type: object
      additionalProperties: false
      required: [password]
      properties:
        currentPassword: { type: string, maxLength: 200, description: 'Required if the account has one.' }
        password: { type: string, maxLength: 200, description: '8 characters to 72 bytes.' }
    EmailChangeRequest:
      type: object
      additionalProperties: false
      required: [email]
      properties:
        email: { type: string, maxLength: 320 }
        password: { type: string, maxLength: 200, description: 'Required if the account has one.' }
    EmailVerificationConfirmation:
      type: object
      additionalProperties: false
      required: [code]
      properties:
        code: { type: string, maxLength: 32 }
