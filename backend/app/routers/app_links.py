"""The association files with which iOS and Android open a share link in the app."""

from http import HTTPStatus

from fastapi import APIRouter

from app.dependencies import SettingsDependency
from app.errors import ApiError

router = APIRouter(prefix="/.well-known", tags=["app links"])


@router.get("/apple-app-site-association")
async def get_apple_association(settings: SettingsDependency) -> dict[str, object]:
    if not settings.ios_app_ids:
        raise ApiError(HTTPStatus.NOT_FOUND, "not_found", "IOS_APP_IDS is not set")
    details = {"appIDs": settings.ios_app_ids, "components": [{"/": "/v/*"}]}
    return {"applinks": {"details": [details]}}


@router.get("/assetlinks.json")
async def get_android_association(settings: SettingsDependency) -> list[dict[str, object]]:
    if not settings.android_package_name or not settings.android_certificate_fingerprints:
        raise ApiError(
            HTTPStatus.NOT_FOUND,
            "not_found",
            "ANDROID_PACKAGE_NAME or ANDROID_CERTIFICATE_FINGERPRINTS is not set",
        )
    target = {
        "namespace": "android_app",
        "package_name": settings.android_package_name,
        "sha256_cert_fingerprints": settings.android_certificate_fingerprints,
    }
    return [{"relation": ["delegate_permission/common.handle_all_urls"], "target": target}]
