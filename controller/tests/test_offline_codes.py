import pytest

CODE = "004217"
HOUR_MS = 3_600_000


def enter_code(harness, code=CODE):
    """Return the refusal reason, or None if the door opened."""
    harness.door.enter_offline_code(code)
    refusal_reason = harness.list_reports("controller:offline-entry")[-1]["refusalReason"]
    assert harness.is_relay_on is (refusal_reason is None)
    return refusal_reason


def enter_wrong_codes(harness, count, interval_ms=0):
    for _ in range(count):
        harness.advance_time(interval_ms)
        assert enter_code(harness, "999999") == "code_unknown"


def test_cached_code_opens_the_door(harness):
    harness.cache_code(CODE)

    assert enter_code(harness) is None


def test_cached_code_opens_the_door_after_a_restart(harness):
    harness.cache_code(CODE)

    harness.restart()

    assert enter_code(harness) is None


def test_one_use_code_works_once(harness):
    harness.cache_code(CODE)
    enter_code(harness)

    harness.advance_time(5000)

    assert enter_code(harness) == "code_used"


def test_spent_use_survives_a_restart(harness):
    harness.cache_code(CODE)
    enter_code(harness)

    harness.restart()

    assert enter_code(harness) == "code_used"


def test_use_spent_online_cannot_be_spent_again_offline(harness):
    [cached_code] = harness.cache_code(CODE).codes
    command = harness.build_command()
    command.code_id = cached_code.code_id

    harness.deliver_command(command)
    harness.advance_time(5000)

    assert enter_code(harness) == "code_used"


def test_refresh_does_not_restore_an_unreported_use(harness):
    cache = harness.cache_code(CODE)
    enter_code(harness)
    harness.advance_time(5000)

    harness.door.offline_codes.replace_cache(cache)

    assert enter_code(harness) == "code_used"


@pytest.mark.parametrize(
    ("elapsed_ms", "expected"), [(999, "code_not_yet_valid"), (1000, None), (2000, "code_expired")]
)
def test_code_works_only_inside_its_window(harness, elapsed_ms, expected):
    now_ms = harness.server_time_ms
    harness.cache_code(CODE, valid_from_ms=now_ms + 1000, valid_until_ms=now_ms + 2000)

    harness.advance_time(elapsed_ms)

    assert enter_code(harness) == expected


def test_no_code_works_once_the_cache_has_expired(harness):
    harness.cache_code(CODE)

    harness.advance_time(24 * HOUR_MS)

    assert enter_code(harness) == "controller_offline"


def test_no_code_works_while_the_time_is_unknown(harness):
    harness.cache_code(CODE)

    harness.reboot()

    assert enter_code(harness) == "controller_offline"


def test_no_code_works_after_the_cache_is_erased(harness):
    harness.cache_code(CODE)

    harness.door.offline_codes.replace_cache(None)

    assert enter_code(harness) == "controller_offline"


def test_erased_cache_leaves_no_key_in_the_database_files(harness):
    cache = harness.cache_code(CODE)

    harness.door.offline_codes.replace_cache(None)

    path = harness.config.database_path
    content = b"".join(file.read_bytes() for file in path.parent.glob(f"{path.name}*"))
    assert cache.key.encode() not in content


@pytest.mark.parametrize(("elapsed_ms", "expected"), [(59_999, "keypad_locked"), (60_000, None)])
def test_five_failures_lock_the_keypad_for_60_seconds(harness, elapsed_ms, expected):
    harness.cache_code(CODE)
    enter_wrong_codes(harness, 5)

    harness.advance_time(elapsed_ms)

    assert enter_code(harness) == expected


def test_lockout_raises_an_anomaly(harness):
    harness.cache_code(CODE)

    enter_wrong_codes(harness, 5)

    assert harness.list_anomaly_kinds() == ["repeated_failed_codes"]


def test_lockout_survives_a_restart(harness):
    harness.cache_code(CODE)
    enter_wrong_codes(harness, 5)

    harness.restart()

    assert enter_code(harness) == "keypad_locked"


def test_failures_spread_over_more_than_2_minutes_lock_nothing(harness):
    harness.cache_code(CODE)

    enter_wrong_codes(harness, 5, interval_ms=31_000)

    assert enter_code(harness) is None


def test_one_failure_after_a_lock_does_not_lock_again(harness):
    harness.cache_code(CODE)
    enter_wrong_codes(harness, 5)

    enter_wrong_codes(harness, 1, interval_ms=60_000)

    assert enter_code(harness) is None


def test_sustained_failures_lock_the_keypad_for_15_minutes(harness):
    harness.cache_code(CODE)
    enter_wrong_codes(harness, 21, interval_ms=61_000)

    harness.advance_time(899_000)

    assert enter_code(harness) == "keypad_locked"
