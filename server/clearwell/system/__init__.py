"""Health and public configuration."""
