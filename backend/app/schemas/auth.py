from pydantic import Field

from app.schemas.base import ApiModel


class CodeRequest(ApiModel):
    email: str


class CodeVerification(ApiModel):
    email: str
    code: str


class SessionResponse(ApiModel):
    token: str
    revocation_token: str = Field(description="Authorizes only `DELETE /auth/session`")
