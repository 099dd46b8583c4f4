from rest_framework.exceptions import Throttled
from rest_framework.request import Request
from rest_framework.throttling import SimpleRateThrottle
from rest_framework.views import APIView

from luxward.accounts.services import hash_token


class AccountSignInThrottle(SimpleRateThrottle):
    """Limits consecutive failed sign-ins for one e-mail address, from all clients together."""

    num_requests = 10
    duration = 15 * 60
    rate = f"{num_requests} in {duration} s"

    def __init__(self, email: str) -> None:
        self.key = f"throttle_account_{hash_token(email)}"

    def get_cache_key(self, request: Request, view: APIView) -> str | None:
        return self.key

    def record_attempt(self, request: Request, view: APIView) -> None:
        if not self.allow_request(request, view):
            raise Throttled(self.wait())

    def clear_attempts(self) -> None:
        self.cache.delete(self.key)
