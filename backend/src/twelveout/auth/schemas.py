from typing import Literal
from uuid import UUID

from pydantic import BaseModel

from twelveout.schemas import Identifier, Schema, Timestamp, Token
from twelveout.sync.records import Baseline, User

Provider = Literal["apple", "google"]


class GoogleSignInRequest(Schema):
    identity_token: Token
    nonce: Identifier
    # The account that owns the data on the phone.
    previous_account_id: UUID | None = None


class AppleSignInRequest(GoogleSignInRequest):
    authorization_code: Token


class AppleCallbackForm(BaseModel):
    code: Token | None = None
    id_token: Token | None = None
    state: Token | None = None
    error: Token | None = None


class AccountSummary(Schema):
    id: UUID
    provider: Provider
    email: str | None


class SessionResponse(Schema):
    session_token: str
    expires_at: Timestamp


class SignInResponse(SessionResponse):
    account: AccountSummary
    user: User | None
    baseline: Baseline | None
    # previous_account_id, if the server has neither an account nor a tombstone for it.
    lost_account_id: UUID | None
