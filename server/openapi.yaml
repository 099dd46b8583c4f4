openapi: 3.1.0
info:
  title: Luxward API
  version: '1'
paths:
  /access-groups/{groupId}:
    patch:
      operationId: updateAccessGroup
      parameters:
      - in: path
        name: groupId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - access-groups
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedAccessGroupChanges'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AccessGroup'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    delete:
      operationId: deleteAccessGroup
      parameters:
      - in: path
        name: groupId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - access-groups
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
  /alerts:
    get:
      operationId: listAlerts
      description: Newest first.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
        description: A page's `nextCursor`.
      - in: query
        name: kind
        schema:
          enum:
          - offline
          - intrusion
          - temp_range
          - door_forced
          - low_battery
          type: string
          minLength: 1
      - in: query
        name: siteId
        schema:
          type: string
          format: uuid
        description: 'Default: every managed site.'
      - in: query
        name: state
        schema:
          enum:
          - open
          - acked
          - cleared
          type: string
          minLength: 1
      tags:
      - alerts
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AlertPage'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /alerts/{alertId}:
    get:
      operationId: getAlert
      parameters:
      - in: path
        name: alertId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - alerts
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Alert'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /alerts/{alertId}/ack:
    post:
      operationId: acknowledgeAlert
      parameters:
      - in: path
        name: alertId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - alerts
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Alert'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /auth/password-reset:
    post:
      operationId: requestPasswordReset
      description: The answer and its timing are the same whether or not the address
        has an account.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EmailInput'
        required: true
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /auth/password-reset/confirm:
    post:
      operationId: resetPassword
      description: Also ends every other sign-in.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordResetInput'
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
  /auth/signout-everywhere:
    post:
      operationId: signOutEverywhere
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
  /closed-days/{closedDayId}:
    put:
      operationId: updateClosedDay
      parameters:
      - in: path
        name: closedDayId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - closed-days
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ClosedDayInput'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ClosedDay'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    delete:
      operationId: deleteClosedDay
      parameters:
      - in: path
        name: closedDayId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - closed-days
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
  /devices/{deviceId}:
    patch:
      operationId: updateDevice
      parameters:
      - in: path
        name: deviceId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - devices
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedDeviceChanges'
      security:
      - tokenAuth: []
      responses:
        '200':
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
    delete:
      operationId: removeDevice
      description: Keeps the device's history and frees its serial.
      parameters:
      - in: path
        name: deviceId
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
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /devices/{deviceId}/history:
    get:
      operationId: getDeviceHistory
      description: The last 24 hours, in 15-minute points.
      parameters:
      - in: path
        name: deviceId
        schema:
          type: string
          format: uuid
        required: true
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
                  $ref: '#/components/schemas/HistoryPoint'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /devices/{deviceId}/identify:
    post:
      operationId: identifyDevice
      description: Blink a light.
      parameters:
      - in: path
        name: deviceId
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
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /devices/{deviceId}/pair:
    post:
      operationId: pairDevice
      parameters:
      - in: path
        name: deviceId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - devices
      security:
      - tokenAuth: []
      responses:
        '200':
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
  /door-grants/{grantId}:
    patch:
      operationId: updateDoorGrant
      parameters:
      - in: path
        name: grantId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - door-grants
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedGrantTerms'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DoorGrant'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    delete:
      operationId: deleteDoorGrant
      parameters:
      - in: path
        name: grantId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - door-grants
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
  /doors/{doorId}:
    patch:
      operationId: updateDoor
      parameters:
      - in: path
        name: doorId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - doors
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedDoorInput'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Door'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /doors/{doorId}/open:
    post:
      operationId: openDoor
      description: A denial is a 403 whose code is a `DenialReason`.
      parameters:
      - in: path
        name: doorId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - doors
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OpenDoorInput'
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
  /gateways/{gatewayId}:
    patch:
      operationId: updateGateway
      parameters:
      - in: path
        name: gatewayId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - gateways
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedGatewayChanges'
      security:
      - tokenAuth: []
      responses:
        '200':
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
    delete:
      operationId: removeGateway
      description: Also removes the gateway's devices.
      parameters:
      - in: path
        name: gatewayId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - gateways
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
  /invitations/accept:
    post:
      operationId: acceptInvitation
      tags:
      - invitations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InviteCodeInput'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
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
  /invitations/preview:
    post:
      operationId: previewInvitation
      tags:
      - invitations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InviteCodeInput'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InvitationPreview'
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
    patch:
      operationId: updateCurrentUser
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedProfile'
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
  /me/delete:
    post:
      operationId: deleteAccount
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordInput'
        required: true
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
  /me/password:
    post:
      operationId: changePassword
      description: Also signs out the user's other phones.
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordChangeInput'
        required: true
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
  /me/photo:
    put:
      operationId: uploadPhoto
      tags:
      - me
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/PhotoInput'
        required: true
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
    delete:
      operationId: deletePhoto
      tags:
      - me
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
  /me/push-token:
    put:
      operationId: registerPushToken
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PushTokenInput'
        required: true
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
  /memberships/{membershipId}:
    get:
      operationId: getMembership
      parameters:
      - in: path
        name: membershipId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - memberships
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MembershipDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    patch:
      operationId: updateMembership
      parameters:
      - in: path
        name: membershipId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - memberships
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedMembershipRights'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MembershipDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /memberships/{membershipId}/resend:
    post:
      operationId: resendInvitation
      parameters:
      - in: path
        name: membershipId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - memberships
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MembershipDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /memberships/{membershipId}/revoke:
    post:
      operationId: revokeMembership
      description: Remove a member or cancel an invitation.
      parameters:
      - in: path
        name: membershipId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - memberships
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
  /memberships/{membershipId}/transfer-ownership:
    post:
      operationId: transferOwnership
      parameters:
      - in: path
        name: membershipId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - memberships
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
  /pushes/{pushId}/confirm:
    post:
      operationId: confirmPush
      description: The phone has shown the `push` event, so no e-mail follows.
      parameters:
      - in: path
        name: pushId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - pushes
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
  /scenes/{sceneId}:
    put:
      operationId: updateScene
      parameters:
      - in: path
        name: sceneId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - scenes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SceneInput'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Scene'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    delete:
      operationId: deleteScene
      description: Also deletes the schedules that run the scene.
      parameters:
      - in: path
        name: sceneId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - scenes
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
  /schedules/{scheduleId}:
    patch:
      operationId: updateSchedule
      parameters:
      - in: path
        name: scheduleId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - schedules
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedScheduleInput'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Schedule'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    delete:
      operationId: deleteSchedule
      parameters:
      - in: path
        name: scheduleId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - schedules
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
  /schedules/{scheduleId}/copy:
    post:
      operationId: copySchedule
      description: A conflict in one zone prevents every copy.
      parameters:
      - in: path
        name: scheduleId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - schedules
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ScheduleCopyInput'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Schedule'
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
  /sites/{siteId}:
    patch:
      operationId: updateSite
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
              $ref: '#/components/schemas/PatchedSiteChanges'
      security:
      - tokenAuth: []
      responses:
        '200':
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
    delete:
      operationId: deleteSite
      parameters:
      - in: query
        name: name
        schema:
          type: string
          maxLength: 200
          minLength: 1
        description: The site's name, as confirmation.
        required: true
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
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /sites/{siteId}/access-events:
    get:
      operationId: listAccessEvents
      description: Newest first. An occupant gets only their own events.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
        description: A page's `nextCursor`.
      - in: query
        name: deviceId
        schema:
          type: string
          format: uuid
      - in: query
        name: firstDate
        schema:
          type: string
          format: date
      - in: query
        name: lastDate
        schema:
          type: string
          format: date
      - in: query
        name: result
        schema:
          enum:
          - granted
          - denied
          - forced
          type: string
          minLength: 1
      - in: path
        name: siteId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: userId
        schema:
          type: string
          format: uuid
      tags:
      - sites
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AccessEventPage'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /sites/{siteId}/access-events/export:
    get:
      operationId: exportAccessEvents
      parameters:
      - in: query
        name: deviceId
        schema:
          type: string
          format: uuid
      - in: query
        name: firstDate
        schema:
          type: string
          format: date
      - in: query
        name: lastDate
        schema:
          type: string
          format: date
      - in: query
        name: result
        schema:
          enum:
          - granted
          - denied
          - forced
          type: string
          minLength: 1
      - in: path
        name: siteId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: userId
        schema:
          type: string
          format: uuid
      tags:
      - sites
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            text/csv:
              schema:
                type: string
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /sites/{siteId}/access-groups:
    get:
      operationId: listAccessGroups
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
                  $ref: '#/components/schemas/AccessGroup'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: createAccessGroup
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
              $ref: '#/components/schemas/AccessGroupInput'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AccessGroup'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /sites/{siteId}/closed-days:
    get:
      operationId: listClosedDays
      description: Those that end this week or later, earliest first.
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
                  $ref: '#/components/schemas/ClosedDay'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: createClosedDay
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
              $ref: '#/components/schemas/ClosedDayInput'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ClosedDay'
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
  /sites/{siteId}/devices/batch:
    post:
      operationId: addDevices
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
              $ref: '#/components/schemas/DeviceBatchInput'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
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
  /sites/{siteId}/discovered-devices:
    get:
      operationId: listDiscoveredDevices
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
                  $ref: '#/components/schemas/DiscoveredDevice'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /sites/{siteId}/door-grants:
    get:
      operationId: listDoorGrants
      parameters:
      - in: query
        name: groupId
        schema:
          type: string
          format: uuid
      - in: query
        name: membershipId
        schema:
          type: string
          format: uuid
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
                  $ref: '#/components/schemas/DoorGrant'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: createDoorGrant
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
              $ref: '#/components/schemas/DoorGrantInput'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DoorGrant'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /sites/{siteId}/door-grants/batch:
    post:
      operationId: createDoorGrants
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
              $ref: '#/components/schemas/DoorGrantBatchInput'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/DoorGrant'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /sites/{siteId}/doors:
    get:
      operationId: listDoors
      description: An occupant gets the doors that they can open now or later.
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
                  $ref: '#/components/schemas/Door'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /sites/{siteId}/energy:
    get:
      operationId: getEnergy
      parameters:
      - in: query
        name: date
        schema:
          type: string
          format: date
        description: 'Any day of the period. Default: today.'
      - in: query
        name: meterId
        schema:
          type: string
          format: uuid
      - in: query
        name: period
        schema:
          enum:
          - day
          - week
          - month
          type: string
          default: day
          minLength: 1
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
                $ref: '#/components/schemas/EnergyReport'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /sites/{siteId}/energy/export:
    get:
      operationId: exportEnergy
      parameters:
      - in: query
        name: date
        schema:
          type: string
          format: date
        description: 'Any day of the period. Default: today.'
      - in: query
        name: meterId
        schema:
          type: string
          format: uuid
      - in: query
        name: period
        schema:
          enum:
          - day
          - week
          - month
          type: string
          default: day
          minLength: 1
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
            text/csv:
              schema:
                type: string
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
  /sites/{siteId}/leave:
    post:
      operationId: leaveSite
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
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /sites/{siteId}/memberships:
    get:
      operationId: listMemberships
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
        description: A page's `nextCursor`.
      - in: query
        name: groupId
        schema:
          type: string
          format: uuid
      - in: query
        name: search
        schema:
          type: string
          maxLength: 100
      - in: path
        name: siteId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: status
        schema:
          enum:
          - invited
          - active
          - revoked
          type: string
          minLength: 1
        description: 'Default: invited and active.'
      tags:
      - sites
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MembershipPage'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: createInvitation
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
              $ref: '#/components/schemas/InvitationInput'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MembershipDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /sites/{siteId}/memberships/batch:
    post:
      operationId: createInvitations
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
              $ref: '#/components/schemas/InvitationBatchInput'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InvitationBatch'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /sites/{siteId}/notification-preferences:
    get:
      operationId: getNotificationPreferences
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
                $ref: '#/components/schemas/NotificationPreferences'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    put:
      operationId: updateNotificationPreferences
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
              $ref: '#/components/schemas/NotificationPreferences'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotificationPreferences'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /sites/{siteId}/occupancy-heatmap:
    get:
      operationId: getOccupancyHeatmap
      parameters:
      - in: query
        name: date
        schema:
          type: string
          format: date
        description: 'Any day of the period. Default: today.'
      - in: query
        name: period
        schema:
          enum:
          - day
          - week
          - month
          type: string
          default: day
          minLength: 1
      - in: path
        name: siteId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: zoneId
        schema:
          type: string
          format: uuid
      tags:
      - sites
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OccupancyHeatmap'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /sites/{siteId}/scene-runs:
    get:
      operationId: listSceneRuns
      description: The latest ten runs, newest first.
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
                  $ref: '#/components/schemas/Command'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /sites/{siteId}/scenes:
    get:
      operationId: listScenes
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
                  $ref: '#/components/schemas/Scene'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: createScene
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
              $ref: '#/components/schemas/SceneInput'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Scene'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /sites/{siteId}/schedules:
    get:
      operationId: listSchedules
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
                  $ref: '#/components/schemas/Schedule'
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
  /users/{userId}/photo:
    get:
      operationId: getUserPhoto
      parameters:
      - in: path
        name: userId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - users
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
      - in: query
        name: moveDevicesTo
        schema:
          type: string
          format: uuid
        description: 'Default: remove them.'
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
  /zones/{zoneId}/activity:
    get:
      operationId: listZoneActivity
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
        description: A page's `nextCursor`.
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
                $ref: '#/components/schemas/ZoneActivityPage'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /zones/{zoneId}/schedules:
    get:
      operationId: listZoneSchedules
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
                type: array
                items:
                  $ref: '#/components/schemas/Schedule'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: createSchedule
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
              $ref: '#/components/schemas/ScheduleInput'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Schedule'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /zones/{zoneId}/suggestions:
    get:
      operationId: getZoneSuggestions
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
                $ref: '#/components/schemas/ZoneSuggestions'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /zones/{zoneId}/timeline:
    get:
      operationId: getZoneTimeline
      parameters:
      - in: query
        name: date
        schema:
          type: string
          format: date
        description: 'Default: today in site time.'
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
                $ref: '#/components/schemas/ZoneTimeline'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
components:
  schemas:
    AccessDay:
      type: object
      properties:
        date:
          type: string
          format: date
        segments:
          type: array
          items:
            $ref: '#/components/schemas/DaySegment'
      required:
      - date
      - segments
    AccessEvent:
      type: object
      properties:
        id:
          type: string
          format: uuid
        siteId:
          type: string
          format: uuid
        deviceId:
          type: string
          format: uuid
        doorName:
          type: string
        userId:
          type:
          - string
          - 'null'
          format: uuid
        personName:
          type:
          - string
          - 'null'
        photoPath:
          type:
          - string
          - 'null'
        result:
          $ref: '#/components/schemas/AccessResult'
        method:
          $ref: '#/components/schemas/AccessMethod'
        reason:
          oneOf:
          - $ref: '#/components/schemas/DenialReason'
          - $ref: '#/components/schemas/NullEnum'
        commandId:
          type:
          - string
          - 'null'
          format: uuid
        commandStatus:
          oneOf:
          - $ref: '#/components/schemas/CommandStatus'
          - $ref: '#/components/schemas/NullEnum'
        at:
          type: string
          format: date-time
      required:
      - at
      - commandId
      - commandStatus
      - deviceId
      - doorName
      - id
      - method
      - personName
      - photoPath
      - reason
      - result
      - siteId
      - userId
    AccessEventPage:
      type: object
      properties:
        next:
          type:
          - string
          - 'null'
          description: URL of the next page.
        nextCursor:
          type:
          - string
          - 'null'
        results:
          type: array
          items:
            $ref: '#/components/schemas/AccessEvent'
      required:
      - next
      - nextCursor
      - results
    AccessGroup:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        memberCount:
          type: integer
      required:
      - id
      - memberCount
      - name
    AccessGroupInput:
      type: object
      properties:
        name:
          type: string
          maxLength: 60
      required:
      - name
    AccessMethod:
      enum:
      - app
      - card
      - manual
      type: string
    AccessResult:
      enum:
      - granted
      - denied
      - forced
      type: string
    AccessUpdateEvent:
      type: object
      description: The site's people, groups, grants or door settings changed.
      properties:
        siteId:
          type: string
          format: uuid
      required:
      - siteId
    ActivityKind:
      enum:
      - mode_changed
      - mode_resumed
      - lights_changed
      type: string
    AirconMode:
      enum:
      - cool
      - heat
      - dry
      - fan
      - auto
      type: string
    Alert:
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
        kind:
          $ref: '#/components/schemas/AlertKind'
        state:
          $ref: '#/components/schemas/AlertState'
        gatewayId:
          type:
          - string
          - 'null'
          format: uuid
        zoneId:
          type:
          - string
          - 'null'
          format: uuid
        deviceId:
          type:
          - string
          - 'null'
          format: uuid
        sourceName:
          type: string
          description: Of the gateway, zone or device.
        at:
          type: string
          format: date-time
        lastAt:
          type: string
          format: date-time
        count:
          type: integer
        value:
          type:
          - number
          - 'null'
          format: double
          description: Degrees Celsius or battery percent.
        ackBy:
          type:
          - string
          - 'null'
          format: uuid
        ackByName:
          type:
          - string
          - 'null'
        ackAt:
          type:
          - string
          - 'null'
          format: date-time
        clearedAt:
          type:
          - string
          - 'null'
          format: date-time
      required:
      - ackAt
      - ackBy
      - ackByName
      - at
      - clearedAt
      - count
      - deviceId
      - gatewayId
      - id
      - kind
      - lastAt
      - revision
      - siteId
      - sourceName
      - state
      - value
      - zoneId
    AlertKind:
      enum:
      - offline
      - intrusion
      - temp_range
      - door_forced
      - low_battery
      type: string
    AlertPage:
      type: object
      properties:
        next:
          type:
          - string
          - 'null'
          description: URL of the next page.
        nextCursor:
          type:
          - string
          - 'null'
        results:
          type: array
          items:
            $ref: '#/components/schemas/Alert'
      required:
      - next
      - nextCursor
      - results
    AlertState:
      enum:
      - open
      - acked
      - cleared
      type: string
    AssignableRole:
      enum:
      - manager
      - occupant
      type: string
    BaselineOrigin:
      enum:
      - entered
      - measured
      type: string
    Cause:
      enum:
      - user
      - wall_switch
      - scene
      - schedule
      - schedule_end
      - closed_day
      - authorised_entry
      - rearming
      - intrusion
      - motion
      - vacancy
      - constant_lux
      - automation
      type: string
    ClosedDay:
      type: object
      properties:
        name:
          type: string
          maxLength: 60
        firstDate:
          type: string
          format: date
        lastDate:
          type: string
          format: date
        mode:
          $ref: '#/components/schemas/ClosedMode'
        zoneIds:
          type: array
          items:
            type: string
            format: uuid
        id:
          type: string
          format: uuid
      required:
      - firstDate
      - id
      - lastDate
      - mode
      - name
      - zoneIds
    ClosedDayInput:
      type: object
      properties:
        name:
          type: string
          maxLength: 60
        firstDate:
          type: string
          format: date
        lastDate:
          type: string
          format: date
        mode:
          $ref: '#/components/schemas/ClosedMode'
        zoneIds:
          type: array
          items:
            type: string
            format: uuid
      required:
      - firstDate
      - lastDate
      - mode
      - name
      - zoneIds
    ClosedMode:
      enum:
      - 'off'
      - antitheft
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
        actorName:
          type:
          - string
          - 'null'
          description: The user's or the scene's name.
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
      - actorName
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
      - setpoint
      - mode
      - scene
      - open_door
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
        setpointC:
          type: number
          format: double
          maximum: 30
          minimum: 16
        airconMode:
          $ref: '#/components/schemas/AirconMode'
        fanMode:
          $ref: '#/components/schemas/FanMode'
        deviceType:
          allOf:
          - $ref: '#/components/schemas/DeviceType'
          description: 'What a zone''s `on` or `off` switches. Default: light.'
        mode:
          $ref: '#/components/schemas/ZoneMode'
        sceneId:
          type: string
          format: uuid
        unlockSeconds:
          type: integer
    DaySegment:
      type: object
      properties:
        startMinute:
          type: integer
        endMinute:
          type: integer
      required:
      - endMinute
      - startMinute
    DenialReason:
      enum:
      - no_grant
      - outside_window
      - grant_not_started
      - grant_expired
      - closed_day
      - access_revoked
      type: string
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
          description: Rises with every change except a sensor reading.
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
        settings:
          $ref: '#/components/schemas/DeviceSettings'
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
      - settings
      - siteId
      - state
      - stateChangedAt
      - streamUrl
      - type
      - zoneId
    DeviceBatchInput:
      type: object
      properties:
        devices:
          type: array
          items:
            $ref: '#/components/schemas/DeviceInput'
          maxItems: 500
      required:
      - devices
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
    DeviceSettings:
      type: object
      properties:
        minTempC:
          type: number
          format: double
          maximum: 200
          minimum: -100
        maxTempC:
          type: number
          format: double
          maximum: 200
          minimum: -100
        tempDelayMin:
          type: integer
          maximum: 240
          minimum: 0
        contactSerial:
          type: string
          description: Serial of a door's contact sensor. Blank if it has none.
          maxLength: 200
      required:
      - contactSerial
      - maxTempC
      - minTempC
      - tempDelayMin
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
    DiscoveredDevice:
      type: object
      properties:
        gatewayId:
          type: string
          format: uuid
        serial:
          type: string
        type:
          $ref: '#/components/schemas/DeviceType'
        endpoint:
          type: string
        model:
          type: string
      required:
      - endpoint
      - gatewayId
      - model
      - serial
      - type
    Door:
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
        name:
          type: string
        state:
          $ref: '#/components/schemas/DeviceState'
        locked:
          type:
          - boolean
          - 'null'
        open:
          type:
          - boolean
          - 'null'
        unlockSeconds:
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
        access:
          $ref: '#/components/schemas/DoorAccess'
        lastOpening:
          oneOf:
          - $ref: '#/components/schemas/DoorOpening'
          - type: 'null'
          description: Null for an occupant.
      required:
      - access
      - id
      - lastOpening
      - lat
      - lng
      - locked
      - name
      - open
      - revision
      - siteId
      - state
      - unlockSeconds
    DoorAccess:
      type: object
      description: When the caller can open the door.
      properties:
        isAllowed:
          type: boolean
        until:
          type:
          - string
          - 'null'
          format: date-time
          description: Null beyond a week from now.
        nextStart:
          type:
          - string
          - 'null'
          format: date-time
          description: Null while allowed.
        nextEnd:
          type:
          - string
          - 'null'
          format: date-time
      required:
      - isAllowed
      - nextEnd
      - nextStart
      - until
    DoorGrant:
      type: object
      properties:
        days:
          type: array
          items:
            type: integer
            maximum: 6
            minimum: 0
          description: 0 is Sunday.
        to:
          type: string
          pattern: ^([01]\d|2[0-3]):[0-5]\d$
        endsNextDay:
          type: boolean
        validFrom:
          type:
          - string
          - 'null'
          format: date
        validUntil:
          type:
          - string
          - 'null'
          format: date
        validOnClosedDays:
          type: boolean
        disarmZoneIds:
          type: array
          items:
            type: string
            format: uuid
          description: May include zones that were deleted since.
        id:
          type: string
          format: uuid
        deviceId:
          type: string
          format: uuid
        doorName:
          type: string
        membershipId:
          type:
          - string
          - 'null'
          format: uuid
        groupId:
          type:
          - string
          - 'null'
          format: uuid
        groupName:
          type:
          - string
          - 'null'
        from:
          type: string
          pattern: ^([01]\d|2[0-3]):[0-5]\d$
      required:
      - days
      - deviceId
      - disarmZoneIds
      - doorName
      - endsNextDay
      - from
      - groupId
      - groupName
      - id
      - membershipId
      - to
      - validFrom
      - validOnClosedDays
      - validUntil
    DoorGrantBatchInput:
      type: object
      properties:
        membershipId:
          type: string
          format: uuid
        groupId:
          type: string
          format: uuid
        days:
          type: array
          items:
            type: integer
            maximum: 6
            minimum: 0
          description: 0 is Sunday.
        to:
          type: string
          pattern: ^([01]\d|2[0-3]):[0-5]\d$
        endsNextDay:
          type: boolean
        validFrom:
          type:
          - string
          - 'null'
          format: date
        validUntil:
          type:
          - string
          - 'null'
          format: date
        validOnClosedDays:
          type: boolean
        disarmZoneIds:
          type: array
          items:
            type: string
            format: uuid
        deviceIds:
          type: array
          items:
            type: string
            format: uuid
        from:
          type: string
          pattern: ^([01]\d|2[0-3]):[0-5]\d$
      required:
      - days
      - deviceIds
      - from
      - to
    DoorGrantInput:
      type: object
      properties:
        membershipId:
          type: string
          format: uuid
        groupId:
          type: string
          format: uuid
        days:
          type: array
          items:
            type: integer
            maximum: 6
            minimum: 0
          description: 0 is Sunday.
        to:
          type: string
          pattern: ^([01]\d|2[0-3]):[0-5]\d$
        endsNextDay:
          type: boolean
        validFrom:
          type:
          - string
          - 'null'
          format: date
        validUntil:
          type:
          - string
          - 'null'
          format: date
        validOnClosedDays:
          type: boolean
        disarmZoneIds:
          type: array
          items:
            type: string
            format: uuid
        deviceId:
          type: string
          format: uuid
        from:
          type: string
          pattern: ^([01]\d|2[0-3]):[0-5]\d$
      required:
      - days
      - deviceId
      - from
      - to
    DoorOpening:
      type: object
      properties:
        result:
          $ref: '#/components/schemas/AccessResult'
        at:
          type: string
          format: date-time
      required:
      - at
      - result
    DoorState:
      type: object
      description: The part of a door that every member with access to it may see.
      properties:
        id:
          type: string
          format: uuid
        siteId:
          type: string
          format: uuid
        revision:
          type: integer
        name:
          type: string
        state:
          $ref: '#/components/schemas/DeviceState'
        locked:
          type:
          - boolean
          - 'null'
        open:
          type:
          - boolean
          - 'null'
      required:
      - id
      - locked
      - name
      - open
      - revision
      - siteId
      - state
    EmailInput:
      type: object
      properties:
        email:
          type: string
          format: email
          maxLength: 254
      required:
      - email
    EmptyWindow:
      type: object
      properties:
        days:
          type: array
          items:
            type: integer
            maximum: 6
            minimum: 0
          description: 0 is Sunday.
        start:
          type: string
          pattern: ^([01]\d|2[0-3]):[0-5]\d$
        end:
          type: string
          pattern: ^([01]\d|2[0-3]):[0-5]\d$
        endsNextDay:
          type: boolean
      required:
      - days
      - end
      - endsNextDay
      - start
    EnergyBaseline:
      type: object
      properties:
        kwhPerDay:
          type:
          - number
          - 'null'
          format: double
        origin:
          oneOf:
          - $ref: '#/components/schemas/BaselineOrigin'
          - $ref: '#/components/schemas/NullEnum'
        measuredDayCount:
          type: integer
        requiredDayCount:
          type: integer
        isMeasuring:
          type: boolean
          description: There is none yet, and all zones are Manual.
      required:
      - isMeasuring
      - kwhPerDay
      - measuredDayCount
      - origin
      - requiredDayCount
    EnergyPoint:
      type: object
      properties:
        start:
          type: string
          format: date-time
        kwh:
          type:
          - number
          - 'null'
          format: double
        isPartial:
          type: boolean
        baselineKwh:
          type:
          - number
          - 'null'
          format: double
          description: Set for a day that counts towards the savings.
      required:
      - baselineKwh
      - isPartial
      - kwh
      - start
    EnergyPolicy:
      type: object
      properties:
        baselineKwhPerDay:
          type:
          - number
          - 'null'
          format: double
          maximum: 10000000
          minimum: 0.1
        tariffPerKwh:
          type:
          - number
          - 'null'
          format: double
          maximum: 1000000
          minimum: 0
        currency:
          description: ISO 4217.
          oneOf:
          - type: string
            pattern: ^[A-Za-z]{3}$
          - type: string
            maxLength: 0
        subMeterIds:
          type: array
          items:
            type: string
            format: uuid
          description: Meters that the site's total leaves out.
        maxLightLevel:
          type: integer
          maximum: 100
          minimum: 30
        minCoolingSetpointC:
          type: number
          format: double
          maximum: 30
          minimum: 16
        maxHeatingSetpointC:
          type: number
          format: double
          maximum: 30
          minimum: 16
      required:
      - baselineKwhPerDay
      - currency
      - maxHeatingSetpointC
      - maxLightLevel
      - minCoolingSetpointC
      - subMeterIds
      - tariffPerKwh
    EnergyReport:
      type: object
      properties:
        firstDate:
          type: string
          format: date
        lastDate:
          type: string
          format: date
        previousDate:
          type:
          - string
          - 'null'
          format: date
        nextDate:
          type:
          - string
          - 'null'
          format: date
        isSoFar:
          type: boolean
          description: The period includes today.
        actualKwh:
          type:
          - number
          - 'null'
          format: double
          description: All measured use.
        comparedKwh:
          type:
          - number
          - 'null'
          format: double
          description: Use on the days that count towards the savings.
        comparedDayCount:
          type: integer
        baselineKwh:
          type:
          - number
          - 'null'
          format: double
          description: The baseline of those days.
        savedKwh:
          type:
          - number
          - 'null'
          format: double
        savingsPercent:
          type:
          - number
          - 'null'
          format: double
        savedAmount:
          type:
          - number
          - 'null'
          format: double
        currency:
          type:
          - string
          - 'null'
        baseline:
          $ref: '#/components/schemas/EnergyBaseline'
        series:
          type: array
          items:
            $ref: '#/components/schemas/EnergyPoint'
          description: Hours of a day, otherwise days.
        meters:
          type: array
          items:
            $ref: '#/components/schemas/MeterUse'
      required:
      - actualKwh
      - baseline
      - baselineKwh
      - comparedDayCount
      - comparedKwh
      - currency
      - firstDate
      - isSoFar
      - lastDate
      - meters
      - nextDate
      - previousDate
      - savedAmount
      - savedKwh
      - savingsPercent
      - series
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
        params:
          type: object
          additionalProperties:
            type: string
          description: The values named in `detail`.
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
    GatewayDeleteEvent:
      type: object
      properties:
        siteId:
          type: string
          format: uuid
        gatewayId:
          type: string
          format: uuid
      required:
      - gatewayId
      - siteId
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
    HistoryPoint:
      type: object
      properties:
        start:
          type: string
          format: date-time
        value:
          type:
          - number
          - 'null'
          format: double
          description: Mean °C or lx, share of time with motion, or kWh used.
      required:
      - start
      - value
    InvitationBatch:
      type: object
      properties:
        invited:
          type: array
          items:
            $ref: '#/components/schemas/Membership'
        skipped:
          type: array
          items:
            $ref: '#/components/schemas/SkippedAddress'
      required:
      - invited
      - skipped
    InvitationBatchInput:
      type: object
      properties:
        role:
          $ref: '#/components/schemas/AssignableRole'
        zoneId:
          type:
          - string
          - 'null'
          format: uuid
        groupIds:
          type: array
          items:
            type: string
            format: uuid
        emails:
          type: array
          items:
            type: string
            format: email
            maxLength: 254
          maxItems: 500
      required:
      - emails
      - role
    InvitationInput:
      type: object
      properties:
        role:
          $ref: '#/components/schemas/AssignableRole'
        zoneId:
          type:
          - string
          - 'null'
          format: uuid
        groupIds:
          type: array
          items:
            type: string
            format: uuid
        email:
          type: string
          format: email
          maxLength: 254
      required:
      - email
      - role
    InvitationPreview:
      type: object
      properties:
        siteId:
          type: string
          format: uuid
        siteName:
          type: string
        inviterName:
          type: string
        email:
          type: string
          format: email
        role:
          $ref: '#/components/schemas/Role'
        hasAccount:
          type: boolean
          readOnly: true
      required:
      - email
      - hasAccount
      - inviterName
      - role
      - siteId
      - siteName
    InviteCodeInput:
      type: object
      properties:
        inviteCode:
          type: string
          maxLength: 200
      required:
      - inviteCode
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
    Locale:
      enum:
      - en
      - vi
      type: string
    Membership:
      type: object
      properties:
        id:
          type: string
          format: uuid
        siteId:
          type: string
          format: uuid
        userId:
          type:
          - string
          - 'null'
          format: uuid
        email:
          type: string
          format: email
        displayName:
          type: string
          description: The address, until the person joins.
        photoPath:
          type:
          - string
          - 'null'
        role:
          $ref: '#/components/schemas/Role'
        status:
          $ref: '#/components/schemas/MembershipStatus'
        zoneId:
          type:
          - string
          - 'null'
          format: uuid
        groupIds:
          type: array
          items:
            type: string
            format: uuid
        doorCount:
          type: integer
          description: Doors with an unexpired grant.
        inviteCode:
          type:
          - string
          - 'null'
          description: Shown only to its issuer.
        inviteLink:
          type:
          - string
          - 'null'
        expiresAt:
          type:
          - string
          - 'null'
          format: date-time
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - displayName
      - doorCount
      - email
      - expiresAt
      - groupIds
      - id
      - inviteCode
      - inviteLink
      - photoPath
      - role
      - siteId
      - status
      - userId
      - zoneId
    MembershipDetail:
      type: object
      properties:
        id:
          type: string
          format: uuid
        siteId:
          type: string
          format: uuid
        userId:
          type:
          - string
          - 'null'
          format: uuid
        email:
          type: string
          format: email
        displayName:
          type: string
          description: The address, until the person joins.
        photoPath:
          type:
          - string
          - 'null'
        role:
          $ref: '#/components/schemas/Role'
        status:
          $ref: '#/components/schemas/MembershipStatus'
        zoneId:
          type:
          - string
          - 'null'
          format: uuid
        groupIds:
          type: array
          items:
            type: string
            format: uuid
        doorCount:
          type: integer
          description: Doors with an unexpired grant.
        inviteCode:
          type:
          - string
          - 'null'
          description: Shown only to its issuer.
        inviteLink:
          type:
          - string
          - 'null'
        expiresAt:
          type:
          - string
          - 'null'
          format: date-time
        createdAt:
          type: string
          format: date-time
        grants:
          type: array
          items:
            $ref: '#/components/schemas/DoorGrant'
          description: Own grants and those of the groups.
        week:
          type: array
          items:
            $ref: '#/components/schemas/AccessDay'
          description: This week in site time, from Monday.
      required:
      - createdAt
      - displayName
      - doorCount
      - email
      - expiresAt
      - grants
      - groupIds
      - id
      - inviteCode
      - inviteLink
      - photoPath
      - role
      - siteId
      - status
      - userId
      - week
      - zoneId
    MembershipPage:
      type: object
      properties:
        next:
          type:
          - string
          - 'null'
          description: URL of the next page.
        nextCursor:
          type:
          - string
          - 'null'
        count:
          type: integer
          description: Matches on all pages.
        results:
          type: array
          items:
            $ref: '#/components/schemas/Membership'
      required:
      - count
      - next
      - nextCursor
      - results
    MembershipStatus:
      enum:
      - invited
      - active
      - revoked
      type: string
    MembershipUpdateEvent:
      type: object
      description: The recipient's role or rights on the site changed.
      properties:
        siteId:
          type: string
          format: uuid
      required:
      - siteId
    MeterUse:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        isSubMeter:
          type: boolean
        kwh:
          type:
          - number
          - 'null'
          format: double
        sharePercent:
          type:
          - number
          - 'null'
          format: double
          description: Of the main meters' total.
      required:
      - id
      - isSubMeter
      - kwh
      - name
      - sharePercent
    NotificationPreferences:
      type: object
      properties:
        mutedAlertKinds:
          type: array
          items:
            $ref: '#/components/schemas/AlertKind'
          maxItems: 5
      required:
      - mutedAlertKinds
    NullEnum:
      type: 'null'
    OccupancyHeatmap:
      type: object
      properties:
        shares:
          type: array
          items:
            type: array
            items:
              type:
              - number
              - 'null'
              format: double
          description: '7 weekdays from Sunday, each with 24 hours: the share of time
            occupied, 0 to 1.'
      required:
      - shares
    OccupancyStatus:
      enum:
      - occupied
      - empty
      - unknown
      - no_sensor
      type: string
    OpenDoorInput:
      type: object
      properties:
        commandId:
          type: string
          format: uuid
          description: A repeat unlocks only once.
    PasswordChangeInput:
      type: object
      properties:
        currentPassword:
          type: string
          maxLength: 128
        newPassword:
          type: string
          maxLength: 128
      required:
      - currentPassword
      - newPassword
    PasswordInput:
      type: object
      properties:
        password:
          type: string
          maxLength: 128
      required:
      - password
    PasswordResetInput:
      type: object
      properties:
        email:
          type: string
          format: email
          maxLength: 254
        code:
          type: string
          maxLength: 200
        password:
          type: string
          maxLength: 128
      required:
      - code
      - email
      - password
    PatchedAccessGroupChanges:
      type: object
      properties:
        name:
          type: string
          maxLength: 60
        addMembershipIds:
          type: array
          items:
            type: string
            format: uuid
        removeMembershipIds:
          type: array
          items:
            type: string
            format: uuid
    PatchedDeviceChanges:
      type: object
      properties:
        minTempC:
          type: number
          format: double
          maximum: 200
          minimum: -100
        maxTempC:
          type: number
          format: double
          maximum: 200
          minimum: -100
        tempDelayMin:
          type: integer
          maximum: 240
          minimum: 0
        contactSerial:
          type: string
          description: Serial of a door's contact sensor. Blank if it has none.
          maxLength: 200
        name:
          type: string
          maxLength: 60
        zoneId:
          type: string
          format: uuid
        streamUrl:
          type: string
          maxLength: 2000
    PatchedDoorInput:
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
        unlockSeconds:
          type: integer
          maximum: 60
          minimum: 1
    PatchedGatewayChanges:
      type: object
      properties:
        name:
          type: string
          maxLength: 60
    PatchedGrantTerms:
      type: object
      properties:
        days:
          type: array
          items:
            type: integer
            maximum: 6
            minimum: 0
          description: 0 is Sunday.
        to:
          type: string
          pattern: ^([01]\d|2[0-3]):[0-5]\d$
        endsNextDay:
          type: boolean
        validFrom:
          type:
          - string
          - 'null'
          format: date
        validUntil:
          type:
          - string
          - 'null'
          format: date
        validOnClosedDays:
          type: boolean
        disarmZoneIds:
          type: array
          items:
            type: string
            format: uuid
        from:
          type: string
          pattern: ^([01]\d|2[0-3]):[0-5]\d$
    PatchedMembershipRights:
      type: object
      properties:
        role:
          $ref: '#/components/schemas/AssignableRole'
        zoneId:
          type:
          - string
          - 'null'
          format: uuid
        groupIds:
          type: array
          items:
            type: string
            format: uuid
    PatchedProfile:
      type: object
      properties:
        displayName:
          type: string
          maxLength: 60
        locale:
          allOf:
          - $ref: '#/components/schemas/Locale'
          description: The language of the user's mail and pushes.
    PatchedScheduleInput:
      type: object
      properties:
        days:
          type: array
          items:
            type: integer
            maximum: 6
            minimum: 0
          description: 0 is Sunday.
        start:
          type: string
          pattern: ^([01]\d|2[0-3]):[0-5]\d$
        end:
          type: string
          pattern: ^([01]\d|2[0-3]):[0-5]\d$
        endsNextDay:
          type: boolean
        targetMode:
          oneOf:
          - $ref: '#/components/schemas/ZoneMode'
          - $ref: '#/components/schemas/NullEnum'
        sceneId:
          type:
          - string
          - 'null'
          format: uuid
        enabled:
          type: boolean
    PatchedSiteChanges:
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
        baselineKwhPerDay:
          type:
          - number
          - 'null'
          format: double
          maximum: 10000000
          minimum: 0.1
        tariffPerKwh:
          type:
          - number
          - 'null'
          format: double
          maximum: 1000000
          minimum: 0
        currency:
          description: ISO 4217.
          oneOf:
          - type: string
            pattern: ^[A-Za-z]{3}$
          - type: string
            maxLength: 0
        subMeterIds:
          type: array
          items:
            type: string
            format: uuid
          description: Meters that the site's total leaves out.
        maxLightLevel:
          type: integer
          maximum: 100
          minimum: 30
        minCoolingSetpointC:
          type: number
          format: double
          maximum: 30
          minimum: 16
        maxHeatingSetpointC:
          type: number
          format: double
          maximum: 30
          minimum: 16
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
        luxTarget:
          type:
          - integer
          - 'null'
          maximum: 1000
          minimum: 100
        daylightHarvest:
          type: boolean
        learnFromOccupancy:
          type: boolean
    PhotoInput:
      type: object
      properties:
        photo:
          type: string
          format: binary
      required:
      - photo
    PushEvent:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        body:
          type: string
        alertId:
          type:
          - string
          - 'null'
          format: uuid
      required:
      - alertId
      - body
      - id
      - title
    PushTokenInput:
      type: object
      properties:
        token:
          type: string
          maxLength: 500
      required:
      - token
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
    Scene:
      type: object
      properties:
        id:
          type: string
          format: uuid
        siteId:
          type: string
          format: uuid
        name:
          type: string
        icon:
          $ref: '#/components/schemas/SceneIcon'
        actions:
          type: array
          items:
            $ref: '#/components/schemas/SceneAction'
          description: Without removed devices.
      required:
      - actions
      - icon
      - id
      - name
      - siteId
    SceneAction:
      type: object
      properties:
        action:
          $ref: '#/components/schemas/CommandAction'
        value:
          $ref: '#/components/schemas/CommandValue'
        deviceId:
          type: string
          format: uuid
      required:
      - action
      - deviceId
    SceneIcon:
      enum:
      - lightbulb
      - sunrise
      - sun
      - moon
      - presentation
      - meeting
      - cleaning
      - coffee
      - shopping
      - delivery
      - party
      - leaf
      type: string
    SceneInput:
      type: object
      properties:
        name:
          type: string
          maxLength: 60
        icon:
          $ref: '#/components/schemas/SceneIcon'
        actions:
          type: array
          items:
            $ref: '#/components/schemas/SceneAction'
      required:
      - actions
      - name
    SceneUpdateEvent:
      type: object
      description: The site's scenes changed.
      properties:
        siteId:
          type: string
          format: uuid
      required:
      - siteId
    Schedule:
      type: object
      properties:
        days:
          type: array
          items:
            type: integer
            maximum: 6
            minimum: 0
          description: 0 is Sunday.
        start:
          type: string
          pattern: ^([01]\d|2[0-3]):[0-5]\d$
        end:
          type: string
          pattern: ^([01]\d|2[0-3]):[0-5]\d$
        endsNextDay:
          type: boolean
        targetMode:
          oneOf:
          - $ref: '#/components/schemas/ZoneMode'
          - $ref: '#/components/schemas/NullEnum'
        sceneId:
          type:
          - string
          - 'null'
          format: uuid
        enabled:
          type: boolean
        id:
          type: string
          format: uuid
        zoneId:
          type: string
          format: uuid
      required:
      - days
      - enabled
      - end
      - endsNextDay
      - id
      - sceneId
      - start
      - targetMode
      - zoneId
    ScheduleCopyInput:
      type: object
      properties:
        zoneIds:
          type: array
          items:
            type: string
            format: uuid
      required:
      - zoneIds
    ScheduleInput:
      type: object
      properties:
        days:
          type: array
          items:
            type: integer
            maximum: 6
            minimum: 0
          description: 0 is Sunday.
        start:
          type: string
          pattern: ^([01]\d|2[0-3]):[0-5]\d$
        end:
          type: string
          pattern: ^([01]\d|2[0-3]):[0-5]\d$
        endsNextDay:
          type: boolean
        targetMode:
          oneOf:
          - $ref: '#/components/schemas/ZoneMode'
          - $ref: '#/components/schemas/NullEnum'
        sceneId:
          type:
          - string
          - 'null'
          format: uuid
        enabled:
          type: boolean
      required:
      - days
      - end
      - start
    ScheduleUpdateEvent:
      type: object
      description: The site's schedules or closed days changed.
      properties:
        siteId:
          type: string
          format: uuid
      required:
      - siteId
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
        inviteCode:
          type: string
          maxLength: 200
      required:
      - email
      - password
    SignUpInput:
      type: object
      properties:
        email:
          type: string
          format: email
          description: Required without `inviteCode`.
          maxLength: 254
        password:
          type: string
          maxLength: 128
        inviteCode:
          type: string
          maxLength: 200
        displayName:
          type: string
          maxLength: 60
      required:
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
        energyPolicy:
          oneOf:
          - $ref: '#/components/schemas/EnergyPolicy'
          - type: 'null'
          description: Null for an occupant.
      required:
      - artwork
      - createdAt
      - energyPolicy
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
        openAlertCount:
          type: integer
        todayKwh:
          type:
          - number
          - 'null'
          format: double
      required:
      - gatewayCount
      - litZoneCount
      - offlineGatewayCount
      - openAlertCount
      - todayKwh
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
    SkipReason:
      enum:
      - already_member
      - already_invited
      type: string
    SkippedAddress:
      type: object
      properties:
        email:
          type: string
          format: email
        reason:
          $ref: '#/components/schemas/SkipReason'
      required:
      - email
      - reason
    TimelineTrack:
      type: object
      properties:
        totalMinutes:
          type: integer
        segments:
          type: array
          items:
            $ref: '#/components/schemas/DaySegment'
          description: One within a minute has no length.
      required:
      - segments
      - totalMinutes
    TimeoutOption:
      type: object
      properties:
        timeoutMin:
          type: integer
        litHours:
          type: number
          format: double
        retriggerCount:
          type: integer
          description: Switch-offs followed by motion within 2 minutes.
      required:
      - litHours
      - retriggerCount
      - timeoutMin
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
        displayName:
          type: string
          maxLength: 60
        locale:
          allOf:
          - $ref: '#/components/schemas/Locale'
          description: The language of the user's mail and pushes.
        id:
          type: string
          format: uuid
        email:
          type: string
          format: email
        photoPath:
          type:
          - string
          - 'null'
          description: Needs the bearer token.
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - displayName
      - email
      - id
      - locale
      - photoPath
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
        luxTarget:
          type:
          - integer
          - 'null'
        daylightHarvest:
          type: boolean
        learnFromOccupancy:
          type: boolean
        disarmedAt:
          type:
          - string
          - 'null'
          format: date-time
          description: Set from an authorised entry until the zone re-arms.
        rearmAt:
          type:
          - string
          - 'null'
          format: date-time
          description: Null while occupied.
        setpointC:
          type: number
          format: double
        airconMode:
          $ref: '#/components/schemas/AirconMode'
        fanMode:
          $ref: '#/components/schemas/FanMode'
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
        aircon:
          $ref: '#/components/schemas/ZoneAircon'
        calendar:
          $ref: '#/components/schemas/ZoneCalendar'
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
      - aircon
      - airconMode
      - artwork
      - calendar
      - daylightHarvest
      - deviceCount
      - disarmedAt
      - fanMode
      - id
      - learnFromOccupancy
      - lights
      - lux
      - luxTarget
      - mode
      - name
      - occupancy
      - occupancySince
      - offlineDeviceCount
      - rearmAt
      - revision
      - setpointC
      - siteId
      - status
      - temperatureC
      - updatedAt
      - vacancyTimeoutMin
    ZoneActivity:
      type: object
      properties:
        id:
          type: string
          format: uuid
        at:
          type: string
          format: date-time
        kind:
          $ref: '#/components/schemas/ActivityKind'
        cause:
          $ref: '#/components/schemas/Cause'
        actorName:
          type:
          - string
          - 'null'
          description: The user's or the scene's name.
        mode:
          allOf:
          - $ref: '#/components/schemas/ZoneMode'
          description: The mode after the change.
        level:
          type:
          - integer
          - 'null'
          description: 0 is off. Null for a mode or a scene.
        deviceName:
          type:
          - string
          - 'null'
          description: Set if only one light was addressed.
      required:
      - actorName
      - at
      - cause
      - deviceName
      - id
      - kind
      - level
      - mode
    ZoneActivityPage:
      type: object
      properties:
        next:
          type:
          - string
          - 'null'
          description: URL of the next page.
        nextCursor:
          type:
          - string
          - 'null'
        results:
          type: array
          items:
            $ref: '#/components/schemas/ZoneActivity'
      required:
      - next
      - nextCursor
      - results
    ZoneAircon:
      type: object
      properties:
        count:
          type: integer
        onCount:
          type: integer
        isEco:
          type: boolean
        ecoSetpointC:
          type: number
          format: double
      required:
      - count
      - ecoSetpointC
      - isEco
      - onCount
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
    ZoneCalendar:
      type: object
      properties:
        scheduleId:
          type:
          - string
          - 'null'
          format: uuid
          description: The running schedule.
        closedDayId:
          type:
          - string
          - 'null'
          format: uuid
        nextBoundaryAt:
          type:
          - string
          - 'null'
          format: date-time
      required:
      - closedDayId
      - nextBoundaryAt
      - scheduleId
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
        luxTarget:
          type:
          - integer
          - 'null'
          maximum: 1000
          minimum: 100
        daylightHarvest:
          type: boolean
        learnFromOccupancy:
          type: boolean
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
      - stealth
      - antitheft
      - 'off'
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
        cause:
          description: Of an override.
          oneOf:
          - $ref: '#/components/schemas/Cause'
          - $ref: '#/components/schemas/NullEnum'
        actorName:
          type:
          - string
          - 'null'
          description: The user or scene that holds the override. An occupant gets
            no user's name.
      required:
      - actorName
      - cause
      - code
      - until
    ZoneStatusCode:
      enum:
      - no_lights
      - no_motion_sensor
      - awaiting_motion_sensor
      - occupied
      - holding_lux
      - vacancy_countdown
      - vacant
      - standby_countdown
      - standby
      - armed
      - intrusion
      - sensors_offline
      - manual
      - 'off'
      - override
      type: string
    ZoneSuggestions:
      type: object
      properties:
        historyDays:
          type: integer
          description: Of the last 28, with known occupancy.
        minHistoryDays:
          type: integer
        timeoutOptions:
          type: array
          items:
            $ref: '#/components/schemas/TimeoutOption'
        suggestedTimeoutMin:
          type:
          - integer
          - 'null'
        emptyWindows:
          type: array
          items:
            $ref: '#/components/schemas/EmptyWindow'
          description: Always empty, and not scheduled.
      required:
      - emptyWindows
      - historyDays
      - minHistoryDays
      - suggestedTimeoutMin
      - timeoutOptions
    ZoneTimeline:
      type: object
      properties:
        date:
          type: string
          format: date
        occupied:
          $ref: '#/components/schemas/TimelineTrack'
        lit:
          $ref: '#/components/schemas/TimelineTrack'
      required:
      - date
      - lit
      - occupied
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
  access:event:
    $ref: '#/components/schemas/AccessEvent'
  access:update:
    $ref: '#/components/schemas/AccessUpdateEvent'
  command:update:
    $ref: '#/components/schemas/Command'
  device:state:
    $ref: '#/components/schemas/DeviceStateEvent'
  door:state:
    $ref: '#/components/schemas/DoorState'
  gateway:status:
    $ref: '#/components/schemas/Gateway'
  gateway:delete:
    $ref: '#/components/schemas/GatewayDeleteEvent'
  membership:update:
    $ref: '#/components/schemas/MembershipUpdateEvent'
  reading:
    $ref: '#/components/schemas/ReadingEvent'
  alert:
    $ref: '#/components/schemas/Alert'
  push:
    $ref: '#/components/schemas/PushEvent'
  scene:update:
    $ref: '#/components/schemas/SceneUpdateEvent'
  schedule:update:
    $ref: '#/components/schemas/ScheduleUpdateEvent'
  zone:delete:
    $ref: '#/components/schemas/ZoneDeleteEvent'
  zone:update:
    $ref: '#/components/schemas/ZoneUpdateEvent'
