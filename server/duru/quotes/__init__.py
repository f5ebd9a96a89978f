"""What a trip costs in won: flights, stays, transport and passes."""
