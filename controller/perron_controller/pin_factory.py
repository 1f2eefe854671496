"""The Raspberry Pi's pin backend."""

from collections.abc import Iterator
from contextlib import closing, contextmanager

from gpiozero import Factory, GPIOZeroError


class PinAccessError(Exception):
    """The GPIO pins cannot be opened or driven."""


@contextmanager
def open_pin_factory() -> Iterator[Factory]:
    """Yield the lgpio backend, or raise `PinAccessError`.

    gpiozero's default falls back to backends that read a pin's level some time after its edge,
    and so lose the keypad's 50 µs pulses.
    """
    try:
        # Imported here because lgpio exists only on the Pi, where importing it creates a pipe in
        # the working directory.
        import lgpio
        from gpiozero.pins.lgpio import LGPIOFactory
    except ImportError as error:
        raise PinAccessError(
            "lgpio is missing; install python3-lgpio, and create the virtual environment"
            " with --system-site-packages"
        ) from error
    except OSError as error:
        raise PinAccessError(f"lgpio needs a writable working directory: {error}") from error

    try:
        with closing(LGPIOFactory()) as pin_factory:
            yield pin_factory
    except GPIOZeroError as error:
        raise PinAccessError(str(error)) from error
    except lgpio.error as error:
        raise PinAccessError(
            f"{error}; check that no other process, such as the service, holds the pins,"
            " and that this user is in the gpio group"
        ) from error
