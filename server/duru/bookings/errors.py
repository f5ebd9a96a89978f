from duru.core.errors import ConflictError, InvalidInputError


class SegmentDeletedError(ConflictError):
    code = "segment_deleted"


class EndsBeforeStartError(InvalidInputError):
    code = "ends_before_start"


class TooManySegmentsError(InvalidInputError):
    code = "too_many_segments"


class TooManyFilesError(InvalidInputError):
    code = "too_many_files"


class TooManyChecklistItemsError(InvalidInputError):
    code = "too_many_checklist_items"
