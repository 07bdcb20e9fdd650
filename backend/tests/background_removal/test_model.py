import json
import shutil

import numpy as np
import onnx
import pytest

from app.segmentation.model import SegmentationModel
from app.segmentation.prepare import is_model_current, prepare_model
from app.segmentation.quantization import MAX_QUANTIZED_WEIGHT, round_preserving_kernel_sums
from app.segmentation.settings import DEFAULT_MODEL_PATH, ModelSettings
from app.segmentation.source_model import RESOURCE_NAME, ChecksumError

CHANNEL_MEAN_MODEL = """
<ir_version: 8, opset_import: ["": 15]>
channel_mean (float[1, 3, 2, 4] pixels) => (float[1, 1, 2, 4] logits) {
    logits = ReduceMean <axes = [1]> (pixels)
}
"""


@pytest.fixture
def model_path(prepared_model, tmp_path):
    shutil.copytree(DEFAULT_MODEL_PATH.parent, tmp_path / "weights")
    return tmp_path / "weights" / DEFAULT_MODEL_PATH.name


def test_current_model_is_not_rebuilt(model_path, tmp_path):
    modification_time = model_path.stat().st_mtime_ns

    prepare_model(tmp_path / "missing-package", model_path)

    assert model_path.stat().st_mtime_ns == modification_time


def test_truncated_model_is_not_current(model_path):
    model_path.write_bytes(model_path.read_bytes()[:-1])

    assert not is_model_current(model_path)


def test_package_with_another_checksum_is_refused(tmp_path):
    (tmp_path / "dist").mkdir()
    (tmp_path / "dist/chunk").write_bytes(b"other weights")
    resources = {RESOURCE_NAME: {"chunks": [{"hash": "chunk"}]}}
    (tmp_path / "dist/resources.json").write_text(json.dumps(resources))

    with pytest.raises(ChecksumError):
        prepare_model(tmp_path, tmp_path / "model.onnx")


def test_rounding_keeps_each_kernel_sum_within_half_a_step():
    weights = np.random.default_rng(0).standard_normal((16, 16, 3, 3), np.float32)
    steps = np.abs(weights).max(axis=(1, 2, 3), keepdims=True) / MAX_QUANTIZED_WEIGHT

    errors = (round_preserving_kernel_sums(weights) - weights) / steps

    assert np.abs(errors).max() < 1
    assert np.abs(errors.sum(axis=(2, 3))).max() <= 0.501


def test_settings_select_another_model_and_its_normalization(tmp_path):
    onnx.save(onnx.parser.parse_model(CHANNEL_MEAN_MODEL), tmp_path / "model.onnx")
    model_settings = ModelSettings(
        model_path=tmp_path / "model.onnx",
        mean=(0.75, 0.75, 0.75),
        standard_deviation=(0.25, 0.25, 0.25),
        output_is_logits=True,
    )

    mask = SegmentationModel(model_settings).predict_mask(np.full((2, 4, 3), 255, np.uint8))

    assert mask.tolist() == [[round(255 / (1 + np.exp(-1)))] * 4] * 2
