from datetime import timedelta

from perron.core.clock import Clock


class AdjustableClock(Clock):
    """Runs at normal speed, from a time that the test can move."""

    def __init__(self):
        self._offset = timedelta()

    def get_time(self):
        return super().get_time() + self._offset

    def advance(self, **duration):
        self._offset += timedelta(**duration)

    def set_time(self, time):
        self._offset = time - super().get_time()
