from luxward.commands.models import Command
from luxward.commands.serializers import CommandSerializer
from luxward.core.rooms import list_manager_and_member_rooms
from luxward.sites.events import publish_site_event

COMMAND_UPDATE = "command:update"


def publish_command(command: Command) -> None:
    rooms = list_manager_and_member_rooms(command.site_id, command.issued_by_id)
    publish_site_event(COMMAND_UPDATE, CommandSerializer, command, site=command.site, rooms=rooms)
