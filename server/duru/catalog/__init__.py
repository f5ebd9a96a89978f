"""Static travel data: its files, their validation, and the loaded snapshot."""
