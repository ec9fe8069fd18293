"""Two API processes on one PostgreSQL database, one Redis server and one media directory."""

import signal
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from uuid import uuid4

import pytest
import requests
import socketio
from celery import Celery

from rivetlog.clock import get_current_time
from tests.chat_support import create_group
from tests.operation.processes import (
    CELERY_COMMAND,
    TIMEOUT_SECONDS,
    build_environment,
    kill_process,
    run_api,
    run_process,
    run_redis,
    wait_until,
)
from tests.support import JPEG, build_create
from tests.test_media import build_photo

WRITER_COUNT = 6
PUSHES_PER_WRITER = 12
PUSHES_BEFORE_KILL = 24


@pytest.fixture
def app(private_app):
    return private_app


@pytest.fixture(scope="module")
def redis_server(tmp_path_factory):
    with run_redis(tmp_path_factory.mktemp("redis")) as server:
        yield server


@pytest.fixture(scope="module")
def environment(private_app, redis_server):
    return build_environment(private_app, REDIS_URL=redis_server.url)


@pytest.fixture(scope="module")
def survivor(environment):
    with run_api(environment) as server:
        yield server


@pytest.fixture
def victim(environment):
    with run_api(environment) as server:
        yield server


def call_api(server, device, method, path, **options):
    headers = {"Authorization": f"Bearer {device.tokens['access_token']}"}
    response = requests.request(
        method, server.url + path, headers=headers, timeout=TIMEOUT_SECONDS, **options
    )
    response.raise_for_status()
    return response


def push_entries(server, device, entries):
    results = call_api(server, device, "POST", "/sync/push", json={"entries": entries}).json()
    assert [result["status"] for result in results["results"]] == ["ok"] * len(entries)


@contextmanager
def listen_for_records(server, device, collection):
    """Yield the ids of the records that the device's socket has carried so far."""
    record_ids = set()
    client = socketio.Client(reconnection=False, request_timeout=TIMEOUT_SECONDS)

    @client.on("pull")
    def add_records(event):
        record_ids.update(record["id"] for record in event.get("records", {}).get(collection, []))

    client.connect(
        server.url,
        auth={"token": device.tokens["access_token"]},
        transports=["websocket"],
        wait_timeout=TIMEOUT_SECONDS,
    )
    try:
        yield record_ids
    finally:
        client.disconnect()


class Load:
    """Writers that each receive parts and post messages, through both processes in turn."""

    def __init__(self, plant, victim, survivor):
        self.victim, self.survivor = victim, survivor
        self.writers = [plant.add_device(role="manager") for _ in range(WRITER_COUNT)]
        self.thread = create_group(plant.manager, *self.writers)
        self.receipt = {
            "itemId": plant.manager.create("items", name="Belt")["id"],
            "storeId": plant.manager.create("stores", name="Main")["id"],
            "kind": "receipt",
            "qty": 1,
            "at": get_current_time().isoformat(),
        }
        self.message_ids = set()
        self.retried_message_ids = set()

    def write(self, device):
        for index in range(PUSHES_PER_WRITER):
            message = build_create("chatMessages", threadId=self.thread["id"], text="Received")
            entries = [build_create("stockMoves", **self.receipt), message]
            try:
                push_entries(self.survivor if index % 2 else self.victim, device, entries)
            except (requests.ConnectionError, requests.exceptions.ChunkedEncodingError):
                self.retried_message_ids.add(message["docId"])
                push_entries(self.survivor, device, entries)
            self.message_ids.add(message["docId"])

    def run_and_kill_victim(self, reader):
        """`reader` pulls throughout, so a change that its cursor skipped would stay missing."""
        with ThreadPoolExecutor(WRITER_COUNT) as executor:
            futures = [executor.submit(self.write, device) for device in self.writers]
            while not all(future.done() for future in futures):
                if len(self.message_ids) >= PUSHES_BEFORE_KILL:
                    kill_process(self.victim.process)
                reader.pull()
        for future in futures:
            future.result()


def test_killing_a_process_under_load_loses_no_write_and_no_message(plant, victim, survivor):
    load = Load(plant, victim, survivor)

    with listen_for_records(survivor, plant.manager, "chatMessages") as live_ids:
        load.run_and_kill_victim(plant.manager)
        # A process that dies between its commit and its event leaves that message to the pull.
        wait_until(lambda: live_ids >= load.message_ids - load.retried_message_ids)

    records = plant.manager.pull()
    assert load.retried_message_ids
    assert records["chatMessages"].keys() == load.message_ids
    assert [stock["qty"] for stock in records["stocks"].values()] == [
        WRITER_COUNT * PUSHES_PER_WRITER
    ]


def test_a_file_outlives_the_process_that_received_it(plant, manager, victim, survivor):
    file_key = str(uuid4())
    push_entries(victim, manager, [build_photo(plant.north_pump, file_key)])
    call_api(victim, manager, "POST", "/media", data={"fileKey": file_key}, files={"file": JPEG})

    kill_process(victim.process)

    assert call_api(survivor, manager, "GET", f"/media/{file_key}").content == JPEG


def test_a_workers_notification_reaches_a_socket(plant, technician, survivor, environment):
    plant.manager.create(
        "preventivePlans",
        title="Grease",
        equipmentId=plant.north_pump["id"],
        intervalDays=7,
        assigneeId=technician.user_id,
    )

    with (
        listen_for_records(survivor, technician, "notifications") as live_ids,
        run_process([*CELERY_COMMAND, "worker"], env=environment),
        Celery(broker=environment["REDIS_URL"], set_as_current=False) as client,
    ):
        client.send_task("generate_due_work")
        wait_until(lambda: live_ids)

    assert live_ids <= technician.pull()["notifications"].keys()


@pytest.mark.parametrize("stop_signal", [signal.SIGKILL, signal.SIGSTOP], ids=["killed", "hung"])
def test_sync_continues_without_redis(app, manager, technician, tmp_path, stop_signal):
    message = build_create(
        "chatMessages", threadId=create_group(manager, technician)["id"], text="Hi"
    )

    with (
        run_redis(tmp_path) as redis_server,
        run_api(build_environment(app, REDIS_URL=redis_server.url)) as server,
    ):
        statuses = [call_api(server, manager, "GET", "/health/ready").json()["status"]]
        redis_server.process.send_signal(stop_signal)
        push_entries(server, manager, [message])
        statuses.append(call_api(server, manager, "GET", "/health/ready").json()["status"])

    assert statuses == ["ok", "degraded"]
    assert technician.pull()["chatMessages"].keys() == {message["docId"]}
