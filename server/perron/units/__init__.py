"""Units and their directory entries."""
