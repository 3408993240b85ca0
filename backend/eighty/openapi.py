"""Adjustments to the OpenAPI document that APIFlask generates."""

import json
import re
from typing import Any

from apiflask import APIFlask

from eighty.errors import ErrorResponse

NESTED_SCHEMA_REFERENCE = re.compile(r"(#/components/schemas/)\w+\.")


def flatten_schema_names(document: object) -> dict[str, Any]:
    """Rename each `Parent.Child` schema to `Child`, so that a model has one generated type."""
    flattened: dict[str, Any] = json.loads(NESTED_SCHEMA_REFERENCE.sub(r"\1", json.dumps(document)))
    schemas: dict[str, Any] = {}
    for qualified_name, schema in flattened["components"]["schemas"].items():
        name = qualified_name.rpartition(".")[2]
        schema.pop("$defs", None)
        if schemas.setdefault(name, schema) != schema:
            raise ValueError(f"Two different pydantic models are named {name}")
    flattened["components"]["schemas"] = dict(sorted(schemas.items()))
    return flattened


def configure_openapi(app: APIFlask) -> None:
    error_schema = ErrorResponse.model_json_schema()
    app.config.update(
        OPENAPI_VERSION="3.1.0",
        HTTP_ERROR_SCHEMA=error_schema,
        VALIDATION_ERROR_SCHEMA=error_schema,
    )
    app.spec_processor(flatten_schema_names)
