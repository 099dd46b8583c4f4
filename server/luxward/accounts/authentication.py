from typing import Any

from rest_framework.authentication import TokenAuthentication

from luxward.accounts.models import SessionToken
from luxward.accounts.services import hash_token


class BearerAuthentication(TokenAuthentication):
    keyword = "Bearer"
    model = SessionToken

    def authenticate_credentials(self, key: str) -> tuple[Any, Any]:
        return super().authenticate_credentials(hash_token(key))
