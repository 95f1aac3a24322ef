from datetime import timedelta
from urllib.parse import parse_qsl, urlsplit

from dev.activity_runs import get_athlete_id
from tests.fakes.activity_provider import create_activity, create_activity_event
from tests.support.jobs import run_due_jobs
from twelveout.clock import get_current_time


def parse_query(url):
    return dict(parse_qsl(urlsplit(url).query))


def start_authorization(device):
    response = device.request("POST", "/activity/authorizations")
    return response.raise_for_status().json()["authorizeUrl"]


def post_connection(device, callback):
    return device.request("POST", "/activity/connection", json=callback)


class Athlete:
    """A user of the fake activity service."""

    def __init__(self, runtime, client, subject):
        self.runtime = runtime
        self.client = client
        self.provider = runtime.activity_provider
        self.id = get_athlete_id(subject)

    def approve(self, authorize_url, scope=None):
        """Return the parameters that the service's redirect would carry."""
        query = parse_query(authorize_url)
        scope = scope or query["scope"]
        code = self.provider.issue_code(self.id, scope)
        return {"code": code, "state": query["state"], "scope": scope}

    def connect(self, device, scope=None):
        """Link the athlete to device's account, and run the backfill."""
        post_connection(device, self.approve(start_authorization(device), scope)).raise_for_status()
        run_due_jobs(self.runtime)

    def save_activity(self, days_ago=1, **fields):
        """Store an activity without sending its event, and return it."""
        started_at = fields.pop("started_at", get_current_time() - timedelta(days=days_ago))
        activity = create_activity(self.id, started_at, **fields)
        self.provider.save_activity(activity)
        return activity

    def post_event(self, event):
        self.client.post("/activity/webhook", json=event).raise_for_status()

    def deliver_event(self, event):
        self.post_event(event)
        run_due_jobs(self.runtime)

    def create_event(self, activity, aspect_type="create"):
        return create_activity_event(self.id, activity["id"], aspect_type)

    def log_activity(self, **options):
        activity = self.save_activity(**options)
        self.deliver_event(self.create_event(activity))
        return activity

    def edit_activity(self, activity, **fields):
        self.deliver_event(self.provider.save_activity(activity | fields))

    def delete_activity(self, activity):
        self.deliver_event(self.provider.delete_activity(self.id, activity["id"]))
