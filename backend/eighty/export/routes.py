from collections.abc import Iterator

from apiflask import APIBlueprint, FileSchema
from flask import Response, stream_with_context

from eighty.auth.guard import get_current_user, token_auth
from eighty.export.schemas import DataExport
from eighty.export.service import (
    build_export_header,
    generate_check_ins_csv,
    generate_export,
    generate_sets_csv,
)
from eighty.limiter import get_user_key, limiter

blueprint = APIBlueprint("export", __name__)

export_limit = limiter.shared_limit("30 per hour", scope="export", key_func=get_user_key)


def build_download(content: Iterator[str], mimetype: str, filename: str) -> Response:
    headers = {"Content-Disposition": f"attachment; filename={filename}"}
    return Response(stream_with_context(content), mimetype=mimetype, headers=headers)


@blueprint.get("/export")
@blueprint.auth_required(token_auth)
@export_limit
@blueprint.output(DataExport)
@blueprint.doc(responses=[429])
def export_everything() -> Response:
    """Download everything that is stored about the caller."""
    content = generate_export(build_export_header(get_current_user()))
    return build_download(content, "application/json", "eighty-data.json")


@blueprint.get("/export/sets.csv")
@blueprint.auth_required(token_auth)
@export_limit
@blueprint.output(FileSchema(), content_type="text/csv")
@blueprint.doc(responses=[429])
def export_sets() -> Response:
    """Download the caller's logged sets, oldest first."""
    content = generate_sets_csv(get_current_user().id)
    return build_download(content, "text/csv", "eighty-sets.csv")


@blueprint.get("/export/check-ins.csv")
@blueprint.auth_required(token_auth)
@export_limit
@blueprint.output(FileSchema(), content_type="text/csv")
@blueprint.doc(responses=[429])
def export_check_ins() -> Response:
    """Download the caller's check-ins, oldest first."""
    content = generate_check_ins_csv(get_current_user().id)
    return build_download(content, "text/csv", "eighty-check-ins.csv")
