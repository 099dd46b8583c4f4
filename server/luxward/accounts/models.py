from enum import StrEnum
from pathlib import PurePath

from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.db import models

from luxward.core.models import MAX_NAME_LENGTH, BaseModel, list_choices


class Locale(StrEnum):
    ENGLISH = "en"
    VIETNAMESE = "vi"


class User(BaseModel, AbstractBaseUser):
    email = models.EmailField(unique=True, help_text="Lower case.")
    display_name = models.CharField(max_length=MAX_NAME_LENGTH)
    locale = models.CharField(choices=list_choices(Locale), default=Locale.ENGLISH.value)
    photo = models.FileField(upload_to="photos", blank=True)

    objects = BaseUserManager()

    USERNAME_FIELD = "email"

    @property
    def photo_path(self) -> str | None:
        """The query changes with the photo, so that clients can cache it."""
        return f"/users/{self.id}/photo?v={PurePath(str(self.photo)).stem}" if self.photo else None


class SessionToken(BaseModel):
    """One sign-in on one phone. The token itself is never stored."""

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="session_tokens")
    key = models.CharField(max_length=64, unique=True, help_text="SHA-256 digest of the token.")


class PasswordReset(BaseModel):
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="password_resets")
    code_digest = models.CharField()
