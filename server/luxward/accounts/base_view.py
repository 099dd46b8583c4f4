from typing import cast

from rest_framework.views import APIView

from luxward.accounts.models import SessionToken, User


class AuthenticatedView(APIView):
    # The default permission class, IsAuthenticated, has already refused anonymous callers.

    @property
    def user(self) -> User:
        return cast(User, self.request.user)

    @property
    def session(self) -> SessionToken:
        return cast(SessionToken, self.request.auth)


class PublicView(APIView):
    authentication_classes = []
    permission_classes = []
