"""The shortest Hamiltonian path, with a cost for its first and last node."""
