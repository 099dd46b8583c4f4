import json
from pathlib import Path

from luxward.accounts.services import create_user

LOGINS_PATH = Path(__file__).resolve().parents[3] / "dev" / "logins.json"


def seed_accounts() -> None:
    for login in json.loads(LOGINS_PATH.read_bytes()):
        create_user(
            email=login["email"], password=login["password"], display_name=login["displayName"]
        )
