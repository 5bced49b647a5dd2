openapi: 3.1.0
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
  /entitlement-count:
    get:
      operationId: getEntitlementCount
      description: Counts the appraisals that any device created on the free plan,
        deleted ones included.
      tags:
      - entitlement-count
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/EntitlementCount'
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
          pattern: ^[\w.-]+$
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
        '404':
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
  /sync:
    post:
      operationId: sync
      description: Applies all of the pushed changes or none, then returns one page
        of the changes after `since`.
      tags:
      - sync
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SyncRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SyncResponse'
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
        '409':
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
    AppraisalChange:
      additionalProperties: false
      properties:
        id:
          pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
          title: Id
          type: string
        fields:
          $ref: '#/components/schemas/AppraisalFields'
        updatedAt:
          additionalProperties:
            pattern: ^[0-9]{13}-[0-9a-z]{8}$
            type: string
          title: Updatedat
          type: object
        entity:
          const: appraisal
          title: Entity
          type: string
      required:
      - id
      - fields
      - updatedAt
      - entity
      title: AppraisalChange
      type: object
    AppraisalFields:
      additionalProperties: false
      properties:
        number:
          maxLength: 200
          pattern: ^[^\x00]*$
          title: Number
          type: string
        status:
          allOf:
          - $ref: '#/components/schemas/StatusEnum'
          title: Status
        customerId:
          anyOf:
          - pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
            type: string
          - type: 'null'
          title: Customerid
        note:
          maxLength: 2000
          pattern: ^[^\x00]*$
          title: Note
          type: string
        docLang:
          allOf:
          - $ref: '#/components/schemas/LanguageEnum'
          title: Doclang
        quoteValidUntil:
          anyOf:
          - pattern: ^[0-9]{4}-[0-9]{2}-[0-9]{2}$
            type: string
          - type: 'null'
          title: Quotevaliduntil
        replacesTransactionId:
          anyOf:
          - pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
            type: string
          - type: 'null'
          title: Replacestransactionid
        deviceId:
          pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
          title: Deviceid
          type: string
        countsTowardLimit:
          title: Countstowardlimit
          type: boolean
        createdAt:
          pattern: ^[0-9]{4}-[0-9]{2}-[0-9]{2}T([01][0-9]|2[0-3]):[0-9]{2}:[0-9]{2}\.[0-9]{3}Z$
          title: Createdat
          type: string
        deletedAt:
          anyOf:
          - pattern: ^[0-9]{4}-[0-9]{2}-[0-9]{2}T([01][0-9]|2[0-3]):[0-9]{2}:[0-9]{2}\.[0-9]{3}Z$
            type: string
          - type: 'null'
          title: Deletedat
      required:
      - number
      - status
      - customerId
      - note
      - docLang
      - quoteValidUntil
      - replacesTransactionId
      - deviceId
      - countsTowardLimit
      - createdAt
      - deletedAt
      title: AppraisalFields
      type: object
    CategoryEnum:
      enum:
      - art
      - clothing
      - watches_jewelry
      - automobiles
      - motorcycles
      - bicycles
      - cameras
      - office_equipment
      - machinery_tools
      - household_goods
      - leather_rubber
      - books
      - vouchers
      type: string
    Change:
      discriminator:
        mapping:
          appraisal: '#/components/schemas/AppraisalChange'
          customer: '#/components/schemas/CustomerChange'
          disposal: '#/components/schemas/DisposalChange'
          itemLine: '#/components/schemas/ItemLineChange'
          ledgerCorrection: '#/components/schemas/LedgerCorrectionChange'
          purchase: '#/components/schemas/PurchaseChange'
          shop: '#/components/schemas/ShopChange'
          void: '#/components/schemas/VoidChange'
        propertyName: entity
      oneOf:
      - $ref: '#/components/schemas/ShopChange'
      - $ref: '#/components/schemas/CustomerChange'
      - $ref: '#/components/schemas/AppraisalChange'
      - $ref: '#/components/schemas/ItemLineChange'
      - $ref: '#/components/schemas/DisposalChange'
      - $ref: '#/components/schemas/PurchaseChange'
      - $ref: '#/components/schemas/VoidChange'
      - $ref: '#/components/schemas/LedgerCorrectionChange'
      title: Change
    ConditionEnum:
      enum:
      - new
      - good
      - fair
      - poor
      type: string
    ConsentText:
      additionalProperties: false
      properties:
        clauses:
          items:
            maxLength: 2000
            pattern: ^[^\x00]*$
            type: string
          title: Clauses
          type: array
        additionalTerms:
          maxLength: 2000
          pattern: ^[^\x00]*$
          title: Additionalterms
          type: string
      required:
      - clauses
      - additionalTerms
      title: ConsentText
      type: object
    CounterpartySnapshot:
      additionalProperties: false
      properties:
        name:
          maxLength: 200
          pattern: ^[^\x00]*$
          title: Name
          type: string
        address:
          maxLength: 2000
          pattern: ^[^\x00]*$
          title: Address
          type: string
        occupation:
          maxLength: 200
          pattern: ^[^\x00]*$
          title: Occupation
          type: string
        age:
          maximum: 2147483647
          minimum: 0
          title: Age
          type: integer
      required:
      - name
      - address
      - occupation
      - age
      title: CounterpartySnapshot
      type: object
    CustomerChange:
      additionalProperties: false
      properties:
        id:
          pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
          title: Id
          type: string
        fields:
          $ref: '#/components/schemas/CustomerFields'
        updatedAt:
          additionalProperties:
            pattern: ^[0-9]{13}-[0-9a-z]{8}$
            type: string
          title: Updatedat
          type: object
        entity:
          const: customer
          title: Entity
          type: string
      required:
      - id
      - fields
      - updatedAt
      - entity
      title: CustomerChange
      type: object
    CustomerFields:
      additionalProperties: false
      properties:
        name:
          maxLength: 200
          pattern: ^[^\x00]*$
          title: Name
          type: string
        kana:
          anyOf:
          - maxLength: 200
            pattern: ^[^\x00]*$
            type: string
          - type: 'null'
          title: Kana
        occupation:
          maxLength: 200
          pattern: ^[^\x00]*$
          title: Occupation
          type: string
        address:
          maxLength: 2000
          pattern: ^[^\x00]*$
          title: Address
          type: string
        phone:
          maxLength: 200
          pattern: ^[^\x00]*$
          title: Phone
          type: string
        inputLang:
          allOf:
          - $ref: '#/components/schemas/LanguageEnum'
          title: Inputlang
        bankAccount:
          anyOf:
          - maxLength: 2000
            pattern: ^[^\x00]*$
            type: string
          - type: 'null'
          title: Bankaccount
        invoiceNumber:
          anyOf:
          - maxLength: 200
            pattern: ^[^\x00]*$
            type: string
          - type: 'null'
          title: Invoicenumber
        birthDate:
          anyOf:
          - pattern: ^[0-9]{4}-[0-9]{2}-[0-9]{2}$
            type: string
          - type: 'null'
          title: Birthdate
        staffNote:
          maxLength: 2000
          pattern: ^[^\x00]*$
          title: Staffnote
          type: string
        hasStaffWarning:
          title: Hasstaffwarning
          type: boolean
        createdAt:
          pattern: ^[0-9]{4}-[0-9]{2}-[0-9]{2}T([01][0-9]|2[0-3]):[0-9]{2}:[0-9]{2}\.[0-9]{3}Z$
          title: Createdat
          type: string
        deletedAt:
          anyOf:
          - pattern: ^[0-9]{4}-[0-9]{2}-[0-9]{2}T([01][0-9]|2[0-3]):[0-9]{2}:[0-9]{2}\.[0-9]{3}Z$
            type: string
          - type: 'null'
          title: Deletedat
      required:
      - name
      - kana
      - occupation
      - address
      - phone
      - inputLang
      - bankAccount
      - invoiceNumber
      - birthDate
      - staffNote
      - hasStaffWarning
      - createdAt
      - deletedAt
      title: CustomerFields
      type: object
    CustomerSnapshot:
      additionalProperties: false
      properties:
        name:
          maxLength: 200
          pattern: ^[^\x00]*$
          title: Name
          type: string
        kana:
          anyOf:
          - maxLength: 200
            pattern: ^[^\x00]*$
            type: string
          - type: 'null'
          title: Kana
        occupation:
          maxLength: 200
          pattern: ^[^\x00]*$
          title: Occupation
          type: string
        address:
          maxLength: 2000
          pattern: ^[^\x00]*$
          title: Address
          type: string
        phone:
          maxLength: 200
          pattern: ^[^\x00]*$
          title: Phone
          type: string
        inputLang:
          allOf:
          - $ref: '#/components/schemas/LanguageEnum'
          title: Inputlang
        bankAccount:
          anyOf:
          - maxLength: 2000
            pattern: ^[^\x00]*$
            type: string
          - type: 'null'
          title: Bankaccount
        invoiceNumber:
          anyOf:
          - maxLength: 200
            pattern: ^[^\x00]*$
            type: string
          - type: 'null'
          title: Invoicenumber
        birthDate:
          pattern: ^[0-9]{4}-[0-9]{2}-[0-9]{2}$
          title: Birthdate
          type: string
        age:
          maximum: 2147483647
          minimum: 0
          title: Age
          type: integer
      required:
      - name
      - kana
      - occupation
      - address
      - phone
      - inputLang
      - bankAccount
      - invoiceNumber
      - birthDate
      - age
      title: CustomerSnapshot
      type: object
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
          type:
          - string
          - 'null'
          format: date-time
        active:
          type: boolean
      required:
      - active
      - id
      - lastSyncAt
      - name
      - pairedAt
      - role
    DisposalChange:
      additionalProperties: false
      properties:
        id:
          pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
          title: Id
          type: string
        fields:
          $ref: '#/components/schemas/DisposalFields'
        updatedAt:
          additionalProperties:
            pattern: ^[0-9]{13}-[0-9a-z]{8}$
            type: string
          title: Updatedat
          type: object
        entity:
          const: disposal
          title: Entity
          type: string
      required:
      - id
      - fields
      - updatedAt
      - entity
      title: DisposalChange
      type: object
    DisposalFields:
      additionalProperties: false
      properties:
        ledgerEntryId:
          pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
          title: Ledgerentryid
          type: string
        date:
          pattern: ^[0-9]{4}-[0-9]{2}-[0-9]{2}$
          title: Date
          type: string
        kind:
          allOf:
          - $ref: '#/components/schemas/DisposalFieldsKindEnum'
          title: Kind
        quantity:
          maximum: 99999
          minimum: 1
          title: Quantity
          type: integer
        counterpartySnapshot:
          $ref: '#/components/schemas/CounterpartySnapshot'
        voided:
          title: Voided
          type: boolean
      required:
      - ledgerEntryId
      - date
      - kind
      - quantity
      - counterpartySnapshot
      - voided
      title: DisposalFields
      type: object
    DisposalFieldsKindEnum:
      enum:
      - sale
      - return
      type: string
    DocTypeEnum:
      enum:
      - driver_license
      - my_number
      - passport
      - residence_card
      - other
      type: string
    EntitlementCount:
      additionalProperties: false
      properties:
        count:
          title: Count
          type: integer
      required:
      - count
      title: EntitlementCount
      type: object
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
          $ref: '#/components/schemas/FeedItemKindEnum'
        title:
          type: string
        body:
          type: string
        imageUrl:
          type:
          - string
          - 'null'
        publishedAt:
          type: string
          format: date-time
      required:
      - body
      - id
      - imageUrl
      - kind
      - publishedAt
      - title
    FeedItemKindEnum:
      enum:
      - update
      - related
      type: string
      description: |-
        * `update` - update
        * `related` - related
    Health:
      type: object
      properties:
        service:
          type: string
        protocolVersion:
          type: integer
        shopId:
          type:
          - string
          - 'null'
          format: uuid
        serverTime:
          type: string
          format: date-time
      required:
      - protocolVersion
      - serverTime
      - service
      - shopId
    ItemLineChange:
      additionalProperties: false
      properties:
        id:
          pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
          title: Id
          type: string
        fields:
          $ref: '#/components/schemas/ItemLineFields'
        updatedAt:
          additionalProperties:
            pattern: ^[0-9]{13}-[0-9a-z]{8}$
            type: string
          title: Updatedat
          type: object
        entity:
          const: itemLine
          title: Entity
          type: string
      required:
      - id
      - fields
      - updatedAt
      - entity
      title: ItemLineChange
      type: object
    ItemLineFields:
      additionalProperties: false
      properties:
        category:
          allOf:
          - $ref: '#/components/schemas/CategoryEnum'
          title: Category
        name:
          maxLength: 200
          pattern: ^[^\x00]*$
          title: Name
          type: string
        features:
          maxLength: 2000
          pattern: ^[^\x00]*$
          title: Features
          type: string
        serialNumber:
          maxLength: 200
          pattern: ^[^\x00]*$
          title: Serialnumber
          type: string
        condition:
          allOf:
          - $ref: '#/components/schemas/ConditionEnum'
          title: Condition
        quantity:
          maximum: 99999
          minimum: 1
          title: Quantity
          type: integer
        unitPrice:
          maximum: 99999999
          minimum: 0
          title: Unitprice
          type: integer
        taxExempt:
          title: Taxexempt
          type: boolean
        photoUris:
          items:
            pattern: ^[0-9a-f]{64}$
            type: string
          title: Photouris
          type: array
        appraisalId:
          pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
          title: Appraisalid
          type: string
        lineIndex:
          maximum: 2147483647
          minimum: 0
          title: Lineindex
          type: integer
        withdrawn:
          title: Withdrawn
          type: boolean
        deletedAt:
          anyOf:
          - pattern: ^[0-9]{4}-[0-9]{2}-[0-9]{2}T([01][0-9]|2[0-3]):[0-9]{2}:[0-9]{2}\.[0-9]{3}Z$
            type: string
          - type: 'null'
          title: Deletedat
      required:
      - category
      - name
      - features
      - serialNumber
      - condition
      - quantity
      - unitPrice
      - taxExempt
      - photoUris
      - appraisalId
      - lineIndex
      - withdrawn
      - deletedAt
      title: ItemLineFields
      type: object
    LanguageEnum:
      enum:
      - ja
      - en
      - zh-Hans
      - vi
      type: string
    LedgerCorrectionChange:
      additionalProperties: false
      properties:
        entity:
          const: ledgerCorrection
          title: Entity
          type: string
        id:
          pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
          title: Id
          type: string
        fields:
          $ref: '#/components/schemas/LedgerCorrectionFields'
      required:
      - entity
      - id
      - fields
      title: LedgerCorrectionChange
      type: object
    LedgerCorrectionFields:
      additionalProperties: false
      properties:
        ledgerEntryId:
          pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
          title: Ledgerentryid
          type: string
        text:
          maxLength: 2000
          pattern: ^[^\x00]*$
          title: Text
          type: string
        createdAt:
          pattern: ^[0-9]{4}-[0-9]{2}-[0-9]{2}T([01][0-9]|2[0-3]):[0-9]{2}:[0-9]{2}\.[0-9]{3}Z$
          title: Createdat
          type: string
      required:
      - ledgerEntryId
      - text
      - createdAt
      title: LedgerCorrectionFields
      type: object
    LineSnapshot:
      additionalProperties: false
      properties:
        category:
          allOf:
          - $ref: '#/components/schemas/CategoryEnum'
          title: Category
        name:
          maxLength: 200
          pattern: ^[^\x00]*$
          title: Name
          type: string
        features:
          maxLength: 2000
          pattern: ^[^\x00]*$
          title: Features
          type: string
        serialNumber:
          maxLength: 200
          pattern: ^[^\x00]*$
          title: Serialnumber
          type: string
        condition:
          allOf:
          - $ref: '#/components/schemas/ConditionEnum'
          title: Condition
        quantity:
          maximum: 99999
          minimum: 1
          title: Quantity
          type: integer
        unitPrice:
          maximum: 99999999
          minimum: 0
          title: Unitprice
          type: integer
        taxExempt:
          title: Taxexempt
          type: boolean
        photoUris:
          items:
            pattern: ^[0-9a-f]{64}$
            type: string
          title: Photouris
          type: array
        itemLineId:
          pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
          title: Itemlineid
          type: string
        ledgerEntryId:
          pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
          title: Ledgerentryid
          type: string
      required:
      - category
      - name
      - features
      - serialNumber
      - condition
      - quantity
      - unitPrice
      - taxExempt
      - photoUris
      - itemLineId
      - ledgerEntryId
      title: LineSnapshot
      type: object
    MethodEnum:
      enum:
      - in_person_document
      - postal
      - other
      type: string
    PairRequest:
      type: object
      properties:
        code:
          type: string
        deviceName:
          type: string
          maxLength: 200
        shopId:
          type:
          - string
          - 'null'
          format: uuid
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
    PaymentMethodEnum:
      enum:
      - cash
      - transfer
      type: string
    PurchaseChange:
      additionalProperties: false
      properties:
        entity:
          const: purchase
          title: Entity
          type: string
        id:
          pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
          title: Id
          type: string
        fields:
          $ref: '#/components/schemas/PurchaseFields'
      required:
      - entity
      - id
      - fields
      title: PurchaseChange
      type: object
    PurchaseFields:
      additionalProperties: false
      properties:
        number:
          maxLength: 200
          pattern: ^[^\x00]*$
          title: Number
          type: string
        appraisalId:
          pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
          title: Appraisalid
          type: string
        customerId:
          pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
          title: Customerid
          type: string
        docLang:
          allOf:
          - $ref: '#/components/schemas/LanguageEnum'
          title: Doclang
        paymentMethod:
          allOf:
          - $ref: '#/components/schemas/PaymentMethodEnum'
          title: Paymentmethod
        total:
          maximum: 9007199254740991
          minimum: 0
          title: Total
          type: integer
        signaturePng:
          anyOf:
          - pattern: ^[A-Za-z0-9+/=]*$
            type: string
          - type: 'null'
          title: Signaturepng
        signatureSkipped:
          title: Signatureskipped
          type: boolean
        signatureSkipReason:
          anyOf:
          - enum:
            - verbal
            - none
            type: string
          - type: 'null'
          title: Signatureskipreason
        consentedAt:
          pattern: ^[0-9]{4}-[0-9]{2}-[0-9]{2}T([01][0-9]|2[0-3]):[0-9]{2}:[0-9]{2}\.[0-9]{3}Z$
          title: Consentedat
          type: string
        completedAt:
          pattern: ^[0-9]{4}-[0-9]{2}-[0-9]{2}T([01][0-9]|2[0-3]):[0-9]{2}:[0-9]{2}\.[0-9]{3}Z$
          title: Completedat
          type: string
        transactionPurpose:
          anyOf:
          - maxLength: 2000
            pattern: ^[^\x00]*$
            type: string
          - type: 'null'
          title: Transactionpurpose
        replacesTransactionId:
          anyOf:
          - pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
            type: string
          - type: 'null'
          title: Replacestransactionid
        verification:
          $ref: '#/components/schemas/Verification'
        snapshot:
          $ref: '#/components/schemas/PurchaseSnapshot'
      required:
      - number
      - appraisalId
      - customerId
      - docLang
      - paymentMethod
      - total
      - signaturePng
      - signatureSkipped
      - signatureSkipReason
      - consentedAt
      - completedAt
      - transactionPurpose
      - replacesTransactionId
      - verification
      - snapshot
      title: PurchaseFields
      type: object
    PurchaseSnapshot:
      additionalProperties: false
      properties:
        appraisalNumber:
          maxLength: 200
          pattern: ^[^\x00]*$
          title: Appraisalnumber
          type: string
        shop:
          $ref: '#/components/schemas/ShopSnapshot'
        customer:
          $ref: '#/components/schemas/CustomerSnapshot'
        lines:
          items:
            $ref: '#/components/schemas/LineSnapshot'
          minItems: 1
          title: Lines
          type: array
        consent:
          $ref: '#/components/schemas/ConsentText'
      required:
      - appraisalNumber
      - shop
      - customer
      - lines
      - consent
      title: PurchaseSnapshot
      type: object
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
          type:
          - object
          - 'null'
          additionalProperties: {}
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
    ShopChange:
      additionalProperties: false
      properties:
        id:
          pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
          title: Id
          type: string
        fields:
          $ref: '#/components/schemas/ShopFields'
        updatedAt:
          additionalProperties:
            pattern: ^[0-9]{13}-[0-9a-z]{8}$
            type: string
          title: Updatedat
          type: object
        entity:
          const: shop
          title: Entity
          type: string
      required:
      - id
      - fields
      - updatedAt
      - entity
      title: ShopChange
      type: object
    ShopFields:
      additionalProperties: false
      properties:
        name:
          maxLength: 200
          pattern: ^[^\x00]*$
          title: Name
          type: string
        licenseNo:
          maxLength: 200
          pattern: ^[^\x00]*$
          title: Licenseno
          type: string
        licenseAuthority:
          maxLength: 200
          pattern: ^[^\x00]*$
          title: Licenseauthority
          type: string
        address:
          maxLength: 2000
          pattern: ^[^\x00]*$
          title: Address
          type: string
        phone:
          maxLength: 200
          pattern: ^[^\x00]*$
          title: Phone
          type: string
        docLang:
          allOf:
          - $ref: '#/components/schemas/LanguageEnum'
          title: Doclang
        additionalTerms:
          additionalProperties:
            maxLength: 2000
            pattern: ^[^\x00]*$
            type: string
          propertyNames:
            enum:
            - ja
            - en
            - zh-Hans
            - vi
          title: Additionalterms
          type: object
        pro:
          title: Pro
          type: boolean
      required:
      - name
      - licenseNo
      - licenseAuthority
      - address
      - phone
      - docLang
      - additionalTerms
      - pro
      title: ShopFields
      type: object
    ShopSnapshot:
      additionalProperties: false
      properties:
        name:
          maxLength: 200
          pattern: ^[^\x00]*$
          title: Name
          type: string
        licenseNo:
          maxLength: 200
          pattern: ^[^\x00]*$
          title: Licenseno
          type: string
        licenseAuthority:
          maxLength: 200
          pattern: ^[^\x00]*$
          title: Licenseauthority
          type: string
        address:
          maxLength: 2000
          pattern: ^[^\x00]*$
          title: Address
          type: string
        phone:
          maxLength: 200
          pattern: ^[^\x00]*$
          title: Phone
          type: string
      required:
      - name
      - licenseNo
      - licenseAuthority
      - address
      - phone
      title: ShopSnapshot
      type: object
    StatusEnum:
      enum:
      - draft
      - quoted
      - declined
      - converted
      type: string
    SyncRequest:
      additionalProperties: false
      properties:
        since:
          anyOf:
          - type: string
          - type: 'null'
          title: Since
        changes:
          items:
            $ref: '#/components/schemas/Change'
          title: Changes
          type: array
      required:
      - since
      - changes
      title: SyncRequest
      type: object
    SyncResponse:
      additionalProperties: false
      properties:
        changes:
          items:
            $ref: '#/components/schemas/Change'
          title: Changes
          type: array
        serverTime:
          pattern: ^[0-9]{4}-[0-9]{2}-[0-9]{2}T([01][0-9]|2[0-3]):[0-9]{2}:[0-9]{2}\.[0-9]{3}Z$
          title: Servertime
          type: string
        cursor:
          title: Cursor
          type: string
        hasMore:
          title: Hasmore
          type: boolean
        remainingCount:
          title: Remainingcount
          type: integer
      required:
      - changes
      - serverTime
      - cursor
      - hasMore
      - remainingCount
      title: SyncResponse
      type: object
    Verification:
      additionalProperties: false
      properties:
        id:
          pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
          title: Id
          type: string
        method:
          allOf:
          - $ref: '#/components/schemas/MethodEnum'
          title: Method
        docType:
          allOf:
          - $ref: '#/components/schemas/DocTypeEnum'
          title: Doctype
        docNumberLast4:
          anyOf:
          - pattern: ^[0-9A-Z]{4}$
            type: string
          - type: 'null'
          title: Docnumberlast4
        verifiedBy:
          maxLength: 200
          pattern: ^[^\x00]*$
          title: Verifiedby
          type: string
        verifiedAt:
          pattern: ^[0-9]{4}-[0-9]{2}-[0-9]{2}T([01][0-9]|2[0-3]):[0-9]{2}:[0-9]{2}\.[0-9]{3}Z$
          title: Verifiedat
          type: string
      required:
      - id
      - method
      - docType
      - docNumberLast4
      - verifiedBy
      - verifiedAt
      title: Verification
      type: object
    VoidChange:
      additionalProperties: false
      properties:
        entity:
          const: void
          title: Entity
          type: string
        id:
          pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
          title: Id
          type: string
        fields:
          $ref: '#/components/schemas/VoidFields'
      required:
      - entity
      - id
      - fields
      title: VoidChange
      type: object
    VoidFields:
      additionalProperties: false
      properties:
        voidReason:
          maxLength: 2000
          minLength: 1
          pattern: ^[^\x00]*$
          title: Voidreason
          type: string
        voidedAt:
          pattern: ^[0-9]{4}-[0-9]{2}-[0-9]{2}T([01][0-9]|2[0-3]):[0-9]{2}:[0-9]{2}\.[0-9]{3}Z$
          title: Voidedat
          type: string
      required:
      - voidReason
      - voidedAt
      title: VoidFields
      type: object
  securitySchemes:
    tokenAuth:
      type: http
      scheme: bearer
