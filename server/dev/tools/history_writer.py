"""Inserts back-dated rows. The services cannot, because they use the current time and notify."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from pathlib import Path
from uuid import uuid4

from dev.tools.schemas import BuildingFixture, EntryPointFixture, UnitFixture
from perron.access_codes.creation import insert_code
from perron.access_codes.hashing import hash_access_code
from perron.context import Transaction
from perron.core.hashing import generate_six_digit_code
from perron.models.access_code import AccessCode, AccessCodeCategory
from perron.models.alert import Alert, AlertAudience, AlertSeverity, AlertType, AnomalyKind
from perron.models.call import Call, CallEndReason, CallState
from perron.models.unlock_event import UnlockEvent, UnlockMethod, UnlockReason, UnlockResult

SNAPSHOT_JPEG = Path(__file__).with_name("visitor.jpg").read_bytes()


@dataclass(frozen=True)
class HistoryWriter:
    """Records what happened at `entry_point` at the time `at`."""

    transaction: Transaction
    building: BuildingFixture
    entry_point: EntryPointFixture
    at: datetime

    def _get_event_values(self) -> dict[str, object]:
        return {
            "building_id": self.building.id,
            "entry_point_id": self.entry_point.id,
            "entry_point_name": self.entry_point.name,
            "at": self.at,
        }

    async def _add_alert(self, has_snapshot: bool, **values: object) -> Alert:
        alert = Alert.model_validate(self._get_event_values() | values | {"created_at": self.at})
        if has_snapshot:
            alert.snapshot_key = f"{self.building.id}/{alert.id}.jpg"
            alert.is_snapshot_stored = True
            snapshots = self.transaction.context.gateways.snapshots
            await snapshots.write_file(alert.snapshot_key, SNAPSHOT_JPEG)
        self.transaction.session.add(alert)
        return alert

    async def _add_arrival(self, unit: UnitFixture, **values: object) -> None:
        await self._add_alert(
            has_snapshot=True,
            type=AlertType.ARRIVAL,
            severity=AlertSeverity.LOW,
            audience=AlertAudience.UNIT,
            audience_id=unit.id,
            **values,
        )

    def _add_unlock_event(self, **values: object) -> None:
        self.transaction.session.add(UnlockEvent.model_validate(self._get_event_values() | values))

    async def add_anomaly(self, kind: AnomalyKind, *, has_snapshot: bool = False) -> Alert:
        is_forced = kind == AnomalyKind.FORCED_OPEN
        return await self._add_alert(
            has_snapshot,
            type=AlertType.ANOMALY,
            anomaly_kind=kind,
            severity=AlertSeverity.HIGH if is_forced else AlertSeverity.MEDIUM,
            audience=AlertAudience.MEMBERS,
            audience_id=self.building.id,
        )

    def add_unlock(self, unit: UnitFixture, method: UnlockMethod, **values: object) -> None:
        self._add_unlock_event(
            method=method,
            result=UnlockResult.FAILED if "reason" in values else UnlockResult.SUCCESS,
            actor_user_id=unit.residents[0].id,
            actor_name=unit.residents[0].name,
            unit_id=unit.id,
            unit_label=unit.label,
            **values,
        )

    def add_unknown_code(self) -> None:
        self._add_unlock_event(
            method=UnlockMethod.CODE, result=UnlockResult.DENIED, reason=UnlockReason.CODE_UNKNOWN
        )

    async def add_call(self, unit: UnitFixture, *, is_answered: bool) -> None:
        ended_at = self.at + timedelta(minutes=1)
        call = Call(
            building_id=self.building.id,
            kiosk_id=None,
            unit_id=unit.id,
            entry_point_id=self.entry_point.id,
            room_name=uuid4().hex,
            kiosk_public_key="",
            kiosk_signature="",
            state=CallState.ENDED if is_answered else CallState.MISSED,
            end_reason=CallEndReason.HUNG_UP if is_answered else CallEndReason.NO_ANSWER,
            started_at=self.at,
            deadline_at=ended_at,
            ended_at=ended_at,
        )
        if is_answered:
            call.answered_at = self.at
            call.answered_by = unit.residents[0].id
            call.answered_by_name = unit.residents[0].name
            self.add_unlock(unit, UnlockMethod.CALL, at=ended_at)
        self.transaction.session.add(call)
        await self._add_arrival(unit, call_id=call.id)

    async def add_code(
        self, unit: UnitFixture, label: str, category: AccessCodeCategory, *, max_uses: int = 1
    ) -> AccessCode:
        code = generate_six_digit_code()
        access_code = AccessCode(
            building_id=self.building.id,
            created_by=unit.residents[0].id,
            label=label,
            category=category,
            code_hash=hash_access_code(self.transaction.context.settings, self.building.id, code),
            valid_from=self.at.replace(minute=0, second=0),
            valid_until=self.at.replace(minute=0, second=0) + timedelta(days=3),
            max_uses=max_uses,
            created_at=self.at,
        )
        await insert_code(self.transaction, access_code, code, [self.entry_point.id])
        return access_code

    async def add_code_use(self, unit: UnitFixture, access_code: AccessCode) -> None:
        access_code.uses += 1
        values = {"code_id": access_code.id, "code_label": access_code.label}
        self.add_unlock(unit, UnlockMethod.CODE, code_category=access_code.category, **values)
        await self._add_arrival(unit, **values)
