from typing import Any

from django.contrib.auth import password_validation
from django.utils.translation import gettext as _
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from luxward.accounts.models import Locale
from luxward.core.codes import CodeField
from luxward.core.errors import FieldError
from luxward.core.fields import EmailAddressField, EnumField, NameField


class PasswordField(serializers.CharField):
    def __init__(self, **options: Any) -> None:
        super().__init__(max_length=128, trim_whitespace=False, **options)


class NewPasswordField(PasswordField):
    default_validators = [password_validation.validate_password]


class EmailInputSerializer(serializers.Serializer[Any]):
    email = EmailAddressField()


class PasswordInputSerializer(serializers.Serializer[Any]):
    password = PasswordField()


class SignInInputSerializer(EmailInputSerializer, PasswordInputSerializer):
    invite_code = CodeField(required=False)


class SignUpInputSerializer(SignInInputSerializer):
    email = EmailAddressField(required=False, help_text="Required without `inviteCode`.")
    password = NewPasswordField()
    display_name = NameField(required=False, allow_blank=True)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if "email" not in attrs and "invite_code" not in attrs:
            raise FieldError("email", "required", _("This field is required."))
        return attrs


class PasswordResetInputSerializer(EmailInputSerializer):
    code = CodeField()
    password = NewPasswordField()


class PasswordChangeInputSerializer(serializers.Serializer[Any]):
    current_password = PasswordField()
    new_password = NewPasswordField()


class ProfileSerializer(serializers.Serializer[Any]):
    display_name = NameField()
    locale = EnumField(Locale, help_text="The language of the user's mail and pushes.")


@extend_schema_field(OpenApiTypes.BINARY)
class UploadField(serializers.FileField):
    pass


class PhotoInputSerializer(serializers.Serializer[Any]):
    photo = UploadField()


class UserSerializer(ProfileSerializer):
    id = serializers.UUIDField()
    email = serializers.EmailField()
    photo_path = serializers.CharField(allow_null=True, help_text="Needs the bearer token.")
    created_at = serializers.DateTimeField()


class SessionSerializer(serializers.Serializer[Any]):
    token = serializers.CharField()
    user = UserSerializer()
