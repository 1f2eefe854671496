import pytest

from perron_controller.keypad import KEYS


def type_keys(harness, keys):
    codes = [harness.send_keypad_frame(f"{KEYS.index(key):04b}") for key in keys]
    return [code for code in codes if code]


def test_six_digits_form_a_code_with_its_leading_zeros(harness):
    assert type_keys(harness, "004217") == ["004217"]


def test_8_bit_frames_are_decoded(harness):
    type_keys(harness, "00421")

    assert harness.send_keypad_frame("10000111") == "004217"


@pytest.mark.parametrize("key", ["*", "#"])
def test_symbol_key_clears_the_digits(harness, key):
    assert type_keys(harness, f"99{key}004217") == ["004217"]


def test_pause_clears_the_digits(harness):
    type_keys(harness, "99")

    harness.advance_time(11_000)

    assert type_keys(harness, "004217") == ["004217"]


def test_card_frame_is_ignored(harness):
    harness.send_keypad_frame("01" * 13)

    assert type_keys(harness, "004217") == ["004217"]


def test_keys_pressed_between_two_polls_are_all_read(harness):
    type_keys(harness, "0042")

    harness.send_keypad_bits("0001")
    harness.advance_time(200)
    harness.send_keypad_frame("0111")

    assert harness.door.read_code() == "004217"


def test_poll_in_mid_frame_does_not_split_the_frame(harness):
    type_keys(harness, "00421")

    harness.send_keypad_bits("01")
    harness.door.read_code()

    assert harness.send_keypad_frame("11") == "004217"
