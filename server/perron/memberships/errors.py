from perron.core.errors import ConflictError


class AlreadyMemberError(ConflictError):
    code = "already_member"


class ResidentLimitError(ConflictError):
    code = "resident_limit_reached"
