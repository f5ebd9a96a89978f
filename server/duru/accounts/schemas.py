import unicodedata
from typing import Annotated

from email_validator import validate_email
from pydantic import AfterValidator, BeforeValidator, Field, StringConstraints

from duru.accounts.codes import CODE_LENGTH
from duru.core.schemas import ApiModel, Language

MAX_DISPLAY_NAME_LENGTH = 40


def normalize_email(email: str) -> str:
    """One spelling per mailbox, whatever its case, width or surrounding spaces."""
    email = unicodedata.normalize("NFKC", email).strip()
    result = validate_email(email, check_deliverability=False, allow_smtputf8=False)
    return str(result.ascii_email).lower()


def normalize_code(code: object) -> object:
    """Drop the spaces that a paste brings."""
    return "".join(unicodedata.normalize("NFKC", code).split()) if isinstance(code, str) else code


def normalize_name(name: object) -> object:
    """Collapse line breaks, tabs and runs of spaces."""
    if not isinstance(name, str):
        return name
    name = " ".join(name.split())
    if any(unicodedata.category(character) == "Cc" for character in name):
        raise ValueError("the name contains a control character")
    return name


Email = Annotated[str, StringConstraints(max_length=320), AfterValidator(normalize_email)]
DisplayName = Annotated[
    str,
    StringConstraints(min_length=1, max_length=MAX_DISPLAY_NAME_LENGTH),
    BeforeValidator(normalize_name),
]


class CodeRequest(ApiModel):
    email: Email
    language: Language | None = Field(default=None, description="Defaults to Accept-Language.")


class VerifyRequest(CodeRequest):
    code: Annotated[
        str, StringConstraints(pattern=f"^[0-9]{{{CODE_LENGTH}}}$"), BeforeValidator(normalize_code)
    ]


class UserChanges(ApiModel):
    display_name: DisplayName | None = None
    language: Language | None = None
    prep_alerts_on: bool | None = None
    unread_mail_on: bool | None = None
