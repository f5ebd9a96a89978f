"""Turns picked cities into a route, and tastes into cities to pick."""
