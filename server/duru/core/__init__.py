"""Infrastructure that every domain shares."""
