from typing import cast

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.throttling import ScopedRateThrottle
from rest_framework.views import APIView

from luxward.accounts.base_view import AuthenticatedView
from luxward.accounts.models import SessionToken, User
from luxward.accounts.serializers import (
    SessionSerializer,
    SignInInputSerializer,
    SignUpInputSerializer,
    UserSerializer,
)
from luxward.accounts.services import create_session_token, create_user, verify_credentials
from luxward.accounts.throttles import AccountSignInThrottle
from luxward.core.validation import validate_input


class SessionView(APIView):
    authentication_classes = []
    permission_classes = []
    throttle_classes = [ScopedRateThrottle]

    def start_session(self, user: User, status_code: int) -> Response:
        session = {"token": create_session_token(user=user), "user": user}
        return Response(SessionSerializer(session).data, status_code)


class SignUpView(SessionView):
    throttle_scope = "sign_up"

    @extend_schema("signUp", request=SignUpInputSerializer, responses={201: SessionSerializer})
    def post(self, request: Request) -> Response:
        user = create_user(**validate_input(SignUpInputSerializer, request.data))
        return self.start_session(user, status.HTTP_201_CREATED)


class SignInView(SessionView):
    throttle_scope = "sign_in"

    @extend_schema("signIn", request=SignInInputSerializer, responses=SessionSerializer)
    def post(self, request: Request) -> Response:
        credentials = validate_input(SignInInputSerializer, request.data)
        account_throttle = AccountSignInThrottle(credentials["email"])
        account_throttle.record_attempt(request, self)
        user = verify_credentials(**credentials)
        account_throttle.clear_attempts()
        return self.start_session(user, status.HTTP_200_OK)


class SignOutView(AuthenticatedView):
    @extend_schema("signOut", request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        cast(SessionToken, request.auth).delete()
        return Response(status=status.HTTP_204_NO_CONTENT)


class CurrentUserView(AuthenticatedView):
    @extend_schema("getCurrentUser", responses=UserSerializer)
    def get(self, request: Request) -> Response:
        return Response(UserSerializer(self.user).data)
