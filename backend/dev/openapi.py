"""`python -m dev.openapi`: prints the OpenAPI document. It needs no database."""

import json

from dev.app import create_app

print(json.dumps(create_app().spec, indent=2))
