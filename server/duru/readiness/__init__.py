"""Whether a process can serve traffic."""
