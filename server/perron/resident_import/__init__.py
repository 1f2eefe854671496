"""Import of residents from a CSV file."""
