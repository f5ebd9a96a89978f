"""Consultation trips: assigning a planner, and the chat with them."""
