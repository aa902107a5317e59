"""Decodes uploaded pictures and re-encodes them upright and without metadata."""

from io import BytesIO
from typing import IO, NamedTuple

from PIL import Image, ImageOps

from chalkline.core.errors import InvalidInputError

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP", "GIF")
MAX_PIXEL_COUNT = 52_000_000
MAX_SIDE_PIXELS = 2000
QUALITY = 80
# Thousands of selfies arrive as an exam opens, and JPEG encodes far faster than WebP.
PRIVATE_IMAGE_FORMAT = "JPEG"


class EncodedImage(NamedTuple):
    data: bytes
    width: int
    height: int


def decode_image(stream: IO[bytes]) -> Image.Image:
    too_large_error = InvalidInputError(
        "image_too_large", f"file has more than {MAX_PIXEL_COUNT} pixels", field="file"
    )
    try:
        picture = Image.open(stream, formats=ACCEPTED_FORMATS)
        if picture.width * picture.height > MAX_PIXEL_COUNT:
            raise too_large_error
        # draft() lets the JPEG decoder skip the resolution that encode_image would discard.
        picture.draft("RGB", (MAX_SIDE_PIXELS, MAX_SIDE_PIXELS))
        ImageOps.exif_transpose(picture, in_place=True)
    except Image.DecompressionBombError as error:
        raise too_large_error from error
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidInputError(
            "invalid_image", f"file is not a valid image: formats={ACCEPTED_FORMATS}", field="file"
        ) from error
    return picture


def encode_image(picture: Image.Image, image_format: str = "WEBP") -> EncodedImage:
    has_transparency = picture.has_transparency_data
    foreground = picture.convert("RGBA" if has_transparency else "RGB")
    foreground.thumbnail((MAX_SIDE_PIXELS, MAX_SIDE_PIXELS))
    # A new canvas carries none of the source's EXIF data, such as its location.
    canvas = Image.new("RGB", foreground.size, "white")
    canvas.paste(foreground, mask=foreground if has_transparency else None)
    output = BytesIO()
    canvas.save(output, image_format, quality=QUALITY, method=2)
    return EncodedImage(output.getvalue(), canvas.width, canvas.height)
