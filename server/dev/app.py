"""The development application: the production one with stand-ins handed in."""

from flask_cors import CORS
from flask_openapi.openapi import OpenAPI

from dev.fake_store import FakeStore
from dev.prices import DevPrices
from dev.settings import create_dev_settings
from duru.app import create_app as create_production_app
from duru.billing.stores import set_store
from duru.quotes.providers import set_price_provider


def create_app() -> OpenAPI:
    app = create_production_app(create_dev_settings())
    # The browser preview is served from another port.
    CORS(app, expose_headers=["Retry-After", "Content-Disposition"], max_age=600)
    set_store(app, "appStore", FakeStore())
    set_store(app, "googlePlay", FakeStore())
    set_price_provider(app, DevPrices())
    return app
