openapi: 3.1.0
info:
  title: Luxward API
  version: '1'
paths:
  /auth/signin:
    post:
      operationId: signIn
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignInInput'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /auth/signout:
    post:
      operationId: signOut
      tags:
      - auth
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /auth/signup:
    post:
      operationId: signUp
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignUpInput'
        required: true
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /commands:
    post:
      operationId: createCommand
      tags:
      - commands
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CommandInput'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Command'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /commands/{commandId}:
    get:
      operationId: getCommand
      parameters:
      - in: path
        name: commandId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - commands
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Command'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /me:
    get:
      operationId: getCurrentUser
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /sites:
    get:
      operationId: listSites
      tags:
      - sites
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Site'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: createSite
      tags:
      - sites
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SiteInput'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Site'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /sites/{siteId}/devices:
    get:
      operationId: listDevices
      parameters:
      - in: path
        name: siteId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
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
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: addDevice
      parameters:
      - in: path
        name: siteId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DeviceInput'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Device'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /sites/{siteId}/gateways:
    get:
      operationId: listGateways
      parameters:
      - in: path
        name: siteId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Gateway'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: addGateway
      parameters:
      - in: path
        name: siteId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/GatewayInput'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Gateway'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /sites/{siteId}/zones:
    get:
      operationId: listZones
      description: An occupant gets only their assigned zone.
      parameters:
      - in: path
        name: siteId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Zone'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: createZone
      parameters:
      - in: path
        name: siteId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ZoneInput'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Zone'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /timezones:
    get:
      operationId: listTimezones
      tags:
      - timezones
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Timezone'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /zones/{zoneId}:
    get:
      operationId: getZone
      parameters:
      - in: path
        name: zoneId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - zones
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Zone'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    patch:
      operationId: updateZone
      parameters:
      - in: path
        name: zoneId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - zones
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedZoneInput'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Zone'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    delete:
      operationId: deleteZone
      parameters:
      - in: path
        name: zoneId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - zones
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
components:
  schemas:
    AirconMode:
      enum:
      - cool
      - heat
      - dry
      - fan
      - auto
      type: string
    Command:
      type: object
      properties:
        id:
          type: string
          format: uuid
        siteId:
          type: string
          format: uuid
        deviceId:
          type:
          - string
          - 'null'
          format: uuid
        zoneId:
          type:
          - string
          - 'null'
          format: uuid
        action:
          $ref: '#/components/schemas/CommandAction'
        value:
          $ref: '#/components/schemas/CommandValue'
        status:
          $ref: '#/components/schemas/CommandStatus'
        error:
          oneOf:
          - $ref: '#/components/schemas/CommandError'
          - $ref: '#/components/schemas/NullEnum'
        createdAt:
          type: string
          format: date-time
        expiresAt:
          type: string
          format: date-time
        ackAt:
          type:
          - string
          - 'null'
          format: date-time
        results:
          type: array
          items:
            $ref: '#/components/schemas/CommandResult'
      required:
      - ackAt
      - action
      - createdAt
      - deviceId
      - error
      - expiresAt
      - id
      - results
      - siteId
      - status
      - value
      - zoneId
    CommandAction:
      enum:
      - 'on'
      - 'off'
      - dim
      - mode
      type: string
    CommandError:
      enum:
      - gateway_offline
      - device_offline
      - device_error
      - cancelled
      type: string
    CommandInput:
      type: object
      properties:
        action:
          $ref: '#/components/schemas/CommandAction'
        value:
          $ref: '#/components/schemas/CommandValue'
        id:
          type: string
          format: uuid
          description: Chosen by the client. A repeat creates nothing new.
        deviceId:
          type: string
          format: uuid
        zoneId:
          type: string
          format: uuid
      required:
      - action
      - id
    CommandResult:
      type: object
      properties:
        deviceId:
          type: string
          format: uuid
        deviceName:
          type: string
        status:
          $ref: '#/components/schemas/CommandStatus'
        error:
          oneOf:
          - $ref: '#/components/schemas/CommandError'
          - $ref: '#/components/schemas/NullEnum'
      required:
      - deviceId
      - deviceName
      - error
      - status
    CommandStatus:
      enum:
      - queued
      - sent
      - done
      - failed
      - expired
      type: string
    CommandValue:
      type: object
      properties:
        level:
          type: integer
          maximum: 100
          minimum: 0
        mode:
          $ref: '#/components/schemas/ZoneMode'
    Device:
      type: object
      properties:
        id:
          type: string
          format: uuid
        siteId:
          type: string
          format: uuid
        gatewayId:
          type: string
          format: uuid
        zoneId:
          type: string
          format: uuid
        revision:
          type: integer
          description: Rises with every change.
        serial:
          type: string
        endpoint:
          type: string
        type:
          $ref: '#/components/schemas/DeviceType'
        name:
          type: string
        state:
          $ref: '#/components/schemas/DeviceState'
        stateChangedAt:
          type: string
          format: date-time
        lastSeenAt:
          type:
          - string
          - 'null'
          format: date-time
        streamUrl:
          type: string
        lastReading:
          $ref: '#/components/schemas/LastReading'
      required:
      - endpoint
      - gatewayId
      - id
      - lastReading
      - lastSeenAt
      - name
      - revision
      - serial
      - siteId
      - state
      - stateChangedAt
      - streamUrl
      - type
      - zoneId
    DeviceInput:
      type: object
      properties:
        serial:
          type: string
          maxLength: 200
        type:
          $ref: '#/components/schemas/DeviceType'
        name:
          type: string
          maxLength: 60
        zoneId:
          type: string
          format: uuid
        gatewayId:
          type: string
          format: uuid
        endpoint:
          type: string
          maxLength: 32
        streamUrl:
          type: string
          maxLength: 2000
      required:
      - gatewayId
      - name
      - serial
      - type
      - zoneId
    DeviceReading:
      type: object
      properties:
        deviceId:
          type: string
          format: uuid
        kind:
          $ref: '#/components/schemas/ReadingKind'
        value:
          type: number
          format: double
        at:
          type: string
          format: date-time
      required:
      - at
      - deviceId
      - kind
      - value
    DeviceState:
      enum:
      - pending
      - online
      - offline
      - removed
      type: string
    DeviceStateEvent:
      type: object
      properties:
        siteId:
          type: string
          format: uuid
        devices:
          type: array
          items:
            $ref: '#/components/schemas/Device'
      required:
      - devices
      - siteId
    DeviceType:
      enum:
      - light
      - aircon
      - pir
      - lux
      - temp
      - meter
      - door
      - camera
      type: string
    ErrorDetail:
      type: object
      properties:
        code:
          type: string
          description: Stable. Clients translate it.
        detail:
          type: string
        attr:
          type:
          - string
          - 'null'
          description: The input field, if any.
      required:
      - attr
      - code
      - detail
    ErrorResponse:
      type: object
      properties:
        type:
          $ref: '#/components/schemas/ErrorType'
        errors:
          type: array
          items:
            $ref: '#/components/schemas/ErrorDetail'
      required:
      - errors
      - type
    ErrorType:
      enum:
      - validation_error
      - client_error
      - server_error
      type: string
    FanMode:
      enum:
      - auto
      - low
      - medium
      - high
      type: string
    Gateway:
      type: object
      properties:
        id:
          type: string
          format: uuid
        siteId:
          type: string
          format: uuid
        serial:
          type: string
        name:
          type: string
        status:
          $ref: '#/components/schemas/GatewayStatus'
        lastSeenAt:
          type:
          - string
          - 'null'
          format: date-time
          description: Null until it connects.
        firmware:
          type: string
        deviceCount:
          type: integer
      required:
      - deviceCount
      - firmware
      - id
      - lastSeenAt
      - name
      - serial
      - siteId
      - status
    GatewayInput:
      type: object
      properties:
        serial:
          type: string
          maxLength: 200
        name:
          type: string
          maxLength: 60
      required:
      - serial
    GatewayStatus:
      enum:
      - online
      - offline
      type: string
    LastReading:
      type: object
      properties:
        'on':
          type: boolean
        level:
          type: integer
        setpointC:
          type: number
          format: double
        airconMode:
          $ref: '#/components/schemas/AirconMode'
        fanMode:
          $ref: '#/components/schemas/FanMode'
        locked:
          type: boolean
        open:
          type: boolean
        batteryPercent:
          type: integer
        occupancy:
          type: number
          format: double
        temp:
          type: number
          format: double
        lux:
          type: number
          format: double
        kwh:
          type: number
          format: double
    MembershipUpdateEvent:
      type: object
      description: The recipient's role or rights on the site changed.
      properties:
        siteId:
          type: string
          format: uuid
      required:
      - siteId
    NullEnum:
      type: 'null'
    OccupancyStatus:
      enum:
      - occupied
      - empty
      - unknown
      - no_sensor
      type: string
    PatchedZoneInput:
      type: object
      properties:
        name:
          type: string
          maxLength: 60
        artwork:
          $ref: '#/components/schemas/ZoneArtworkKind'
        vacancyTimeoutMin:
          type: integer
          maximum: 120
          minimum: 1
    ReadingEvent:
      type: object
      properties:
        siteId:
          type: string
          format: uuid
        readings:
          type: array
          items:
            $ref: '#/components/schemas/DeviceReading'
          description: Empty for an occupant.
        zones:
          type: array
          items:
            $ref: '#/components/schemas/ZoneReading'
      required:
      - readings
      - siteId
      - zones
    ReadingKind:
      enum:
      - occupancy
      - temp
      - lux
      - kwh
      type: string
    Role:
      enum:
      - owner
      - manager
      - occupant
      type: string
    Session:
      type: object
      properties:
        token:
          type: string
        user:
          $ref: '#/components/schemas/User'
      required:
      - token
      - user
    SignInInput:
      type: object
      properties:
        email:
          type: string
          format: email
          maxLength: 254
        password:
          type: string
          maxLength: 128
      required:
      - email
      - password
    SignUpInput:
      type: object
      properties:
        email:
          type: string
          format: email
          maxLength: 254
        password:
          type: string
          maxLength: 128
        displayName:
          type: string
          maxLength: 60
      required:
      - email
      - password
    Site:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        type:
          $ref: '#/components/schemas/SiteType'
        timezone:
          type: string
        utcOffsetMinutes:
          type: integer
        lat:
          type:
          - number
          - 'null'
          format: double
        lng:
          type:
          - number
          - 'null'
          format: double
        role:
          $ref: '#/components/schemas/Role'
        artwork:
          $ref: '#/components/schemas/ZoneArtworkKind'
        createdAt:
          type: string
          format: date-time
        summary:
          oneOf:
          - $ref: '#/components/schemas/SiteSummary'
          - type: 'null'
          description: Null for an occupant.
      required:
      - artwork
      - createdAt
      - id
      - lat
      - lng
      - name
      - role
      - summary
      - timezone
      - type
      - utcOffsetMinutes
    SiteInput:
      type: object
      properties:
        lat:
          type:
          - number
          - 'null'
          format: double
          maximum: 90
          minimum: -90
        lng:
          type:
          - number
          - 'null'
          format: double
          maximum: 180
          minimum: -180
        name:
          type: string
          maxLength: 60
        type:
          $ref: '#/components/schemas/SiteType'
        timezone:
          type: string
          description: IANA name.
          maxLength: 64
      required:
      - name
      - timezone
      - type
    SiteSummary:
      type: object
      properties:
        zoneCount:
          type: integer
        litZoneCount:
          type: integer
        gatewayCount:
          type: integer
        offlineGatewayCount:
          type: integer
      required:
      - gatewayCount
      - litZoneCount
      - offlineGatewayCount
      - zoneCount
    SiteType:
      enum:
      - store
      - office
      - condo_common
      - supermarket
      - parking
      - warehouse
      - hotel
      type: string
    Timezone:
      type: object
      properties:
        name:
          type: string
        city:
          type: string
        country:
          type: string
        utcOffsetMinutes:
          type: integer
        aliases:
          type: array
          items:
            type: string
      required:
      - aliases
      - city
      - country
      - name
      - utcOffsetMinutes
    User:
      type: object
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
          format: email
        displayName:
          type: string
        locale:
          type: string
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - displayName
      - email
      - id
      - locale
    Zone:
      type: object
      properties:
        id:
          type: string
          format: uuid
        siteId:
          type: string
          format: uuid
        revision:
          type: integer
          description: Rises on each change.
        name:
          type: string
        artwork:
          $ref: '#/components/schemas/ZoneArtworkKind'
        mode:
          $ref: '#/components/schemas/ZoneMode'
        vacancyTimeoutMin:
          type: integer
        occupancy:
          $ref: '#/components/schemas/OccupancyStatus'
        occupancySince:
          type:
          - string
          - 'null'
          format: date-time
        temperatureC:
          type:
          - number
          - 'null'
          format: double
        lux:
          type:
          - number
          - 'null'
          format: double
        lights:
          $ref: '#/components/schemas/ZoneLights'
        deviceCount:
          type: integer
        offlineDeviceCount:
          type: integer
        status:
          $ref: '#/components/schemas/ZoneStatus'
        updatedAt:
          type: string
          format: date-time
      required:
      - artwork
      - deviceCount
      - id
      - lights
      - lux
      - mode
      - name
      - occupancy
      - occupancySince
      - offlineDeviceCount
      - revision
      - siteId
      - status
      - temperatureC
      - updatedAt
      - vacancyTimeoutMin
    ZoneArtworkKind:
      enum:
      - corridor
      - empty
      - hotel
      - lobby
      - meeting
      - office
      - parking
      - store
      - supermarket
      - warehouse
      type: string
    ZoneDeleteEvent:
      type: object
      properties:
        siteId:
          type: string
          format: uuid
        zoneId:
          type: string
          format: uuid
      required:
      - siteId
      - zoneId
    ZoneInput:
      type: object
      properties:
        name:
          type: string
          maxLength: 60
        artwork:
          $ref: '#/components/schemas/ZoneArtworkKind'
        vacancyTimeoutMin:
          type: integer
          maximum: 120
          minimum: 1
      required:
      - name
    ZoneLights:
      type: object
      properties:
        count:
          type: integer
          description: Pending lights are not counted.
        onCount:
          type: integer
        level:
          type: integer
          description: Mean level of the lights that are on, or 0.
      required:
      - count
      - level
      - onCount
    ZoneMode:
      enum:
      - auto
      - manual
      type: string
    ZoneReading:
      type: object
      properties:
        zoneId:
          type: string
          format: uuid
        temperatureC:
          type:
          - number
          - 'null'
          format: double
        lux:
          type:
          - number
          - 'null'
          format: double
      required:
      - lux
      - temperatureC
      - zoneId
    ZoneStatus:
      type: object
      description: Why the zone's lights are as they are.
      properties:
        code:
          $ref: '#/components/schemas/ZoneStatusCode'
        until:
          type:
          - string
          - 'null'
          format: date-time
        actorName:
          type:
          - string
          - 'null'
          description: Who holds the override. Null for a wall switch.
      required:
      - actorName
      - code
      - until
    ZoneStatusCode:
      enum:
      - no_lights
      - no_motion_sensor
      - awaiting_motion_sensor
      - occupied
      - vacancy_countdown
      - vacant
      - sensors_offline
      - manual
      - override
      type: string
    ZoneUpdateEvent:
      type: object
      properties:
        siteId:
          type: string
          format: uuid
        zones:
          type: array
          items:
            $ref: '#/components/schemas/Zone'
      required:
      - siteId
      - zones
  securitySchemes:
    tokenAuth:
      type: http
      scheme: bearer
x-socket-events:
  command:update:
    $ref: '#/components/schemas/Command'
  device:state:
    $ref: '#/components/schemas/DeviceStateEvent'
  gateway:status:
    $ref: '#/components/schemas/Gateway'
  membership:update:
    $ref: '#/components/schemas/MembershipUpdateEvent'
  reading:
    $ref: '#/components/schemas/ReadingEvent'
  zone:delete:
    $ref: '#/components/schemas/ZoneDeleteEvent'
  zone:update:
    $ref: '#/components/schemas/ZoneUpdateEvent'
