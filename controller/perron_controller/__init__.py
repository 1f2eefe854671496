"""Perron door controller."""
