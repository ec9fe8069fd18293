def test_health_needs_no_token(app):
    assert app.test_client().get("/health").json == {"status": "ok"}


def test_an_unknown_route_uses_the_error_shape(app):
    assert app.test_client().get("/unknown").json.keys() == {"code", "message"}
