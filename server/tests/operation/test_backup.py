"""Follows the backup and restore procedure of docs/deployment.md."""

import shutil
import subprocess
from copy import deepcopy
from types import SimpleNamespace
from uuid import UUID, uuid4

import pytest

from rivetlog.clock import get_current_time
from rivetlog.media.storage import get_file_path
from tests.auth.support import SignInFlow
from tests.databases import get_libpq_url, open_empty_app
from tests.support import JPEG, Device, Plant, build_create
from tests.test_media import build_photo, download, upload


def back_up(app, directory):
    """The database goes first, so that the copy of the files has all that it names."""
    options = ["--format=custom", "--exclude-table-data=kombu_*", "--file", directory / "dump"]
    subprocess.run(["pg_dump", *options, get_libpq_url(app)], check=True)
    shutil.copytree(app.config["SETTINGS"].media_directory, directory / "media")


def restore(app, directory):
    options = ["--no-owner", "--single-transaction", "--dbname", get_libpq_url(app)]
    subprocess.run(["pg_restore", *options, directory / "dump"], check=True)
    assert app.test_cli_runner().invoke(args=["sync", "new-generation"]).exit_code == 0


def add_work(plant, stock_ids):
    """Receive 5 parts and add a photo. Return the entries and the photo's key."""
    file_key = str(uuid4())
    at = get_current_time().isoformat()
    entries = [
        build_create("stockMoves", **stock_ids, kind="receipt", qty=5, at=at),
        build_photo(plant.north_pump, file_key),
    ]
    plant.manager.push(*entries)
    upload(plant.manager, file_key)
    return SimpleNamespace(entries=entries, file_key=file_key)


@pytest.fixture(scope="module")
def backup(private_app, tmp_path_factory):
    """A backup, and a device that worked and refreshed its tokens both before and after it."""
    directory = tmp_path_factory.mktemp("backup")
    plant = Plant(private_app)
    stock_ids = {
        "itemId": plant.manager.create("items", name="Belt")["id"],
        "storeId": plant.manager.create("stores", name="Main")["id"],
    }
    earlier_work = add_work(plant, stock_ids)
    records = deepcopy(plant.manager.pull())
    back_up(private_app, directory)

    later_work = add_work(plant, stock_ids)
    plant.manager.pull()
    flow = SignInFlow(private_app, plant.code)
    return SimpleNamespace(
        directory=directory,
        plant=plant,
        records=records,
        earlier_work=earlier_work,
        later_work=later_work,
        tokens=flow.refresh(flow.refresh(plant.manager.tokens).json).json,
    )


@pytest.fixture
def restored_app(private_app, backup, tmp_path):
    media_directory = shutil.copytree(backup.directory / "media", tmp_path / "media")
    secret_key = private_app.config["SETTINGS"].secret_key
    with open_empty_app(media_directory, secret_key=secret_key) as app:
        restore(app, backup.directory)
        yield app


@pytest.fixture
def device(restored_app, backup):
    """The same device, which has not had to sign in again."""
    manager = backup.plant.manager
    tokens = SignInFlow(restored_app, backup.plant.code).refresh(backup.tokens).json
    device = Device(restored_app, manager.user_id, manager.email, tokens)
    device.cursor = manager.cursor
    return device


def verify_media(app):
    return app.test_cli_runner().invoke(args=["media", "verify"])


def test_a_restore_brings_back_every_record_and_file(restored_app, backup, device):
    assert device.pull() == backup.records
    assert download(device, backup.earlier_work.file_key).data == JPEG
    assert verify_media(restored_app).output == "All 1 files are intact.\n"


def test_a_device_is_told_to_reset_before_any_of_its_entries_applies(device):
    body = {"cursor": device.cursor, "entries": [build_create("items", name="Chain")]}

    response = device.client.post("/sync/push", json=body).json

    assert (response["requiresReset"], response["results"]) == (True, [])


def test_a_device_sends_again_what_the_backup_lacks_and_nothing_applies_twice(backup, device):
    device.cursor = None

    device.push(*backup.earlier_work.entries, *backup.later_work.entries)
    upload(device, backup.later_work.file_key)

    assert [stock["qty"] for stock in device.pull_list("stocks")] == [10]
    assert download(device, backup.later_work.file_key).data == JPEG


@pytest.mark.parametrize("damage", ["missing", "corrupt"])
def test_a_damaged_copy_of_the_files_is_reported(restored_app, backup, damage):
    with restored_app.app_context():
        path = get_file_path(UUID(backup.earlier_work.file_key))
    path.unlink()
    if damage == "corrupt":
        path.write_bytes(JPEG[:-1])

    result = verify_media(restored_app)

    assert (result.exit_code, result.stdout) == (1, f"{damage} {path.name}\n")
