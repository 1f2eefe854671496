"""Buildings and their settings."""
