"""The items of a trip's days, the local legs between them, and their warnings."""
