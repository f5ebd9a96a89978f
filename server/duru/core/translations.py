"""Korean and English text for mail, pages and PDFs.

The template `duru/templates/NAME.html` takes its text from `NAME.yaml` beside it, where each key
has `en` and `ko`. It calls `t("key", count=3)`, whose result Jinja escapes like any other value.
"""

from functools import cache, partial
from pathlib import Path

import yaml
from flask import render_template

from duru.core.schemas import Language, LocalizedText

TEMPLATES_DIRECTORY = Path(__file__).parent.parent / "templates"


def translate_text(name: str, language: Language, key: str, /, **values: object) -> str:
    """Return the text of `key` in `name`.yaml, with `{placeholders}` replaced by `values`."""
    return getattr(_load_texts(name)[key], language).format(**values)


def render_localized(template_name: str, language: Language, **context: object) -> str:
    translate = partial(translate_text, Path(template_name).stem, language)
    return render_template(template_name, t=translate, language=language, **context)


@cache
def _load_texts(name: str) -> dict[str, LocalizedText]:
    document = yaml.safe_load((TEMPLATES_DIRECTORY / f"{name}.yaml").read_text(encoding="utf-8"))
    return {key: LocalizedText.model_validate(text) for key, text in document.items()}
