from collections.abc import Collection
from uuid import UUID

from django.db import IntegrityError, transaction
from django.shortcuts import get_object_or_404
from django.utils.translation import gettext as _

from luxward.access.models import AccessGroup
from luxward.core.errors import FieldError
from luxward.core.selectors import get_objects_or_404
from luxward.sites.events import publish_rights_change
from luxward.sites.locks import lock_site
from luxward.sites.models import Site
from luxward.sites.selectors import list_current_memberships


@transaction.atomic
def create_group(*, site: Site, name: str) -> AccessGroup:
    lock_site(site.id)
    group = AccessGroup(site=site, name=name)
    _save_group(group)
    publish_rights_change(site)
    return group


@transaction.atomic
def update_group(
    *,
    site: Site,
    group_id: UUID,
    name: str = "",
    add_membership_ids: Collection[UUID] = (),
    remove_membership_ids: Collection[UUID] = (),
) -> None:
    lock_site(site.id)
    group = get_object_or_404(site.access_groups, id=group_id)
    group.name = name or group.name
    _save_group(group)

    added = get_objects_or_404(list_current_memberships().filter(site=site), add_membership_ids)
    removed = list(group.members.filter(id__in=remove_membership_ids))
    group.members.add(*added)
    group.members.remove(*removed)
    publish_rights_change(site, added + removed)


@transaction.atomic
def delete_group(group: AccessGroup) -> None:
    publish_rights_change(lock_site(group.site_id), group.members.all())
    group.delete()


def _save_group(group: AccessGroup) -> None:
    try:
        group.save()
    except IntegrityError as error:
        message = _("A group with this name already exists.")
        raise FieldError("name", "group_name_taken", message) from error
