from io import BytesIO

import pytest
from PIL import ExifTags, Image

from tests.helpers import encode_image, get_error

pytestmark = pytest.mark.usefixtures("media_directory")


def upload_and_download(api, content):
    return Image.open(BytesIO(api.get(api.upload_photo(content).json()["photoPath"]).content))


def test_photo_is_resized_to_a_square(owner_api):
    photo = upload_and_download(owner_api, encode_image(Image.new("RGBA", (3000, 1000)), "PNG"))

    assert (photo.format, photo.size) == ("JPEG", (512, 512))


def test_metadata_is_stripped(owner_api):
    exif = Image.Exif()
    exif[ExifTags.Base.Model] = "Phone"

    photo = upload_and_download(owner_api, encode_image(exif=exif, comment="At home"))

    assert not {"exif", "comment"} & photo.info.keys()


def test_orientation_is_applied_before_it_is_stripped(owner_api):
    image, exif = Image.new("L", (100, 100)), Image.Exif()
    image.paste(255, (0, 0, 100, 50))
    exif[ExifTags.Base.Orientation] = 3

    photo = upload_and_download(owner_api, encode_image(image, exif=exif))

    assert photo.getpixel((256, 500)) == (255, 255, 255)


@pytest.mark.parametrize(
    "content",
    [b"<svg/>", encode_image()[:300], encode_image(Image.new("1", (6000, 6000)), "PNG")],
    ids=["other format", "truncated", "36 megapixels"],
)
def test_unusable_file_is_refused(owner_api, content):
    assert get_error(owner_api.upload_photo(content)) == (400, "invalid_image", "photo")


def test_replaced_file_is_deleted(owner_api, media_directory):
    owner_api.upload_photo(encode_image())
    owner_api.upload_photo(encode_image())

    assert len(list(media_directory.rglob("*.jpg"))) == 1


def test_access_log_shows_the_photo(owner_api, site, door):
    expected_path = owner_api.upload_photo(encode_image()).json()["photoPath"]

    owner_api.open_door(door)

    assert owner_api.list_access_events(site)[0]["photoPath"] == expected_path


def test_missing_file_is_not_found(owner_api, media_directory):
    photo_path = owner_api.upload_photo(encode_image()).json()["photoPath"]
    next(media_directory.rglob("*.jpg")).unlink()

    assert get_error(owner_api.get(photo_path)) == (404, "not_found", None)
