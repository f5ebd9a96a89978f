from typing import Literal

from duru.core.schemas import ApiModel, LocalizedText


class LegalPagePath(ApiModel):
    document_id: Literal["terms", "privacy", "support"]


class LegalSection(ApiModel):
    heading: LocalizedText
    text: LocalizedText


class LegalDocument(ApiModel):
    title: LocalizedText
    sections: list[LegalSection]


class LegalDocuments(ApiModel):
    terms: LegalDocument
    privacy: LegalDocument
    support: LegalDocument


class LegalInformation(ApiModel):
    documents: LegalDocuments
    support_email: str
