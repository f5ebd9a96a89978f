"""The terms, the privacy notice and the help text, for the app and as web pages."""
