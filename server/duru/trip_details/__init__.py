"""A trip with everything that the app needs offline."""
