from typing import Annotated, Literal

from pydantic import Field

from clearwell.api.schema import Schema, StorableText


class AuthorizationRequest(Schema, alias_generator=None):
    """The names are those of OAuth 2.0, because the app's OAuth library sends them."""

    redirect_uri: str
    state: Annotated[str, Field(pattern=r"^[ -~]{1,256}$")]
    code_challenge: Annotated[str, Field(pattern=r"^[A-Za-z0-9_-]{43}$")]
    code_challenge_method: Literal["S256"]


class ExchangeRequest(Schema):
    code: Annotated[StorableText, Field(max_length=200)]
    code_verifier: Annotated[str, Field(pattern=r"^[A-Za-z0-9._~-]{43,128}$")]
