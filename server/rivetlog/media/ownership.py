"""Binds a file key to the first user who names it, in a record or in an upload."""

from http import HTTPStatus
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from rivetlog.clock import get_current_time
from rivetlog.database import db
from rivetlog.errors import ApiError
from rivetlog.media.models import MediaFile


def claim_file_key(file_key: UUID, user_id: UUID) -> MediaFile:
    """Lock and return the key's row.

    Only the owner may use a key. Otherwise a user could read a file by naming its key in a record
    of their own, or supply the content of a colleague's photo.
    """
    db.session.execute(
        insert(MediaFile)
        .values(key=file_key, owner_id=user_id, created_at=get_current_time())
        # The update locks the row, so that the cleanup job cannot delete it.
        .on_conflict_do_update(index_elements=[MediaFile.key], set_={"orphaned_at": None})
    )
    media_file = db.session.get_one(MediaFile, file_key, populate_existing=True)
    if media_file.owner_id != user_id:
        raise ApiError(
            "file_key_in_use", f"fileKey {file_key} belongs to another user.", HTTPStatus.CONFLICT
        )
    return media_file
