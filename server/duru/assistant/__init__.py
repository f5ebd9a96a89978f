"""The AI itinerary and the assistant chat."""
