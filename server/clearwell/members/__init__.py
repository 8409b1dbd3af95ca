"""Invitations, roles and seats."""
