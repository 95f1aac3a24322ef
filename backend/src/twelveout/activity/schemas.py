from typing import Annotated

from pydantic import Field

from twelveout.schemas import Schema, Token

Scope = Annotated[str, Field(max_length=1000, pattern=r"^[ -~]*$")]


class ActivityServiceResponse(Schema):
    display_name: str | None = Field(description="Null when the server has no activity service.")


class AuthorizationResponse(Schema):
    authorize_url: str
    return_url: str


class ConnectRequest(Schema):
    code: Token
    state: Token
    scope: Scope

    @property
    def scopes(self) -> set[str]:
        return set(self.scope.split(","))


class ImportSummaryResponse(Schema):
    """The result of the last backfill or reconciliation; zeros before the first."""

    run_count: int
    skipped_count: int = Field(description="Runs with no distance or an impossible pace.")


class CallbackQuery(Schema):
    code: Token | None = None
    state: Token | None = None
    scope: Scope | None = None
    error: Token | None = None
