"""Tables and wire formats of the synced records."""
