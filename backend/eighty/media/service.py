import os
from collections.abc import Sequence
from pathlib import Path
from uuid import UUID, uuid4

from sqlalchemy import select
from werkzeug.datastructures import FileStorage
from werkzeug.exceptions import RequestEntityTooLarge

from eighty.database import db
from eighty.errors import MEGABYTE, FieldError
from eighty.media.models import StoredClip
from eighty.services import get_settings

MAX_CLIP_BYTES = 20 * MEGABYTE
# HEIC images and QuickTime films share the container, and differ in this brand.
MP4_BRANDS = (b"isom", b"iso2", b"iso4", b"iso5", b"iso6", b"mp41", b"mp42", b"avc1", b"M4V ")


def list_clips() -> Sequence[StoredClip]:
    return db.session.scalars(select(StoredClip).order_by(StoredClip.exercise_id)).all()


def get_clip_path(clip_id: UUID) -> Path:
    return get_settings().media_directory.resolve() / f"{clip_id}.mp4"


def store_clip(exercise_id: str, upload: FileStorage) -> StoredClip:
    """Store `upload` as the exercise's clip, and delete the clip that it replaces."""
    validate_clip(upload)
    clip_id = uuid4()
    path = get_clip_path(clip_id)
    path.parent.mkdir(parents=True, exist_ok=True)
    upload.save(path)

    replaced_id = db.session.scalar(select(StoredClip.id).filter_by(exercise_id=exercise_id))
    clip = db.session.merge(StoredClip(exercise_id=exercise_id, id=clip_id))
    db.session.commit()
    if replaced_id is not None:
        get_clip_path(replaced_id).unlink(missing_ok=True)
    return clip


def validate_clip(upload: FileStorage) -> None:
    """Check the size and the leading bytes. The declared type and file name prove nothing."""
    header = upload.stream.read(12)
    byte_count = upload.stream.seek(0, os.SEEK_END)
    upload.stream.seek(0)
    if byte_count > MAX_CLIP_BYTES:
        raise RequestEntityTooLarge
    if header[4:8] != b"ftyp" or header[8:12] not in MP4_BRANDS:
        raise FieldError("file", "A clip must be an MP4 video.")
