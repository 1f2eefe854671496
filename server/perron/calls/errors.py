from perron.core.errors import ConflictError


class CallTakenError(ConflictError):
    code = "call_taken"


class CallEndedError(ConflictError):
    code = "call_ended"
