"""Exchange rates and conversion to won."""
