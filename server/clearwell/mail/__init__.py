"""The mail outbox and its delivery."""
