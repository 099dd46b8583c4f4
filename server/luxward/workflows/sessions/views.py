"""The ways to start a session: sign-up, sign-in and a password reset."""

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from luxward.accounts.base_view import PublicView
from luxward.accounts.models import User
from luxward.accounts.passwords import reset_password
from luxward.accounts.serializers import (
    EmailInputSerializer,
    PasswordResetInputSerializer,
    SessionSerializer,
    SignInInputSerializer,
    SignUpInputSerializer,
)
from luxward.accounts.services import create_session_token, create_user, verify_credentials
from luxward.accounts.throttles import AccountSignInThrottle
from luxward.core.validation import validate_input
from luxward.workflows.invitations.acceptance import accept_invitation, create_invited_user
from luxward.workflows.tasks import send_reset_code


class SignUpView(PublicView):
    throttle_scope = "sign_up"

    @extend_schema("signUp", request=SignUpInputSerializer, responses={201: SessionSerializer})
    def post(self, request: Request) -> Response:
        data = validate_input(SignUpInputSerializer, request.data)
        user = create_invited_user(**data) if "invite_code" in data else create_user(**data)
        return _start_session(user, status.HTTP_201_CREATED)


class SignInView(PublicView):
    throttle_scope = "sign_in"

    @extend_schema("signIn", request=SignInInputSerializer, responses=SessionSerializer)
    def post(self, request: Request) -> Response:
        data = validate_input(SignInInputSerializer, request.data)
        account_throttle = AccountSignInThrottle(data["email"])
        account_throttle.record_attempt(request, self)
        user = verify_credentials(email=data["email"], password=data["password"])
        account_throttle.clear_attempts()
        if "invite_code" in data:
            accept_invitation(user=user, invite_code=data["invite_code"])
        return _start_session(user, status.HTTP_200_OK)


class PasswordResetRequestView(PublicView):
    throttle_scope = "password_reset"

    @extend_schema("requestPasswordReset", request=EmailInputSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        """The answer and its timing are the same whether or not the address has an account."""
        send_reset_code.delay(validate_input(EmailInputSerializer, request.data)["email"])
        return Response(status=status.HTTP_204_NO_CONTENT)


class PasswordResetView(PublicView):
    throttle_scope = "password_reset"

    @extend_schema(
        "resetPassword", request=PasswordResetInputSerializer, responses=SessionSerializer
    )
    def post(self, request: Request) -> Response:
        """Also ends every other sign-in."""
        user = reset_password(**validate_input(PasswordResetInputSerializer, request.data))
        AccountSignInThrottle(user.email).clear_attempts()
        return _start_session(user, status.HTTP_200_OK)


def _start_session(user: User, status_code: int) -> Response:
    session = {"token": create_session_token(user=user), "user": user}
    return Response(SessionSerializer(session).data, status_code)
