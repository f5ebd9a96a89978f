"""The API server of Duru."""
