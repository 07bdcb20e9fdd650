"""The IS-Net weights in the npm package `@imgly/background-removal-data`."""

import hashlib
import json
from pathlib import Path
from tempfile import TemporaryDirectory

import numpy as np
import onnx
import onnxruntime
from onnx import TensorProto, numpy_helper

RESOURCE_NAME = "/models/medium"
SOURCE_MODEL_SHA256 = "b6e8497ba978a6f5fbb647e419d2696cd80df5a23cb6a8ea532021911bd76acb"
INPUT_NAME = "input"
OUTPUT_NAME = "output"


class ChecksumError(Exception):
    pass


def read_source_model(package_directory: Path) -> bytes:
    """Concatenate the model's chunks and verify its checksum."""
    chunk_directory = package_directory / "dist"
    chunks = json.loads((chunk_directory / "resources.json").read_bytes())[RESOURCE_NAME]["chunks"]
    content = b"".join((chunk_directory / chunk["hash"]).read_bytes() for chunk in chunks)
    checksum = hashlib.sha256(content).hexdigest()
    if checksum != SOURCE_MODEL_SHA256:
        raise ChecksumError(f"SHA-256 is {checksum}, expected {SOURCE_MODEL_SHA256}")
    return content


def convert_to_float32(graph: onnx.GraphProto) -> None:
    for tensor in graph.initializer:
        values = numpy_helper.to_array(tensor).astype(np.float32)
        tensor.CopyFrom(numpy_helper.from_array(values, tensor.name))
    for node in graph.node:
        if node.op_type == "Cast" and node.attribute[0].i == TensorProto.FLOAT16:
            node.attribute[0].i = TensorProto.FLOAT
    graph.ClearField("value_info")


def fold_constants(model: onnx.ModelProto) -> onnx.ModelProto:
    with TemporaryDirectory() as directory:
        options = onnxruntime.SessionOptions()
        options.graph_optimization_level = onnxruntime.GraphOptimizationLevel.ORT_ENABLE_BASIC
        options.optimized_model_filepath = str(Path(directory) / "folded.onnx")
        onnxruntime.InferenceSession(model.SerializeToString(), options)
        return onnx.load(options.optimized_model_filepath)


def load_float_model(package_directory: Path) -> onnx.ModelProto:
    """Return the source model in float32, without the 11 outputs that only training uses."""
    model = onnx.load_from_string(read_source_model(package_directory))
    convert_to_float32(model.graph)
    return fold_constants(onnx.utils.Extractor(model).extract_model([INPUT_NAME], [OUTPUT_NAME]))
