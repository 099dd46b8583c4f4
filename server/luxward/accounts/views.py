from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from luxward.accounts.base_view import AuthenticatedView
from luxward.accounts.serializers import (
    UserSerializer,
)


class SignOutView(AuthenticatedView):
    @extend_schema("signOut", request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        self.session.delete()
        return Response(status=status.HTTP_204_NO_CONTENT)


class CurrentUserView(AuthenticatedView):
    @extend_schema("getCurrentUser", responses=UserSerializer)
    def get(self, request: Request) -> Response:
        return Response(UserSerializer(self.user).data)
