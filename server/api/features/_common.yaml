openapi: 3.0.3
info:
  title: Sepal API
  version: 1.0.0
  description: |
    An operation needs a bearer token unless it declares `security: []`. These extensions change who may call it:

    - `x-roles`: the roles that may call it. Every path under `/staff/` is for moderators.
    - `x-allow-suspended`: a suspended account may call it.
    - `x-allow-incomplete-profile`: an account without a handle may call it although it writes.
    - `x-rate-limit`: `count` calls in `periodSeconds`, per account, or per address when signed out.
    - `x-max-body-bytes`: the size limit of the request body, in place of 1 MiB.

    Limits on members' text count user-perceived characters. Media URLs are relative to the API's address.
security:
  - bearerAuth: []

paths:
  /healthz:
    get:
      operationId: getHealth
      summary: Reports that the process is running.
      security: []
      responses:
        '200':
          description: The process is running.
          content: { application/json: { schema: { $ref: '#/components/schemas/Health' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /readyz:
    get:
      operationId: getReadiness
      summary: Answers 503 while PostgreSQL is unreachable or the instance is shutting down.
      security: []
      responses:
        '200':
          description: The instance can serve requests.
          content: { application/json: { schema: { $ref: '#/components/schemas/Health' } } }
        default: { $ref: '#/components/responses/Refusal' }

components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }
  parameters:
    ID: { name: id, in: path, required: true, schema: { type: string, format: uuid } }
    Cursor: { name: cursor, in: query, allowEmptyValue: true, schema: { type: string, maxLength: 1024 } }
    Query: { name: query, in: query, allowEmptyValue: true, schema: { type: string, maxLength: 200 } }
  responses:
    Refusal:
      description: The request was refused or failed.
      content: { application/json: { schema: { $ref: '#/components/schemas/Error' } } }
  schemas:
    Health:
      type: object
      required: [status]
      properties:
        status: { type: string }
    Error:
      type: object
      required: [code, message, fields]
      properties:
        code: { type: string, description: A stable identifier for programs. }
        message: { type: string, description: A sentence for the member. }
        fields:
          type: object
          description: A sentence for each refused field, keyed by its dotted path.
          additionalProperties: { type: string }
    Role: { type: string, enum: [member, author, brand, moderator] }
    Audience: { type: string, enum: [members, buddies] }
    ContentStatus: { type: string, enum: [visible, hidden, removed] }
    UserSummary:
      type: object
      required: [id, handle, displayName, role]
      properties:
        id: { type: string, format: uuid }
        handle: { type: string }
        displayName: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        avatarUrl: { type: string }
    ContentKind: { type: string, enum: [post, story, article, recipe, spot, product] }
    ContentRef:
      type: object
      additionalProperties: false
      required: [kind, id]
      properties:
        kind: { $ref: '#/components/schemas/ContentKind' }
        id: { type: string, format: uuid }
    ContentCard:
      type: object
      description: A reference as one reader sees it. It has no preview where that reader may not see the target.
      required: [kind, id]
      properties:
        kind: { $ref: '#/components/schemas/ContentKind' }
        id: { type: string, format: uuid }
        preview: { $ref: '#/components/schemas/ContentPreview' }
    ContentPreview:
      type: object
      required: [title, detail, promoted]
      properties:
        title: { type: string }
        detail: { type: string, description: 'A short qualifier, such as the author or the reading time.' }
        promoted: { type: boolean }
        imageUrl: { type: string }
        authorId:
          type: string
          format: uuid
          description: Lets the app hide a cached preview after a block. Absent for content that names no author, such as a public spot.
    ClientID:
      type: string
      description: Chosen once by the app, so that a repeated write is stored once.
      minLength: 1
      maxLength: 64
