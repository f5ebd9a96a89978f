from flask import Response, render_template

from duru.core.http import allow_guests, create_blueprint, make_json_response
from duru.core.pages import HTML_RESPONSE, PageQuery, make_page_response
from duru.legal import service
from duru.legal.schemas import LegalInformation, LegalPagePath

blueprint = create_blueprint("legal", __name__)


@blueprint.get("/legal", responses={200: LegalInformation})
@allow_guests
def get_legal_information() -> Response:
    return make_json_response(service.get_legal_information())


@blueprint.get("/legal/<documentId>", responses={200: HTML_RESPONSE})
@allow_guests
def get_legal_page(path: LegalPagePath, query: PageQuery) -> Response:
    """The web page that a store listing links to."""
    legal = service.get_legal_information()
    document = getattr(legal.documents, path.document_id)
    language = query.get_language()
    return make_page_response(
        render_template("legal_page.html", legal=legal, document=document, language=language)
    )
