import hashlib
import secrets

from django.contrib.auth import authenticate
from django.db import IntegrityError, transaction
from django.utils.translation import get_language
from django.utils.translation import gettext as _
from rest_framework.exceptions import ValidationError

from luxward.accounts.models import SessionToken, User
from luxward.core.errors import FieldError
from luxward.core.models import MAX_NAME_LENGTH


def create_user(*, email: str, password: str, display_name: str = "") -> User:
    default_name = email.partition("@")[0][:MAX_NAME_LENGTH]
    user = User(email=email, display_name=display_name or default_name, locale=str(get_language()))
    user.set_password(password)
    try:
        with transaction.atomic():
            user.save()
    except IntegrityError as error:
        message = _("An account with this e-mail address already exists.")
        raise FieldError("email", "email_taken", message) from error
    return user


def verify_credentials(*, email: str, password: str) -> User:
    user = authenticate(username=email, password=password)
    if user is None:
        raise ValidationError(_("Wrong e-mail address or password."), code="invalid_credentials")
    return user


def create_session_token(*, user: User) -> str:
    token = secrets.token_urlsafe(32)
    SessionToken.objects.create(user=user, key=hash_token(token))
    return token


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode(errors="replace")).hexdigest()
