from perron.core.errors import ConflictError


class EntryPointNameTakenError(ConflictError):
    code = "entry_point_name_taken"


class EntryPointLimitError(ConflictError):
    code = "entry_point_limit_reached"
