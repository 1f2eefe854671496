"""The `perron` command line with the development settings: `python -m dev.cli`."""

import os

from dev.settings import DEVELOPMENT_DEFAULTS
from perron.cli import app

if __name__ == "__main__":
    for name, value in DEVELOPMENT_DEFAULTS.items():
        os.environ.setdefault(name.upper(), str(value))
    app(prog_name="perron")
