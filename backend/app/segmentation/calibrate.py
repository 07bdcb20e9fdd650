"""Measure the activation ranges: `python -m app.segmentation.calibrate <package> <images>...`."""

import argparse
import json
import re
from pathlib import Path

import numpy as np
import onnx
import onnxruntime
from numpy.typing import NDArray

from app.segmentation.cutout import create_model_colors
from app.segmentation.decoding import decode_image
from app.segmentation.model import create_input_tensor, get_input_size
from app.segmentation.prepare import RANGES_PATH
from app.segmentation.quantization import TensorRanges
from app.segmentation.settings import ModelSettings
from app.segmentation.source_model import INPUT_NAME, load_float_model

INPUT_RANGE = (-0.5, 0.5)
SAMPLES_PER_TENSOR = 200_000
ENCODER_PERCENTILE = 99.998
# The decoder has rare activations of 100 times the usual size, which would use up its 8 bits.
DECODER_PERCENTILE = 99.98
DECODER_NODE_PATTERN = re.compile(r"/stage\dd/")


def select_percentiles(graph: onnx.GraphProto) -> dict[str, float]:
    """Return the clipping percentile of each tensor whose range cannot be derived from another."""
    return {
        node.output[0]: (
            DECODER_PERCENTILE if DECODER_NODE_PATTERN.match(node.name) else ENCODER_PERCENTILE
        )
        for node in graph.node
        if node.op_type in ("Relu", "Add") or INPUT_NAME in node.input
    }


def sample_activations(
    model: onnx.ModelProto, tensor_names: list[str], image_paths: list[Path]
) -> dict[str, list[NDArray[np.float32]]]:
    model.graph.output.extend(onnx.ValueInfoProto(name=name) for name in tensor_names)
    session = onnxruntime.InferenceSession(model.SerializeToString())
    random_generator = np.random.default_rng(0)
    samples: dict[str, list[NDArray[np.float32]]] = {name: [] for name in tensor_names}
    for image_path in image_paths:
        colors = create_model_colors(decode_image(image_path), get_input_size(session))
        inputs = {INPUT_NAME: create_input_tensor(colors, ModelSettings())}
        for name, values in zip(tensor_names, session.run(tensor_names, inputs), strict=True):
            samples[name].append(random_generator.choice(values.ravel(), SAMPLES_PER_TENSOR))
    return samples


def measure_ranges(model: onnx.ModelProto, image_paths: list[Path]) -> TensorRanges:
    percentiles = select_percentiles(model.graph)
    samples = sample_activations(model, list(percentiles), image_paths)
    ranges = {INPUT_NAME: INPUT_RANGE}
    for name, percentile in percentiles.items():
        lowest, highest = np.percentile(samples[name], [100 - percentile, percentile]).tolist()
        ranges[name] = (round(min(lowest, 0), 3), round(highest, 3))
    return ranges


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=f"Rewrite {RANGES_PATH.name}")
    parser.add_argument("package_directory", type=Path, help="@imgly/background-removal-data")
    parser.add_argument("image_paths", type=Path, nargs="+", help="about 12 varied photos")
    arguments = parser.parse_args()
    ranges = measure_ranges(load_float_model(arguments.package_directory), arguments.image_paths)
    RANGES_PATH.write_text(json.dumps(ranges, indent=2) + "\n")
