"""The server's keypad lockout rules, applied while offline."""

from perron_controller.protocol import Lockout


def record_failure(lockout: Lockout, now_ms: int) -> bool:
    """Count one failed entry in `lockout`, and return whether it locked the keypad."""
    short_rule, long_rule = lockout.short_rule, lockout.long_rule
    failures_ms = [time for time in lockout.failure_times_ms if time > now_ms - long_rule.window_ms]
    lockout.failure_times_ms = [*failures_ms, now_ms]

    # The failures that caused the previous lock do not count towards the next short one.
    short_start_ms = max(now_ms - short_rule.window_ms, lockout.locked_until_ms)
    short_count = sum(time >= short_start_ms for time in lockout.failure_times_ms)
    if len(failures_ms) >= long_rule.failure_count:
        lockout.locked_until_ms = now_ms + long_rule.lock_ms
    elif short_count >= short_rule.failure_count:
        lockout.locked_until_ms = now_ms + short_rule.lock_ms
    return now_ms < lockout.locked_until_ms
