from functools import cache
from pathlib import Path

import yaml

from duru.core.mail import get_support_email
from duru.legal.schemas import LegalDocuments, LegalInformation

DOCUMENTS_PATH = Path(__file__).with_name("documents.yaml")


def get_legal_information() -> LegalInformation:
    return LegalInformation(documents=_load_documents(), support_email=get_support_email())


@cache
def _load_documents() -> LegalDocuments:
    return LegalDocuments.model_validate(yaml.safe_load(DOCUMENTS_PATH.read_text(encoding="utf-8")))
