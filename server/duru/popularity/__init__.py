"""What other travellers chose, aggregated from saved trips and imported history."""
