"""Routes between two points of a city, on foot or by public transport."""
