"""Logging that holds no address, token or health data."""

import logging
import time
import traceback
from logging.config import dictConfig
from typing import Any

from flask import Flask, Response, g, request

request_logger = logging.getLogger("eighty.requests")


class PrivateFormatter(logging.Formatter):
    """Prints each exception's type and stack, but not its message, which can quote user data."""

    def formatException(self, ei: Any) -> str:  # noqa: N802
        sections: list[str] = []
        error: BaseException | None = ei[1]
        while error is not None:
            stack = "".join(traceback.format_tb(error.__traceback__))
            sections.insert(0, f"{stack}{type(error).__module__}.{type(error).__qualname__}")
            error = error.__cause__
        return "\n".join(["Traceback (most recent call last):", *sections])

    def format(self, record: logging.LogRecord) -> str:
        # Another handler's formatter may have cached the exception with its message.
        record.exc_text = None
        return super().format(record)


def configure_logging() -> None:
    dictConfig(
        {
            "version": 1,
            "disable_existing_loggers": False,
            "formatters": {
                "private": {
                    "()": PrivateFormatter,
                    "fmt": "%(asctime)s %(levelname)s [%(process)d] %(name)s %(message)s",
                }
            },
            "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "private"}},
            "root": {"level": "INFO", "handlers": ["stderr"]},
            # At INFO it logs each exceeded limit's key, which can be an IP address.
            "loggers": {"flask-limiter": {"level": "WARNING"}},
        }
    )


def get_route_pattern() -> str:
    """Return the matched URL rule. The path itself can hold a token or an invite code."""
    return request.url_rule.rule if request.url_rule else "(no route)"


def start_request_timer() -> None:
    g.request_start_time = time.perf_counter()


def log_request(response: Response) -> Response:
    elapsed_ms = (time.perf_counter() - g.request_start_time) * 1000
    request_logger.info(
        "%s %s %d %.0f ms", request.method, get_route_pattern(), response.status_code, elapsed_ms
    )
    return response


def register_request_logging(app: Flask) -> None:
    """Call this first, so that the timer starts even if a later hook refuses the request."""
    app.before_request(start_request_timer)
    app.after_request(log_request)
