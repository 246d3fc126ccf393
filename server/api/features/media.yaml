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

components:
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
