"""`python -m dev.openapi`: prints the OpenAPI document. It needs no database."""

import json
from typing import Any, cast

from dev.app import create_app

document = cast(dict[str, Any], create_app().spec)
# APIFlask collects the schemes in a set, so their order varies between runs.
components = document["components"]
components["securitySchemes"] = dict(sorted(components["securitySchemes"].items()))
print(json.dumps(document, indent=2))
