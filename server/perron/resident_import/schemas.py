from enum import StrEnum

from perron.core.schemas import Email, Name, WireModel
from perron.units.schemas import UnitLabel


class ResidentRow(WireModel):
    """A valid row of the file. A row without an email adds only its unit."""

    row_number: int
    unit_label: UnitLabel
    name: Name | None = None
    email: Email | None = None
    directory_name: Name | None = None


class ImportAction(StrEnum):
    INVITE = "invite"
    ADD_UNIT = "add_unit"
    """The row has a new unit and no email."""
    SKIP_NO_EMAIL = "skip_no_email"
    SKIP_EXISTING = "skip_existing"
    SKIP_OTHER_UNIT = "skip_other_unit"
    SKIP_REMOVED = "skip_removed"


class ImportProblemKind(StrEnum):
    UNIT_MISSING = "unit_missing"
    UNIT_INVALID = "unit_invalid"
    UNIT_AMBIGUOUS = "unit_ambiguous"
    NAME_INVALID = "name_invalid"
    EMAIL_INVALID = "email_invalid"
    EMAIL_REPEATED = "email_repeated"
    DIRECTORY_NAME_INVALID = "directory_name_invalid"
    DIRECTORY_NAME_CONFLICT = "directory_name_conflict"
    EXTRA_CELL = "extra_cell"
    UNEXPECTED_TEXT = "unexpected_text"


class ImportProblem(WireModel):
    row_number: int
    kind: ImportProblemKind
    value: str


class ImportRow(WireModel):
    row_number: int
    action: ImportAction
    unit_label: str
    name: str | None
    email: str | None


class ImportUnit(WireModel):
    label: str
    directory_name: str


class ImportPlan(WireModel):
    """What an import does. It can be applied only if `problems` is empty."""

    new_units: list[ImportUnit]
    rows: list[ImportRow]
    problems: list[ImportProblem]

    def list_invited_rows(self) -> list[ImportRow]:
        return [row for row in self.rows if row.action == ImportAction.INVITE]
