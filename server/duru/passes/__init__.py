"""Rail pass arithmetic over plain legs: Eurail, and the ways to travel in Switzerland."""
