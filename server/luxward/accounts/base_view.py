from typing import cast

from rest_framework.views import APIView

from luxward.accounts.models import User


class AuthenticatedView(APIView):
    # The default permission class, IsAuthenticated, has already refused anonymous callers.

    @property
    def user(self) -> User:
        return cast(User, self.request.user)


class PublicView(APIView):
    authentication_classes = []
    permission_classes = []
