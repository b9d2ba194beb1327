"""Security and cache headers, and compression of static files."""

import gzip
from datetime import timedelta

from flask import Flask, Response, request

from handspan.core.config import get_config

# Static addresses carry no version, so this bounds how long a deployment takes to reach browsers.
STATIC_FILE_MAX_AGE = timedelta(minutes=10)
CONTENT_SECURITY_POLICY = (
    "default-src 'self'; base-uri 'none'; object-src 'none'; form-action 'self'; "
    "frame-ancestors 'none'"
)
_COMPRESSIBLE_MIME_TYPES = frozenset({"text/css", "text/javascript", "image/svg+xml"})


def register_response_headers(app: Flask) -> None:
    app.config["SEND_FILE_MAX_AGE_DEFAULT"] = STATIC_FILE_MAX_AGE
    app.after_request(_add_security_headers)
    app.after_request(_compress_static_file)


def _add_security_headers(response: Response) -> Response:
    response.headers.setdefault("Content-Security-Policy", CONTENT_SECURITY_POLICY)
    response.headers["X-Content-Type-Options"] = "nosniff"
    response.headers["Referrer-Policy"] = "no-referrer"
    if get_config().public_url.startswith("https://"):
        response.headers["Strict-Transport-Security"] = "max-age=31536000"
    if request.endpoint != "static" or response.status_code >= 400:
        response.headers["Cache-Control"] = "no-store"
    return response


def _compress_static_file(response: Response) -> Response:
    if request.endpoint != "static" or response.mimetype not in _COMPRESSIBLE_MIME_TYPES:
        return response
    response.vary.add("Accept-Encoding")
    if response.status_code == 200 and request.accept_encodings["gzip"]:
        response.direct_passthrough = False
        response.set_data(gzip.compress(response.get_data()))
        response.content_encoding = "gzip"
        # The encoded body differs from the file, so its validator can only be weak.
        response.headers["ETag"] = f"W/{response.headers['ETag']}"
    return response
