"""Build the default model: `python -m app.segmentation.prepare <package_directory>`."""

import argparse
import hashlib
import json
from pathlib import Path
from tempfile import TemporaryDirectory

from app.segmentation import quantization, source_model
from app.segmentation.settings import DEFAULT_MODEL_PATH

RANGES_PATH = Path(__file__).with_name("calibration_ranges.json")
BUILD_INPUT_PATHS = (RANGES_PATH, Path(quantization.__file__), Path(source_model.__file__))


def compute_fingerprint(model_path: Path) -> str:
    """Hash the model with its build inputs, so that a change in either causes a rebuild."""
    digest = hashlib.sha256()
    for path in (model_path, *BUILD_INPUT_PATHS):
        digest.update(path.read_bytes())
    return digest.hexdigest()


def is_model_current(model_path: Path) -> bool:
    try:
        return model_path.with_suffix(".fingerprint").read_text() == compute_fingerprint(model_path)
    except FileNotFoundError:
        return False


def prepare_model(package_directory: Path, model_path: Path = DEFAULT_MODEL_PATH) -> None:
    if is_model_current(model_path):
        return
    model = source_model.load_float_model(package_directory)
    model_path.parent.mkdir(parents=True, exist_ok=True)
    with TemporaryDirectory(dir=model_path.parent) as directory:
        partial_path = Path(directory) / model_path.name
        quantization.quantize_model(model, json.loads(RANGES_PATH.read_bytes()), partial_path)
        partial_path.replace(model_path)
    model_path.with_suffix(".fingerprint").write_text(compute_fingerprint(model_path))


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description="Verify and quantize the segmentation model")
    parser.add_argument("package_directory", type=Path, help="@imgly/background-removal-data")
    try:
        prepare_model(parser.parse_args().package_directory)
    except (OSError, source_model.ChecksumError) as error:
        raise SystemExit(f"Cannot prepare the segmentation model: {error}") from error
