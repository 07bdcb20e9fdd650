// CanvasKit accepts calls on which native Skia throws, reads freed memory or draws something else.
// Each rule comes from the library's cpp/api directory.
const assert = require('node:assert');

const CANVAS_ARGUMENT_COUNTS = {
  clipPath: 3,
  clipRect: 3,
  clipRRect: 3,
  rotate: 3,
  scale: 2,
  translate: 2,
};

const isSkiaObject = (value) => value.__typename__ !== undefined;

function addArgumentCheck(target, methodName, checkArguments) {
  const method = target[methodName];
  target[methodName] = function callCheckedMethod(...values) {
    checkArguments(...values);
    return method.apply(this, values);
  };
}

function restrictCanvas(prototype) {
  for (const [methodName, expectedCount] of Object.entries(CANVAS_ARGUMENT_COUNTS)) {
    addArgumentCheck(prototype, methodName, (...values) =>
      assert(
        values[expectedCount - 1] !== undefined,
        `${methodName} takes ${expectedCount} values`,
      ),
    );
  }
  for (const methodName of ['drawImage', 'drawImageOptions', 'drawColor']) {
    addArgumentCheck(prototype, methodName, (...values) =>
      assert(!values.includes(undefined), `${methodName} counts an undefined argument as given`),
    );
  }
  addArgumentCheck(prototype, 'drawPoints', (mode, points) =>
    assert(points.length > 0, 'drawPoints needs at least one point'),
  );
  addArgumentCheck(prototype, 'saveLayer', (paint, bounds) => {
    assert(paint !== null, 'saveLayer takes no null paint');
    assert(!bounds || isSkiaObject(bounds), 'saveLayer needs bounds from Skia.XYWHRect');
  });
}

/** Makes a CanvasKit-backed `Skia` object throw on those calls. */
function applyNativeSkiaRules(Skia) {
  const surface = Skia.Surface.Make(1, 1);
  const image = surface.makeImageSnapshot();
  const paint = Skia.Paint();

  restrictCanvas(Object.getPrototypeOf(surface.getCanvas()));
  addArgumentCheck(Object.getPrototypeOf(image), 'makeShaderOptions', (...[, , , , matrix]) =>
    assert(!matrix || isSkiaObject(matrix), 'makeShaderOptions needs a matrix from Skia.Matrix'),
  );
  addArgumentCheck(Object.getPrototypeOf(paint), 'setColor', (color) =>
    assert(
      color.every((channel) => channel >= 0 && channel <= 1),
      'setColor needs channels from 0 to 1',
    ),
  );
  addArgumentCheck(Skia.Data, 'fromBytes', (bytes) =>
    assert(bytes.length === bytes.buffer.byteLength, 'fromBytes copies the whole ArrayBuffer'),
  );

  for (const object of [paint, image, surface]) object.dispose();
}

module.exports = { applyNativeSkiaRules };
