"""Operator commands for the media directory."""

import hashlib
from pathlib import Path

import click
from flask.cli import AppGroup
from sqlalchemy import select

from rivetlog.clock import get_current_time
from rivetlog.config import get_settings
from rivetlog.database import db
from rivetlog.media.cleanup import ORPHAN_RETENTION, is_modified_before
from rivetlog.media.models import MediaFile
from rivetlog.media.storage import get_file_path

commands = AppGroup("media", help="Maintain the media directory.")


def find_damage(path: Path, expected_sha256: str) -> str | None:
    if not path.exists():
        return "missing"
    with path.open("rb") as file:
        sha256 = hashlib.file_digest(file, "sha256").hexdigest()
    return None if sha256 == expected_sha256 else "corrupt"


@commands.command("verify")
def verify_files() -> None:
    """Compare every uploaded file with its digest in the database."""
    query = select(MediaFile.key, MediaFile.sha256).where(MediaFile.sha256.is_not(None))
    rows = db.session.execute(query).all()
    db.session.close()
    damaged_count = 0
    for key, sha256 in rows:
        if damage := find_damage(get_file_path(key), str(sha256)):
            click.echo(f"{damage} {key}")
            damaged_count += 1
    if damaged_count:
        raise click.ClickException(f"{damaged_count} of {len(rows)} files are missing or corrupt.")
    click.echo(f"All {len(rows)} files are intact.")


@commands.command("delete-unknown")
def delete_unknown_files() -> None:
    """Delete old files that the database does not know, such as those left by a restore."""
    known_paths = {get_file_path(key) for key in db.session.scalars(select(MediaFile.key))}
    db.session.close()
    cutoff = get_current_time() - ORPHAN_RETENTION
    unknown_paths = [
        path
        for path in get_settings().media_directory.glob("??/????????-????-????-????-????????????")
        if path not in known_paths and is_modified_before(path, cutoff)
    ]
    click.confirm(
        f"Delete {len(unknown_paths)} unknown files, and keep {len(known_paths)} known ones?",
        abort=True,
    )
    for path in unknown_paths:
        path.unlink()
