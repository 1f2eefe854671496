"""Guest codes and keypad lockouts."""
