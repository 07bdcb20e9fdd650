"""The memory of a real Celery worker over many large uploads."""

import onnx
import psutil
import pytest
from PIL import Image

from tests.background_removal.client import list_job_paths, post_image
from tests.background_removal.images import create_photo, encode_image

MAX_MEMORY_GROWTH_BYTES = 200 * 1024**2

DARK_SUBJECT_MODEL = """
<ir_version: 8, opset_import: ["": 15]>
dark_subject (float[1, 3, 1024, 1024] pixels) => (float[1, 1, 1024, 1024] mask) {
    brightness = ReduceMean <axes = [1]> (pixels)
    mask = HardSigmoid <alpha = -10.0> (brightness)
}
"""


@pytest.fixture
def dark_subject_model(monkeypatch, tmp_path):
    """Give the worker a model that runs in milliseconds, where IS-Net takes a second."""
    model_path = tmp_path / "dark-subject.onnx"
    onnx.save(onnx.parser.parse_model(DARK_SUBJECT_MODEL), model_path)
    monkeypatch.setenv("SEGMENTATION_MODEL_PATH", str(model_path))


@pytest.fixture
def post_large_image(worker, client):
    """Return a function that uploads 12 megapixels to a warm worker and returns the status code."""
    client.app.state.removal_queue.settings.removal_timeout_seconds = 300
    content = encode_image(create_photo().resize((4000, 3000), Image.Resampling.BILINEAR))
    # ONNX Runtime settles its memory layout in the second run.
    post_image(client)
    post_image(client, content)
    return lambda: post_image(client, content).status_code


def get_resident_bytes(worker):
    return psutil.Process(worker.process.pid).memory_info().rss


def test_8_parallel_uploads_leave_no_memory_or_file(worker, post_large_image, spool, executor):
    initial_bytes = get_resident_bytes(worker)

    status_codes = list(executor.map(lambda _: post_large_image(), range(8)))

    assert status_codes == [200] * 8
    assert get_resident_bytes(worker) - initial_bytes < MAX_MEMORY_GROWTH_BYTES
    assert list_job_paths(spool) == []


def test_50_serial_uploads_leave_no_memory_or_file(
    dark_subject_model, worker, post_large_image, spool
):
    initial_bytes = get_resident_bytes(worker)

    status_codes = [post_large_image() for _ in range(50)]

    assert status_codes == [200] * 50
    assert get_resident_bytes(worker) - initial_bytes < MAX_MEMORY_GROWTH_BYTES
    assert list_job_paths(spool) == []
