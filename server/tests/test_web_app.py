import pytest

BUNDLE_PATH = f"/_expo/static/index-{'a' * 32}.js"
BUNDLE_TEXT = "console.log('bundle');\n" * 100
BROTLI_BYTES = b"precompressed" * 100
NAVIGATION_HEADERS = {"Accept": "text/html"}


@pytest.fixture
def settings(settings, tmp_path):
    web_directory = tmp_path / "web"
    bundle_file = web_directory / BUNDLE_PATH.removeprefix("/")
    bundle_file.parent.mkdir(parents=True)
    bundle_file.write_text(BUNDLE_TEXT)
    bundle_file.with_suffix(".js.br").write_bytes(BROTLI_BYTES)
    (web_directory / "index.html").write_text("<title>Standlight</title>")
    return settings.model_copy(update={"web_directory": web_directory})


@pytest.mark.parametrize(
    ("path", "expected_header"),
    [
        (BUNDLE_PATH, "public, max-age=31536000, immutable"),
        (f"/_expo/static/missing-{'b' * 32}.js", "no-cache"),
        ("/setlists", "no-cache"),
        ("/sync", "no-store"),
    ],
)
async def test_only_hashed_files_are_cached_without_revalidation(client, path, expected_header):
    response = await client.get(path, headers={**NAVIGATION_HEADERS, "Accept-Encoding": "gzip"})

    assert response.headers["Cache-Control"] == expected_header


async def test_a_client_with_brotli_gets_the_precompressed_copy(client):
    async with client.stream("GET", BUNDLE_PATH, headers={"Accept-Encoding": "gzip, br"}) as stream:
        body = b"".join([chunk async for chunk in stream.aiter_raw()])

    assert (stream.headers["Content-Encoding"], body) == ("br", BROTLI_BYTES)
    assert "javascript" in stream.headers["Content-Type"]


async def test_a_client_without_brotli_gets_gzip(client):
    response = await client.get(BUNDLE_PATH, headers={"Accept-Encoding": "gzip"})

    assert (response.headers["Content-Encoding"], response.text) == ("gzip", BUNDLE_TEXT)


async def test_a_page_runs_only_scripts_of_its_origin(client):
    response = await client.get("/", headers=NAVIGATION_HEADERS)

    directives = response.headers["Content-Security-Policy"].split("; ")
    assert "script-src 'self' 'wasm-unsafe-eval'" in directives


async def test_an_error_response_has_the_security_headers(client):
    headers = (await client.get("/sync")).headers

    assert headers["X-Content-Type-Options"] == "nosniff"
    assert headers["Referrer-Policy"] == "no-referrer"
    assert headers["Strict-Transport-Security"] == "max-age=31536000"
