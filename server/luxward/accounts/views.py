from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response

from luxward.accounts.base_view import AuthenticatedView
from luxward.accounts.passwords import replace_password, verify_password
from luxward.accounts.photos import delete_photo, replace_photo
from luxward.accounts.serializers import (
    PasswordChangeInputSerializer,
    PhotoInputSerializer,
    ProfileSerializer,
    UserSerializer,
)
from luxward.core.models import assign_fields
from luxward.core.validation import validate_input


class SignOutView(AuthenticatedView):
    @extend_schema("signOut", request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        self.session.delete()
        return Response(status=status.HTTP_204_NO_CONTENT)


class SignOutEverywhereView(AuthenticatedView):
    @extend_schema("signOutEverywhere", request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        self.user.session_tokens.all().delete()
        return Response(status=status.HTTP_204_NO_CONTENT)


class CurrentUserView(AuthenticatedView):
    @extend_schema("getCurrentUser", responses=UserSerializer)
    def get(self, request: Request) -> Response:
        return Response(UserSerializer(self.user).data)

    @extend_schema("updateCurrentUser", request=ProfileSerializer, responses=UserSerializer)
    def patch(self, request: Request) -> Response:
        changes = validate_input(ProfileSerializer, request.data, partial=True)
        assign_fields(self.user, changes)
        self.user.save(update_fields=changes)
        return Response(UserSerializer(self.user).data)


class PasswordView(AuthenticatedView):
    throttle_scope = "password_check"

    @extend_schema("changePassword", request=PasswordChangeInputSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        """Also signs out the user's other phones."""
        data = validate_input(PasswordChangeInputSerializer, request.data)
        verify_password(self.user, data["current_password"], field="current_password")
        replace_password(self.user, data["new_password"], kept_session=self.session)
        return Response(status=status.HTTP_204_NO_CONTENT)


class OwnPhotoView(AuthenticatedView):
    parser_classes = [MultiPartParser]

    @extend_schema("uploadPhoto", request=PhotoInputSerializer, responses=UserSerializer)
    def put(self, request: Request) -> Response:
        replace_photo(self.user, validate_input(PhotoInputSerializer, request.data)["photo"])
        return Response(UserSerializer(self.user).data)

    @extend_schema("deletePhoto", responses={204: None})
    def delete(self, request: Request) -> Response:
        delete_photo(self.user)
        return Response(status=status.HTTP_204_NO_CONTENT)
