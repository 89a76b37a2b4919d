"""Sign-in through google-auth, against a loopback server in place of Google's certificates."""

import base64
import json
import threading
from datetime import UTC, datetime, timedelta
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer

import jwt
import pytest
from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import rsa

from folga.auth import google
from tests.support.builders import NOW_MS

NOW_SECONDS = NOW_MS // 1000
GOOGLE_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)
OTHER_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)


def build_certificate(private_key):
    name = x509.Name.from_rfc4514_string("CN=test")
    builder = x509.CertificateBuilder(
        issuer_name=name,
        subject_name=name,
        public_key=private_key.public_key(),
        serial_number=1,
        not_valid_before=datetime(2027, 1, 1, tzinfo=UTC),
        not_valid_after=datetime(2028, 1, 1, tzinfo=UTC),
    )
    certificate = builder.sign(private_key, hashes.SHA256())
    return certificate.public_bytes(serialization.Encoding.PEM).decode()


def build_id_token(key=GOOGLE_KEY, **claims):
    default_claims = {
        "iss": "https://accounts.google.com",
        "aud": "android-client",
        "sub": "1001",
        "email": "ana@example.com",
        "email_verified": True,
        "iat": NOW_SECONDS,
        "exp": NOW_SECONDS + 3600,
    }
    if key is None:
        return jwt.encode(default_claims | claims, None, "none")
    return jwt.encode(default_claims | claims, jwt.Key.load(key, "RS256"), headers={"kid": "key-1"})


def post_id_token(client, id_token):
    return client.post("/auth/google", json={"idToken": id_token, "locale": "en"})


class CertificatesHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        self.server.request_count += 1
        if self.server.is_unresponsive:
            self.rfile.read()  # Returns when the client disconnects.
            return
        self.send_response(self.server.status_code)
        self.send_header("Cache-Control", "public, max-age=600")
        self.send_header("Content-Length", str(len(self.server.body)))
        self.end_headers()
        self.wfile.write(self.server.body)


@pytest.fixture
def certificates_server():
    with ThreadingHTTPServer(("127.0.0.1", 0), CertificatesHandler) as server:
        server.url = f"http://127.0.0.1:{server.server_port}/certs"
        server.body = json.dumps({"key-1": build_certificate(GOOGLE_KEY)}).encode()
        server.status_code = 200
        server.is_unresponsive = False
        server.request_count = 0
        threading.Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        yield server
        server.shutdown()


@pytest.fixture
def certificates_timeout_seconds():
    return 30


@pytest.fixture
def identity_verifier(certificates_server, certificates_timeout_seconds, monkeypatch):
    monkeypatch.setattr(google, "CERTIFICATES_TIMEOUT_SECONDS", certificates_timeout_seconds)
    return google.GoogleIdentityVerifier(["android-client", "ios-client"], certificates_server.url)


def test_sign_in_returns_the_email_of_the_token(client):
    response = post_id_token(client, build_id_token())

    assert response.json()["email"] == "ana@example.com"


ACCEPTED_TOKENS = {
    "second client id": build_id_token(aud="ios-client"),
    "issuer without scheme": build_id_token(iss="accounts.google.com"),
    "issued 30 s ahead": build_id_token(iat=NOW_SECONDS + 30),
}

REJECTED_TOKENS = {
    "other audience": build_id_token(aud="other-app"),
    "other issuer": build_id_token(iss="https://issuer.example.com"),
    "unverified email": build_id_token(email_verified=False),
    "email_verified as text": build_id_token(email_verified="false"),
    "expired": build_id_token(exp=NOW_SECONDS - 31),
    "other signing key": build_id_token(key=OTHER_KEY),
    "unsigned": build_id_token(key=None),
    "deeply nested header": base64.urlsafe_b64encode(b"[" * 3000).decode() + ".e30.e30",
    "test login": "test-login:ana@example.com",
}


@pytest.mark.parametrize("id_token", ACCEPTED_TOKENS.values(), ids=ACCEPTED_TOKENS)
def test_sign_in_accepts_valid_token(client, id_token):
    assert post_id_token(client, id_token).status_code == 200


@pytest.mark.parametrize("id_token", REJECTED_TOKENS.values(), ids=REJECTED_TOKENS)
def test_sign_in_returns_401_for_invalid_token(client, id_token):
    assert post_id_token(client, id_token).status_code == 401


def test_subject_keeps_its_account_when_its_email_changes(client):
    first = post_id_token(client, build_id_token()).json()

    second = post_id_token(client, build_id_token(email="ana.lima@example.com")).json()

    assert (second["userId"], second["email"]) == (first["userId"], "ana.lima@example.com")


def test_new_subject_with_a_known_email_gets_its_own_account(client):
    first = post_id_token(client, build_id_token()).json()

    second = post_id_token(client, build_id_token(sub="2002")).json()

    assert second["userId"] != first["userId"]


def test_certificates_are_cached_between_sign_ins(client, certificates_server):
    post_id_token(client, build_id_token())
    post_id_token(client, build_id_token())

    assert certificates_server.request_count == 1


def test_certificates_are_fetched_again_after_max_age(client, certificates_server, clock):
    post_id_token(client, build_id_token())
    certificates_server.body = json.dumps({"key-1": build_certificate(OTHER_KEY)}).encode()
    clock.shift(timedelta(seconds=601))

    assert post_id_token(client, build_id_token(key=OTHER_KEY)).status_code == 200


def test_sign_in_returns_503_when_google_fails(client, certificates_server):
    certificates_server.status_code = 500

    assert post_id_token(client, build_id_token()).status_code == 503


def test_sign_in_returns_503_when_certificates_are_not_json(client, certificates_server):
    certificates_server.body = b"<html>"

    assert post_id_token(client, build_id_token()).status_code == 503


@pytest.mark.parametrize("certificates_timeout_seconds", [0.05])
def test_sign_in_returns_503_when_google_times_out(client, certificates_server):
    certificates_server.is_unresponsive = True

    assert post_id_token(client, build_id_token()).status_code == 503
