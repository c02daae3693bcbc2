def test_an_api_response_may_not_be_stored(anonymous_client):
    response = anonymous_client.get("/api/designs")

    assert (response.status_code, response["Cache-Control"]) == (200, "no-store")
