from collections.abc import Collection

from sqlalchemy import delete, insert, select, text, update
from sqlalchemy.dialects.postgresql import insert as upsert

from duru.catalog.models import CatalogRelease, PlaceRow
from duru.catalog.place import Place
from duru.catalog.snapshot import Catalog
from duru.core.database import db


def lock_release() -> None:
    """Serialise concurrent loads without blocking readers."""
    db.session.execute(text("LOCK TABLE catalog_releases IN EXCLUSIVE MODE"))


def find_digest() -> str | None:
    return db.session.scalar(select(CatalogRelease.digest))


def find_catalog() -> Catalog | None:
    document = db.session.scalar(select(CatalogRelease.document))
    return Catalog.model_validate_json(document) if document else None


def list_city_ids() -> set[str]:
    """Read in SQL, because the stored document may predate the current record schemas."""
    query = text("SELECT json_object_keys(document::json -> 'cities') FROM catalog_releases")
    return set(db.session.scalars(query))


def replace_catalog(catalog: Catalog) -> None:
    db.session.execute(delete(CatalogRelease))
    db.session.execute(
        insert(CatalogRelease).values(digest=catalog.digest, document=catalog.model_dump_json())
    )
    db.session.execute(update(PlaceRow).values(is_retired=True))
    rows = [
        {"id": place.id, "document": place.model_dump(mode="json"), "is_retired": False}
        for place in catalog.places.values()
    ]
    if rows:
        statement = upsert(PlaceRow)
        changes = {"document": statement.excluded.document, "is_retired": False}
        db.session.execute(
            statement.on_conflict_do_update(index_elements=["id"], set_=changes), rows
        )


def list_places(place_ids: Collection[str]) -> list[Place]:
    documents = db.session.scalars(select(PlaceRow.document).where(PlaceRow.id.in_(place_ids)))
    return [Place.model_validate(document) for document in documents]
