"""The profile and the deletion of an account."""
