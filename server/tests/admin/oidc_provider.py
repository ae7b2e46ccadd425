"""A minimal OpenID Connect provider: discovery, keys, token and userinfo endpoints."""

import json
import time

from joserfc import jwt
from joserfc.jwk import ECKey
from starlette.datastructures import URL, QueryParams
from werkzeug import Response

CLIENT_ID = "porchlight"
SUBJECT = "user-1"


def generate_key():
    return ECKey.generate_key("P-256", {"kid": "key-1"})


class LoopbackProvider:
    """Tests change `signing_key`, `id_token_claims` or `userinfo` before the callback."""

    def __init__(self, httpserver):
        self.issuer = httpserver.url_for("/").rstrip("/")
        self.signing_key = generate_key()
        issued_at = int(time.time())
        self.id_token_claims = {
            "iss": self.issuer,
            "aud": CLIENT_ID,
            "sub": SUBJECT,
            "iat": issued_at,
            "exp": issued_at + 300,
        }
        self.userinfo = {"sub": SUBJECT, "email": "Editor@Example.com", "email_verified": True}

        metadata = {
            "issuer": self.issuer,
            "authorization_endpoint": f"{self.issuer}/authorize",
            "token_endpoint": f"{self.issuer}/token",
            "userinfo_endpoint": f"{self.issuer}/userinfo",
            "jwks_uri": f"{self.issuer}/keys",
            "id_token_signing_alg_values_supported": ["ES256"],
        }
        key_set = {"keys": [self.signing_key.as_dict(private=False)]}
        httpserver.expect_request("/.well-known/openid-configuration").respond_with_json(metadata)
        httpserver.expect_request("/keys").respond_with_json(key_set)
        httpserver.expect_request("/token").respond_with_handler(self.issue_token)
        httpserver.expect_request("/userinfo").respond_with_handler(self.send_userinfo)

    def approve_request(self, authorization_url):
        """Act as a user who signs in, and return the URL that their browser is sent back to."""
        query = QueryParams(URL(authorization_url).query)
        self.id_token_claims.setdefault("nonce", query["nonce"])
        return f"{query['redirect_uri']}?code=code-1&state={query['state']}"

    def issue_token(self, _request):
        header = {"alg": "ES256", "kid": self.signing_key.kid}
        id_token = jwt.encode(header, self.id_token_claims, self.signing_key)
        token = {"token_type": "Bearer", "access_token": "token-1", "id_token": id_token}
        return Response(json.dumps(token), content_type="application/json")

    def send_userinfo(self, _request):
        return Response(json.dumps(self.userinfo), content_type="application/json")
