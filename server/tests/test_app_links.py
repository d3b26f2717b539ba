import pytest

FINGERPRINT = ":".join(["AB"] * 32)


@pytest.mark.parametrize("file_name", ["apple-app-site-association", "assetlinks.json"])
async def test_a_file_without_its_setting_is_not_found(client, file_name):
    assert (await client.get(f"/.well-known/{file_name}")).status_code == 404


async def test_ios_opens_sign_in_and_invite_links(client, settings):
    settings.apple_team_id = "ABCDE12345"

    response = await client.get("/.well-known/apple-app-site-association")

    assert response.json()["applinks"]["details"] == [
        {
            "appIDs": ["ABCDE12345.app.standlight"],
            "components": [{"/": "/sign-in/link"}, {"/": "/join/*"}],
        }
    ]


async def test_android_verifies_the_signing_certificate(client, settings):
    settings.android_certificate_fingerprints = [FINGERPRINT]

    response = await client.get("/.well-known/assetlinks.json")

    assert response.json()[0]["target"] == {
        "namespace": "android_app",
        "package_name": "app.standlight",
        "sha256_cert_fingerprints": [FINGERPRINT],
    }
