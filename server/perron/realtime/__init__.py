"""Socket.IO transport. No other package imports python-socketio."""
