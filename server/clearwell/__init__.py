"""The Clearwell server: API, worker and live gateway."""
