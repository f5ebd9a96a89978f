"""Public trips: the feed, likes, comments, blocks and reports."""
