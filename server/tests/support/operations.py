"""Every route: the operations of the OpenAPI document, and the pages that take a form."""

from clearwell.openapi import build_openapi_document

DOCUMENT = build_openapi_document()
OPERATIONS = {
    operation["operationId"]: {"method": method, "path": path, **operation}
    for path, methods in DOCUMENT["paths"].items()
    for method, operation in methods.items()
}
BODY_OPERATION_IDS = [key for key, operation in OPERATIONS.items() if "requestBody" in operation]
PARAMETER_OPERATION_IDS = [key for key, operation in OPERATIONS.items() if operation["parameters"]]
PAGE_PATHS = ["/delete-account", "/delete-account/code", "/delete-account/confirm"]
