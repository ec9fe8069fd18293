"""Deletes the files that no record names."""

import shutil
from contextlib import suppress
from datetime import datetime, timedelta
from pathlib import Path

from sqlalchemy import ColumnElement, and_, delete, exists, select, update

from rivetlog.clock import get_current_time
from rivetlog.config import get_settings
from rivetlog.database import db
from rivetlog.media.models import MediaFile
from rivetlog.media.storage import UPLOAD_DIRECTORY_PREFIX, get_file_path
from rivetlog.sync.queries import is_any_of
from rivetlog.sync.registry import list_collections

# A file can arrive long before its record, and a restored backup can bring a record back.
ORPHAN_RETENTION = timedelta(days=90)
INTERRUPTED_UPLOAD_RETENTION = timedelta(days=1)
# A push that names one of a batch's keys waits until the batch is deleted.
BATCH_SIZE = 100


def build_orphan_filter() -> ColumnElement[bool]:
    return and_(
        *(
            ~exists().where(
                getattr(collection.model, collection.file_key_attribute) == MediaFile.key,
                ~collection.model.deleted,
            )
            for collection in list_collections()
            if collection.file_key_attribute
        )
    )


def mark_orphans(now: datetime) -> None:
    """Skip the keys that a push or an upload has locked, so that neither deadlocks with this."""
    new_orphans = select(MediaFile.key).where(
        MediaFile.orphaned_at.is_(None), build_orphan_filter()
    )
    keys = db.session.scalars(new_orphans.with_for_update(skip_locked=True)).all()
    db.session.execute(
        update(MediaFile).where(is_any_of(MediaFile.key, keys)).values(orphaned_at=now)
    )
    db.session.commit()


def delete_orphans(cutoff: datetime) -> None:
    batch = (
        select(MediaFile.key)
        .where(MediaFile.orphaned_at < cutoff, build_orphan_filter())
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    while keys := db.session.scalars(batch).all():
        # The rows stay locked meanwhile, so a repeated upload stores its file afterwards.
        for key in keys:
            get_file_path(key).unlink(missing_ok=True)
        db.session.execute(delete(MediaFile).where(is_any_of(MediaFile.key, keys)))
        db.session.commit()


def is_modified_before(path: Path, cutoff: datetime) -> bool:
    return path.stat().st_mtime < cutoff.timestamp()


def delete_interrupted_uploads(cutoff: datetime) -> None:
    for directory in get_settings().media_directory.glob(f"??/{UPLOAD_DIRECTORY_PREFIX}*"):
        # An upload in progress removes its own directory at any moment.
        with suppress(FileNotFoundError):
            if is_modified_before(directory, cutoff):
                shutil.rmtree(directory)


def delete_orphaned_files() -> None:
    """Never delete a file that has no row: the database may be empty or halfway restored."""
    now = get_current_time()
    mark_orphans(now)
    delete_orphans(now - ORPHAN_RETENTION)
    delete_interrupted_uploads(now - INTERRUPTED_UPLOAD_RETENTION)
