"""Builds openapi.json from the routes. `python -m clearwell.openapi` writes the file."""

import json
import re
from pathlib import Path
from typing import Any

from flask import Flask
from openapi_pydantic import OpenAPI
from pydantic import TypeAdapter
from pydantic.alias_generators import to_camel
from pydantic.json_schema import GenerateJsonSchema, JsonSchemaMode

from clearwell.api.errors import ErrorBody
from clearwell.api.route import Operation
from clearwell.app import register_blueprints

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"
REFERENCE_TEMPLATE = "#/components/schemas/{model}"

JsonObject = dict[str, Any]


class _JsonSchemaGenerator(GenerateJsonSchema):
    def field_title_should_be_set(self, schema: object) -> bool:
        return False


def build_openapi_document() -> JsonObject:
    app = Flask(__name__, static_folder=None)
    register_blueprints(app)
    paths: dict[str, JsonObject] = {}
    operations = []
    for rule in app.url_map.iter_rules():
        operation = app.view_functions[rule.endpoint]
        if not isinstance(operation, Operation):
            continue
        operations.append(operation)
        path = re.sub(r"<(\w+)>", lambda match: f"{{{to_camel(match[1])}}}", rule.rule)
        (method,) = (rule.methods or set()) - {"HEAD", "OPTIONS"}
        paths.setdefault(path, {})[method.lower()] = _describe_operation(operation)
    document = {
        "openapi": "3.1.0",
        "info": {"title": "Clearwell API", "version": "1.0.0"},
        "paths": dict(sorted(paths.items())),
        "components": {
            "schemas": _describe_schemas(operations),
            "securitySchemes": {"accessToken": {"type": "http", "scheme": "bearer"}},
        },
    }
    OpenAPI.model_validate(document)
    return document


def _describe_schemas(operations: list[Operation]) -> JsonObject:
    inputs: list[tuple[int, JsonSchemaMode, TypeAdapter[Any]]] = [
        (0, "serialization", TypeAdapter(ErrorBody))
    ]
    for operation in operations:
        if "body" in operation.input_adapters:
            inputs.append((len(inputs), "validation", operation.input_adapters["body"]))
        if operation.response_schema:
            inputs.append((len(inputs), "serialization", TypeAdapter(operation.response_schema)))
    _, definitions = TypeAdapter.json_schemas(
        inputs, ref_template=REFERENCE_TEMPLATE, schema_generator=_JsonSchemaGenerator
    )
    return dict(definitions["$defs"])


def _describe_operation(operation: Operation) -> JsonObject:
    description: JsonObject = {
        "operationId": to_camel(operation.view.__name__),
        "description": " ".join((operation.view.__doc__ or "").split()),
        "security": [] if operation.is_anonymous else [{"accessToken": []}],
        "parameters": _describe_parameters(operation),
        "responses": {
            str(operation.status): {"description": "Success", **_describe_response_content(operation)},
            "default": {"description": "Error", **_describe_json_content(ErrorBody.__name__)},
        },
    }
    if "body" in operation.input_adapters:
        schema_name = operation.input_adapters["body"].json_schema()["title"]
        description["requestBody"] = {"required": True, **_describe_json_content(schema_name)}
    return description


def _describe_parameters(operation: Operation) -> list[JsonObject]:
    parameters = []
    for name, adapter in operation.input_adapters.items():
        schema = adapter.json_schema(schema_generator=_JsonSchemaGenerator)
        if name == "query":
            parameters += [
                {"name": key, "in": "query", "required": key in schema.get("required", []), "schema": value}
                for key, value in schema["properties"].items()
            ]
        elif name != "body":
            parameters.append({"name": to_camel(name), "in": "path", "required": True, "schema": schema})
    return parameters


def _describe_response_content(operation: Operation) -> JsonObject:
    if operation.response_schema:
        return _describe_json_content(operation.response_schema.__name__)
    return {"content": {operation.media_type: {}}} if operation.media_type else {}


def _describe_json_content(schema_name: str) -> JsonObject:
    return {
        "content": {"application/json": {"schema": {"$ref": REFERENCE_TEMPLATE.format(model=schema_name)}}}
    }


if __name__ == "__main__":
    OPENAPI_PATH.write_text(json.dumps(build_openapi_document(), indent=2) + "\n")
