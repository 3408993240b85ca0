from flask import Response

from eighty.services import get_settings

CONTENT_SECURITY_POLICY = (
    "default-src 'self'; object-src 'none'; base-uri 'none'; form-action 'self'; "
    "frame-ancestors 'none'"
)


def add_security_headers(response: Response) -> Response:
    response.headers.update(
        {
            "Content-Security-Policy": CONTENT_SECURITY_POLICY,
            "X-Content-Type-Options": "nosniff",
            "X-Frame-Options": "DENY",
            # A page's URL can hold a secret, such as a parent's token.
            "Referrer-Policy": "no-referrer",
        }
    )
    # Static files and clips set their own policy. Everything else may be personal.
    response.headers.setdefault("Cache-Control", "no-store")
    if get_settings().public_url.startswith("https://"):
        response.headers["Strict-Transport-Security"] = "max-age=31536000"
    return response
