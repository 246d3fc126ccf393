paths:
  /staff/spots:
    get:
      operationId: listStaffSpots
      summary: Lists pharmacies and shops, newest first. The query matches name, city and address.
      parameters:
        - $ref: '#/components/parameters/Query'
        - { name: type, in: query, schema: { $ref: '#/components/schemas/StaffSpotType' } }
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of pharmacies and shops.
          content: { application/json: { schema: { $ref: '#/components/schemas/StaffSpotPage' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /staff/spots/{id}:
    put:
      operationId: saveStaffSpot
      summary: Creates or replaces a pharmacy or shop. The console chooses the id of a new one.
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/StaffSpotInput' } } }
      responses:
        '200':
          description: The pharmacy or shop.
          content: { application/json: { schema: { $ref: '#/components/schemas/StaffSpot' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /staff/spots/{id}/delete:
    post:
      operationId: deleteStaffSpot
      summary: Deletes a pharmacy or shop. Its posts stay, without a spot.
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/StaffReason' } } }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Refusal' }
  /staff/spot-imports/preview:
    post:
      operationId: previewSpotImport
      summary: Shows what importing a file would do. A refusal (invalid_file) has one message per bad row, in the fields rows.<number>.
      x-max-body-bytes: 6291456
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SpotImportPreviewInput' } } }
      responses:
        '200':
          description: The rows as they were read.
          content: { application/json: { schema: { $ref: '#/components/schemas/SpotImport' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /staff/spot-imports:
    post:
      operationId: importSpots
      summary: Adds every row of a file that is no duplicate, or nothing. It refuses what the preview refuses.
      x-max-body-bytes: 6291456
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SpotImportInput' } } }
      responses:
        '200':
          description: The rows as they were imported.
          content: { application/json: { schema: { $ref: '#/components/schemas/SpotImport' } } }
        default: { $ref: '#/components/responses/Refusal' }

components:
  schemas:
    StaffSpotType: { type: string, enum: [pharmacy, shop] }
    StaffSpotDetails:
      type: object
      description: The limits are those of SpotInput. City, address and description may be empty.
      additionalProperties: false
      required: [type, name, city, address, description, lat, lon]
      properties:
        type: { $ref: '#/components/schemas/StaffSpotType' }
        name: { type: string }
        city: { type: string }
        address: { type: string }
        description: { type: string }
        lat: { $ref: '#/components/schemas/Latitude' }
        lon: { $ref: '#/components/schemas/Longitude' }
    StaffSpot:
      type: object
      required: [id, details, status, hasOwner, createdAt]
      properties:
        id: { type: string, format: uuid }
        details: { $ref: '#/components/schemas/StaffSpotDetails' }
        status: { $ref: '#/components/schemas/ContentStatus' }
        hasOwner:
          { type: boolean, description: 'Whether an account added it, and is told about changes by staff.' }
        createdAt: { type: string, format: date-time }
    StaffSpotPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/StaffSpot' } }
        nextCursor: { type: string, nullable: true }
    StaffSpotInput:
      type: object
      additionalProperties: false
      required: [details, reason]
      properties:
        details: { $ref: '#/components/schemas/StaffSpotDetails' }
        reason: { $ref: '#/components/schemas/AuditReason' }
    SpotFile:
      {
        type: string,
        format: byte,
        description: 'The bytes of a CSV file with at most 20,000 rows, in Base64.',
      }
    SpotImportPreviewInput:
      type: object
      additionalProperties: false
      required: [file]
      properties:
        file: { $ref: '#/components/schemas/SpotFile' }
    SpotImportInput:
      type: object
      additionalProperties: false
      required: [file, reason]
      properties:
        file: { $ref: '#/components/schemas/SpotFile' }
        reason: { $ref: '#/components/schemas/AuditReason' }
    SpotImportRow:
      type: object
      required: [rowNumber, details, isDuplicate]
      properties:
        rowNumber: { type: integer, description: As a spreadsheet shows it. }
        details: { $ref: '#/components/schemas/StaffSpotDetails' }
        isDuplicate:
          { type: boolean, description: 'The row repeats a stored spot or an earlier row, and is skipped.' }
    SpotImport:
      type: object
      required: [rows, newCount, duplicateCount, ignoredColumns]
      properties:
        rows: { type: array, items: { $ref: '#/components/schemas/SpotImportRow' } }
        newCount: { type: integer }
        duplicateCount: { type: integer }
        ignoredColumns: { type: array, items: { type: string } }
