"""The intercity graph, the legs of a route and the optimal order of its stops."""
