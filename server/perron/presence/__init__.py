"""Online status of controllers and kiosks."""
