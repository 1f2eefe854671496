"""The decision of what each row of an import does. An import only ever adds."""

from dataclasses import dataclass

from perron.resident_import.schemas import (
    ImportAction,
    ImportPlan,
    ImportProblem,
    ImportRow,
    ImportUnit,
    ResidentRow,
)
from perron.resident_import.validation import iterate_conflicts
from perron.units.directory_names import derive_directory_name
from perron.units.rules import get_label_key


@dataclass(frozen=True)
class Directory:
    """A building's units, and the residents that the file names, before the import."""

    labels_by_key: dict[str, str]
    labels_by_email: dict[str, str]
    removed_emails: set[str]
    resident_count: int


def build_plan(
    rows: list[ResidentRow], cell_problems: list[ImportProblem], directory: Directory
) -> ImportPlan:
    planned_rows: list[ImportRow] = []
    invited_emails: set[str] = set()
    rows_by_new_label_key: dict[str, list[ResidentRow]] = {}
    for row in rows:
        label_key = get_label_key(row.unit_label)
        stored_label = directory.labels_by_key.get(label_key)
        action = _choose_action(row.email, stored_label, directory, invited_emails)
        if row.email and action == ImportAction.INVITE:
            invited_emails.add(row.email)
        if stored_label is None and action in (ImportAction.INVITE, ImportAction.ADD_UNIT):
            rows_by_new_label_key.setdefault(label_key, []).append(row)
        planned_rows.append(
            ImportRow(
                row_number=row.row_number,
                action=action,
                unit_label=row.unit_label,
                name=row.name,
                email=row.email,
            )
        )
    problems = [*cell_problems, *iterate_conflicts(rows, directory.labels_by_key)]
    return ImportPlan(
        new_units=[_build_unit(unit_rows) for unit_rows in rows_by_new_label_key.values()],
        rows=planned_rows,
        problems=sorted(problems, key=lambda problem: problem.row_number),
    )


def _choose_action(
    email: str | None, stored_label: str | None, directory: Directory, invited_emails: set[str]
) -> ImportAction:
    """Skip moved and removed residents, so that an old file cannot undo a manager's decision."""
    if email is None:
        return ImportAction.ADD_UNIT if stored_label is None else ImportAction.SKIP_NO_EMAIL
    if email in directory.removed_emails:
        return ImportAction.SKIP_REMOVED
    if email in invited_emails:
        return ImportAction.SKIP_EXISTING
    if email not in directory.labels_by_email:
        return ImportAction.INVITE
    if directory.labels_by_email[email] == stored_label:
        return ImportAction.SKIP_EXISTING
    return ImportAction.SKIP_OTHER_UNIT


def _build_unit(unit_rows: list[ResidentRow]) -> ImportUnit:
    first_row = unit_rows[0]
    default_name = derive_directory_name(first_row.unit_label, first_row.name)
    given_names = (row.directory_name for row in unit_rows if row.directory_name)
    return ImportUnit(label=first_row.unit_label, directory_name=next(given_names, default_name))
