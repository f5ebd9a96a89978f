def test_apple_association_claims_share_links_for_the_app(client, settings):
    settings.ios_app_id = "TEAMID.app.duru.travel"

    details = client.get("/.well-known/apple-app-site-association").json["applinks"]["details"]

    assert details == [{"appIDs": ["TEAMID.app.duru.travel"], "components": [{"/": "/share/*"}]}]


def test_android_association_lists_the_signing_certificates(client, settings):
    settings.android_package_name = "app.duru.travel"
    settings.android_certificate_fingerprints = ["AA:BB"]

    [statement] = client.get("/.well-known/assetlinks.json").json

    assert statement["target"]["sha256_cert_fingerprints"] == ["AA:BB"]
