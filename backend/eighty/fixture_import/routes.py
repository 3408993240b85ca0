from uuid import UUID

from apiflask import APIBlueprint, EmptySchema
from flask import request

from eighty.auth.guard import get_current_user, token_auth
from eighty.database import db
from eighty.fixture_import.errors import MAX_FILE_BYTES
from eighty.fixture_import.schemas import ImportConfirmation, ImportForm, ImportPreview
from eighty.fixture_import.service import confirm_import, preview_import
from eighty.limiter import get_user_key, limiter
from eighty.teams.access import lock_team_as_organiser
from eighty.teams.routes.limits import edit_limit
from eighty.uploads import allow_upload

blueprint = APIBlueprint(
    "fixture_import", __name__, url_prefix="/teams/<uuid:team_id>/fixture-import"
)


@blueprint.before_request
def raise_body_limit() -> None:
    allow_upload(MAX_FILE_BYTES)
    request.max_form_memory_size = request.max_content_length


@blueprint.post("/preview")
@blueprint.auth_required(token_auth)
@limiter.limit("30 per minute", key_func=get_user_key)
@blueprint.input(ImportForm, location="files")
@blueprint.output(ImportPreview)
@blueprint.doc(responses=[403, 413, 429])
def post_import_preview(team_id: UUID, files_data: ImportForm) -> ImportPreview:
    """Compare a file or pasted rows with the team's fixtures. Organisers only."""
    team = lock_team_as_organiser(team_id, get_current_user())
    # Releases the lock, which would hold up the team's edits while the file is parsed.
    db.session.rollback()
    content = files_data.text.encode() if files_data.file is None else files_data.file.read()
    return preview_import(team, content, files_data)


@blueprint.post("")
@blueprint.auth_required(token_auth)
@edit_limit
@blueprint.input(ImportConfirmation)
@blueprint.output(EmptySchema, status_code=204)
@blueprint.doc(responses=[403, 409, 413, 429])
def post_import(team_id: UUID, json_data: ImportConfirmation) -> str:
    """Apply the ticked changes of a preview, all or none. Organisers only."""
    confirm_import(lock_team_as_organiser(team_id, get_current_user()), json_data)
    return ""
