from perron.core.errors import InvalidInputError, PayloadTooLargeError


class SnapshotTooLargeError(PayloadTooLargeError):
    code = "snapshot_too_large"


class SnapshotInvalidError(InvalidInputError):
    code = "snapshot_invalid"
