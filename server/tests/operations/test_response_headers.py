import gzip

import pytest


@pytest.mark.parametrize("path", ["/account", "/reset-password/token", "/static/missing.css"])
def test_dynamic_response_is_not_stored(practice, path):
    assert practice.api.get(path).headers["Cache-Control"] == "no-store"


def test_page_allows_only_same_origin_content_and_no_framing(anonymous_api):
    policy = anonymous_api.get("/reset-password/token").headers["Content-Security-Policy"]

    assert {"default-src 'self'", "frame-ancestors 'none'"} <= set(policy.split("; "))
    assert "unsafe" not in policy


def test_dev_page_can_be_framed(anonymous_api):
    assert (
        "frame-ancestors" not in anonymous_api.get("/dev/mail").headers["Content-Security-Policy"]
    )


def test_static_file_is_cached(anonymous_api):
    response = anonymous_api.get("/static/inter.woff2")

    assert response.headers["Cache-Control"] == "public, max-age=600"


def test_static_file_is_compressed_on_request(anonymous_api):
    expected = anonymous_api.get("/static/page.css").data

    response = anonymous_api.get("/static/page.css", headers={"Accept-Encoding": "gzip"})

    assert gzip.decompress(response.data) == expected


def test_compressed_static_file_is_revalidated_without_a_body(anonymous_api):
    headers = {"Accept-Encoding": "gzip"}
    etag = anonymous_api.get("/static/page.css", headers=headers).headers["ETag"]

    response = anonymous_api.get("/static/page.css", headers=headers | {"If-None-Match": etag})

    assert response.status_code == 304
