paths:
  /posts:
    post:
      operationId: createPost
      summary: Publishes a post. A repeated clientId returns the stored post.
      x-rate-limit: { count: 120, periodSeconds: 3600 }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PostInput' } } }
      responses:
        '201':
          description: The post.
          content: { application/json: { schema: { $ref: '#/components/schemas/Post' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /posts/{id}:
    get:
      operationId: getPost
      summary: Returns one post.
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The post.
          content: { application/json: { schema: { $ref: '#/components/schemas/Post' } } }
        default: { $ref: '#/components/responses/Refusal' }
    patch:
      operationId: updatePost
      summary: Changes the given fields of an own post.
      x-rate-limit: { count: 120, periodSeconds: 3600 }
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PostUpdate' } } }
      responses:
        '200':
          description: The post.
          content: { application/json: { schema: { $ref: '#/components/schemas/Post' } } }
        default: { $ref: '#/components/responses/Refusal' }
    delete:
      operationId: deletePost
      summary: Deletes an own post with its media, likes and comments.
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Refusal' }
  /posts/{id}/like:
    put:
      operationId: likePost
      summary: Likes a post.
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The like state afterwards.
          content: { application/json: { schema: { $ref: '#/components/schemas/LikeState' } } }
        default: { $ref: '#/components/responses/Refusal' }
    delete:
      operationId: unlikePost
      summary: Takes back a like.
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The like state afterwards.
          content: { application/json: { schema: { $ref: '#/components/schemas/LikeState' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /posts/{id}/likes:
    get:
      operationId: listPostLikers
      summary: Lists the members who like a post, newest first.
      parameters:
        - $ref: '#/components/parameters/ID'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of members.
          content: { application/json: { schema: { $ref: '#/components/schemas/PersonPage' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /feeds/{feed}:
    get:
      operationId: listFeedPosts
      summary: Returns a page of a home feed.
      parameters:
        - { name: feed, in: path, required: true, schema: { $ref: '#/components/schemas/Feed' } }
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of posts.
          content: { application/json: { schema: { $ref: '#/components/schemas/PostPage' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /users/{id}/posts:
    get:
      operationId: listUserPosts
      summary: Lists a member's posts, newest first.
      parameters:
        - $ref: '#/components/parameters/ID'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of posts.
          content: { application/json: { schema: { $ref: '#/components/schemas/PostPage' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /hashtags:
    get:
      operationId: suggestHashtags
      summary: Suggests hashtags that start with the query, from posts that the viewer can see.
      parameters:
        - $ref: '#/components/parameters/Query'
      responses:
        '200':
          description: The suggestions.
          content: { application/json: { schema: { $ref: '#/components/schemas/HashtagPage' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /hashtags/{tag}/posts:
    get:
      operationId: listHashtagPosts
      summary: Lists the posts with a hashtag, newest first.
      parameters:
        - { name: tag, in: path, required: true, schema: { type: string, maxLength: 2200 } }
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of posts.
          content: { application/json: { schema: { $ref: '#/components/schemas/PostPage' } } }
        default: { $ref: '#/components/responses/Refusal' }

components:
  schemas:
    Feed: { type: string, enum: [personalised, buddies, creators] }
    Post:
      type: object
      required:
        [id, author, media, caption, hashtags, audience, status, likeCount, commentCount, liked, createdAt]
      properties:
        id: { type: string, format: uuid }
        clientId: { type: string, description: 'Only the author receives it.' }
        author: { $ref: '#/components/schemas/UserSummary' }
        media: { type: array, items: { $ref: '#/components/schemas/Media' } }
        caption: { type: string }
        hashtags: { type: array, items: { type: string } }
        audience: { $ref: '#/components/schemas/Audience' }
        status: { $ref: '#/components/schemas/ContentStatus' }
        spotId: { type: string, format: uuid, description: Only a reader who may see the spot receives it. }
        spotName: { type: string, description: Comes with spotId. }
        spotUnavailable: { type: boolean, description: The post has a spot that the reader may not see. }
        likeCount: { type: integer }
        commentCount: { type: integer }
        liked: { type: boolean }
        createdAt: { type: string, format: date-time }
        editedAt: { type: string, format: date-time }
    PostPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Post' } }
        nextCursor: { type: string, nullable: true }
    PostInput:
      type: object
      additionalProperties: false
      required: [clientId, media]
      properties:
        clientId: { $ref: '#/components/schemas/ClientID' }
        media: { type: array, minItems: 1, maxItems: 10, items: { $ref: '#/components/schemas/MediaInput' } }
        caption: { type: string, description: 'At most 2,200 characters.' }
        audience: { $ref: '#/components/schemas/Audience' }
        spotId: { type: string, format: uuid }
    PostUpdate:
      type: object
      additionalProperties: false
      properties:
        caption: { type: string, description: 'At most 2,200 characters.' }
        audience: { $ref: '#/components/schemas/Audience' }
        spotId:
          type: string
          format: uuid
          nullable: true
          description: Null removes the spot.
          x-go-type: nullable.Nullable[openapi_types.UUID]
          x-go-type-skip-optional-pointer: true
          x-omitempty: true
        altTexts:
          {
            type: array,
            maxItems: 10,
            description: One for each media item in order.,
            items: { type: string },
          }
    LikeState:
      type: object
      required: [liked, likeCount]
      properties:
        liked: { type: boolean }
        likeCount: { type: integer }
    Hashtag:
      type: object
      required: [tag]
      properties:
        tag: { type: string }
    HashtagPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Hashtag' } }
        nextCursor: { type: string, nullable: true }
