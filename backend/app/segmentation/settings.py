from pathlib import Path

from pydantic import NonNegativeInt, PositiveFloat
from pydantic_settings import BaseSettings, SettingsConfigDict

from app.config import BACKEND_DIRECTORY

DEFAULT_MODEL_PATH = BACKEND_DIRECTORY / "weights" / "isnet-int8.onnx"


class ModelSettings(BaseSettings):
    """Read from `SEGMENTATION_*` environment variables. The defaults describe IS-Net."""

    model_config = SettingsConfigDict(env_prefix="SEGMENTATION_")

    model_path: Path = DEFAULT_MODEL_PATH
    mean: tuple[float, float, float] = (0.5, 0.5, 0.5)
    standard_deviation: tuple[PositiveFloat, PositiveFloat, PositiveFloat] = (1.0, 1.0, 1.0)
    output_is_logits: bool = False
    thread_count: NonNegativeInt = 0
