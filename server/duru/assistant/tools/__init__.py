"""What the assistant can look up and propose. No tool writes."""
