"""Video calls from a kiosk to a unit."""
