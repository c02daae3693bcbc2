"""Sample files, and the requests that upload and download them."""

import struct
import wave
from io import BytesIO
from urllib.parse import urlsplit

from django.core.files.uploadedfile import SimpleUploadedFile
from mutagen.mp3 import EasyMP3
from PIL import Image
from pillow_heif import register_heif_opener

register_heif_opener()

RED, GREEN, BLUE, WHITE = (220, 30, 30), (30, 180, 60), (30, 60, 220), (250, 250, 250)
SILENT_MP3_FRAME = b"\xff\xfb\x90\x00" + bytes(413)


def draw_quadrants(size=(400, 200)):
    """Red and green on top, blue and white below."""
    image = Image.new("RGB", (2, 2))
    image.putdata([RED, GREEN, BLUE, WHITE])
    return image.resize(size, Image.Resampling.NEAREST)


def encode_sample(image, image_format="JPEG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def create_jpeg(size=(400, 200)):
    return encode_sample(draw_quadrants(size))


def create_mp3(**tags):
    buffer = BytesIO(SILENT_MP3_FRAME * 115)
    audio = EasyMP3(buffer)
    audio.update(tags)
    buffer.seek(0)
    audio.save(buffer)
    return buffer.getvalue()


def create_wav():
    output = BytesIO()
    with wave.open(output, "wb") as writer:
        writer.setparams((1, 1, 8000, 0, "NONE", ""))
        writer.writeframes(bytes(16000))
    return output.getvalue()


def create_flac():
    """The headers of two seconds of audio, without frames."""
    sample_rate = 44_100
    format_bits = (sample_rate << 44) | (15 << 36) | (2 * sample_rate)
    stream_info = struct.pack(">HH6xQ16x", 4096, 4096, format_bits)
    return b"fLaC\x80\x00\x00\x22" + stream_info


def create_mp4(*handler_types):
    """The headers of a two-second file with a track for each of `handler_types`: b"soun" or b"vide"."""

    def build_box(name, content):
        return struct.pack(">I4s", len(content) + 8, name) + content

    media_header = build_box(b"mdhd", struct.pack(">12xII4x", 1000, 2000))
    tracks = b"".join(
        build_box(b"trak", build_box(b"mdia", media_header + build_box(b"hdlr", bytes(8) + handler_type + bytes(13))))
        for handler_type in handler_types
    )
    return build_box(b"ftyp", b"mp42" + bytes(4) + b"mp42isom") + build_box(b"moov", tracks)


def upload_file(client, content, name="foto.jpg", **fields):
    return client.post("/api/media", {"file": SimpleUploadedFile(name, content), **fields}, format="multipart")


def download_file(client, url):
    return client.get(urlsplit(url).path).getvalue()


def download_image(client, url):
    return Image.open(BytesIO(download_file(client, url)))


def get_quadrant_colors(image):
    """The nearest sample color in each quadrant, in reading order."""
    rgb_image = image.convert("RGB")
    pixels = [rgb_image.getpixel((image.width * x // 4, image.height * y // 4)) for y in (1, 3) for x in (1, 3)]
    return [min((RED, GREEN, BLUE, WHITE), key=lambda color: get_color_distance(color, pixel)) for pixel in pixels]


def get_color_distance(first, second):
    return max(abs(first_value - second_value) for first_value, second_value in zip(first, second, strict=True))
