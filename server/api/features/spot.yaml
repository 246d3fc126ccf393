paths:
  /spots:
    get:
      operationId: listSpots
      summary: Lists spots by distance from lat and lon, or from the middle of Germany. The query matches name, city and address.
      parameters:
        - $ref: '#/components/parameters/Query'
        - { name: type, in: query, schema: { $ref: '#/components/schemas/SpotType' } }
        - { name: lat, in: query, schema: { $ref: '#/components/schemas/Latitude' } }
        - { name: lon, in: query, schema: { $ref: '#/components/schemas/Longitude' } }
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of spots.
          content: { application/json: { schema: { $ref: '#/components/schemas/SpotPage' } } }
        default: { $ref: '#/components/responses/Refusal' }
    post:
      operationId: createSpot
      summary: Adds a spot. Only brands and staff add pharmacies and shops. A repeated clientId returns the stored spot.
      x-rate-limit: { count: 60, periodSeconds: 3600 }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SpotInput' } } }
      responses:
        '201':
          description: The spot.
          content: { application/json: { schema: { $ref: '#/components/schemas/Spot' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /spots/{id}:
    get:
      operationId: getSpot
      summary: Returns one spot.
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The spot.
          content: { application/json: { schema: { $ref: '#/components/schemas/Spot' } } }
        default: { $ref: '#/components/responses/Refusal' }
    patch:
      operationId: updateSpot
      summary: Changes the given fields of an own spot.
      x-rate-limit: { count: 120, periodSeconds: 3600 }
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SpotUpdate' } } }
      responses:
        '200':
          description: The spot.
          content: { application/json: { schema: { $ref: '#/components/schemas/Spot' } } }
        default: { $ref: '#/components/responses/Refusal' }
    delete:
      operationId: deleteSpot
      summary: Deletes an own spot. Its posts stay, without a spot.
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Refusal' }
  /spots/{id}/posts:
    get:
      operationId: listSpotPosts
      summary: Lists the posts at a spot, newest first.
      parameters:
        - $ref: '#/components/parameters/ID'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of posts.
          content: { application/json: { schema: { $ref: '#/components/schemas/PostPage' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /map/markers:
    get:
      operationId: getMapMarkers
      summary: Returns every spot inside the bounds once, as a pin or as part of a cluster.
      parameters:
        - { name: south, in: query, required: true, schema: { $ref: '#/components/schemas/Latitude' } }
        - { name: west, in: query, required: true, schema: { $ref: '#/components/schemas/Longitude' } }
        - { name: north, in: query, required: true, schema: { $ref: '#/components/schemas/Latitude' } }
        - { name: east, in: query, required: true, schema: { $ref: '#/components/schemas/Longitude' } }
        - name: zoom
          in: query
          required: true
          description: The world is 512 px wide at zoom 0 and doubles with each step.
          schema: { type: integer, minimum: 0, maximum: 22 }
        - { name: type, in: query, schema: { $ref: '#/components/schemas/SpotType' } }
      responses:
        '200':
          description: The pins and clusters.
          content: { application/json: { schema: { $ref: '#/components/schemas/MapMarkers' } } }
        default: { $ref: '#/components/responses/Refusal' }

components:
  schemas:
    Latitude: { type: number, minimum: -90, maximum: 90 }
    Longitude: { type: number, minimum: -180, maximum: 180 }
    SpotType: { type: string, enum: [community, pharmacy, shop] }
    SpotVisibility:
      type: string
      description: A community spot defaults to buddies. Pharmacies and shops are always public.
      enum: [public, buddies]
    Spot:
      type: object
      description: The count and the cover come from the posts that the viewer may see. Only a buddies-only spot has a creator.
      required: [id, type, name, city, address, description, lat, lon, visibility, status, isOwn, postCount]
      properties:
        id: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/SpotType' }
        name: { type: string }
        city: { type: string }
        address: { type: string }
        description: { type: string }
        lat: { $ref: '#/components/schemas/Latitude' }
        lon: { $ref: '#/components/schemas/Longitude' }
        visibility: { $ref: '#/components/schemas/SpotVisibility' }
        status: { $ref: '#/components/schemas/ContentStatus' }
        creator: { $ref: '#/components/schemas/UserSummary' }
        isOwn: { type: boolean }
        postCount: { type: integer }
        coverUrl: { type: string }
        thumbnailUrl: { type: string }
    SpotPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Spot' } }
        nextCursor: { type: string, nullable: true }
    SpotInput:
      type: object
      additionalProperties: false
      required: [type, name, lat, lon]
      properties:
        clientId: { $ref: '#/components/schemas/ClientID' }
        type: { $ref: '#/components/schemas/SpotType' }
        name: { type: string, description: At most 80 characters. }
        city: { type: string, description: At most 80 characters. }
        address: { type: string, description: At most 120 characters. }
        description: { type: string, description: At most 500 characters. }
        lat: { $ref: '#/components/schemas/Latitude' }
        lon: { $ref: '#/components/schemas/Longitude' }
        visibility: { $ref: '#/components/schemas/SpotVisibility' }
    SpotUpdate:
      type: object
      description: The limits are those of SpotInput.
      additionalProperties: false
      properties:
        name: { type: string }
        city: { type: string }
        address: { type: string }
        description: { type: string }
        lat: { $ref: '#/components/schemas/Latitude' }
        lon: { $ref: '#/components/schemas/Longitude' }
        visibility: { $ref: '#/components/schemas/SpotVisibility' }
    MapBounds:
      type: object
      required: [south, west, north, east]
      properties:
        south: { $ref: '#/components/schemas/Latitude' }
        west: { $ref: '#/components/schemas/Longitude' }
        north: { $ref: '#/components/schemas/Latitude' }
        east: { $ref: '#/components/schemas/Longitude' }
    MapPin:
      type: object
      required: [id, type, name, lat, lon]
      properties:
        id: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/SpotType' }
        name: { type: string }
        lat: { $ref: '#/components/schemas/Latitude' }
        lon: { $ref: '#/components/schemas/Longitude' }
        creatorId:
          type: string
          format: uuid
          description: Lets the app hide a cached pin after a block. Absent for public spots, which are anonymous.
    MapCluster:
      type: object
      required: [lat, lon, spotCount, bounds]
      properties:
        lat: { $ref: '#/components/schemas/Latitude' }
        lon: { $ref: '#/components/schemas/Longitude' }
        spotCount: { type: integer }
        bounds: { $ref: '#/components/schemas/MapBounds' }
    MapMarkers:
      type: object
      required: [pins, clusters]
      properties:
        pins: { type: array, items: { $ref: '#/components/schemas/MapPin' } }
        clusters: { type: array, items: { $ref: '#/components/schemas/MapCluster' } }
