"""The monthly logbook as a PDF, and its archive by mail."""
