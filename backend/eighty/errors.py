"""The API's one error shape, and the handlers that produce it."""

import logging
from collections.abc import Mapping

from apiflask import APIFlask, HTTPError
from flask import Response, jsonify, make_response, render_template, request
from kombu.exceptions import OperationalError as BrokerError
from pydantic import ValidationError
from redis import RedisError
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import RequestEntityTooLarge, TooManyRequests
from werkzeug.http import HTTP_STATUS_CODES

from eighty.schemas import ResponseModel

MEGABYTE = 1024 * 1024
VALIDATION_MESSAGE = "Some of these details need another look."

logger = logging.getLogger(__name__)


class ErrorResponse(ResponseModel):
    code: str
    message: str
    fields: dict[str, str]


class ApiError(Exception):
    def __init__(
        self, status: int, code: str, message: str, fields: Mapping[str, str] | None = None
    ) -> None:
        super().__init__(code)
        self.status = status
        self.code = code
        self.message = message
        self.fields = dict(fields or {})


class FieldError(ApiError):
    """A 422 for one field, named in camelCase."""

    def __init__(self, field: str, message: str, code: str = "validation_failed") -> None:
        super().__init__(422, code, message, {field: message})


class NotFoundError(ApiError):
    def __init__(self, message: str = "We couldn't find that.") -> None:
        super().__init__(404, "not_found", message)


def get_field_messages(error: ValidationError) -> dict[str, str]:
    """Map the dotted path of each invalid field to its message."""
    return {
        ".".join(str(part) for part in detail["loc"]): remove_error_prefix(detail["msg"])
        for detail in error.errors(include_input=False)
    }


def remove_error_prefix(message: str) -> str:
    """Remove the prefix that pydantic adds to a validator's `ValueError` message."""
    return message.removeprefix("Value error, ")


def render_api_error(error: ApiError) -> Response:
    """Render `error` as JSON, or as a page where a browser navigated to the URL."""
    if request.accept_mimetypes.best == "text/html":
        response = make_response(render_template("pages/error.html", status=error.status))
    else:
        body = ErrorResponse(code=error.code, message=error.message, fields=error.fields)
        response = jsonify(body.model_dump())
    response.status_code = error.status
    if error.status == 401:
        response.headers["WWW-Authenticate"] = "Bearer"
    return response


def render_http_error(error: HTTPError) -> Response:
    """Render an error raised by APIFlask or Werkzeug, including an unhandled exception's 500."""
    if isinstance(error.__cause__, ValidationError):
        fields = get_field_messages(error.__cause__)
        return render_api_error(ApiError(422, "validation_failed", VALIDATION_MESSAGE, fields))

    phrase = HTTP_STATUS_CODES[error.status_code]
    code = phrase.lower().replace(" ", "_")
    response = render_api_error(ApiError(error.status_code, code, phrase))
    response.headers.update(error.headers)
    return response


def render_body_too_large(_error: RequestEntityTooLarge) -> Response:
    limit_megabytes = round((request.max_content_length or 0) / MEGABYTE)
    message = f"That is larger than the limit of {limit_megabytes} MB."
    return render_api_error(ApiError(413, "too_large", message))


def render_rate_limited(error: TooManyRequests) -> Response:
    # Flask-Limiter describes a limit as "5 per 15 minute" or "5 per 1 hour".
    count, _, period_length, unit = str(error.description).split()
    period = unit if period_length == "1" else f"{period_length} {unit}s"
    message = f"Too many tries. The limit is {count} every {period}."
    return render_api_error(ApiError(429, "rate_limited", message))


def render_unavailable(error: Exception) -> Response:
    logger.error("A PostgreSQL or Redis operation failed", exc_info=error)
    return render_api_error(ApiError(503, "unavailable", "Eighty is busy. Try again in a moment."))


def register_error_handlers(app: APIFlask) -> None:
    app.error_processor(render_http_error)
    app.register_error_handler(ApiError, render_api_error)
    app.register_error_handler(RequestEntityTooLarge, render_body_too_large)
    app.register_error_handler(TooManyRequests, render_rate_limited)
    for error_type in (OperationalError, PoolTimeoutError, RedisError, BrokerError):
        app.register_error_handler(error_type, render_unavailable)
