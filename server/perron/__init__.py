"""Perron API server."""
