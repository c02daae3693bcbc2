"""Decodes uploaded images and encodes the copies that are served."""

import base64
import warnings
from dataclasses import dataclass
from io import BytesIO
from typing import IO

from PIL import Image, ImageCms, ImageOps, UnidentifiedImageError
from pillow_heif import register_heif_opener

from core.errors import PayloadTooLargeError, UnsupportedMediaError

register_heif_opener()
# `open_image` applies MAX_PIXEL_COUNT, which is lower than the count that Pillow warns about.
warnings.simplefilter("ignore", Image.DecompressionBombWarning)

IMAGE_FORMATS = ("JPEG", "PNG", "WEBP", "GIF", "AVIF", "HEIF")
MAX_PIXEL_COUNT = 70_000_000
MAX_EDGE = 4096
# A JPEG can be decoded at 1/2, 1/4 or 1/8 scale. A 48-megapixel photo then needs a quarter of the memory.
MIN_DECODED_EDGE = 3072
PLACEHOLDER_EDGE = 12
SRGB_PROFILE = ImageCms.createProfile("sRGB")
DECODING_ERRORS = (OSError, ValueError, SyntaxError, EOFError, RuntimeError)


@dataclass(frozen=True)
class EncodedImage:
    content: bytes
    extension: str
    width: int
    height: int
    placeholder: str


def open_image(source: IO[bytes]) -> Image.Image | None:
    """Read only the header of `source`. Return None when it is not in one of IMAGE_FORMATS."""
    try:
        image = Image.open(source, formats=IMAGE_FORMATS)
    except UnidentifiedImageError:
        return None
    except Image.DecompressionBombError as error:
        raise build_pixel_count_error() from error
    except DECODING_ERRORS as error:
        raise build_damaged_image_error() from error
    if image.width * image.height > MAX_PIXEL_COUNT:
        raise build_pixel_count_error()
    return image


def decode_image(image: Image.Image) -> Image.Image:
    """Return the pixels of `image` upright, in sRGB, within MAX_EDGE and without any metadata."""
    scale = min(1, MIN_DECODED_EDGE / max(image.size))
    try:
        image.draft(None, (max(1, int(image.width * scale)), max(1, int(image.height * scale))))
        image.load()
        color_profile = image.info.get("icc_profile")
        image = convert_to_truecolor(image)
        image.thumbnail((MAX_EDGE, MAX_EDGE))
        ImageOps.exif_transpose(image, in_place=True)
        image = convert_to_srgb(image, color_profile)
    except DECODING_ERRORS as error:
        raise build_damaged_image_error() from error
    # A copy is detached from the file, whose decoder would otherwise restore `info` and `getexif`.
    pixels = image.copy()
    pixels.info.clear()
    return pixels


def convert_to_truecolor(image: Image.Image) -> Image.Image:
    if image.mode == "I;16":
        # `convert` clips 16-bit samples instead of scaling them.
        image = image.point(lambda sample: sample / 257).convert("L")
    if image.mode in ("RGB", "CMYK") and not image.has_transparency_data:
        return image
    image = image.convert("RGBA")
    is_opaque = image.getchannel("A").getextrema() == (255, 255)
    return image.convert("RGB") if is_opaque else image


def convert_to_srgb(image: Image.Image, color_profile: bytes | None) -> Image.Image:
    output_mode = "RGBA" if image.mode == "RGBA" else "RGB"
    if color_profile:
        try:
            transform = ImageCms.buildTransform(BytesIO(color_profile), SRGB_PROFILE, image.mode, output_mode)
        except ImageCms.PyCMSError:
            pass  # Viewers ignore a profile that is damaged or made for another color space.
        else:
            return transform.apply(image, image if image.mode == output_mode else None)
    return image if image.mode == output_mode else image.convert(output_mode)


def encode_image(image: Image.Image) -> EncodedImage:
    """Encode an RGB image as JPEG, and an RGBA image as PNG."""
    output = BytesIO()
    if image.mode == "RGBA":
        image.save(output, "PNG", compress_level=3)
    else:
        image.save(output, "JPEG", quality=88)
    extension = "png" if image.mode == "RGBA" else "jpg"
    return EncodedImage(output.getvalue(), extension, image.width, image.height, build_placeholder(image))


def build_placeholder(image: Image.Image) -> str:
    scale = PLACEHOLDER_EDGE / max(image.size)
    size = (max(1, round(image.width * scale)), max(1, round(image.height * scale)))
    return encode_data_uri(image.resize(size, Image.Resampling.BOX, reducing_gap=2), quality=50)


def encode_data_uri(image: Image.Image, *, quality: int) -> str:
    output = BytesIO()
    image.save(output, "WEBP", quality=quality, method=1)
    return f"data:image/webp;base64,{base64.b64encode(output.getvalue()).decode()}"


def encode_renditions(source: IO[bytes], widths: list[int]) -> dict[int, bytes]:
    """Return a WebP copy of a stored image for each of `widths`."""
    image: Image.Image = Image.open(source, formats=IMAGE_FORMATS)
    aspect_ratio = image.width / image.height
    sizes = [(width, max(1, round(width / aspect_ratio))) for width in sorted(widths, reverse=True)]
    image.draft(None, sizes[0])

    contents_by_width = {}
    for size in sizes:
        image = image.resize(size, Image.Resampling.LANCZOS)
        output = BytesIO()
        image.save(output, "WEBP", quality=78, method=2)
        contents_by_width[image.width] = output.getvalue()
    return contents_by_width


def build_pixel_count_error() -> PayloadTooLargeError:
    return PayloadTooLargeError("image_too_large", f"file has more than {MAX_PIXEL_COUNT} pixels.", field="file")


def build_damaged_image_error() -> UnsupportedMediaError:
    return UnsupportedMediaError("file_damaged", "file is a truncated or corrupt image.", field="file")
