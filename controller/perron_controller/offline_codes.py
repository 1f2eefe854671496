"""The code cache that serves the wired keypad while the server is unreachable."""

import hmac
import sqlite3
from collections import Counter
from uuid import UUID

from perron_controller.clock import ServerClock
from perron_controller.database import erase_document, read_document, write_document
from perron_controller.journal import Journal
from perron_controller.lockout import record_failure
from perron_controller.protocol import (
    AnomalyReport,
    CachedCode,
    CodeCache,
    OfflineEntryReport,
    RefusalReason,
)

CACHE_DOCUMENT = "code_cache"


class OfflineCodes:
    def __init__(self, database: sqlite3.Connection, clock: ServerClock, journal: Journal) -> None:
        self._database = database
        self._clock = clock
        self._journal = journal

    def replace_cache(self, cache: CodeCache | None) -> None:
        """Store the server's `cache`. None erases the hashes and their key."""
        if cache is None:
            erase_document(self._database, CACHE_DOCUMENT)
            return

        # The server has not counted the uses that are still in the journal.
        unreported_uses = self._count_unreported_uses()
        cache = cache.model_copy(deep=True)
        for cached_code in cache.codes:
            cached_code.remaining_uses -= unreported_uses[cached_code.code_id]
        with self._database:
            write_document(self._database, CACHE_DOCUMENT, cache)

    def redeem_code(self, code: str) -> bool:
        """Return whether `code` opens the door, after committing the use or the refusal."""
        cache = read_document(self._database, CACHE_DOCUMENT, CodeCache)
        now_ms = self._clock.read_ms()
        with self._database:
            if cache is None or now_ms is None or now_ms >= cache.expires_at_ms:
                report = OfflineEntryReport(refusal_reason="controller_offline")
            elif now_ms < cache.lockout.locked_until_ms:
                report = OfflineEntryReport(refusal_reason="keypad_locked")
            else:
                report = _spend_use(cache, code, now_ms)
                if report.refusal_reason and record_failure(cache.lockout, now_ms):
                    report.locked_until_ms = cache.lockout.locked_until_ms
                    self._journal.append_report(AnomalyReport(kind="repeated_failed_codes"))
                write_document(self._database, CACHE_DOCUMENT, cache)
            self._journal.append_report(report)
        return report.refusal_reason is None

    def deduct_use(self, code_id: UUID) -> None:
        """Count an online use, in case the connection drops before the next refresh."""
        cache = read_document(self._database, CACHE_DOCUMENT, CodeCache)
        if cache is None:
            return
        for cached_code in cache.codes:
            if cached_code.code_id == code_id:
                cached_code.remaining_uses -= 1
        with self._database:
            write_document(self._database, CACHE_DOCUMENT, cache)

    def _count_unreported_uses(self) -> Counter[UUID | None]:
        reports = [
            OfflineEntryReport.model_validate(entry.payload)
            for entry in self._journal.list_entries()
            if entry.event_name == OfflineEntryReport.event_name
        ]
        return Counter(report.code_id for report in reports if report.refusal_reason is None)


def _spend_use(cache: CodeCache, code: str, now_ms: int) -> OfflineEntryReport:
    code_hash = hmac.new(bytes.fromhex(cache.key), code.encode(), "sha256").hexdigest()
    for cached_code in cache.codes:
        if hmac.compare_digest(cached_code.code_hash, code_hash):
            refusal_reason = _find_refusal_reason(cached_code, now_ms)
            if refusal_reason is None:
                cached_code.remaining_uses -= 1
            return OfflineEntryReport(code_id=cached_code.code_id, refusal_reason=refusal_reason)
    return OfflineEntryReport(refusal_reason="code_unknown")


def _find_refusal_reason(cached_code: CachedCode, now_ms: int) -> RefusalReason | None:
    if cached_code.remaining_uses <= 0:
        return "code_used"
    if now_ms < cached_code.valid_from_ms:
        return "code_not_yet_valid"
    if now_ms >= cached_code.valid_until_ms:
        return "code_expired"
    return None
