"""The itinerary generator: pure functions from a trip to a draft."""
