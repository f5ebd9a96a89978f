"""Share links, membership changes and the read-only web page."""
