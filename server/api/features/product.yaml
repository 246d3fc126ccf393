paths:
  /users/{id}/products:
    get:
      operationId: listBrandProducts
      summary: Lists a brand's products, newest first.
      parameters:
        - $ref: '#/components/parameters/ID'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of products.
          content: { application/json: { schema: { $ref: '#/components/schemas/ProductPage' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /products:
    post:
      operationId: createProduct
      summary: Adds a product to the own brand. A repeated clientId returns the stored product.
      x-roles: [brand]
      x-rate-limit: { count: 120, periodSeconds: 3600 }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ProductInput' } } }
      responses:
        '201':
          description: The product.
          content: { application/json: { schema: { $ref: '#/components/schemas/Product' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /products/{id}:
    get:
      operationId: getProduct
      summary: Returns a product.
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The product.
          content: { application/json: { schema: { $ref: '#/components/schemas/Product' } } }
        default: { $ref: '#/components/responses/Refusal' }
    patch:
      operationId: updateProduct
      summary: Changes the given fields of an own product.
      x-roles: [brand]
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ProductUpdate' } } }
      responses:
        '200':
          description: The product.
          content: { application/json: { schema: { $ref: '#/components/schemas/Product' } } }
        default: { $ref: '#/components/responses/Refusal' }
    delete:
      operationId: deleteProduct
      summary: Deletes an own product.
      x-roles: [brand]
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Refusal' }
  /staff/products:
    get:
      operationId: searchProducts
      summary: Lists the products of all brands, newest first. The query matches the product's or the brand's name.
      parameters:
        - $ref: '#/components/parameters/Query'
        - { name: promoted, in: query, schema: { type: boolean } }
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of products.
          content: { application/json: { schema: { $ref: '#/components/schemas/ProductPage' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /staff/products/{id}/promotion:
    put:
      operationId: setProductPromotion
      summary: Starts or ends a product's promotion.
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ProductPromotion' } } }
      responses:
        '200':
          description: The product.
          content: { application/json: { schema: { $ref: '#/components/schemas/Product' } } }
        default: { $ref: '#/components/responses/Refusal' }

components:
  schemas:
    ProductCategory:
      { type: string, enum: [garden, kitchen, stationery, accessories, clothing, books, other] }
    Product:
      type: object
      required: [id, brand, name, category, description, imageUrl, thumbnailUrl, promoted, status, createdAt]
      properties:
        id: { type: string, format: uuid }
        brand: { $ref: '#/components/schemas/UserSummary' }
        name: { type: string }
        category: { $ref: '#/components/schemas/ProductCategory' }
        description: { type: string }
        imageUrl: { type: string }
        thumbnailUrl: { type: string }
        promoted: { type: boolean, description: A client must label a promoted product as an ad. }
        status: { $ref: '#/components/schemas/ContentStatus' }
        createdAt: { type: string, format: date-time }
    ProductPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Product' } }
        nextCursor: { type: string, nullable: true }
    ProductInput:
      type: object
      additionalProperties: false
      required: [clientId, name, category, imageKey]
      properties:
        clientId: { $ref: '#/components/schemas/ClientID' }
        name: { type: string, description: '1 to 60 characters, without a link or a price.' }
        category: { $ref: '#/components/schemas/ProductCategory' }
        description: { type: string, description: 'At most 1,000 characters, without a link or a price.' }
        imageKey: { type: string, minLength: 1, maxLength: 64 }
    ProductUpdate:
      type: object
      additionalProperties: false
      description: The limits of ProductInput apply.
      properties:
        name: { type: string }
        category: { $ref: '#/components/schemas/ProductCategory' }
        description: { type: string }
        imageKey: { type: string, minLength: 1, maxLength: 64 }
    ProductPromotion:
      type: object
      additionalProperties: false
      required: [promoted, reason]
      properties:
        promoted: { type: boolean }
        reason: { $ref: '#/components/schemas/AuditReason' }
