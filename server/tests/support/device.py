import json
from functools import cached_property

from tests.support.builders import build_purchase_token


def post_sign_in(client, email="ana@example.com", locale="en"):
    return client.post("/auth/google", json={"idToken": f"test-login:{email}", "locale": locale})


def sign_in(client, email="ana@example.com", locale="en"):
    body = post_sign_in(client, email, locale).raise_for_status().json()
    return Device(client, body["sessionToken"], body["userId"])


def sign_in_with_premium(client, email="ana@example.com"):
    device = sign_in(client, email)
    device.put_entitlement(build_purchase_token(purchase_id=email)).raise_for_status()
    return device


class Device:
    """A signed-in API client. Methods named after an HTTP verb return the raw response."""

    def __init__(self, client, session_token, user_id):
        self.client = client
        self.session_token = session_token
        self.user_id = user_id

    @property
    def auth_headers(self):
        return {"Authorization": f"Bearer {self.session_token}"}

    @cached_property
    def epoch(self):
        return self.pull_page()["epoch"]

    def send_request(self, method, path, body=None, params=None):
        # json.dumps escapes lone surrogates, which the HTTP client's own encoder refuses.
        content = None if body is None else json.dumps(body)
        headers = self.auth_headers | {"Content-Type": "application/json"}
        return self.client.request(method, path, content=content, params=params, headers=headers)

    def put_entitlement(self, purchase_token, billing_provider="fake"):
        body = {"billingProvider": billing_provider, "purchaseToken": purchase_token}
        return self.send_request("PUT", "/entitlement", body)

    def get_pull(self, **params):
        return self.send_request("GET", "/sync/pull", params=params)

    def post_push(self, records, epoch=None):
        body = {"epoch": epoch or self.epoch, "records": records}
        return self.send_request("POST", "/sync/push", body)

    def post_restore(self, backup_id):
        return self.send_request("POST", f"/backups/{backup_id}/restore")

    def delete_account(self):
        return self.send_request("DELETE", "/account")

    def push_records(self, *records):
        return self.post_push(records).raise_for_status().json()["results"]

    def pull_page(self, since=0):
        return self.get_pull(since=since).raise_for_status().json()

    def pull_records(self, since=0):
        page = self.pull_page(since)
        remaining_records = self.pull_records(page["cursor"]) if page["hasMore"] else []
        return page["records"] + remaining_records

    def pull_record(self, record_id):
        [record] = [record for record in self.pull_records() if record["id"] == record_id]
        return record

    def create_backup(self):
        return self.send_request("POST", "/backups").raise_for_status().json()

    def list_backups(self):
        return self.send_request("GET", "/backups").raise_for_status().json()["backups"]
