"""Deletion of data that is past its retention period."""
