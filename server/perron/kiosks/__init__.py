"""Kiosk pairing, configuration and directory."""
