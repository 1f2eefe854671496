"""Door commands and their access log rows."""
