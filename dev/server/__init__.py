"""The development server. Run `python -m dev.server --help` with `server/` on PYTHONPATH."""
