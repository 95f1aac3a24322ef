"""The fake activity service's consent page, and a route that answers it for the browser preview."""

from typing import Annotated, Literal
from urllib.parse import parse_qsl, urlencode, urlsplit

from fastapi import APIRouter, Form, Request
from fastapi.responses import HTMLResponse, RedirectResponse
from sqlalchemy import select

from dev.activity_runs import get_athlete_id
from dev.runtime import CurrentDevRuntime, DevRuntime
from dev.settings import ACTIVITY_PROVIDER_PATH
from tests.fakes.activity_provider import CLIENT_ID
from twelveout.account.models import Account
from twelveout.activity.models import ActivityAuthorization
from twelveout.errors import InvalidRequestError, NotFoundError
from twelveout.hashing import hash_secret
from twelveout.schemas import Schema, Token

Decision = Literal["approve", "withholdActivities", "deny"]

AUTHORIZE_PATH = f"{ACTIVITY_PROVIDER_PATH}/oauth/authorize"
CONSENT_PAGE = """<!doctype html>
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Test Tracker</title>
<style>
  body { font: 18px system-ui; margin: 24px }
  button { display: block; width: 100%; margin: 12px 0; padding: 16px; font: inherit }
</style>
<h1>Test Tracker</h1>
<p>Allow Twelve Out to read your activities?</p>
<form method="post">
  <button name="decision" value="approve">Authorize</button>
  <button name="decision" value="withholdActivities">Authorize without activities</button>
  <button name="decision" value="deny">Cancel</button>
</form>
"""

router = APIRouter(include_in_schema=False)


class ConsentRequest(Schema):
    authorize_url: Token
    decision: Decision = "approve"


class ConsentResponse(Schema):
    redirect_url: str


@router.get(AUTHORIZE_PATH, response_class=HTMLResponse)
def show_consent_page() -> str:
    return CONSENT_PAGE


@router.post(AUTHORIZE_PATH, status_code=303, response_class=RedirectResponse)
def submit_consent_page(
    request: Request, decision: Annotated[Decision, Form()], runtime: CurrentDevRuntime
) -> str:
    return _build_callback_url(runtime, str(request.url), decision)


@router.post("/dev/activity/authorizations")
def answer_authorization(body: ConsentRequest, runtime: CurrentDevRuntime) -> ConsentResponse:
    """Follow the redirects up to the app's scheme, which a web page cannot observe."""
    callback_url = _build_callback_url(runtime, body.authorize_url, body.decision)
    response = runtime.adapters.activity_http_client.get(callback_url)
    return ConsentResponse(redirect_url=response.headers["location"])


def _build_callback_url(runtime: DevRuntime, authorize_url: str, decision: Decision) -> str:
    query = dict(parse_qsl(urlsplit(authorize_url).query))
    redirect_uri = f"{runtime.settings.public_url}/activity/callback"
    registration = {"client_id": CLIENT_ID, "redirect_uri": redirect_uri, "response_type": "code"}
    if not (registration.items() <= query.items() and {"state", "scope"} <= query.keys()):
        raise InvalidRequestError("The authorization URL does not match the registered client.")

    if decision == "deny":
        result = {"error": "access_denied"}
    else:
        scope = f"read,{query['scope']}" if decision == "approve" else "read"
        athlete_id = get_athlete_id(_get_subject(runtime, query["state"]))
        result = {"code": runtime.activity_provider.issue_code(athlete_id, scope), "scope": scope}
    return f"{redirect_uri}?{urlencode({'state': query['state']} | result)}"


def _get_subject(runtime: DevRuntime, state: str) -> str:
    """The fake has no login, so the athlete is that of the account that started the flow."""
    with runtime.begin_transaction() as session:
        subject = session.scalar(
            select(Account.subject)
            .join(ActivityAuthorization)
            .where(ActivityAuthorization.state_hash == hash_secret(state))
        )
    if subject is None:
        raise NotFoundError("No account has a pending authorization with this state.")
    return subject
