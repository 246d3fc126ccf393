paths:
  /media:
    post:
      operationId: uploadMedia
      summary: Stores a photo or video without its metadata.
      x-allow-incomplete-profile: true
      x-rate-limit: { count: 120, periodSeconds: 3600 }
      x-max-body-bytes: 210763776
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file: { type: string, format: binary }
      responses:
        '201':
          description: The stored file.
          content: { application/json: { schema: { $ref: '#/components/schemas/Media' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /media/{key}:
    parameters:
      - $ref: '#/components/parameters/MediaPathKey'
      - $ref: '#/components/parameters/MediaExpires'
      - $ref: '#/components/parameters/MediaSignature'
    get:
      operationId: getMediaFile
      summary: Returns a file, or a byte range of it, to the holder of a signed URL.
      security: []
      responses:
        '200': { $ref: '#/components/responses/MediaFile' }
        '206': { $ref: '#/components/responses/MediaFile' }
        '304': { description: The cached copy is current. }
        '416': { description: The range is outside the file. }
        default: { $ref: '#/components/responses/Refusal' }
    head:
      operationId: headMediaFile
      summary: Returns the headers of a file.
      security: []
      responses:
        '200': { description: The file exists. }
        default: { $ref: '#/components/responses/Refusal' }
  /media/{key}/thumbnail:
    parameters:
      - $ref: '#/components/parameters/MediaPathKey'
      - $ref: '#/components/parameters/MediaExpires'
      - $ref: '#/components/parameters/MediaSignature'
    get:
      operationId: getMediaThumbnail
      summary: Returns the thumbnail of an image to the holder of a signed URL.
      security: []
      responses:
        '200': { $ref: '#/components/responses/MediaFile' }
        '206': { $ref: '#/components/responses/MediaFile' }
        '304': { description: The cached copy is current. }
        '416': { description: The range is outside the file. }
        default: { $ref: '#/components/responses/Refusal' }
    head:
      operationId: headMediaThumbnail
      summary: Returns the headers of a thumbnail.
      security: []
      responses:
        '200': { description: The file exists. }
        default: { $ref: '#/components/responses/Refusal' }

components:
  parameters:
    MediaPathKey: { name: key, in: path, required: true, schema: { $ref: '#/components/schemas/MediaKey' } }
    MediaExpires: { name: expires, in: query, schema: { type: integer, format: int64 } }
    MediaSignature:
      name: signature
      in: query
      description: A missing, wrong or expired signature gets 403.
      schema: { type: string }
  responses:
    MediaFile:
      description: The content of the file, or the requested range.
      content:
        image/jpeg: { schema: { type: string, format: binary } }
        video/mp4: { schema: { type: string, format: binary } }
  schemas:
    MediaType: { type: string, enum: [image, video] }
    MediaKey: { type: string, maxLength: 64 }
    Media:
      type: object
      required: [key, type, url, width, height]
      properties:
        key: { $ref: '#/components/schemas/MediaKey' }
        type: { $ref: '#/components/schemas/MediaType' }
        url: { type: string }
        thumbnailUrl: { type: string, description: Absent for a video without a poster. }
        width: { type: integer }
        height: { type: integer }
        durationSec: { type: number }
        altText: { type: string }
    MediaInput:
      type: object
      additionalProperties: false
      required: [key]
      properties:
        key: { $ref: '#/components/schemas/MediaKey' }
        posterKey: { $ref: '#/components/schemas/MediaKey' }
        altText: { type: string, description: At most 500 characters. }
