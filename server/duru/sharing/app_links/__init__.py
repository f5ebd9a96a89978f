"""The files by which iOS and Android verify that share links belong to the app."""
