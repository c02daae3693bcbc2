"""Recognizes uploaded audio by its content, reads its tags and removes them."""

import re
from dataclasses import dataclass
from io import BytesIO

import mutagen
from mutagen.easymp4 import EasyMP4
from mutagen.flac import FLAC
from mutagen.mp3 import EasyMP3
from mutagen.wave import WAVE

from core.errors import UnsupportedMediaError

# The formats that iOS, Android and browsers all play.
EXTENSIONS_BY_FORMAT = {EasyMP3: "mp3", EasyMP4: "m4a", FLAC: "flac", WAVE: "wav"}
MP4_VIDEO_TRACK_PATTERN = re.compile(rb"hdlr.{8}vide", re.DOTALL)
MAX_TAG_LENGTH = 120
MAX_DURATION_SECONDS = 24 * 60 * 60


@dataclass(frozen=True)
class EncodedAudio:
    content: bytes
    extension: str
    title: str
    artist: str
    duration_seconds: int


def read_audio(content: bytes) -> EncodedAudio | None:
    """Return None when `content` is not audio. Tags are removed: they can hold the buyer's name or a picture."""
    buffer = BytesIO(content)
    try:
        audio = mutagen.File(buffer, options=list(EXTENSIONS_BY_FORMAT))
        if audio is None or (isinstance(audio, EasyMP4) and MP4_VIDEO_TRACK_PATTERN.search(content)):
            return None
        if not 0 < audio.info.length < MAX_DURATION_SECONDS:
            raise build_damaged_audio_error()
        title, artist = read_tag(audio, "title", "TIT2"), read_tag(audio, "artist", "TPE1")
        if isinstance(audio, FLAC):
            audio.clear_pictures()
        buffer.seek(0)
        audio.delete(buffer)
    except mutagen.MutagenError as error:
        raise build_damaged_audio_error() from error
    return EncodedAudio(buffer.getvalue(), EXTENSIONS_BY_FORMAT[type(audio)], title, artist, round(audio.info.length))


def read_tag(audio: mutagen.FileType, tag_name: str, id3_frame_name: str) -> str:
    values = audio.get(id3_frame_name if isinstance(audio, WAVE) else tag_name, [])
    return " ".join(", ".join(values).replace("\0", " ").split())[:MAX_TAG_LENGTH]


def build_damaged_audio_error() -> UnsupportedMediaError:
    return UnsupportedMediaError("file_damaged", "file is truncated or corrupt.", field="file")
