paths:
  /posts/{id}/comments:
    get:
      operationId: listComments
      summary: Lists a post's comments, newest first.
      parameters:
        - $ref: '#/components/parameters/ID'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of comments.
          content: { application/json: { schema: { $ref: '#/components/schemas/CommentPage' } } }
        default: { $ref: '#/components/responses/Refusal' }
    post:
      operationId: createComment
      summary: Comments on a post. A repeated clientId returns the stored comment.
      x-rate-limit: { count: 300, periodSeconds: 3600 }
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CommentInput' } } }
      responses:
        '201':
          description: The comment.
          content: { application/json: { schema: { $ref: '#/components/schemas/Comment' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /comments/{id}:
    delete:
      operationId: deleteComment
      summary: Deletes an own comment, or any comment on an own post.
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Refusal' }

components:
  schemas:
    Comment:
      type: object
      required: [id, postId, author, text, status, createdAt]
      properties:
        id: { type: string, format: uuid }
        clientId: { type: string, description: 'Only the author receives it.' }
        postId: { type: string, format: uuid }
        author: { $ref: '#/components/schemas/UserSummary' }
        text: { type: string }
        status: { $ref: '#/components/schemas/ContentStatus' }
        createdAt: { type: string, format: date-time }
    CommentPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Comment' } }
        nextCursor: { type: string, nullable: true }
    CommentInput:
      type: object
      additionalProperties: false
      required: [clientId, text]
      properties:
        clientId: { $ref: '#/components/schemas/ClientID' }
        text: { type: string, description: '1 to 1,000 characters.' }
