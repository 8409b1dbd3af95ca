"""Subscriptions bought in the app stores, and the entitlement that they give."""
