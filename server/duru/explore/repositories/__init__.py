"""The SQL of Explore."""
