def find_timezone(api, name):
    return next(entry for entry in api.get("/timezones").json() if entry["name"] == name)


def test_timezone_has_its_city_country_offset_and_legacy_names(owner_api):
    assert find_timezone(owner_api, "Asia/Ho_Chi_Minh") == {
        "name": "Asia/Ho_Chi_Minh",
        "city": "Ho Chi Minh",
        "country": "Vietnam",
        "utcOffsetMinutes": 420,
        "aliases": ["Asia/Saigon"],
    }


def test_offset_west_of_greenwich_is_negative(owner_api):
    assert find_timezone(owner_api, "America/St_Johns")["utcOffsetMinutes"] == -210


def test_utc_is_listed(owner_api):
    assert "UTC" in find_timezone(owner_api, "Etc/UTC")["aliases"]
