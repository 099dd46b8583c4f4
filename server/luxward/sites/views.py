from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from luxward.accounts.base_view import AuthenticatedView
from luxward.sites.serializers import TimezoneSerializer
from luxward.sites.timezones import list_timezones


class TimezoneListView(AuthenticatedView):
    @extend_schema("listTimezones", responses=TimezoneSerializer(many=True))
    def get(self, request: Request) -> Response:
        return Response(TimezoneSerializer(list_timezones(), many=True).data)
