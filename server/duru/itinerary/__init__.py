"""The items of a trip's days."""
