"""A stand-in OpenID Connect provider that signs in whoever is typed into its form."""

import secrets
import time
from urllib.parse import urlencode

import jwt
from authlib.oauth2.rfc7636 import create_s256_code_challenge
from cryptography.hazmat.primitives.asymmetric import ec
from flask import Flask, redirect, request
from flask.typing import ResponseReturnValue
from jwt.algorithms import ECAlgorithm

CLIENT_ID = "clearwell"
CLIENT_SECRET = "stand-in-secret"

SIGN_IN_PAGE = """<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Stand-in identity provider</title>
<style>
  body { font: 16px system-ui; max-width: 22rem; margin: 3rem auto; padding: 0 1rem; }
  form, .field { display: grid; gap: 1rem; }
  .field { gap: 0.25rem; }
  .field input, button { font: inherit; padding: 0.75rem; }
</style>
<h1>Stand-in identity provider</h1>
<form method="post">
  <label class="field">Email <input name="email" type="email" value="owner@example.com" required></label>
  <label><input name="is_verified" type="checkbox" checked> Email is verified</label>
  <button name="action" value="continue">Continue</button>
  <button name="action" value="cancel" formnovalidate>Cancel</button>
</form>
</html>"""


class IdentityProvider:
    def __init__(self) -> None:
        # Merged into each ID token, so that a test can issue a faulty one.
        self.claim_overrides: dict[str, object] = {}
        # False leaves the email to the UserInfo endpoint, as some providers do.
        self.has_profile_in_id_token = True
        self._profiles_by_access_token: dict[str | None, dict[str, object]] = {}
        self._key = ec.generate_private_key(ec.SECP256R1())
        self._key_id = secrets.token_hex(8)
        self._grants_by_code: dict[str, dict[str, str]] = {}
        self.app = Flask(__name__)
        self.app.get("/.well-known/openid-configuration")(self._get_metadata)
        self.app.get("/jwks")(self._get_keys)
        self.app.route("/authorize", methods=["GET", "POST"])(self._authorize_user)
        self.app.post("/token")(self._issue_token)
        self.app.get("/userinfo")(self._get_profile)

    def _get_metadata(self) -> ResponseReturnValue:
        return {
            "issuer": _get_issuer(),
            "authorization_endpoint": f"{_get_issuer()}/authorize",
            "token_endpoint": f"{_get_issuer()}/token",
            "userinfo_endpoint": f"{_get_issuer()}/userinfo",
            "jwks_uri": f"{_get_issuer()}/jwks",
            "id_token_signing_alg_values_supported": ["ES256"],
        }

    def _get_keys(self) -> ResponseReturnValue:
        return {"keys": [ECAlgorithm.to_jwk(self._key.public_key(), as_dict=True) | {"kid": self._key_id}]}

    def _authorize_user(self) -> ResponseReturnValue:
        if request.method == "GET":
            return SIGN_IN_PAGE
        result = {"error": "access_denied"}
        if request.form["action"] == "continue":
            result = {"code": secrets.token_urlsafe()}
            self._grants_by_code[result["code"]] = request.args.to_dict() | request.form.to_dict()
        query = urlencode(result | {"state": request.args["state"]})
        return redirect(f"{request.args['redirect_uri']}?{query}")

    def _issue_token(self) -> ResponseReturnValue:
        client = request.authorization
        if client is None or (client.username, client.password) != (CLIENT_ID, CLIENT_SECRET):
            return {"error": "invalid_client"}, 401
        grant = self._grants_by_code.pop(request.form["code"], None)
        if (
            grant is None
            or grant["redirect_uri"] != request.form["redirect_uri"]
            or grant["code_challenge"] != create_s256_code_challenge(request.form["code_verifier"])
        ):
            return {"error": "invalid_grant"}, 400
        access_token = secrets.token_urlsafe()
        self._profiles_by_access_token[access_token] = _build_profile(grant)
        id_token = jwt.encode(self._build_claims(grant), self._key, "ES256", headers={"kid": self._key_id})
        return {"token_type": "Bearer", "access_token": access_token, "id_token": id_token}

    def _get_profile(self) -> ResponseReturnValue:
        access_token = request.authorization.token if request.authorization else None
        return self._profiles_by_access_token.get(access_token) or ({"error": "invalid_token"}, 401)

    def _build_claims(self, grant: dict[str, str]) -> dict[str, object]:
        issued_at = int(time.time())
        profile = _build_profile(grant)
        return {
            "iss": _get_issuer(),
            "aud": CLIENT_ID,
            "sub": profile["sub"],
            "iat": issued_at,
            "exp": issued_at + 300,
            "nonce": grant["nonce"],
            **(profile if self.has_profile_in_id_token else {}),
            **self.claim_overrides,
        }


def _build_profile(grant: dict[str, str]) -> dict[str, object]:
    return {"sub": grant["email"].lower(), "email": grant["email"], "email_verified": "is_verified" in grant}


def _get_issuer() -> str:
    return request.url_root.rstrip("/")
