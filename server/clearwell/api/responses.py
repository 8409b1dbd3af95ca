"""Headers and compression that apply to every response."""

import gzip

from flask import Response, request

MIN_COMPRESSED_BYTES = 1024
# Higher levels take several times as long, and records are repetitive enough at this one.
GZIP_LEVEL = 1


def add_default_headers(response: Response) -> Response:
    response.headers.setdefault("Cache-Control", "no-store")
    response.headers["X-Content-Type-Options"] = "nosniff"
    return response


def compress_json(response: Response) -> Response:
    if not response.is_json or (response.content_length or 0) < MIN_COMPRESSED_BYTES:
        return response
    response.vary.add("Accept-Encoding")
    if request.accept_encodings["gzip"]:
        response.set_data(gzip.compress(response.get_data(), GZIP_LEVEL, mtime=0))
        response.content_encoding = "gzip"
    return response
