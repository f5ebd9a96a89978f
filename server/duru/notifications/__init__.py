"""The inbox, its socket event and the mail of unread comments and messages."""
