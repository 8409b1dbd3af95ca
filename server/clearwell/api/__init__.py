"""Route declaration, validation, errors and response handling that every domain shares."""
