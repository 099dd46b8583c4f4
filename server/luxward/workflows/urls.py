from django.urls import path

from luxward.workflows.accounts import views as accounts
from luxward.workflows.devices import views as devices
from luxward.workflows.invitations import views as invitations
from luxward.workflows.people import views as people
from luxward.workflows.scenes import views as scenes
from luxward.workflows.sessions import views as sessions
from luxward.workflows.sites import views as sites
from luxward.workflows.zones import views as zones

MEMBERSHIP = "memberships/<uuid:membership_id>"

urlpatterns = [
    path("auth/signup", sessions.SignUpView.as_view()),
    path("auth/signin", sessions.SignInView.as_view()),
    path("auth/password-reset", sessions.PasswordResetRequestView.as_view()),
    path("auth/password-reset/confirm", sessions.PasswordResetView.as_view()),
    path("me/delete", accounts.DeleteAccountView.as_view()),
    path("users/<uuid:user_id>/photo", accounts.UserPhotoView.as_view()),
    path("sites", sites.SiteListView.as_view()),
    path("sites/<uuid:site_id>", sites.SiteDetailView.as_view()),
    path("sites/<uuid:site_id>/zones", zones.ZoneListView.as_view()),
    path("zones/<uuid:zone_id>", zones.ZoneDetailView.as_view()),
    path("zones/<uuid:zone_id>/activity", zones.ZoneActivityView.as_view()),
    path("sites/<uuid:site_id>/leave", people.LeaveSiteView.as_view()),
    path("sites/<uuid:site_id>/memberships", people.MembershipListView.as_view()),
    path("sites/<uuid:site_id>/memberships/batch", invitations.InvitationBatchView.as_view()),
    path(MEMBERSHIP, people.MembershipDetailView.as_view()),
    path(f"{MEMBERSHIP}/revoke", people.RevokeMembershipView.as_view()),
    path(f"{MEMBERSHIP}/transfer-ownership", people.TransferOwnershipView.as_view()),
    path(f"{MEMBERSHIP}/resend", invitations.ResendInvitationView.as_view()),
    path("invitations/preview", invitations.InvitationPreviewView.as_view()),
    path("invitations/accept", invitations.AcceptInvitationView.as_view()),
    path("join", invitations.show_join_page),
    path("devices/<uuid:device_id>", devices.DeviceDetailView.as_view()),
    path("sites/<uuid:site_id>/scenes", scenes.SceneListView.as_view()),
    path("sites/<uuid:site_id>/scene-runs", scenes.SceneRunListView.as_view()),
    path("scenes/<uuid:scene_id>", scenes.SceneDetailView.as_view()),
    path("devices/<uuid:device_id>/history", devices.DeviceHistoryView.as_view()),
    path("gateways/<uuid:gateway_id>", devices.GatewayDetailView.as_view()),
]
