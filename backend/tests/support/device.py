from contextlib import contextmanager
from uuid import uuid4

from twelveout.hashing import hash_secret


class Device:
    """An API client with one session token."""

    def __init__(self, client, session_token, account_id):
        self.client = client
        self.session_token = session_token
        self.account_id = account_id

    def request(self, method, path, **options):
        headers = {
            "Authorization": f"Bearer {self.session_token}",
            "Content-Type": "application/json",
        }
        return self.client.request(method, path, headers=headers, **options)

    def push(self, *changes):
        response = self.request("POST", "/sync", json={"changes": changes})
        return response.raise_for_status().json()["results"]

    def pull(self, since=0):
        return self.request("GET", "/sync", params={"since": since}).raise_for_status().json()

    def pull_records(self, type_name):
        changes = self.pull()["changes"]
        return [change["record"] for change in changes if change["type"] == type_name]

    def submit_receipt(self, receipt, should_transfer=False):
        body = {"receipt": receipt, "shouldTransfer": should_transfer}
        return self.request("POST", "/billing/receipts", json=body)

    def request_export(self):
        return self.request("POST", "/account/exports").raise_for_status().json()

    def get_export(self, export_id):
        return self.request("GET", f"/account/exports/{export_id}")

    def delete_account(self):
        self.request("DELETE", "/account").raise_for_status()

    @contextmanager
    def open_socket(self):
        with self.client.websocket_connect("/ws") as socket:
            socket.send_json({"sessionToken": self.session_token})
            assert socket.receive_json() == {"type": "ready"}
            yield socket


def create_sign_in_body(client, subject, provider="google", email=None):
    nonce = uuid4().hex
    request = {
        "provider": provider,
        "subject": subject,
        "email": email,
        "nonce": hash_secret(nonce),
    }
    return client.post("/dev/identity-tokens", json=request).json() | {"nonce": nonce}


def sign_in(client, subject, provider="google", email=None):
    body = create_sign_in_body(client, subject, provider, email)
    response = client.post(f"/auth/{provider}", json=body).raise_for_status().json()
    return Device(client, response["sessionToken"], response["account"]["id"])


def get_error(response):
    return response.status_code, response.json()["code"]
