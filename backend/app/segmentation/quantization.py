"""Static int8 quantization of IS-Net from stored activation ranges."""

from pathlib import Path
from tempfile import TemporaryDirectory

import numpy as np
import onnx
from numpy.typing import NDArray
from onnx import numpy_helper
from onnxruntime.quantization import CalibrationMethod, QuantFormat, QuantType, quantize_static
from onnxruntime.quantization.calibrate import TensorsData, save_tensors_data
from onnxruntime.quantization.quant_utils import add_pre_process_metadata

TensorRanges = dict[str, tuple[float, float]]

# In 8 bits, the logits would leave visible steps in soft edges.
FLOAT_NODE_NAMES = ["/side1/Conv", "/Resize_5", "/Sigmoid"]
# With `reduce_range`, which prevents overflow on processors without VNNI instructions.
MAX_QUANTIZED_WEIGHT = 64


def round_preserving_kernel_sums(weights: NDArray[np.float32]) -> NDArray[np.float32]:
    """Round convolution weights to the per-channel int8 grid, so that each kernel keeps its sum.

    Neighboring activations are similar, so the rounding errors within a kernel then cancel. The
    quantizer would round each weight to the nearest step, and those errors add up.
    """
    kernels = weights.reshape(*weights.shape[:2], -1).astype(np.float64)
    steps = np.abs(kernels).max(axis=(1, 2), keepdims=True) / MAX_QUANTIZED_WEIGHT
    levels, fractions = np.divmod(kernels / np.where(steps > 0, steps, 1), 1)
    round_up_counts = np.rint(fractions.sum(axis=2, keepdims=True))
    fraction_ranks = (-fractions).argsort(axis=2, stable=True).argsort(axis=2)
    rounded = (levels + (fraction_ranks < round_up_counts)) * steps
    return np.asarray(rounded, np.float32).reshape(weights.shape)


def round_convolution_weights(graph: onnx.GraphProto) -> None:
    tensors_by_name = {tensor.name: tensor for tensor in graph.initializer}
    for node in graph.node:
        if node.op_type == "Conv" and node.name not in FLOAT_NODE_NAMES:
            tensor = tensors_by_name[node.input[1]]
            rounded = round_preserving_kernel_sums(numpy_helper.to_array(tensor))
            tensor.CopyFrom(numpy_helper.from_array(rounded, tensor.name))


def propagate_ranges(graph: onnx.GraphProto, calibrated_ranges: TensorRanges) -> TensorRanges:
    """Add the ranges of the tensors that only copy, select or interpolate calibrated values."""
    ranges = dict(calibrated_ranges)
    for node in graph.node:
        if node.name in FLOAT_NODE_NAMES:
            continue
        match node.op_type:
            case "Relu":
                ranges[node.input[0]] = ranges[node.output[0]]
            case "Concat" | "MaxPool" | "Resize":
                bounds = [bound for name in node.input for bound in ranges.get(name, ())]
                ranges[node.output[0]] = (min(bounds), max(bounds))
    return ranges


def quantize_model(
    model: onnx.ModelProto, calibrated_ranges: TensorRanges, output_path: Path
) -> None:
    round_convolution_weights(model.graph)
    add_pre_process_metadata(model)
    ranges = {
        name: (np.float32(lowest), np.float32(highest))
        for name, (lowest, highest) in propagate_ranges(model.graph, calibrated_ranges).items()
    }
    with TemporaryDirectory() as directory:
        cache_path = Path(directory) / "ranges.json"
        save_tensors_data(TensorsData(CalibrationMethod.MinMax, ranges), cache_path)
        quantize_static(
            model,
            output_path,
            quant_format=QuantFormat.QOperator,
            per_channel=True,
            reduce_range=True,
            activation_type=QuantType.QUInt8,
            nodes_to_exclude=FLOAT_NODE_NAMES,
            calibration_cache_path=cache_path,
        )
