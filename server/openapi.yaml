openapi: 3.0.3
info:
  title: Mekiki shop server
  version: 1.0.0
paths:
  /health:
    get:
      operationId: health_retrieve
      description: Identifies the service, once its database answers.
      tags:
      - health
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
components:
  schemas:
    Health:
      type: object
      properties:
        service:
          type: string
      required:
      - service
