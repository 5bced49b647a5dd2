openapi: 3.0.3
info:
  title: Mekiki shop server
  version: 1.0.0
paths:
  /devices:
    get:
      operationId: listDevices
      description: Lists every device in pairing order, removed devices included.
      tags:
      - devices
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Device'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /devices/{device_id}:
    delete:
      operationId: removeDevice
      description: Revokes a child's token and closes its sockets. Parent only; idempotent.
      parameters:
      - in: path
        name: device_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - devices
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /feed:
    get:
      operationId: getFeed
      parameters:
      - in: query
        name: kind
        schema:
          enum:
          - update
          - related
          type: string
          minLength: 1
        description: |-
          * `update` - update
          * `related` - related
        required: true
      - in: query
        name: language
        schema:
          type: string
          default: en
          minLength: 1
        description: ja, en, zh-Hans or vi. Any other value falls back to en.
      tags:
      - feed
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/FeedItem'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /feed/images/{name}:
    get:
      operationId: getFeedImage
      parameters:
      - in: path
        name: name
        schema:
          type: string
        required: true
      tags:
      - feed
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            image/*:
              schema:
                type: string
                format: binary
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /health:
    get:
      operationId: getHealth
      description: Identifies the service, its protocol version and its shop.
      tags:
      - health
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
  /pair:
    post:
      operationId: pair
      description: Exchanges a pairing code for a device token. The code decides the
        role.
      tags:
      - pair
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PairRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PairResponse'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /pairing-codes:
    post:
      operationId: createPairingCode
      description: Issues a code that pairs one child, replacing the previous code.
        Parent only.
      tags:
      - pairing-codes
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PairingCode'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /photos/{sha256}:
    get:
      operationId: downloadPhoto
      description: Returns the photo with this content hash, or its thumbnail.
      parameters:
      - in: path
        name: sha256
        schema:
          type: string
          pattern: ^[0-9a-f]{64}$
        required: true
      - in: query
        name: size
        schema:
          enum:
          - thumbnail
          type: string
          minLength: 1
        description: '* `thumbnail` - thumbnail'
      tags:
      - photos
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    put:
      operationId: uploadPhoto
      description: Stores a JPEG under the SHA-256 of its bytes. Idempotent.
      parameters:
      - in: path
        name: sha256
        schema:
          type: string
          pattern: ^[0-9a-f]{64}$
        required: true
      tags:
      - photos
      requestBody:
        content:
          image/jpeg:
            schema:
              type: string
              format: binary
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
components:
  schemas:
    Device:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        role:
          $ref: '#/components/schemas/RoleEnum'
        pairedAt:
          type: string
          format: date-time
        lastSyncAt:
          type: string
          format: date-time
          nullable: true
        active:
          type: boolean
      required:
      - active
      - id
      - lastSyncAt
      - name
      - pairedAt
      - role
    Error:
      type: object
      properties:
        code:
          type: string
        message:
          type: string
        serverTime:
          type: string
          format: date-time
        refusals:
          type: array
          items:
            $ref: '#/components/schemas/Refusal'
      required:
      - code
      - message
      - serverTime
    FeedItem:
      type: object
      properties:
        id:
          type: string
        kind:
          $ref: '#/components/schemas/KindEnum'
        title:
          type: string
        body:
          type: string
        imageUrl:
          type: string
          nullable: true
        publishedAt:
          type: string
          readOnly: true
      required:
      - body
      - id
      - imageUrl
      - kind
      - publishedAt
      - title
    Health:
      type: object
      properties:
        service:
          type: string
        protocolVersion:
          type: integer
        shopId:
          type: string
          format: uuid
          nullable: true
        serverTime:
          type: string
          format: date-time
      required:
      - protocolVersion
      - serverTime
      - service
      - shopId
    KindEnum:
      enum:
      - update
      - related
      type: string
      description: |-
        * `update` - update
        * `related` - related
    PairRequest:
      type: object
      properties:
        code:
          type: string
        deviceName:
          type: string
          maxLength: 200
        shopId:
          type: string
          format: uuid
          nullable: true
        installationId:
          type: string
          maxLength: 200
        role:
          $ref: '#/components/schemas/RoleEnum'
      required:
      - code
      - deviceName
    PairResponse:
      type: object
      properties:
        deviceId:
          type: string
          format: uuid
        token:
          type: string
        role:
          $ref: '#/components/schemas/RoleEnum'
        shopId:
          type: string
          format: uuid
      required:
      - deviceId
      - role
      - shopId
      - token
    PairingCode:
      type: object
      properties:
        code:
          type: string
        expiresAt:
          type: string
          format: date-time
        serverTime:
          type: string
          format: date-time
      required:
      - code
      - expiresAt
      - serverTime
    Refusal:
      type: object
      properties:
        entity:
          type: string
        id:
          type: string
        code:
          type: string
        message:
          type: string
        record:
          nullable: true
          description: The server's copy, as a Change.
      required:
      - code
      - entity
      - id
      - message
      - record
    RoleEnum:
      enum:
      - parent
      - child
      type: string
      description: |-
        * `parent` - Parent
        * `child` - Child
  securitySchemes:
    tokenAuth:
      type: http
      scheme: bearer
