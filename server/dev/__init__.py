"""Development tools and stand-ins. They are not part of the wheel."""
