"""Runs the real controller program on mock pins, for development and tests."""
