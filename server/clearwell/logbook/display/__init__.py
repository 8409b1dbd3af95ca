"""Display text. It equals the app's, which `tests/logbook/test_parity.py` verifies."""
