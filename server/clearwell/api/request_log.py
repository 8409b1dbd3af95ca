"""One log line for each request. It omits the query string, headers and body, which carry secrets."""

import logging
import time

from flask import Flask, Response, g, request

logger = logging.getLogger(__name__)


def register_request_log(app: Flask) -> None:
    app.before_request(_start_timer)
    app.after_request(_log_request)


def _start_timer() -> None:
    g.request_started_at = time.perf_counter()


def _log_request(response: Response) -> Response:
    duration_ms = (time.perf_counter() - g.request_started_at) * 1000
    # The rule, unlike the path, contains nothing that a client chose.
    rule = request.url_rule.rule if request.url_rule else "(no route)"
    logger.info("%s %s %d %.0f ms", request.method, rule, response.status_code, duration_ms)
    return response
