from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from luxward.accounts.base_view import AuthenticatedView
from luxward.core.validation import validate_input
from luxward.notifications.models import PushToken
from luxward.notifications.push import get_push_sender
from luxward.notifications.serializers import PushTokenInputSerializer
from luxward.notifications.socket_push import cancel_push_mail


class PushTokenView(AuthenticatedView):
    @extend_schema("registerPushToken", request=PushTokenInputSerializer, responses={204: None})
    def put(self, request: Request) -> Response:
        value = validate_input(PushTokenInputSerializer, request.data)["token"]
        get_push_sender().register(PushToken(session=self.session, value=value))
        return Response(status=status.HTTP_204_NO_CONTENT)


class ConfirmPushView(AuthenticatedView):
    @extend_schema("confirmPush", request=None, responses={204: None})
    def post(self, request: Request, push_id: UUID) -> Response:
        """The phone has shown the `push` event, so no e-mail follows."""
        cancel_push_mail(push_ids=[push_id], user=self.user)
        return Response(status=status.HTTP_204_NO_CONTENT)
