import sys

import pytest

from perron_controller.pin_factory import PinAccessError, open_pin_factory


def test_missing_lgpio_is_an_error_that_names_its_package(monkeypatch):
    monkeypatch.setitem(sys.modules, "lgpio", None)

    with pytest.raises(PinAccessError, match="python3-lgpio"), open_pin_factory():
        pass
