"""Building blocks that hold no feature logic."""
