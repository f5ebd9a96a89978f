"""Checks, cleans, stores and serves the files that users upload.

A view is marked `@accept_upload`, takes `form: UploadForm`, calls `prepare_upload(form)` before it
takes any lock, and `store_upload` when it writes its row.
"""

import re
import unicodedata
from dataclasses import dataclass
from io import BytesIO
from pathlib import PurePosixPath
from zipfile import BadZipFile, ZipFile

from flask import Flask, Response, current_app, g, request, send_file
from flask_openapi.models.file import FileStorage
from pydantic import field_validator

from duru.core.database import run_after_commit
from duru.core.errors import InvalidInputError
from duru.core.http import View
from duru.core.photos import reencode_photo
from duru.core.schemas import ApiModel
from duru.core.storage import get_file_path, save_file

MAX_UPLOAD_BYTES = 20 * 1024 * 1024
MULTIPART_OVERHEAD_BYTES = 64 * 1024
MAX_STEM_LENGTH = 80

OFFICE_TYPE_PREFIX = "application/vnd.openxmlformats-officedocument"
# The member that identifies a ZIP-based format, and that format's media type and extension.
ZIP_FORMATS = {
    "pass.json": ("application/vnd.apple.pkpass", ".pkpass"),
    "word/document.xml": (f"{OFFICE_TYPE_PREFIX}.wordprocessingml.document", ".docx"),
    "xl/workbook.xml": (f"{OFFICE_TYPE_PREFIX}.spreadsheetml.sheet", ".xlsx"),
    "ppt/presentation.xml": (f"{OFFICE_TYPE_PREFIX}.presentationml.presentation", ".pptx"),
}
FILE_RESPONSE = {
    "content": {"application/octet-stream": {"schema": {"type": "string", "format": "binary"}}}
}


class FileTooLargeError(InvalidInputError):
    code = "file_too_large"

    def __init__(self) -> None:
        super().__init__({"file": f"the limit is {MAX_UPLOAD_BYTES} bytes"})


class UnsupportedFileError(InvalidInputError):
    code = "unsupported_file"


class UploadForm(ApiModel):
    file: FileStorage
    # A field of its own, because React Native percent-encodes the part's filename.
    name: str = ""

    @field_validator("file")
    @classmethod
    def check_file(cls, file: object) -> object:
        # flask-openapi's type accepts any value.
        if isinstance(file, str):
            raise ValueError("expected a file part, got a text field")
        return file


@dataclass(frozen=True)
class Upload:
    name: str
    media_type: str
    content: bytes
    # In pixels; None unless the file is a photo.
    width: int | None = None
    height: int | None = None


def init_uploads(app: Flask) -> None:
    app.before_request(_apply_upload_limit)
    app.teardown_request(_delete_uncommitted_files)


def accept_upload(view: View) -> View:
    """Raise the body limit of `view` to the upload limit. Goes below the route decorator."""
    view.__dict__["accepts_upload"] = True
    return view


def prepare_upload(form: UploadForm) -> Upload:
    """The content decides the type and the extension; the declared ones are ignored."""
    content = form.file.read()
    if len(content) > MAX_UPLOAD_BYTES:
        raise FileTooLargeError
    stem = _get_clean_stem(form.name or form.file.filename or "")
    if document_format := _detect_document_format(content):
        media_type, extension = document_format
        return Upload(stem + extension, media_type, content)
    if photo := reencode_photo(content):
        name = stem + photo.extension
        return Upload(name, photo.media_type, photo.content, photo.width, photo.height)
    raise UnsupportedFileError({"file": "expected a photo, PDF, Wallet pass or Office document"})


def store_upload(upload: Upload) -> str:
    """Return the storage key. The file is removed unless the request's transaction commits."""
    key = save_file(upload.content)
    uncommitted_keys: set[str] = g.setdefault("uncommitted_keys", set())
    uncommitted_keys.add(key)
    run_after_commit(lambda: uncommitted_keys.discard(key))
    return key


def make_file_response(key: str, name: str, media_type: str) -> Response:
    response = send_file(get_file_path(key), media_type, as_attachment=True, download_name=name)
    response.headers["X-Content-Type-Options"] = "nosniff"
    response.cache_control.private = True
    return response


def _apply_upload_limit() -> None:
    view = current_app.view_functions.get(request.endpoint or "")
    if getattr(view, "accepts_upload", False):
        limit = MAX_UPLOAD_BYTES + MULTIPART_OVERHEAD_BYTES
        request.max_content_length = limit
        if (request.content_length or 0) > limit:
            raise FileTooLargeError


def _delete_uncommitted_files(_error: BaseException | None) -> None:
    for key in g.pop("uncommitted_keys", ()):
        get_file_path(key).unlink(missing_ok=True)


def _get_clean_stem(name: str) -> str:
    # iOS decomposes Hangul in file names.
    name = unicodedata.normalize("NFC", name).replace("\\", "/")
    stem = "".join(filter(str.isprintable, PurePosixPath(name).stem))
    return re.sub(r'[<>:"|?*]', "_", stem)[:MAX_STEM_LENGTH].strip(" .") or "file"


def _detect_document_format(content: bytes) -> tuple[str, str] | None:
    if content.lstrip().startswith(b"%PDF-"):
        return "application/pdf", ".pdf"
    if not content.startswith(b"PK"):
        return None
    try:
        member_names = set(ZipFile(BytesIO(content)).namelist())
    except (BadZipFile, NotImplementedError, ValueError):
        return None
    return next((found for name, found in ZIP_FORMATS.items() if name in member_names), None)
