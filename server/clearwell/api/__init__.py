"""HTTP plumbing that every domain shares."""
