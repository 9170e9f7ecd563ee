openapi: 3.0.3
info:
  title: Doseday sync API
  version: 1.0.0
  description: >-
    Stores end-to-end encrypted records per store and merges them by last writer wins on
    `updatedAt`. There are no accounts: the store key alone identifies and opens a store.
security:
  - storeKey: []
paths:
  /sync/push:
    post:
      operationId: pushRecords
      summary: Store a batch of records
      description: >-
        Atomic. Creates the store on first use. A record replaces the stored one only if its
        `updatedAt` is later. Stale and duplicate records are acknowledged too, so a retry is
        harmless. An id may occur more than once in a batch.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: array
              maxItems: 500
              items:
                $ref: '#/components/schemas/SyncRecord'
      responses:
        '200':
          description: The batch is committed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PushResponse'
        '400':
          $ref: '#/components/responses/BadRequest'
        '401':
          $ref: '#/components/responses/Unauthorized'
        '408':
          $ref: '#/components/responses/RequestTimeout'
        '410':
          $ref: '#/components/responses/StoreDeleted'
        '413':
          $ref: '#/components/responses/LimitExceeded'
        '429':
          $ref: '#/components/responses/RateLimited'
        '503':
          $ref: '#/components/responses/Unavailable'
  /sync/pull:
    get:
      operationId: pullRecords
      summary: Read the records changed after a cursor
      description: >-
        Returns records in commit order. For a key that has no store yet, an empty `since` returns
        no records and an empty cursor, and creates nothing.
      parameters:
        - name: since
          in: query
          description: The `cursor` of the previous page. Empty or absent starts from the beginning.
          allowEmptyValue: true
          schema:
            type: string
      responses:
        '200':
          description: One page of records.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PullResponse'
        '400':
          $ref: '#/components/responses/BadRequest'
        '401':
          $ref: '#/components/responses/Unauthorized'
        '409':
          $ref: '#/components/responses/UnknownCursor'
        '410':
          $ref: '#/components/responses/StoreDeleted'
        '429':
          $ref: '#/components/responses/RateLimited'
        '503':
          $ref: '#/components/responses/Unavailable'
  /sync/store:
    delete:
      operationId: deleteStore
      summary: Erase a store
      description: >-
        Erases the records. The key gets 410 from then on, also for a repeated deletion, and also
        if it had no store.
      responses:
        '204':
          description: The store is erased.
        '401':
          $ref: '#/components/responses/Unauthorized'
        '410':
          $ref: '#/components/responses/StoreDeleted'
        '429':
          $ref: '#/components/responses/RateLimited'
        '503':
          $ref: '#/components/responses/Unavailable'
  /sync/events:
    get:
      operationId: subscribeToChanges
      summary: WebSocket change feed
      description: >-
        The client's first frame, due within 10 seconds, is a text frame that holds the 64 hex
        digits of the store key and nothing else. The server then sends `StoreEvent` text frames.
        Pull after each one. The store need not exist yet. Close codes: 4401 for a missing or
        malformed key, 4410 for a deleted store, 4429 for a rate or socket limit, 1013 while the
        database is unavailable, and 1001 at shutdown.
      security: []
      responses:
        '101':
          description: The connection is upgraded to a WebSocket.
        '400':
          $ref: '#/components/responses/BadRequest'
        '429':
          $ref: '#/components/responses/RateLimited'
  /healthz:
    get:
      operationId: getHealth
      summary: Health check
      security: []
      responses:
        '200':
          description: The database answers.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
        '503':
          $ref: '#/components/responses/Unavailable'
components:
  securitySchemes:
    storeKey:
      type: http
      scheme: bearer
      description: The 32-byte store key as 64 hex digits.
  schemas:
    SyncRecord:
      type: object
      description: >-
        `id`, `type` and `updatedAt` are the associated data of the encrypted payload, so each has
        one accepted spelling and is returned unchanged.
      required: [id, type, updatedAt, payload]
      additionalProperties: false
      properties:
        id:
          type: string
          format: uuid
          pattern: '^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$'
          description: A lowercase UUID of any version.
        type:
          type: string
          minLength: 1
          maxLength: 64
          description: Opaque to the server. No control characters.
        updatedAt:
          type: string
          format: date-time
          pattern: '^\d{4}-\d{2}-\d{2}T\d{2}:\d{2}:\d{2}\.\d{3}Z$'
          description: RFC 3339 in UTC with milliseconds, as `Date.prototype.toISOString` writes it.
          example: '2027-06-10T07:00:00.000Z'
        payload:
          type: string
          format: byte
          description: Standard padded base64 of at most 16 KiB.
    PushResponse:
      type: object
      required: [acceptedIds]
      additionalProperties: false
      properties:
        acceptedIds:
          type: array
          description: The id of every record of the batch, in request order.
          items:
            type: string
            format: uuid
    PullResponse:
      type: object
      required: [records, cursor, hasMore]
      additionalProperties: false
      properties:
        records:
          type: array
          maxItems: 500
          items:
            $ref: '#/components/schemas/SyncRecord'
        cursor:
          type: string
          description: Opaque and URL-safe. Empty while the key has no store.
        hasMore:
          type: boolean
    StoreEvent:
      type: object
      required: [type]
      additionalProperties: false
      properties:
        type:
          type: string
          enum: [ready, changed]
          description: >-
            `ready` is sent once, when the subscription is active. `changed` follows a commit that
            changed the store; commits close together may share one frame.
    Health:
      type: object
      required: [status]
      additionalProperties: false
      properties:
        status:
          type: string
          enum: [ok]
    Problem:
      type: object
      description: RFC 9457 problem details.
      required: [title, status, code, detail]
      additionalProperties: false
      properties:
        title:
          type: string
        status:
          type: integer
        code:
          type: string
          description: Stable; branch on this or on `status`, never on `detail`.
          enum:
            - invalid_request
            - invalid_store_key
            - not_found
            - method_not_allowed
            - request_timeout
            - unknown_cursor
            - store_deleted
            - request_too_large
            - too_many_records
            - payload_too_large
            - quota_exceeded
            - rate_limited
            - unavailable
        detail:
          type: string
        field:
          type: string
          description: The parameter or body path at fault.
          example: records[3].updatedAt
  headers:
    RetryAfter:
      description: Seconds to wait before the next attempt.
      required: true
      schema:
        type: integer
        minimum: 1
  responses:
    BadRequest:
      description: '`invalid_request`: the request is malformed. Nothing is stored.'
      content:
        application/problem+json:
          schema:
            $ref: '#/components/schemas/Problem'
    Unauthorized:
      description: '`invalid_store_key`: the store key is missing or malformed.'
      content:
        application/problem+json:
          schema:
            $ref: '#/components/schemas/Problem'
    RequestTimeout:
      description: '`request_timeout`: the body arrived too slowly. Nothing is stored.'
      content:
        application/problem+json:
          schema:
            $ref: '#/components/schemas/Problem'
    UnknownCursor:
      description: >-
        `unknown_cursor`: this store did not issue the cursor. It is malformed, belongs to another
        store, or predates a wipe or restore of the database. Pull from the beginning and push
        every record again.
      content:
        application/problem+json:
          schema:
            $ref: '#/components/schemas/Problem'
    StoreDeleted:
      description: '`store_deleted`: the store was erased and its key is permanently invalid.'
      content:
        application/problem+json:
          schema:
            $ref: '#/components/schemas/Problem'
    LimitExceeded:
      description: >-
        `request_too_large`, `too_many_records`, `payload_too_large` or `quota_exceeded`. Nothing
        is stored.
      content:
        application/problem+json:
          schema:
            $ref: '#/components/schemas/Problem'
    RateLimited:
      description: '`rate_limited`: too many requests, new stores or sockets.'
      headers:
        Retry-After:
          $ref: '#/components/headers/RetryAfter'
      content:
        application/problem+json:
          schema:
            $ref: '#/components/schemas/Problem'
    Unavailable:
      description: '`unavailable`: the database operation failed. Retrying is safe.'
      headers:
        Retry-After:
          $ref: '#/components/headers/RetryAfter'
      content:
        application/problem+json:
          schema:
            $ref: '#/components/schemas/Problem'
