from typing import Any

from rest_framework import serializers

from luxward.access.grants.serializers import DoorGrantSerializer
from luxward.core.fields import EnumField, IdListField
from luxward.core.pagination import PageSerializer
from luxward.core.time_windows import DaySegmentSerializer
from luxward.sites.models import AssignableRole, MembershipStatus, Role


class MembershipFilterSerializer(serializers.Serializer[Any]):
    search = serializers.CharField(max_length=100, required=False, allow_blank=True)
    group_id = serializers.UUIDField(required=False)
    status = EnumField(MembershipStatus, required=False, help_text="Default: invited and active.")


class MembershipRightsSerializer(serializers.Serializer[Any]):
    role = EnumField(AssignableRole)
    zone_id = serializers.UUIDField(required=False, allow_null=True)
    group_ids = IdListField(required=False)


class MembershipSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField(source="membership.id")
    site_id = serializers.UUIDField(source="membership.site_id")
    user_id = serializers.UUIDField(source="membership.user_id", allow_null=True)
    email = serializers.EmailField(source="membership.email")
    display_name = serializers.CharField(help_text="The address, until the person joins.")
    photo_path = serializers.CharField(source="membership.user.photo_path", allow_null=True)
    role = EnumField(Role, source="membership.role")
    status = EnumField(MembershipStatus, source="membership.status")
    zone_id = serializers.UUIDField(source="membership.zone_id", allow_null=True)
    group_ids = IdListField()
    door_count = serializers.IntegerField(help_text="Doors with an unexpired grant.")
    invite_code = serializers.CharField(allow_null=True, help_text="Shown only to its issuer.")
    invite_link = serializers.CharField(allow_null=True)
    expires_at = serializers.DateTimeField(source="membership.expires_at", allow_null=True)
    created_at = serializers.DateTimeField(source="membership.created_at")


class MembershipPageSerializer(PageSerializer):
    count = serializers.IntegerField(help_text="Matches on all pages.")
    results = MembershipSerializer(many=True)


class AccessDaySerializer(serializers.Serializer[Any]):
    date = serializers.DateField()
    segments = DaySegmentSerializer(many=True)


class MembershipDetailSerializer(MembershipSerializer):
    grants = DoorGrantSerializer(many=True, help_text="Own grants and those of the groups.")
    week = AccessDaySerializer(many=True, help_text="This week in site time, from Monday.")
