"""The parent relation of locations and of equipment."""

import json
from pathlib import Path

import pytest

from tests.support import build_delete, build_update

CASES = json.loads((Path(__file__).parents[2] / "tests/cases/trees.json").read_bytes())

for_each_tree = pytest.mark.parametrize("collection", ["locations", "equipment"])


def get_id(record):
    return record and record["id"]


@for_each_tree
@pytest.mark.parametrize("move", CASES["moves"], ids=lambda move: move["name"])
def test_a_move_is_rejected_only_if_it_forms_a_cycle(manager, collection, move):
    nodes = {None: None}
    for name, parent in CASES["parents"].items():
        nodes[name] = manager.create(collection, name=name, parentId=get_id(nodes[parent]))

    entry = build_update(collection, nodes[move["node"]], parentId=get_id(nodes[move["parent"]]))
    result = manager.push_one(entry)

    assert result["status"] == ("ok" if move["isAllowed"] else "rejected")


@for_each_tree
def test_the_second_of_two_opposite_offline_moves_is_rejected(plant, manager, collection):
    other_manager = plant.add_device(role="manager")
    first = manager.create(collection, name="A")
    second = manager.create(collection, name="B")
    manager.update(collection, second, parentId=first["id"])

    result = other_manager.push_one(build_update(collection, first, parentId=second["id"]))

    assert result["error"]["code"] == "tree_cycle"
    assert other_manager.pull()[collection][first["id"]]["parentId"] is None


@for_each_tree
def test_a_node_with_children_is_not_deleted(manager, collection):
    parent = manager.create(collection, name="Parent")
    manager.create(collection, name="Child", parentId=parent["id"])

    manager.push_one(build_delete(collection, parent))

    assert parent["id"] in manager.pull()[collection]


def test_a_location_with_equipment_is_not_deleted(plant, manager):
    manager.push_one(build_delete("locations", plant.north_site))

    assert plant.north_site["id"] in manager.pull()["locations"]


def test_a_technician_cannot_move_a_location(plant, technician):
    entry = build_update("locations", plant.north_site, parentId=plant.south_site["id"])

    assert technician.push_one(entry)["error"]["code"] == "forbidden"


def test_a_new_sub_assembly_takes_the_location_of_its_parent(plant, north_technician):
    motor = north_technician.create("equipment", name="Motor", parentId=plant.north_pump["id"])

    assert motor["locationId"] == plant.north_site["id"]
