"""Properties, access to them, and their change sequence."""
