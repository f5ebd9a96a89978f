"""Packs, store purchases and usage limits."""
