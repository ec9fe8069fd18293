import pytest


@pytest.mark.parametrize("path", ["/health", "/sync/pull", "/unknown", "/password/unknown"])
def test_no_response_can_be_cached_sniffed_or_framed(app, path):
    headers = app.test_client().get(path).headers

    assert headers["Cache-Control"] == "no-store"
    assert headers["X-Content-Type-Options"] == "nosniff"
    assert headers["Referrer-Policy"] == "no-referrer"
    assert "frame-ancestors 'none'" in headers["Content-Security-Policy"]


def test_a_page_may_still_load_its_stylesheet(app):
    headers = app.test_client().get("/password/unknown").headers

    assert "style-src 'self'" in headers["Content-Security-Policy"]


@pytest.mark.parametrize(("scheme", "is_expected"), [("https", True), ("http", False)])
def test_only_https_responses_require_https(app, scheme, is_expected):
    headers = app.test_client().get(f"{scheme}://localhost/health").headers

    assert ("Strict-Transport-Security" in headers) is is_expected
