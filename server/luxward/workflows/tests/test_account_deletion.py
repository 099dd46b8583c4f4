from tests.factories import PASSWORD
from tests.helpers import encode_image, get_error


def delete_account(api, password=PASSWORD):
    return api.post("/me/delete", {"password": password})


def test_owner_cannot_delete_their_account(owner_api):
    assert get_error(delete_account(owner_api)) == (400, "owns_sites", None)


def test_account_can_be_deleted_before_its_site_is_purged(owner_api, site):
    owner_api.delete(f"/sites/{site.id}?name=Harbour+Office")

    delete_account(owner_api)

    assert owner_api.get("/me").status_code == 401


def test_account_deletion_needs_the_password(manager_api):
    assert get_error(delete_account(manager_api, "incorrect")) == (
        400,
        "wrong_password",
        "password",
    )


def test_account_deletion_deletes_the_photo(manager_api, media_directory):
    manager_api.upload_photo(encode_image())

    delete_account(manager_api)

    assert list(media_directory.rglob("*.jpg")) == []


def test_access_log_keeps_the_events_of_a_deleted_account(owner_api, manager_api, site, door):
    manager_api.open_door(door)

    delete_account(manager_api)

    [event] = owner_api.list_access_events(site)
    assert (event["personName"], event["userId"]) == ("Minh", None)
