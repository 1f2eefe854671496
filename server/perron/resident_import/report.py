"""The command line's description of an import."""

from perron.core.schemas import MAX_NAME_LENGTH
from perron.resident_import.schemas import (
    ImportAction,
    ImportPlan,
    ImportProblem,
    ImportProblemKind,
    ImportRow,
)
from perron.units.schemas import MAX_LABEL_LENGTH

_NAME_RULE = f"has a control character or more than {MAX_NAME_LENGTH} characters"

PROBLEM_TEMPLATES = {
    ImportProblemKind.UNIT_MISSING: "the unit is missing",
    ImportProblemKind.UNIT_INVALID: (
        f"unit {{value!r}} has a control character or more than {MAX_LABEL_LENGTH} characters"
    ),
    ImportProblemKind.UNIT_AMBIGUOUS: (
        "unit {value!r} differs from another unit only by leading zeros; format the column as text"
    ),
    ImportProblemKind.NAME_INVALID: f"name {{value!r}} {_NAME_RULE}",
    ImportProblemKind.EMAIL_INVALID: "{value!r} is not one email address",
    ImportProblemKind.EMAIL_REPEATED: "an earlier row puts {value!r} in another unit",
    ImportProblemKind.DIRECTORY_NAME_INVALID: f"directory name {{value!r}} {_NAME_RULE}",
    ImportProblemKind.DIRECTORY_NAME_CONFLICT: (
        "directory name {value!r} differs from that of an earlier row of the same unit"
    ),
    ImportProblemKind.UNEXPECTED_TEXT: (
        "{value!r} does not look like a unit; delete the row, or add a name or an email"
    ),
    ImportProblemKind.EXTRA_CELL: (
        "{value!r} is beyond the last column; quote any value that contains the delimiter"
    ),
}

ACTION_DESCRIPTIONS = {
    ImportAction.INVITE: "invite",
    ImportAction.ADD_UNIT: "no email, add the unit only",
    ImportAction.SKIP_NO_EMAIL: "skip, no email",
    ImportAction.SKIP_EXISTING: "skip, already in this unit",
    ImportAction.SKIP_OTHER_UNIT: "skip, already in another unit",
    ImportAction.SKIP_REMOVED: "skip, removed earlier",
}


def format_problem(problem: ImportProblem) -> str:
    description = PROBLEM_TEMPLATES[problem.kind].format(value=problem.value)
    return f"Row {problem.row_number}: {description}"


def _format_row(row: ImportRow) -> str:
    values = ", ".join(filter(None, [row.unit_label, row.name, row.email]))
    return f"Unit {values}: {ACTION_DESCRIPTIONS[row.action]}"


def format_plan(plan: ImportPlan) -> str:
    lines = [
        *(f"New unit {unit.label}, listed as {unit.directory_name}" for unit in plan.new_units),
        *map(_format_row, plan.rows),
        f"Rows: {len(plan.rows)}. New units: {len(plan.new_units)}. "
        f"Invitations: {len(plan.list_invited_rows())}.",
    ]
    return "\n".join(lines)
