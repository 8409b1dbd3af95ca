"""Users, emailed codes and sessions."""
