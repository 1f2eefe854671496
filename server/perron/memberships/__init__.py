"""Invitation, move and removal of residents and managers."""
