from apiflask import APIBlueprint, FileSchema
from flask import Response

from eighty.auth.guard import get_current_user, token_auth
from eighty.export.schemas import DataExport
from eighty.export.service import build_check_ins_csv, build_export, build_sets_csv
from eighty.limiter import get_user_key, limiter

blueprint = APIBlueprint("export", __name__)

export_limit = limiter.shared_limit("30 per hour", scope="export", key_func=get_user_key)


def build_download(content: str, mimetype: str, filename: str) -> Response:
    headers = {"Content-Disposition": f"attachment; filename={filename}"}
    return Response(content, mimetype=mimetype, headers=headers)


@blueprint.get("/export")
@blueprint.auth_required(token_auth)
@export_limit
@blueprint.output(DataExport)
@blueprint.doc(responses=[429])
def export_everything() -> Response:
    """Download everything that is stored about the caller."""
    content = build_export(get_current_user()).model_dump_json(by_alias=True, indent=2)
    return build_download(content, "application/json", "eighty-data.json")


@blueprint.get("/export/sets.csv")
@blueprint.auth_required(token_auth)
@export_limit
@blueprint.output(FileSchema(), content_type="text/csv")
@blueprint.doc(responses=[429])
def export_sets() -> Response:
    """Download the caller's logged sets, oldest first."""
    return build_download(build_sets_csv(get_current_user()), "text/csv", "eighty-sets.csv")


@blueprint.get("/export/check-ins.csv")
@blueprint.auth_required(token_auth)
@export_limit
@blueprint.output(FileSchema(), content_type="text/csv")
@blueprint.doc(responses=[429])
def export_check_ins() -> Response:
    """Download the caller's check-ins, oldest first."""
    content = build_check_ins_csv(get_current_user())
    return build_download(content, "text/csv", "eighty-check-ins.csv")
