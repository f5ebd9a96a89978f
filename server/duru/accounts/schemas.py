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


Email = Annotated[str, StringConstraints(max_length=320), AfterValidator(normalize_email)]
DisplayName = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True,
        min_length=1,
        max_length=MAX_DISPLAY_NAME_LENGTH,
        pattern=r"^[^\x00-\x1f]*$",
    ),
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
