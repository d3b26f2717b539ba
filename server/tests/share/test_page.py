import logging

import pytest

from standlight.logs import request_logger

TOKEN = "5e" * 16
PAGE_URL = f"/s/{TOKEN}"
BROWSER_HEADERS = {"Accept": "text/html"}


@pytest.fixture
def settings(settings, tmp_path):
    web_directory = tmp_path / "web"
    (web_directory / "s").mkdir(parents=True)
    (web_directory / "index.html").write_text("app")
    (web_directory / "s" / "index.html").write_text("share page")
    return settings.model_copy(update={"web_directory": web_directory})


@pytest.mark.parametrize(("url", "expected_text"), [(PAGE_URL, "share page"), ("/settings", "app")])
async def test_only_a_link_gets_the_share_page(client, url, expected_text):
    assert (await client.get(url, headers=BROWSER_HEADERS)).text == expected_text


async def test_the_page_forbids_indexing_and_referrers(client):
    response = await client.get(PAGE_URL, headers=BROWSER_HEADERS)

    assert response.headers["X-Robots-Tag"] == "noindex, nofollow"
    assert response.headers["Referrer-Policy"] == "no-referrer"


async def test_the_request_log_has_no_token(client, caplog):
    with caplog.at_level(logging.INFO, request_logger.name):
        await client.get(PAGE_URL, headers=BROWSER_HEADERS)
        await client.post("/shared-content", json={"token": TOKEN})

    assert "route=/shared-content" in caplog.text
    assert TOKEN not in caplog.text
