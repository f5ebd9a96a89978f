"""What a trip needs booked and prepared: segments, ticket files, the checklist, the calendar."""
