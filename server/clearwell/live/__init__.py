"""The WebSocket gateway that tells connected apps when to sync."""
