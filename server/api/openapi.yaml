openapi: 3.0.3
info:
  title: Kosong API
  version: 1.0.0
  description: >
    Availability, patterns and prices of Singapore's public EV chargers. No route accepts coordinates.
    Public reads need no token and are served with gzip and an ETag. Rates are SGD per kWh including GST.
    A request body is at most 16 KiB (413 `body_too_large`), and writes are rate-limited (429 `rate_limited`
    with Retry-After). Without the database, /chargers, /live-status and /network keep serving the last snapshot,
    and every route that needs it responds 503 `unavailable`.
    Weekday 0 is Sunday; weekdays, hours and buckets are in Singapore time.
paths:
  /chargers:
    get:
      operationId: listChargers
      summary: Every listed charger, ordered by id. Responds 503 until the first snapshot is accepted.
      responses:
        '200':
          description: The charger list.
          content: { application/json: { schema: { $ref: '#/components/schemas/ChargerList' } } }
        '304': { $ref: '#/components/responses/NotModified' }
        default: { $ref: '#/components/responses/Error' }
  /live-status:
    get:
      operationId: getLiveStatus
      summary: The fields of /chargers that change with each snapshot, in the same order.
      responses:
        '200':
          description: Live counts and minimum rates.
          content: { application/json: { schema: { $ref: '#/components/schemas/LiveStatusList' } } }
        '304': { $ref: '#/components/responses/NotModified' }
        default: { $ref: '#/components/responses/Error' }
  /chargers/{id}:
    get:
      operationId: getCharger
      summary: One charger, including a removed one.
      parameters: [{ $ref: '#/components/parameters/ChargerId' }]
      responses:
        '200':
          description: The charger.
          content: { application/json: { schema: { $ref: '#/components/schemas/ChargerDetail' } } }
        '304': { $ref: '#/components/responses/NotModified' }
        default: { $ref: '#/components/responses/Error' }
  /chargers/{id}/patterns:
    get:
      operationId: getPatterns
      summary: Mean occupancy over the last 8 weeks.
      parameters:
        - $ref: '#/components/parameters/ChargerId'
        - $ref: '#/components/parameters/CurrentFilter'
      responses:
        '200':
          description: The patterns.
          content: { application/json: { schema: { $ref: '#/components/schemas/Patterns' } } }
        '304': { $ref: '#/components/responses/NotModified' }
        default: { $ref: '#/components/responses/Error' }
  /chargers/{id}/forecast:
    get:
      operationId: getForecast
      summary: Probability that at least one connector is free 15, 30, 60 and 120 minutes from now.
      parameters:
        - $ref: '#/components/parameters/ChargerId'
        - $ref: '#/components/parameters/CurrentFilter'
      responses:
        '200':
          description: The forecast, or the reason why it is withheld.
          content: { application/json: { schema: { $ref: '#/components/schemas/Forecast' } } }
        '304': { $ref: '#/components/responses/NotModified' }
        default: { $ref: '#/components/responses/Error' }
  /network:
    get:
      operationId: getNetwork
      summary: National totals and rankings.
      responses:
        '200':
          description: The Network tab's sections.
          content: { application/json: { schema: { $ref: '#/components/schemas/Network' } } }
        '304': { $ref: '#/components/responses/NotModified' }
        default: { $ref: '#/components/responses/Error' }
  /features:
    get:
      operationId: getFeatures
      summary: The optional features that this server is configured for.
      responses:
        '200':
          description: The features.
          content: { application/json: { schema: { $ref: '#/components/schemas/Features' } } }
        '304': { $ref: '#/components/responses/NotModified' }
        default: { $ref: '#/components/responses/Error' }
  /devices:
    post:
      operationId: registerDevice
      summary: Registers an install, or renews its token. A known installId with another secret gets 403 `invalid_secret`.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/DeviceRegistration' } } }
      responses:
        '200':
          description: An access token for the install.
          content: { application/json: { schema: { $ref: '#/components/schemas/DeviceSession' } } }
        default: { $ref: '#/components/responses/Error' }
  /devices/me:
    delete:
      operationId: deleteDevice
      summary: Erases everything stored for the install.
      security: [{ accessToken: [] }]
      responses:
        '204': { description: Erased. }
        default: { $ref: '#/components/responses/Error' }
  /subscriptions:
    get:
      operationId: listSubscriptions
      summary: The install's active subscriptions, and those that ended in the last 24 hours, newest first.
      security: [{ accessToken: [] }]
      responses:
        '200':
          description: The subscriptions.
          content: { application/json: { schema: { $ref: '#/components/schemas/SubscriptionList' } } }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: putSubscription
      summary: Creates the install's one active subscription of this kind for the charger, or sets its current.
      description: A `notifyFree` request for a charger that has a free connector of that current gets 409 `already_free`.
      security: [{ accessToken: [] }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SubscriptionRequest' } } }
      responses:
        '200':
          description: The active subscription.
          content: { application/json: { schema: { $ref: '#/components/schemas/Subscription' } } }
        default: { $ref: '#/components/responses/Error' }
  /subscriptions/{id}:
    delete:
      operationId: cancelSubscription
      summary: Cancels a subscription. An unknown id, or another install's, gets 404.
      security: [{ accessToken: [] }]
      parameters: [{ $ref: '#/components/parameters/ResourceId' }]
      responses:
        '204': { description: The subscription is not active. }
        default: { $ref: '#/components/responses/Error' }
  /notifications:
    get:
      operationId: listNotifications
      summary: The install's notifications that are neither acknowledged nor expired, oldest first.
      security: [{ accessToken: [] }]
      responses:
        '200':
          description: The pending notifications.
          content: { application/json: { schema: { $ref: '#/components/schemas/NotificationList' } } }
        default: { $ref: '#/components/responses/Error' }
  /notifications/{id}:
    delete:
      operationId: acknowledgeNotification
      summary: Acknowledges a notification, so that it is not delivered again. Idempotent.
      security: [{ accessToken: [] }]
      parameters: [{ $ref: '#/components/parameters/ResourceId' }]
      responses:
        '204': { description: The install has no pending notification with this id. }
        default: { $ref: '#/components/responses/Error' }
  /digest:
    get:
      operationId: getDigestPreferences
      summary: The install's weekly digest preferences.
      security: [{ accessToken: [] }]
      responses:
        '200':
          description: The preferences.
          content: { application/json: { schema: { $ref: '#/components/schemas/DigestPreferences' } } }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: putDigestPreferences
      summary: Replaces the preferences. A new email address is sent a confirmation link.
      security: [{ accessToken: [] }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/DigestRequest' } } }
      responses:
        '200':
          description: The stored preferences.
          content: { application/json: { schema: { $ref: '#/components/schemas/DigestPreferences' } } }
        default: { $ref: '#/components/responses/Error' }
  /digest/confirm:
    parameters: [{ $ref: '#/components/parameters/EmailToken' }]
    get:
      operationId: getEmailConfirmationPage
      summary: The page behind the confirmation link. It changes nothing, because mail scanners open links.
      responses:
        '200': { $ref: '#/components/responses/Page' }
        '404': { $ref: '#/components/responses/Page' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: confirmEmail
      summary: Confirms the email address.
      responses:
        '200': { $ref: '#/components/responses/Page' }
        '404': { $ref: '#/components/responses/Page' }
        default: { $ref: '#/components/responses/Error' }
  /digest/unsubscribe:
    parameters: [{ $ref: '#/components/parameters/EmailToken' }]
    get:
      operationId: getEmailUnsubscribePage
      summary: The page behind the unsubscribe link.
      responses:
        '200': { $ref: '#/components/responses/Page' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: unsubscribeEmail
      summary: Deletes the email address (RFC 8058 one-click unsubscribe). Idempotent.
      responses:
        '200': { $ref: '#/components/responses/Page' }
        default: { $ref: '#/components/responses/Error' }
  /websocket:
    get:
      operationId: openWebSocket
      summary: Announces each accepted snapshot to anyone, and delivers notifications to an authenticated install.
      description: >
        Frames are JSON text: ClientMessage from the app, ServerMessage from the server. The server sends
        `snapshot` for each accepted snapshot, and `heartbeat` with each ping, every 30 s, because JavaScript
        cannot observe ping frames. After a valid `authenticate` it sends `authenticated`, every pending
        notification, and then each new one. An invalid token closes the socket with code 4401.
      responses:
        '101': { description: Upgraded. }
        default: { $ref: '#/components/responses/Error' }
  /healthz:
    get:
      operationId: getLiveness
      summary: The process is running.
      responses:
        '204': { description: Alive. }
        default: { $ref: '#/components/responses/Error' }
  /readyz:
    get:
      operationId: getReadiness
      summary: The database answers. Responds 503 otherwise.
      responses:
        '204': { description: Ready. }
        default: { $ref: '#/components/responses/Error' }
components:
  securitySchemes:
    accessToken:
      type: http
      scheme: bearer
      bearerFormat: JWT
      description: From POST /devices. A missing, invalid or expired token, or one of a deleted install, gets 401.
  parameters:
    ChargerId: { name: id, in: path, required: true, schema: { type: string } }
    ResourceId: { name: id, in: path, required: true, schema: { type: string, format: uuid } }
    CurrentFilter:
      name: current
      in: query
      description: Restricts the result to one current. Absent means all connectors.
      schema: { $ref: '#/components/schemas/Current' }
    EmailToken: { name: token, in: query, required: true, schema: { type: string } }
  responses:
    NotModified: { description: The If-None-Match header matches the ETag. }
    Page:
      description: An HTML page.
      content: { text/html: { schema: { type: string } } }
    Error:
      description: A refusal or failure.
      content: { application/json: { schema: { $ref: '#/components/schemas/Error' } } }
  schemas:
    Error:
      type: object
      required: [code, message]
      properties:
        code:
          type: string
          enum:
            - invalid_request
            - unauthorized
            - invalid_secret
            - push_token_in_use
            - not_found
            - already_free
            - subscription_limit
            - body_too_large
            - rate_limited
            - unavailable
            - internal
        message: { type: string, description: The cause in technical English. }
    Current: { type: string, enum: [AC, DC] }
    PlugType: { type: string, enum: [Type2, CCS2, CHAdeMO, GB/T, other] }
    Region: { type: string, enum: [North, North-East, East, West, Central] }
    OptionalPrice: { type: number, format: double, nullable: true, description: Null where no rate is published. }
    # x-order sets the JSON field order. With correlated fields adjacent, /chargers is 5% smaller gzipped.
    LiveStatus:
      type: object
      description: Connector counts. `total` excludes connectors that are not reporting, so 0 means unknown. AC is the difference.
      required: [free, total, dcFree, dcTotal]
      properties:
        free: { type: integer, x-order: 1 }
        total: { type: integer, x-order: 2 }
        dcFree: { type: integer, x-order: 3 }
        dcTotal: { type: integer, x-order: 4 }
    ChargerFields:
      type: object
      required: [id, name, address, lat, lng, district, region, operator, connectorCount, stallCount, hasDC, minAcPrice, minDcPrice, liveStatus]
      properties:
        id: { type: string, example: 179024-sp-mobility, x-order: 4 }
        name: { type: string, x-order: 1 }
        aliases: { type: array, items: { type: string }, description: Other published names; absent when there are none., x-order: 2 }
        address: { type: string, example: '3E River Valley Road, Singapore 179024', x-order: 3 }
        lat: { type: number, format: double, x-order: 15 }
        lng: { type: number, format: double, x-order: 16 }
        district: { type: string, x-order: 13 }
        region: { $ref: '#/components/schemas/Region', x-order: 14 }
        operator: { type: string, x-order: 5 }
        connectorCount: { type: integer, x-order: 10 }
        stallCount: { type: integer, x-order: 11 }
        hasDC: { type: boolean, x-order: 6 }
        minAcPrice: { $ref: '#/components/schemas/OptionalPrice', x-order: 7 }
        minDcPrice: { $ref: '#/components/schemas/OptionalPrice', x-order: 8 }
        liveStatus: { $ref: '#/components/schemas/LiveStatus', x-order: 12 }
    ConnectorGroup:
      type: object
      required: [plugType, current, powerKw, pricePerKwh, connectorCount]
      properties:
        plugType: { $ref: '#/components/schemas/PlugType', x-order: 1 }
        current: { $ref: '#/components/schemas/Current', x-order: 2 }
        powerKw: { type: number, format: double, x-order: 3 }
        pricePerKwh: { $ref: '#/components/schemas/OptionalPrice', x-order: 4 }
        connectorCount: { type: integer, x-order: 5 }
    Charger:
      allOf:
        - $ref: '#/components/schemas/ChargerFields'
        - type: object
          required: [connectors]
          properties:
            connectors: { type: array, items: { $ref: '#/components/schemas/ConnectorGroup' }, x-order: 9 }
    ChargerList:
      type: object
      required: [takenAt, chargers]
      properties:
        takenAt: { type: string, format: date-time }
        chargers: { type: array, items: { $ref: '#/components/schemas/Charger' } }
    ChargerLiveStatus:
      type: object
      required: [id, minAcPrice, minDcPrice, liveStatus]
      properties:
        id: { type: string }
        minAcPrice: { $ref: '#/components/schemas/OptionalPrice' }
        minDcPrice: { $ref: '#/components/schemas/OptionalPrice' }
        liveStatus: { $ref: '#/components/schemas/LiveStatus' }
    LiveStatusList:
      type: object
      required: [takenAt, chargers]
      properties:
        takenAt: { type: string, format: date-time }
        chargers: { type: array, items: { $ref: '#/components/schemas/ChargerLiveStatus' } }
    Connector:
      type: object
      required: [id, plugType, current, powerKw, pricePerKwh, position, status, statusSince]
      properties:
        id: { type: string }
        plugType: { $ref: '#/components/schemas/PlugType' }
        current: { $ref: '#/components/schemas/Current' }
        powerKw: { type: number, format: double }
        pricePerKwh: { $ref: '#/components/schemas/OptionalPrice' }
        position: { type: string, description: Level and lot for display; empty when not published., example: 'B3 · Lot 41' }
        status: { type: string, enum: [available, occupied, unknown] }
        statusSince:
          type: string
          format: date-time
          nullable: true
          description: When the status began. Null if its start was not observed, or polls have had a gap since.
    PriceChange:
      type: object
      required: [oldPrice, newPrice, changedAt]
      properties:
        oldPrice: { type: number, format: double }
        newPrice: { type: number, format: double }
        changedAt: { type: string, format: date-time }
    PriceRange:
      type: object
      required: [minPrice, maxPrice]
      properties:
        minPrice: { type: number, format: double }
        maxPrice: { type: number, format: double }
    PriceHistory:
      type: object
      description: The last 30 days of one current. A fluctuating rate has `range` and no `changes`.
      required: [current, changes]
      properties:
        current: { $ref: '#/components/schemas/Current' }
        changes: { type: array, description: Newest first., maxItems: 5, items: { $ref: '#/components/schemas/PriceChange' } }
        range: { $ref: '#/components/schemas/PriceRange' }
    ChargerDetail:
      allOf:
        - $ref: '#/components/schemas/ChargerFields'
        - type: object
          required: [takenAt, firstSeenAt, lastSeenAt, removed, connectors, priceHistory]
          properties:
            takenAt: { type: string, format: date-time }
            firstSeenAt: { type: string, format: date-time }
            lastSeenAt: { type: string, format: date-time }
            removed: { type: boolean, description: Absent from the feed for 3 days. }
            connectors: { type: array, items: { $ref: '#/components/schemas/Connector' } }
            priceHistory: { type: array, description: One entry per current that has changes., items: { $ref: '#/components/schemas/PriceHistory' } }
    Occupancy:
      type: object
      required: [occupancyPct, sampleCount]
      properties:
        occupancyPct: { type: number, format: double, nullable: true, description: Null below 4 samples. }
        sampleCount: { type: integer }
    QuietestHours:
      type: object
      required: [hours, isUsuallyFree]
      properties:
        hours:
          type: array
          description: The three lowest hours from 6 to 23, in clock order. Empty until 12 of those 18 hours have enough data.
          items: { type: integer }
        isUsuallyFree: { type: boolean, description: Most hours tie near 0%. }
    Patterns:
      type: object
      required: [weekdays, quietestHoursByWeekday, heatMap, heatMapQuietestHours]
      properties:
        weekdays:
          type: array
          description: 7 weekdays of 48 half-hour buckets.
          items: { type: array, items: { $ref: '#/components/schemas/Occupancy' } }
        quietestHoursByWeekday: { type: array, description: 7 weekdays., items: { $ref: '#/components/schemas/QuietestHours' } }
        heatMap:
          type: array
          description: Monday to Friday, 24 hours each. An hour pools the samples of its two buckets.
          items: { type: array, items: { $ref: '#/components/schemas/Occupancy' } }
        heatMapQuietestHours: { $ref: '#/components/schemas/QuietestHours' }
    ForecastHorizon:
      type: object
      required: [minutes, probability]
      properties:
        minutes: { type: integer }
        probability: { type: number, format: double, minimum: 0, maximum: 1 }
    Forecast:
      type: object
      required: [takenAt, horizons]
      properties:
        takenAt: { type: string, format: date-time }
        horizons: { type: array, description: Empty when withheld., items: { $ref: '#/components/schemas/ForecastHorizon' } }
        withheldReason: { type: string, enum: [stale, unknown, insufficientHistory] }
    ChargerSummary:
      type: object
      required: [id, name, district, operator, connectorCount]
      properties:
        id: { type: string }
        name: { type: string }
        district: { type: string }
        operator: { type: string }
        connectorCount: { type: integer }
    NewCharger:
      allOf:
        - $ref: '#/components/schemas/ChargerSummary'
        - type: object
          required: [firstSeenAt]
          properties:
            firstSeenAt: { type: string, format: date-time }
    RankedCharger:
      allOf:
        - $ref: '#/components/schemas/ChargerSummary'
        - type: object
          required: [occupancyPct]
          properties:
            occupancyPct: { type: number, format: double, description: Mean over 7 days. }
    ChargerGroup:
      type: object
      required: [operator, current, chargerCount, chargers]
      properties:
        operator: { type: string }
        current: { $ref: '#/components/schemas/Current' }
        chargerCount: { type: integer, description: Exceeds the length of `chargers` where that list is truncated. }
        chargers: { type: array, items: { $ref: '#/components/schemas/ChargerSummary' } }
    PriceChangeGroup:
      description: The chargers of one operator whose latest change is the same.
      allOf:
        - $ref: '#/components/schemas/ChargerGroup'
        - $ref: '#/components/schemas/PriceChange'
    PriceRangeGroup:
      description: The chargers of one operator whose rate fluctuates over the same range.
      allOf:
        - $ref: '#/components/schemas/ChargerGroup'
        - $ref: '#/components/schemas/PriceRange'
    NetworkTotals:
      type: object
      required: [chargerCount, connectorCount, availableCount, occupiedCount]
      properties:
        chargerCount: { type: integer }
        connectorCount: { type: integer }
        availableCount: { type: integer }
        occupiedCount: { type: integer }
    Network:
      type: object
      required: [takenAt, totals, newChargers, priceChanges, fluctuatingPrices, biggestSites, busiest, quietest]
      properties:
        takenAt: { type: string, format: date-time }
        totals: { $ref: '#/components/schemas/NetworkTotals' }
        newChargers: { type: array, maxItems: 200, items: { $ref: '#/components/schemas/NewCharger' } }
        priceChanges: { type: array, maxItems: 200, items: { $ref: '#/components/schemas/PriceChangeGroup' } }
        fluctuatingPrices: { type: array, maxItems: 200, items: { $ref: '#/components/schemas/PriceRangeGroup' } }
        biggestSites: { type: array, maxItems: 50, items: { $ref: '#/components/schemas/ChargerSummary' } }
        busiest: { type: array, maxItems: 50, items: { $ref: '#/components/schemas/RankedCharger' } }
        quietest: { type: array, maxItems: 50, items: { $ref: '#/components/schemas/RankedCharger' } }
    Features:
      type: object
      required: [emailDigest]
      properties:
        emailDigest: { type: boolean }
    DeviceRegistration:
      type: object
      required: [installId, secret, pushToken, platform, version]
      properties:
        installId: { type: string, format: uuid }
        secret: { type: string, minLength: 32, maxLength: 72 }
        pushToken: { type: string, minLength: 16, maxLength: 512 }
        platform: { type: string, enum: [ios, android] }
        version: { type: string, minLength: 1, maxLength: 32 }
    DeviceSession:
      type: object
      required: [accessToken, expiresAt, isNewInstall]
      properties:
        accessToken: { type: string }
        expiresAt: { type: string, format: date-time }
        isNewInstall: { type: boolean, description: 'The server did not know this install, so it has no subscriptions.' }
    SubscriptionKind: { type: string, enum: [notifyFree, lastFree, price] }
    SubscriptionRequest:
      type: object
      required: [chargerId, kind]
      properties:
        chargerId: { type: string }
        kind: { $ref: '#/components/schemas/SubscriptionKind' }
        current: { $ref: '#/components/schemas/Current' }
        expiresAt:
          type: string
          format: date-time
          description: Shortens the 12 hours of a new notifyFree subscription, to restore a lost one. Ignored otherwise.
    Subscription:
      type: object
      required: [id, chargerId, chargerName, kind, state, createdAt]
      properties:
        id: { type: string, format: uuid }
        chargerId: { type: string }
        chargerName: { type: string }
        kind: { $ref: '#/components/schemas/SubscriptionKind' }
        current: { $ref: '#/components/schemas/Current' }
        state: { type: string, enum: [active, fired, cancelled, expired] }
        createdAt: { type: string, format: date-time }
        expiresAt: { type: string, format: date-time, description: Present for `notifyFree`. }
        endedAt: { type: string, format: date-time, description: Present once the state is not `active`. }
    SubscriptionList:
      type: object
      required: [subscriptions]
      properties:
        subscriptions: { type: array, items: { $ref: '#/components/schemas/Subscription' } }
    Notification:
      type: object
      required: [id, kind, title, body, createdAt, expiresAt]
      properties:
        id: { type: string, format: uuid }
        kind: { type: string, enum: [notifyFree, lastFree, price, digest] }
        title: { type: string }
        body: { type: string }
        chargerId: { type: string, description: Absent for a digest. }
        createdAt: { type: string, format: date-time }
        expiresAt: { type: string, format: date-time }
    NotificationList:
      type: object
      required: [notifications]
      properties:
        notifications: { type: array, items: { $ref: '#/components/schemas/Notification' } }
    DigestTopic: { type: string, enum: [newChargers, priceChanges] }
    DigestRequest:
      type: object
      required: [enabled, topics]
      properties:
        enabled: { type: boolean }
        topics: { type: array, items: { $ref: '#/components/schemas/DigestTopic' } }
        email: { type: string, maxLength: 254, description: Absent keeps the stored address; empty deletes it. }
    DigestPreferences:
      type: object
      required: [enabled, topics, isEmailConfirmed]
      properties:
        enabled: { type: boolean }
        topics: { type: array, items: { $ref: '#/components/schemas/DigestTopic' } }
        email: { type: string }
        isEmailConfirmed: { type: boolean }
    ClientMessage:
      type: object
      required: [type, accessToken]
      properties:
        type: { type: string, enum: [authenticate] }
        accessToken: { type: string }
    ServerMessage:
      type: object
      required: [type]
      properties:
        type: { type: string, enum: [snapshot, heartbeat, authenticated, notification] }
        takenAt: { type: string, format: date-time, description: Present for `snapshot`. }
        notification: { $ref: '#/components/schemas/Notification' }
