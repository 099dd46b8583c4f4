from django.utils import timezone

from luxward.access.doors.selectors import list_permitted_doors
from luxward.access.models import AccessEvent
from luxward.accounts.models import User
from luxward.sites.models import Membership
from luxward.workflows.invitations.acceptance import get_open_invitation


def test_only_the_three_logins_have_a_password():
    emails = {user.email for user in User.objects.all() if user.has_usable_password()}

    assert emails == {"alex@example.com", "minh@example.com", "priya@example.com"}


def test_occupant_login_has_one_unrestricted_door_and_one_restricted():
    doors = list_permitted_doors(Membership.objects.get(email="priya@example.com"))

    is_unrestricted = {
        door.device.name: door.access.is_allowed and door.access.until is None for door in doors
    }
    assert is_unrestricted == {"Main entrance": True, "Store room door": False}


def test_invitation_can_be_accepted():
    invitation = Membership.objects.get(email="kim@example.com")

    assert get_open_invitation(invitation.invite_code) == invitation


def test_log_has_every_result():
    assert {event.result for event in AccessEvent.objects.all()} == {"granted", "denied", "forced"}


def test_log_has_no_future_event():
    assert not AccessEvent.objects.filter(at__gt=timezone.now()).exists()
