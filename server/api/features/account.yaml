paths:
  /me:
    delete:
      operationId: deleteMe
      summary: Deletes the account for good. It is hidden and signed out at once, and a job purges it.
      x-allow-incomplete-profile: true
      x-allow-suspended: true
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Refusal' }
  /me/sessions:
    delete:
      operationId: logOutEverywhere
      summary: Revokes every session, including the current one.
      x-allow-incomplete-profile: true
      x-allow-suspended: true
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Refusal' }
  /me/export:
    get:
      operationId: exportMe
      summary: Streams the account's data as a ZIP archive of JSON documents and media files.
      x-allow-suspended: true
      x-rate-limit: { count: 5, periodSeconds: 3600 }
      responses:
        '200':
          description: The archive. A failure after the first byte breaks the connection.
          content: { application/zip: { schema: { type: string, format: binary } } }
        default: { $ref: '#/components/responses/Refusal' }
