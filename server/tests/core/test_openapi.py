import re
from collections import Counter

from duru.core.schemas import ApiModel


def list_subclasses(model):
    return {model}.union(*map(list_subclasses, model.__subclasses__()))


def test_every_route_is_in_the_openapi_document(app):
    # flask-openapi keeps only the last blueprint's operations for a path that two declare.
    served = {
        (method.lower(), re.sub(r"<(?:\w+:)?(\w+)>", r"{\1}", rule.rule))
        for rule in app.url_map.iter_rules()
        for method in rule.methods - {"HEAD", "OPTIONS"}
    }
    documented = {(method, path) for path, item in app.api_doc["paths"].items() for method in item}

    assert served == documented


def test_schema_names_are_unique(app):
    # flask-openapi keeps only the last schema of each name.
    name_counts = Counter(model.__name__ for model in list_subclasses(ApiModel))

    assert [name for name, count in name_counts.items() if count > 1] == []
