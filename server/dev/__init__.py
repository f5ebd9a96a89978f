"""Development tooling. Production runs with this package deleted."""
