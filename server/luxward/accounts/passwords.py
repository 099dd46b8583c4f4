from datetime import timedelta

from django.db import transaction
from django.utils import timezone
from django.utils.translation import gettext as _

from luxward.accounts.models import PasswordReset, SessionToken, User
from luxward.accounts.services import hash_token
from luxward.core.codes import generate_code
from luxward.core.errors import FieldError

RESET_CODE_LIFETIME = timedelta(hours=1)
MAX_OPEN_RESETS = 5


def verify_password(user: User, password: str, *, field: str) -> None:
    if not user.check_password(password):
        raise FieldError(field, "wrong_password", _("This is not your password."))


@transaction.atomic
def replace_password(
    user: User, password: str, *, kept_session: SessionToken | None = None
) -> None:
    """Set the password, and end every reset and every sign-in but `kept_session`."""
    user.set_password(password)
    user.save(update_fields=["password"])
    user.password_resets.all().delete()
    user.session_tokens.exclude(id__in=[kept_session.id] if kept_session else []).delete()


def issue_reset_code(user: User) -> str | None:
    """Return a new code, or None if the user already has `MAX_OPEN_RESETS` unexpired ones."""
    user.password_resets.filter(created_at__lte=timezone.now() - RESET_CODE_LIFETIME).delete()
    if user.password_resets.count() >= MAX_OPEN_RESETS:
        return None
    code = generate_code()
    PasswordReset.objects.create(user=user, code_digest=hash_token(code))
    return code


@transaction.atomic
def reset_password(*, email: str, code: str, password: str) -> User:
    resets = PasswordReset.objects.select_for_update().filter(
        user__email=email,
        code_digest=hash_token(code),
        created_at__gt=timezone.now() - RESET_CODE_LIFETIME,
    )
    reset = resets.first()
    if reset is None:
        raise FieldError("code", "invalid_reset_code", _("This code is wrong or has expired."))
    replace_password(reset.user, password)
    return reset.user
