"""Recent activity on Home."""
