from flask import Response, jsonify

from duru.core.errors import NotFoundError
from duru.core.http import allow_guests, create_blueprint
from duru.core.settings import get_settings

blueprint = create_blueprint("appLinks", __name__)

JSON_RESPONSE = {"content": {"application/json": {}}}


@blueprint.get("/.well-known/apple-app-site-association", responses={200: JSON_RESPONSE})
@allow_guests
def get_apple_association() -> Response:
    app_id = get_settings().ios_app_id
    if not app_id:
        raise NotFoundError("IOS_APP_ID is not set.")
    return jsonify(applinks={"details": [{"appIDs": [app_id], "components": [{"/": "/share/*"}]}]})


@blueprint.get("/.well-known/assetlinks.json", responses={200: JSON_RESPONSE})
@allow_guests
def get_android_association() -> Response:
    settings = get_settings()
    if not settings.android_package_name:
        raise NotFoundError("ANDROID_PACKAGE_NAME is not set.")
    target = {
        "namespace": "android_app",
        "package_name": settings.android_package_name,
        "sha256_cert_fingerprints": settings.android_certificate_fingerprints,
    }
    return jsonify([{"relation": ["delegate_permission/common.handle_all_urls"], "target": target}])
