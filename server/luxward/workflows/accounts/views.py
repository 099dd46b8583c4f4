from uuid import UUID

from django.http import HttpResponse
from django.shortcuts import get_object_or_404
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.exceptions import NotFound
from rest_framework.request import Request
from rest_framework.response import Response

from luxward.accounts.base_view import AuthenticatedView
from luxward.accounts.models import User
from luxward.accounts.passwords import verify_password
from luxward.accounts.serializers import PasswordInputSerializer
from luxward.core.validation import validate_input
from luxward.sites.selectors import have_shared_site
from luxward.workflows.accounts.services import delete_account


class UserPhotoView(AuthenticatedView):
    @extend_schema("getUserPhoto", responses={(200, "image/jpeg"): OpenApiTypes.BINARY})
    def get(self, request: Request, user_id: UUID) -> HttpResponse:
        user = get_object_or_404(User.objects.exclude(photo=""), id=user_id)
        if user != self.user and not have_shared_site(self.user, user):
            raise NotFound
        try:
            with user.photo.open() as file:
                content = file.read()
        except FileNotFoundError as error:
            # A concurrent upload deletes the previous file after `user` was loaded.
            raise NotFound from error
        headers = {"Cache-Control": "private, max-age=86400"}
        return HttpResponse(content, content_type="image/jpeg", headers=headers)


class DeleteAccountView(AuthenticatedView):
    throttle_scope = "password_check"

    @extend_schema("deleteAccount", request=PasswordInputSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        password = validate_input(PasswordInputSerializer, request.data)["password"]
        verify_password(self.user, password, field="password")
        delete_account(self.user)
        return Response(status=status.HTTP_204_NO_CONTENT)
