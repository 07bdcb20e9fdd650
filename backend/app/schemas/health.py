from typing import Literal

from app.schemas.base import ApiModel


class HealthResponse(ApiModel):
    service: Literal["snipfold"]
    status: Literal["ok"]
