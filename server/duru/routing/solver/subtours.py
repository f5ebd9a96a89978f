"""Finds the subtour elimination constraints that a fractional tour violates."""

from collections.abc import Iterable

import numpy as np

TOLERANCE = 1e-6

Edge = tuple[int, int]


def find_subtours(node_count: int, edge_values: dict[Edge, float]) -> list[list[int]]:
    """Node sets whose edges to the other nodes have a total value below 2."""
    components = _list_components(node_count, edge_values)
    if len(components) > 1:
        return components
    # Contracting the edges of value 1 keeps a violated cut, if any exists (Padberg and Rinaldi).
    whole_edges = [edge for edge, value in edge_values.items() if value > 1 - TOLERANCE]
    return _find_violated_cuts(_list_components(node_count, whole_edges), edge_values)


def _list_components(node_count: int, edges: Iterable[Edge]) -> list[list[int]]:
    neighbours = list_neighbours(node_count, edges)
    unvisited = set(range(node_count))
    components = []
    while unvisited:
        component = [unvisited.pop()]
        for node in component:
            reached = neighbours[node] & unvisited
            unvisited -= reached
            component += reached
        components.append(component)
    return components


def list_neighbours(node_count: int, edges: Iterable[Edge]) -> list[set[int]]:
    neighbours = [set() for _ in range(node_count)]
    for first, second in edges:
        neighbours[first].add(second)
        neighbours[second].add(first)
    return neighbours


def _find_violated_cuts(groups: list[list[int]], edge_values: dict[Edge, float]) -> list[list[int]]:
    """The Stoer-Wagner minimum cut algorithm over `groups`, keeping every cut below 2."""
    group_indexes = {node: index for index, group in enumerate(groups) for node in group}
    weights = np.zeros((len(groups), len(groups)))
    for (first, second), value in edge_values.items():
        weights[group_indexes[first], group_indexes[second]] += value
    weights += weights.T
    # Adding a group's row to `attachments` thereby excludes it from the rest of the phase.
    np.fill_diagonal(weights, -np.inf)

    cuts = []
    for remaining_count in range(len(groups) - 1, 0, -1):
        previous = last = 0
        attachments = weights[0].copy()
        cut_value = 0.0
        for _ in range(remaining_count):
            previous, last = last, int(attachments.argmax())
            cut_value = attachments[last]
            attachments += weights[last]
        if cut_value < 2 - TOLERANCE:
            cuts.append(groups[last])
        groups[previous] = groups[previous] + groups[last]
        weights[previous] += weights[last]
        weights[:, previous] = weights[previous]
        weights[:, last] = -np.inf
    return cuts
