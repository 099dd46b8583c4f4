from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from luxward.accounts.base_view import AuthenticatedView
from luxward.commands.selectors import list_commands_with_results
from luxward.commands.serializers import CommandSerializer
from luxward.sites.permissions import require_manager, require_member
from luxward.sites.responses import SiteResponse


class CommandDetailView(AuthenticatedView):
    @extend_schema("getCommand", responses=CommandSerializer)
    def get(self, request: Request, command_id: UUID) -> Response:
        command = get_object_or_404(list_commands_with_results(), id=command_id)
        require_role = require_member if command.issued_by_id == self.user.id else require_manager
        require_role(self.user, command.site_id)
        return SiteResponse(CommandSerializer(command), command.site)
