from luxward.commands.models import Command
from luxward.commands.serializers import CommandSerializer
from luxward.sites.events import publish_site_event

COMMAND_UPDATE = "command:update"


def publish_command(command: Command) -> None:
    publish_site_event(COMMAND_UPDATE, CommandSerializer, command, site=command.site)
