from uuid import UUID

from apiflask import APIBlueprint, FileSchema
from flask import Response, send_from_directory

from eighty.auth.guard import operator_auth, token_auth
from eighty.media.schemas import Clip, ClipList, ClipUpload
from eighty.media.service import MAX_CLIP_BYTES, get_clip_path, list_clips, store_clip
from eighty.uploads import allow_upload

CACHE_SECONDS = 365 * 24 * 60 * 60

blueprint = APIBlueprint("media", __name__)


@blueprint.before_request
def raise_body_limit() -> None:
    allow_upload(MAX_CLIP_BYTES)


@blueprint.post("/media")
@blueprint.auth_required(operator_auth)
@blueprint.input(ClipUpload, location="files")
@blueprint.output(Clip, status_code=201)
@blueprint.doc(responses=[413])
def upload_clip(files_data: ClipUpload) -> Clip:
    """Add or replace an exercise's demo clip."""
    return Clip.model_validate(store_clip(files_data.exercise_id, files_data.file))


@blueprint.get("/media")
@blueprint.auth_required(token_auth)
@blueprint.output(ClipList)
def get_clips() -> ClipList:
    """List the exercises that have a demo clip."""
    return ClipList(clips=[Clip.model_validate(clip) for clip in list_clips()])


@blueprint.get("/media/<uuid:clip_id>")
@blueprint.output(FileSchema(), content_type="video/mp4")
@blueprint.doc(responses=[206, 416])
def download_clip(clip_id: UUID) -> Response:
    """Download a clip, whole or by byte range. Clips hold no personal data, so this is public."""
    path = get_clip_path(clip_id)
    return send_from_directory(path.parent, path.name, mimetype="video/mp4", max_age=CACHE_SECONDS)
