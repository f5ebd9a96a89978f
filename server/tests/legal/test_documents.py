import pytest


@pytest.mark.parametrize("document_id", ["terms", "privacy", "support"])
def test_web_page_holds_the_text_that_the_app_shows(client, document_id):
    document = client.get("/legal").json["documents"][document_id]

    page = client.get(f"/legal/{document_id}?lang=ko").text

    assert all(section["text"]["ko"] in page for section in document["sections"])


def test_web_page_links_to_the_support_address(client, settings):
    settings.support_email = "help@example.org"

    assert 'href="mailto:help@example.org"' in client.get("/legal/support").text


def test_support_address_defaults_to_the_senders(client, settings):
    settings.support_email, settings.mail_sender = None, "Duru <hello@example.org>"

    assert client.get("/legal").json["supportEmail"] == "hello@example.org"
