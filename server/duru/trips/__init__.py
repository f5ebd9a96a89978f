"""Trips, their stops and members, merging, and the one permission check."""
