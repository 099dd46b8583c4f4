from typing import Any

from django.contrib.auth import password_validation
from django.utils.translation import gettext as _
from rest_framework import serializers

from luxward.accounts.models import User
from luxward.core.codes import CodeField
from luxward.core.errors import FieldError
from luxward.core.fields import EmailAddressField, NameField

MAX_PASSWORD_LENGTH = 128


class SignInInputSerializer(serializers.Serializer[Any]):
    email = EmailAddressField()
    password = serializers.CharField(max_length=MAX_PASSWORD_LENGTH, trim_whitespace=False)
    invite_code = CodeField(required=False)


class SignUpInputSerializer(SignInInputSerializer):
    email = EmailAddressField(required=False, help_text="Required without `inviteCode`.")
    display_name = NameField(required=False, allow_blank=True)

    def validate_password(self, password: str) -> str:
        password_validation.validate_password(password)
        return password

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if "email" not in attrs and "invite_code" not in attrs:
            raise FieldError("email", "required", _("This field is required."))
        return attrs


class UserSerializer(serializers.Serializer[User]):
    id = serializers.UUIDField()
    email = serializers.EmailField()
    display_name = serializers.CharField()
    locale = serializers.CharField()
    created_at = serializers.DateTimeField()


class SessionSerializer(serializers.Serializer[Any]):
    token = serializers.CharField()
    user = UserSerializer()
