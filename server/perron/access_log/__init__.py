"""The managers' view of unlock events."""
