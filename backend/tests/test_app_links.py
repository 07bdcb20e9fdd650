import pytest


def test_apple_association_covers_viewer_links(client, settings):
    settings.ios_app_ids = ["ABCDE12345.com.example.snipfold"]

    association = client.get("/.well-known/apple-app-site-association").json()

    assert association["applinks"]["details"] == [
        {"appIDs": ["ABCDE12345.com.example.snipfold"], "components": [{"/": "/v/*"}]}
    ]


def test_android_association_names_the_package_and_its_certificates(client, settings):
    settings.android_package_name = "com.example.snipfold"
    settings.android_certificate_fingerprints = ["AB:CD"]

    [statement] = client.get("/.well-known/assetlinks.json").json()

    assert statement["target"] == {
        "namespace": "android_app",
        "package_name": "com.example.snipfold",
        "sha256_cert_fingerprints": ["AB:CD"],
    }


@pytest.mark.parametrize("file_name", ["apple-app-site-association", "assetlinks.json"])
def test_association_without_settings_is_404(client, file_name):
    assert client.get(f"/.well-known/{file_name}").status_code == 404
