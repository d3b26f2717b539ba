"""The files with which iOS and Android verify that this origin's links may open the app."""

from typing import Any

from fastapi import APIRouter

from standlight.dependencies import AppSettings
from standlight.errors import ApiError

router = APIRouter(prefix="/.well-known", include_in_schema=False)

# Android takes the same paths from the intent filters in apps/mobile/app.config.ts.
APP_LINK_PATHS = ["/sign-in/link", "/join/*"]


class NotConfiguredError(ApiError):
    status_code = 404
    code = "not_configured"


@router.get("/apple-app-site-association")
async def get_apple_association(settings: AppSettings) -> dict[str, Any]:
    if not settings.apple_team_id:
        raise NotConfiguredError("APPLE_TEAM_ID is not set")
    app_ids = [f"{settings.apple_team_id}.{settings.application_id}"]
    components = [{"/": path} for path in APP_LINK_PATHS]
    return {
        "applinks": {"details": [{"appIDs": app_ids, "components": components}]},
        "webcredentials": {"apps": app_ids},
    }


@router.get("/assetlinks.json")
async def get_android_association(settings: AppSettings) -> list[dict[str, Any]]:
    if not settings.android_certificate_fingerprints:
        raise NotConfiguredError("ANDROID_CERTIFICATE_FINGERPRINTS is not set")
    target = {
        "namespace": "android_app",
        "package_name": settings.application_id,
        "sha256_cert_fingerprints": settings.android_certificate_fingerprints,
    }
    return [{"relation": ["delegate_permission/common.handle_all_urls"], "target": target}]
