"""Converts every failure to a response with an `ErrorBody`."""

import logging

from flask import Flask, Response
from pydantic import ConfigDict, Field
from pydantic.json_schema import SkipJsonSchema
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException

from clearwell.api.schema import Schema

logger = logging.getLogger(__name__)

HTTP_ERROR_CODES = {
    400: "invalid_request",
    404: "not_found",
    405: "method_not_allowed",
    413: "request_too_large",
    415: "unsupported_media_type",
}


class ErrorBody(Schema):
    model_config = ConfigDict(json_schema_serialization_defaults_required=False)

    code: str
    message: str
    retry_after_seconds: int | SkipJsonSchema[None] = Field(default_factory=lambda: None)
    """Present on a 429 response."""


class ApiError(Exception):
    """An error response with a stable `code`. The transaction of the request is rolled back."""

    def __init__(self, status: int, code: str, message: str, retry_after_seconds: int | None = None) -> None:
        super().__init__(message)
        self.status = status
        self.code = code
        self.message = message
        self.retry_after_seconds = retry_after_seconds


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, _build_error_response)
    # Flask logs an unhandled exception and passes it here as InternalServerError.
    app.register_error_handler(HTTPException, _handle_http_exception)
    app.register_error_handler(OperationalError, _handle_database_outage)
    app.register_error_handler(PoolTimeoutError, _handle_database_outage)


def _build_error_response(error: ApiError) -> Response:
    body = ErrorBody(code=error.code, message=error.message, retry_after_seconds=error.retry_after_seconds)
    response = Response(body.model_dump_json(exclude_none=True), error.status, mimetype="application/json")
    if error.retry_after_seconds is not None:
        response.headers["Retry-After"] = str(error.retry_after_seconds)
    return response


def _handle_http_exception(error: HTTPException) -> Response:
    status = error.code or 500
    code = HTTP_ERROR_CODES.get(status, "internal_error" if status >= 500 else "invalid_request")
    return _build_error_response(ApiError(status, code, error.description or error.name))


def _handle_database_outage(error: Exception) -> Response:
    logger.warning("Database unavailable: %s", error)
    return _build_error_response(ApiError(503, "unavailable", "The database is unavailable. Retry later."))
