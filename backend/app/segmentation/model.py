"""Inference with a salient object segmentation network in ONNX format."""

import numpy as np
import onnxruntime
from numpy.typing import NDArray

from app.segmentation.pixels import Pixels, Size
from app.segmentation.settings import ModelSettings


def create_input_tensor(colors: Pixels, settings: ModelSettings) -> NDArray[np.float32]:
    """Convert 8-bit RGB to a normalized 1 x 3 x height x width tensor."""
    tensor = colors.transpose(2, 0, 1)[np.newaxis].astype(np.float32, order="C")
    tensor /= 255
    tensor -= np.array(settings.mean, np.float32).reshape(3, 1, 1)
    tensor /= np.array(settings.standard_deviation, np.float32).reshape(3, 1, 1)
    return tensor


def get_input_size(session: onnxruntime.InferenceSession) -> Size:
    _, _, height, width = session.get_inputs()[0].shape
    if not (isinstance(width, int) and isinstance(height, int)):
        raise ValueError(f"The input size must be fixed, and is {width} x {height}")
    return width, height


class SegmentationModel:
    def __init__(self, settings: ModelSettings) -> None:
        options = onnxruntime.SessionOptions()
        options.intra_op_num_threads = settings.thread_count
        # Spinning threads would take processor time from the API and from other workers.
        options.add_session_config_entry("session.intra_op.allow_spinning", "0")
        self.settings = settings
        self.session = onnxruntime.InferenceSession(settings.model_path, options)
        self.input_size = get_input_size(self.session)

    def predict_mask(self, colors: Pixels) -> Pixels:
        """Return each pixel's subject probability as 0-255. `colors` is RGB of `input_size`."""
        inputs = {self.session.get_inputs()[0].name: create_input_tensor(colors, self.settings)}
        (output,) = self.session.run([self.session.get_outputs()[0].name], inputs)
        probabilities = 1 / (1 + np.exp(-output)) if self.settings.output_is_logits else output
        return np.asarray(np.rint(probabilities[0, 0] * 255), np.uint8)
