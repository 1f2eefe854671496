from perron.core.errors import ConflictError, InvalidInputError


class ActiveCodeLimitError(ConflictError):
    code = "active_code_limit_reached"


class CodeRequestSupersededError(ConflictError):
    code = "code_request_superseded"


class CodeEntryPointUnavailableError(InvalidInputError):
    code = "code_entry_point_unavailable"


class CodeWindowReversedError(InvalidInputError):
    code = "code_window_reversed"


class CodeWindowEndedError(InvalidInputError):
    code = "code_window_ended"


class CodeWindowTooLongError(InvalidInputError):
    code = "code_window_too_long"
