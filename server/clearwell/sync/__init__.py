"""The sync protocol, as described in docs/sync.md."""
