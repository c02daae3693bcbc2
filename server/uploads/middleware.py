"""Serves MEDIA_URL from the default storage on every host, with support for a single byte range."""

import re
from collections.abc import Callable, Iterator

from django.conf import settings
from django.core.files.storage import default_storage
from django.http import HttpRequest, HttpResponse, HttpResponseBase, HttpResponseNotFound, StreamingHttpResponse
from django.views.decorators.http import require_safe
from werkzeug.http import parse_range_header

CONTENT_TYPES = {
    "jpg": "image/jpeg",
    "png": "image/png",
    "webp": "image/webp",
    "mp3": "audio/mpeg",
    "m4a": "audio/mp4",
    "flac": "audio/flac",
    "wav": "audio/wav",
}
FILE_NAME_PATTERN = re.compile(rf"[a-f0-9-]{{36}}/[a-f0-9-]{{1,40}}\.(?P<extension>{'|'.join(CONTENT_TYPES)})")
CHUNK_BYTES = 64 * 1024


def serve_media_middleware(
    get_response: Callable[[HttpRequest], HttpResponseBase],
) -> Callable[[HttpRequest], HttpResponseBase]:
    def route_request(request: HttpRequest) -> HttpResponseBase:
        return serve_media(request) if request.path.startswith(settings.MEDIA_URL) else get_response(request)

    return route_request


@require_safe
def serve_media(request: HttpRequest) -> HttpResponseBase:
    file_name = request.path.removeprefix(settings.MEDIA_URL)
    name_match = FILE_NAME_PATTERN.fullmatch(file_name)
    if name_match is None:
        return HttpResponseNotFound()
    try:
        size_bytes = default_storage.size(file_name)
    except FileNotFoundError:
        return HttpResponseNotFound()

    headers = {
        "Content-Type": CONTENT_TYPES[name_match["extension"]],
        "Accept-Ranges": "bytes",
        "Cache-Control": "public, max-age=31536000, immutable",
        "X-Robots-Tag": "noindex",
    }
    status, start, stop = 200, 0, size_bytes
    requested_range = parse_range_header(request.headers.get("Range"))
    if requested_range and len(requested_range.ranges) == 1:
        byte_range = requested_range.range_for_length(size_bytes)
        if byte_range is None:
            return HttpResponse(status=416, headers={"Content-Range": f"bytes */{size_bytes}"})
        status, (start, stop) = 206, byte_range
        headers["Content-Range"] = f"bytes {start}-{stop - 1}/{size_bytes}"
    headers["Content-Length"] = str(stop - start)
    chunks = read_chunks(file_name, start, stop) if request.method == "GET" else iter(())
    return StreamingHttpResponse(chunks, status=status, headers=headers)


def read_chunks(file_name: str, start: int, stop: int) -> Iterator[bytes]:
    with default_storage.open(file_name) as file:
        file.seek(start)
        for offset in range(start, stop, CHUNK_BYTES):
            yield file.read(min(CHUNK_BYTES, stop - offset))
