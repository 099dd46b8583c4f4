from typing import Any

from rest_framework import serializers

from luxward.core.codes import CodeField
from luxward.core.fields import EmailAddressField, EnumField
from luxward.sites.models import Membership, Role
from luxward.workflows.invitations.acceptance import has_account
from luxward.workflows.invitations.services import SkipReason
from luxward.workflows.people.serializers import MembershipRightsSerializer, MembershipSerializer

MAX_BATCH_SIZE = 500


class InvitationInputSerializer(MembershipRightsSerializer):
    email = EmailAddressField()


class InvitationBatchInputSerializer(MembershipRightsSerializer):
    emails = serializers.ListField(
        child=EmailAddressField(), allow_empty=False, max_length=MAX_BATCH_SIZE
    )


class SkippedAddressSerializer(serializers.Serializer[Any]):
    email = serializers.EmailField()
    reason = EnumField(SkipReason)


class InvitationBatchSerializer(serializers.Serializer[Any]):
    invited = MembershipSerializer(many=True)
    skipped = SkippedAddressSerializer(many=True)


class InviteCodeInputSerializer(serializers.Serializer[Any]):
    invite_code = CodeField()


class InvitationPreviewSerializer(serializers.Serializer[Membership]):
    site_id = serializers.UUIDField()
    site_name = serializers.CharField(source="site.name")
    inviter_name = serializers.CharField()
    email = serializers.EmailField()
    role = EnumField(Role)
    has_account = serializers.SerializerMethodField()

    def get_has_account(self, invitation: Membership) -> bool:
        return has_account(invitation)
