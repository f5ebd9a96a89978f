from duru.core.errors import ConflictError, InvalidInputError


class ItemDeletedError(ConflictError):
    code = "item_deleted"


class NoteChangedError(ConflictError):
    """A deletion would discard text that its author has not seen."""

    code = "note_changed"


class TooManyItemsError(InvalidInputError):
    code = "too_many_items"
