"""The built-in back end: chooses a tool by weighted keyword rules."""
