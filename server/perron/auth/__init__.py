"""Sign-in, sessions, and the identity of users, kiosks and controllers."""
