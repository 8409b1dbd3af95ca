"""The decorator that declares every route."""

import inspect
from collections.abc import Callable
from dataclasses import dataclass
from typing import Any, TypeVar, get_type_hints

from flask import Blueprint, Response, request
from pydantic import TypeAdapter, ValidationError

from clearwell.api.errors import ApiError
from clearwell.api.schema import Schema
from clearwell.auth.access_tokens import authenticate_request
from clearwell.database import db

DEFAULT_MAX_BODY_BYTES = 128 * 1024

ViewT = TypeVar("ViewT", bound=Callable[..., Any])


@dataclass(frozen=True, kw_only=True)
class Operation:
    """A route: the Flask view function, and the source of its OpenAPI description."""

    view: Callable[..., Any]
    is_anonymous: bool
    has_user_parameter: bool
    # Keyed by parameter name: `body`, `query` and the path parameters.
    input_adapters: dict[str, TypeAdapter[Any]]
    response_schema: type[Schema] | None
    status: int
    media_type: str | None
    max_body_bytes: int

    def __call__(self, **path_values: str) -> Response:
        request.max_content_length = self.max_body_bytes
        user = None if self.is_anonymous else authenticate_request()
        arguments = {
            name: _validate_input(name, adapter, _read_input(name, path_values))
            for name, adapter in self.input_adapters.items()
        }
        if self.has_user_parameter:
            arguments["user"] = user
        response = self._build_response(self.view(**arguments))
        db.session.commit()
        return response

    def _build_response(self, result: Schema | Response | None) -> Response:
        if isinstance(result, Response):
            return result
        if result is None:
            return Response(status=self.status)
        return Response(result.model_dump_json(), self.status, mimetype="application/json")


def route(
    blueprint: Blueprint,
    method: str,
    path: str,
    *,
    is_anonymous: bool = False,
    status: int | None = None,
    response_schema: type[Schema] | None = None,
    media_type: str | None = None,
    max_body_bytes: int = DEFAULT_MAX_BODY_BYTES,
) -> Callable[[ViewT], ViewT]:
    """Registers a view that is authenticated unless `is_anonymous`, and commits after it returns.

    Parameters of the view are filled by name and validated against their annotations: `user` is the
    caller, `body` the JSON body, `query` the query string, and any other is a `<name>` in `path`.
    The view returns a `Schema` (200), `None` (204) or a `Response`, which `response_schema` or
    `media_type` describes. Its name becomes the operation id, and its docstring the description.
    """

    def register_view(view: ViewT) -> ViewT:
        hints = get_type_hints(view, include_extras=True)
        return_type = hints.pop("return")
        is_schema_returned = inspect.isclass(return_type) and issubclass(return_type, Schema)
        operation = Operation(
            view=view,
            is_anonymous=is_anonymous,
            has_user_parameter="user" in hints,
            input_adapters={name: TypeAdapter(hint) for name, hint in hints.items() if name != "user"},
            response_schema=return_type if is_schema_returned else response_schema,
            status=status or (204 if return_type is type(None) else 200),
            media_type=media_type,
            max_body_bytes=max_body_bytes,
        )
        blueprint.add_url_rule(path, view.__name__, operation, methods=[method])
        return view

    return register_view


def _read_input(name: str, path_values: dict[str, str]) -> object:
    if name == "body":
        return _read_json_body()
    return request.args.to_dict() if name == "query" else path_values[name]


def _read_json_body() -> object:
    request.get_data()
    # A chunked body is cut off at the limit, and only a read past the limit raises 413.
    request.stream.read(1)
    try:
        return request.get_json()
    except RecursionError:
        raise ApiError(400, "invalid_request", "body: JSON is nested too deeply") from None


def _validate_input(name: str, adapter: TypeAdapter[Any], value: object) -> Any:
    try:
        return adapter.validate_python(value, from_attributes=False)
    except ValidationError as error:
        issue = error.errors(include_input=False)[0]
        location = ".".join([name, *map(str, issue["loc"])])
        # The message of a validator can quote input that has no UTF-8 encoding.
        message = f"{location}: {issue['msg']}".encode(errors="replace").decode()
        raise ApiError(400, "invalid_request", message) from None
