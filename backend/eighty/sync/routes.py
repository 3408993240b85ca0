from typing import Any

from apiflask import APIBlueprint
from flask import Response, jsonify
from pydantic import BaseModel, create_model

from eighty.auth.guard import get_current_user, token_auth
from eighty.limiter import get_user_key, limiter
from eighty.sync.collections import COLLECTIONS, Collection
from eighty.sync.schemas import BatchResults, PageQuery, RecordBatch, RecordPage, Versions
from eighty.sync.service import get_versions, pull_records, push_records
from eighty.sync.validation import get_record_model

blueprint = APIBlueprint("sync", __name__)

push_limit = limiter.shared_limit("600 per minute", scope="push", key_func=get_user_key)


@blueprint.get("/versions")
@blueprint.auth_required(token_auth)
@blueprint.output(Versions)
def list_versions() -> Versions:
    """Read the version of the account, each collection and each of the caller's teams."""
    return get_versions(get_current_user())


def specialize_model(generic_model: Any, collection: Collection) -> type[BaseModel]:
    """Bind `generic_model` to the collection's records, under a name that is valid in OpenAPI."""
    name = collection.data_model.__name__ + generic_model.__name__
    model: type[BaseModel] = create_model(
        name, __base__=generic_model[get_record_model(collection)]
    )
    return model


def add_collection_routes(collection: Collection) -> None:
    """Add the collection's GET and PUT.

    Both return a `Response`, which skips `output`'s validation: records were validated on write.
    """
    path = f"/records/{collection.name}"
    approval_statuses = [403] if collection.requires_approval else []

    @blueprint.get(path, endpoint=f"pull_{collection.name}")
    @blueprint.auth_required(token_auth)
    @blueprint.input(PageQuery, location="query")
    @blueprint.output(specialize_model(RecordPage, collection))
    @blueprint.doc(responses=approval_statuses)
    def get_records(query_data: PageQuery) -> Response:
        """Read a page of the records that changed after the cursor `since`."""
        return jsonify(pull_records(get_current_user(), collection, query_data.since))

    @blueprint.put(path, endpoint=f"push_{collection.name}")
    @blueprint.auth_required(token_auth)
    @push_limit
    @blueprint.input(specialize_model(RecordBatch, collection))
    @blueprint.output(specialize_model(BatchResults, collection))
    @blueprint.doc(responses=[*approval_statuses, 413, 429])
    def put_records(json_data: RecordBatch[object]) -> Response:
        """Write a batch of records, each validated and answered separately."""
        return jsonify(results=push_records(get_current_user(), collection, json_data.records))


for synced_collection in COLLECTIONS:
    add_collection_routes(synced_collection)
