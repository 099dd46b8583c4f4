from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.db import models

from luxward.core.models import MAX_NAME_LENGTH, BaseModel


class User(BaseModel, AbstractBaseUser):
    email = models.EmailField(unique=True, help_text="Lower case.")
    display_name = models.CharField(max_length=MAX_NAME_LENGTH)
    locale = models.CharField(max_length=10, default="en")

    objects = BaseUserManager()

    USERNAME_FIELD = "email"


class SessionToken(BaseModel):
    """One sign-in on one phone. The token itself is never stored."""

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="session_tokens")
    key = models.CharField(max_length=64, unique=True, help_text="SHA-256 digest of the token.")
