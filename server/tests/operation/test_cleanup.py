from uuid import UUID, uuid4

import pytest
from kombu import Connection
from sqlalchemy import text

from rivetlog.broker import delete_delivered_messages
from rivetlog.database import db
from rivetlog.media.cleanup import delete_orphaned_files
from rivetlog.media.storage import get_file_path
from rivetlog.notifications.cleanup import delete_old_notifications
from rivetlog.sync.cleanup import delete_old_receipts
from rivetlog.sync.models import PushReceipt
from tests.auth.support import travel_forward
from tests.support import build_create, build_delete
from tests.test_media import build_photo, upload


@pytest.fixture
def app(private_app):
    """These jobs reach every organisation, so they must not see those of other tests."""
    return private_app


@pytest.fixture
def run_job(app):
    def run_after(job, *day_offsets):
        for day_offset in day_offsets:
            with travel_forward(days=day_offset), app.app_context():
                job()

    return run_after


@pytest.fixture
def file_path(app):
    with app.app_context():
        return get_file_path(uuid4())


@pytest.mark.parametrize(("day_offset", "is_kept"), [(89, True), (91, False)])
def test_a_file_waits_90_days_for_its_record(manager, run_job, file_path, day_offset, is_kept):
    upload(manager, file_path.name)

    run_job(delete_orphaned_files, 0, day_offset)

    assert file_path.exists() is is_kept


def test_a_file_whose_record_arrived_late_is_kept(plant, manager, run_job, file_path):
    upload(manager, file_path.name)
    run_job(delete_orphaned_files, 0)
    manager.push_accepted(build_photo(plant.north_pump, file_path.name))

    run_job(delete_orphaned_files, 91, 200)

    assert file_path.exists()


@pytest.mark.parametrize(("day_offset", "is_kept"), [(189, True), (191, False)])
def test_a_deleted_records_file_is_kept_for_90_days(
    plant, manager, run_job, file_path, day_offset, is_kept
):
    upload(manager, file_path.name)
    run_job(delete_orphaned_files, 0)
    photo = manager.push_accepted(build_photo(plant.north_pump, file_path.name))
    manager.push_accepted(build_delete("photos", photo))

    run_job(delete_orphaned_files, 100, day_offset)

    assert file_path.exists() is is_kept


def test_a_deleted_file_can_be_uploaded_again(manager, run_job, file_path):
    upload(manager, file_path.name)
    run_job(delete_orphaned_files, 0, 91)

    upload(manager, file_path.name)

    assert file_path.exists()


def test_the_job_keeps_a_file_that_a_restored_database_does_not_know(run_job, file_path):
    file_path.parent.mkdir(exist_ok=True)
    file_path.touch()

    run_job(delete_orphaned_files, 0, 1000)

    assert file_path.exists()


@pytest.mark.parametrize(("day_offset", "is_kept"), [(89, True), (91, False)])
def test_an_operator_deletes_old_unknown_files(app, manager, file_path, day_offset, is_kept):
    known_path = file_path.with_name(file_path.name[:2] + str(uuid4())[2:])
    upload(manager, known_path.name)
    file_path.touch()

    with travel_forward(days=day_offset):
        app.test_cli_runner().invoke(args=["media", "delete-unknown"], input="y")

    assert (known_path.exists(), file_path.exists()) == (True, is_kept)


@pytest.mark.parametrize(("day_offset", "is_kept"), [(0, True), (2, False)])
def test_an_interrupted_upload_is_deleted_after_a_day(run_job, file_path, day_offset, is_kept):
    directory = file_path.with_name(f"tmp{uuid4().hex}")
    directory.mkdir(parents=True)
    (directory / "upload").touch()

    run_job(delete_orphaned_files, day_offset)

    assert directory.exists() is is_kept


@pytest.mark.parametrize(
    ("is_read", "day_offset", "expected_count"),
    [(True, 89, 1), (True, 91, 0), (False, 364, 1), (False, 366, 0)],
)
def test_old_notifications_leave_the_device(
    plant, technician, run_job, is_read, day_offset, expected_count
):
    plant.add_intervention(technician)
    [notification] = technician.pull_list("notifications")
    technician.update("notifications", notification, read=is_read)

    run_job(delete_old_notifications, day_offset)

    assert len(technician.pull_list("notifications")) == expected_count


@pytest.mark.parametrize(("day_offset", "is_kept"), [(399, True), (401, False)])
def test_a_receipt_is_kept_for_400_days(app, manager, run_job, day_offset, is_kept):
    entry = build_create("items", name="Belt")
    manager.push_accepted(entry)

    run_job(delete_old_receipts, day_offset)

    with app.app_context():
        receipt = db.session.get(PushReceipt, (UUID(manager.user_id), UUID(entry["id"])))
    assert (receipt is not None) is is_kept


@pytest.fixture
def broker_queue(app):
    with Connection(f"sqla+{app.config['SETTINGS'].database_url}") as connection:
        queue = connection.SimpleQueue("test")
        yield queue
    queue.channel.session.close()
    queue.channel.session.bind.dispose()


# kombu maps its tables with a loader option that SQLAlchemy has deprecated.
@pytest.mark.filterwarnings("ignore:.*noload:DeprecationWarning")
def test_only_delivered_broker_messages_are_deleted(app, run_job, broker_queue):
    broker_queue.put("delivered")
    broker_queue.put("waiting")
    broker_queue.get_nowait().ack()

    run_job(delete_delivered_messages, 0)

    with app.app_context():
        assert db.session.scalars(text("select visible from kombu_message")).all() == [True]
