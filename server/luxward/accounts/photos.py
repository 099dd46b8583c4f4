from functools import partial
from io import BytesIO
from typing import IO
from uuid import uuid4

from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.db import transaction
from django.utils.translation import gettext as _
from PIL import Image, ImageOps

from luxward.accounts.models import User
from luxward.core.errors import FieldError

PHOTO_SIZE = (512, 512)
MAX_PIXEL_COUNT = 25_000_000
ACCEPTED_FORMATS = ["JPEG", "PNG", "WEBP"]


@transaction.atomic
def replace_photo(user: User, upload: IO[bytes]) -> None:
    content = ContentFile(_encode_photo(upload))
    delete_photo(user)
    user.photo.save(f"{uuid4().hex}.jpg", content, save=False)
    user.save(update_fields=["photo"])


def delete_photo(user: User) -> None:
    if user.photo:
        file_name, user.photo = str(user.photo), ""
        user.save(update_fields=["photo"])
        transaction.on_commit(partial(default_storage.delete, file_name))


def _encode_photo(upload: IO[bytes]) -> bytes:
    """Return an upright, square JPEG. Pasting onto a new image strips all metadata."""
    try:
        square = _crop_to_square(upload)
    except (OSError, ValueError, SyntaxError, Image.DecompressionBombError) as error:
        message = _("Choose a JPEG, PNG or WebP picture of up to 25 megapixels.")
        raise FieldError("photo", "invalid_image", message) from error
    photo = Image.new("RGB", PHOTO_SIZE, "white")
    photo.paste(square, mask=square)
    output = BytesIO()
    photo.save(output, "JPEG", quality=85)
    return output.getvalue()


def _crop_to_square(upload: IO[bytes]) -> Image.Image:
    with Image.open(upload, formats=ACCEPTED_FORMATS) as image:
        # A JPEG is decoded at a reduced size, so the limit applies to the memory actually needed.
        image.draft("RGB", PHOTO_SIZE)
        if image.width * image.height > MAX_PIXEL_COUNT:
            raise ValueError(f"size {image.size} exceeds {MAX_PIXEL_COUNT} pixels")
        return ImageOps.fit(ImageOps.exif_transpose(image).convert("RGBA"), PHOTO_SIZE)
