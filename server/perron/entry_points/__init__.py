"""Doors, garages and mailrooms."""
