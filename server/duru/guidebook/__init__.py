"""The PDF guidebook of a trip."""
