from perron.core.errors import ConflictError


class UnitLabelTakenError(ConflictError):
    code = "unit_label_taken"


class UnitOccupiedError(ConflictError):
    code = "unit_occupied"


class UnitLimitError(ConflictError):
    code = "unit_limit_reached"
