import json
import threading

import pytest
from cryptography.hazmat.primitives.asymmetric import ec, rsa
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat
from werkzeug.serving import make_server

from duru.billing.app_store import AppStore
from duru.billing.google_play import GooglePlay
from duru.core.settings import AppStoreSettings, GooglePlaySettings
from tests.billing.store_mocks import APPLICATION_ID, MockStores


def serialize_key(key):
    return key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()).decode()


@pytest.fixture(scope="session")
def private_keys():
    return ec.generate_private_key(ec.SECP256R1()), rsa.generate_private_key(65537, 2048)


@pytest.fixture
def mock_stores(app, private_keys, tmp_path, monkeypatch):
    """Points both production verifiers at mocks on loopback."""
    apple_key, google_key = private_keys
    mocks = MockStores(apple_key.public_key(), google_key.public_key())
    server = make_server("127.0.0.1", 0, mocks.app)
    thread = threading.Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01})
    thread.start()
    url = f"http://127.0.0.1:{server.port}"

    apple_settings = AppStoreSettings(
        bundle_id=APPLICATION_ID,
        issuer_id="issuer",
        key_id="key",
        private_key_file=tmp_path / "key.p8",
        api_url=f"{url}/production",
        sandbox_api_url=f"{url}/sandbox",
    )
    apple_settings.private_key_file.write_text(serialize_key(apple_key))
    google_settings = GooglePlaySettings(
        package_name=APPLICATION_ID, service_account_file=tmp_path / "account.json", api_url=url
    )
    service_account = {
        "client_email": "billing@example.com",
        "private_key": serialize_key(google_key),
        "token_uri": f"{url}/token",
    }
    google_settings.service_account_file.write_text(json.dumps(service_account))
    stores = {"appStore": AppStore(apple_settings), "googlePlay": GooglePlay(google_settings)}
    monkeypatch.setitem(app.extensions, "stores", stores)
    yield mocks
    server.shutdown()
    thread.join()
