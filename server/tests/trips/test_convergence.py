"""Three devices edit one trip through disconnects, lost responses and restarts."""

from dataclasses import replace
from random import Random
from uuid import uuid4

import pytest

from tests.fixtures.trips import build_stop
from tests.trips.simulated_device import QueuedEdit, SimulatedDevice

STEP_COUNT = 120
CITY_IDS = ["paris", "rome", "prague", "vienna", "venice"]


def list_elements(value):
    """The stop ids of a trip or the note lines of an item. Each is unique within a run."""
    if not value:
        return []
    if "stops" in value:
        return [stop["id"] for stop in value["stops"]]
    return value["note"].splitlines()


def build_route_edit(random, view):
    stops = list(view["stops"])
    index = random.randrange(len(stops))
    action = random.choice(["add", "add", "nights", "reorder", "remove"])
    if action == "add":
        stops.insert(index, build_stop(random.choice(CITY_IDS), random.randint(0, 2)))
    elif action == "nights":
        stops[index] = stops[index] | {"nights": random.randint(0, 4)}
    elif action == "reorder":
        random.shuffle(stops)
    elif len(stops) > 1:
        del stops[index]
    return QueuedEdit(None, view, view | {"stops": stops})


def build_item_edit(random, view):
    day = {"stopId": random.choice(view["stops"])["id"], "dayOffset": random.randint(0, 2)}
    line = str(uuid4())
    action = random.choice(["create", "append", "append", "rewrite", "erase", "move", "delete"])
    if action == "create" or not view["dayItems"]:
        item = {"id": str(uuid4()), "note": line} | day
        return QueuedEdit(item["id"], {}, item)
    item = random.choice(view["dayItems"])
    lines = list_elements(item)
    values = {
        "append": item | {"note": "\n".join([*lines, line])},
        "rewrite": item | {"note": "\n".join([line, *lines[1:]])},
        "erase": item | {"note": "\n".join(lines[1:])},
        "move": item | day,
        "delete": None,
    }
    return QueuedEdit(item["id"], item, values[action])


class Simulation:
    def __init__(self, seed, users, trip):
        self.random = Random(seed)
        self.devices = [SimulatedDevice(user, trip) for user in users]
        self.statuses_by_key = {}
        # What the accepted edits add up to, in the order of their first delivery.
        self.expected_elements = set(list_elements(trip))

    def run_step(self):
        device = self.random.choice(self.devices)
        # A device is disconnected for as long as it draws no "sync".
        action = self.random.choice(
            ["open", "edit", "edit", "edit", "sync", "sync", "lose", "refresh", "redo", "restart"]
        )
        if action == "open":
            device.open_form = device.get_view()
        elif action == "edit":
            build_edit = self.random.choice([build_route_edit, build_item_edit])
            device.queue.append(build_edit(self.random, device.open_form or device.get_view()))
            device.open_form = None
        elif action == "sync" and device.queue:
            device.dequeue(self.deliver(device))
        elif action == "lose" and device.queue:
            self.deliver(device)
        elif action == "refresh":
            device.refresh()
        elif action == "redo" and device.refused_edits:
            device.queue.append(replace(device.refused_edits.pop(0), key=str(uuid4())))
        elif action == "restart":
            device.restart()

    def deliver(self, device):
        """Send the first queued edit, and return whether the server accepted it."""
        edit = device.queue[0]
        status = device.send_edit(edit).status_code
        assert status in (200, 204, 409, 422)
        is_accepted = status < 300
        if edit.key not in self.statuses_by_key and is_accepted:
            before, after = set(list_elements(edit.snapshot)), set(list_elements(edit.value))
            self.expected_elements = self.expected_elements - (before - after) | (after - before)
        assert (self.statuses_by_key.setdefault(edit.key, status) < 300) == is_accepted
        return is_accepted

    def reconnect_all(self):
        for device in self.devices:
            while device.queue:
                device.dequeue(self.deliver(device))
        for device in self.devices:
            device.refresh()


@pytest.mark.parametrize("seed", range(12))
def test_devices_converge_on_every_accepted_edit_applied_once(seed, user, create_trip, add_member):
    trip = create_trip(user, days=16)
    users = [user, add_member(user, trip), add_member(user, trip)]
    first_version = user.client.get(f"/trips/{trip['id']}").json["version"]
    simulation = Simulation(seed, users, trip)

    for _ in range(STEP_COUNT):
        simulation.run_step()
    simulation.reconnect_all()

    view, *other_views = [device.get_view() | {"role": None} for device in simulation.devices]
    elements = [element for value in (view, *view["dayItems"]) for element in list_elements(value)]
    accepted_count = sum(status < 300 for status in simulation.statuses_by_key.values())
    assert other_views == [view, view]
    assert sorted(elements) == sorted(simulation.expected_elements)
    assert view["version"] == first_version + accepted_count
