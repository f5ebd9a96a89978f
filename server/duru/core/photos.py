"""Re-encodes a photo upright and without its metadata."""

from io import BytesIO
from typing import NamedTuple

from PIL import Image, ImageOps
from pillow_heif import register_heif_opener

from duru.core.errors import InvalidInputError

MAX_PIXEL_COUNT = 50_000_000
READABLE_FORMATS = ("JPEG", "PNG", "HEIF", "WEBP", "GIF")
JPEG_QUALITY = 88
THUMBNAIL_SIZE = (720, 720)

register_heif_opener()
# `reencode_photo` applies the lower MAX_PIXEL_COUNT before it decodes.
Image.MAX_IMAGE_PIXELS = None


class PhotoTooLargeError(InvalidInputError):
    code = "photo_too_large"


class Photo(NamedTuple):
    content: bytes
    media_type: str
    extension: str
    width: int
    height: int


def reencode_photo(content: bytes) -> Photo | None:
    """Return None unless `content` is a readable image. A PNG stays lossless, for its barcodes."""
    try:
        source = Image.open(BytesIO(content), formats=READABLE_FORMATS)
        if source.width * source.height > MAX_PIXEL_COUNT:
            raise PhotoTooLargeError({"file": f"the limit is {MAX_PIXEL_COUNT} pixels"})
        is_lossless = source.format == "PNG" or source.has_transparency_data
        image = ImageOps.exif_transpose(source)
        image = image.convert("RGBA" if source.has_transparency_data else "RGB")
    except (OSError, EOFError, SyntaxError, ValueError):
        return None
    # Encoders copy from `info`, which holds the EXIF and XMP data with the location.
    image.info = {}
    icc_profile = source.info.get("icc_profile") if source.mode.startswith("RGB") else None
    output = BytesIO()
    if is_lossless:
        image.save(output, "PNG", icc_profile=icc_profile)
        return Photo(output.getvalue(), "image/png", ".png", *image.size)
    image.save(output, "JPEG", quality=JPEG_QUALITY, icc_profile=icc_profile)
    return Photo(output.getvalue(), "image/jpeg", ".jpg", *image.size)


def encode_thumbnail(content: bytes) -> bytes:
    """Return a small JPEG of `content`, an output of `reencode_photo`, on a white background."""
    image = Image.open(BytesIO(content))
    image.thumbnail(THUMBNAIL_SIZE)
    thumbnail = Image.new("RGB", image.size, "white")
    thumbnail.paste(image, mask=image if image.has_transparency_data else None)
    output = BytesIO()
    thumbnail.save(output, "JPEG", icc_profile=image.info.get("icc_profile"))
    return output.getvalue()
