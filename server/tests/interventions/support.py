"""Builds the entries that the app queues while someone works on an intervention."""

from datetime import timedelta

from rivetlog.clock import get_current_time
from rivetlog.schemas import format_instant
from tests.support import build_update

STEPS = [
    {"id": "lock", "text": "Lock out", "required": True},
    {"id": "clean", "text": "Clean up", "required": False},
]


def format_hours_ago(hours):
    return format_instant(get_current_time() - timedelta(hours=hours))


def push_edit(device, work, **payload):
    """Push an edit made on a device that holds `work`, and return its result."""
    return device.push_one(build_update("interventions", work, **payload))


def fetch_record(device, collection, record):
    return device.pull()[collection][record["id"]]


def fetch_work(device, work):
    return fetch_record(device, "interventions", work)


def list_notification_kinds(device):
    return sorted(notification["kind"] for notification in device.pull_list("notifications"))


def start_work(device, work, hours_ago=2):
    """Return the started intervention and the user's open time entry."""
    started_work = device.update("interventions", work, status="in_progress")
    start = format_hours_ago(hours_ago)
    return started_work, device.create("timeEntries", interventionId=work["id"], start=start)


def complete_work(device, work):
    started_work, _ = start_work(device, work)
    reported_work = device.update("interventions", started_work, report="Seal replaced.")
    return device.update("interventions", reported_work, status="done")


def grant_module(manager, device, module):
    until = format_hours_ago(-24)
    manager.create("accessGrants", toUserId=device.user_id, scope=module, right="use", until=until)
