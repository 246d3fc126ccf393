paths:
  /operator:
    get:
      operationId: getOperator
      summary: Names who runs the service, for the legal texts.
      security: []
      responses:
        '200':
          description: The operator's name and contact details.
          content: { application/json: { schema: { $ref: '#/components/schemas/Operator' } } }
        default: { $ref: '#/components/responses/Refusal' }

components:
  schemas:
    Operator:
      type: object
      required: [name, address, email]
      properties:
        name: { type: string }
        address: { type: string }
        email: { type: string }
