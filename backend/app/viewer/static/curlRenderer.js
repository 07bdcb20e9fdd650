import { computeCurl } from './curlGeometry.js';
import { FRAGMENT_SHADER, VERTEX_SHADER } from './curlShaders.js';
import { paintFace } from './leafFaces.js';

/** In multiples of the page's long side. */
const CAMERA_DISTANCE = 3.6;

function createProgram(gl) {
  const program = gl.createProgram();
  for (const [type, source] of [
    [gl.VERTEX_SHADER, VERTEX_SHADER],
    [gl.FRAGMENT_SHADER, FRAGMENT_SHADER],
  ]) {
    const shader = gl.createShader(type);
    gl.shaderSource(shader, source);
    gl.compileShader(shader);
    gl.attachShader(program, shader);
  }
  gl.linkProgram(program);
  gl.useProgram(program);
  ['frontFace', 'backFace'].forEach((name, textureUnit) => {
    gl.activeTexture(gl.TEXTURE0 + textureUnit);
    gl.bindTexture(gl.TEXTURE_2D, gl.createTexture());
    gl.texParameteri(gl.TEXTURE_2D, gl.TEXTURE_MIN_FILTER, gl.LINEAR_MIPMAP_LINEAR);
    gl.texParameteri(gl.TEXTURE_2D, gl.TEXTURE_WRAP_S, gl.CLAMP_TO_EDGE);
    gl.texParameteri(gl.TEXTURE_2D, gl.TEXTURE_WRAP_T, gl.CLAMP_TO_EDGE);
    gl.uniform1i(gl.getUniformLocation(program, name), textureUnit);
  });
  return program;
}

/** Draws a turning soft leaf and its shadows on a canvas that covers the viewport. */
export class CurlRenderer {
  #canvas;
  #gl;
  #program = null;

  constructor(canvas) {
    this.#canvas = canvas;
    canvas.addEventListener('webglcontextlost', (event) => {
      // The browser restores the context only when this event is cancelled.
      event.preventDefault();
      this.#program = null;
    });
  }

  /** Compiles the shaders on first use. Returns false when WebGL 2 is unavailable. */
  prepareContext() {
    this.#gl ??= this.#canvas.getContext('webgl2', { antialias: false, depth: false });
    if (!this.#gl || this.#gl.isContextLost()) return false;
    this.#program ??= createProgram(this.#gl);
    return true;
  }

  /** Uploads the front and the back face at the screen's pixel density. */
  showLeaf(faces, pageBounds) {
    const gl = this.#gl;
    const convertToPixels = (length) => Math.max(1, Math.round(length * devicePixelRatio));
    this.#canvas.hidden = false;
    this.#canvas.width = convertToPixels(this.#canvas.clientWidth);
    this.#canvas.height = convertToPixels(this.#canvas.clientHeight);
    gl.viewport(0, 0, gl.drawingBufferWidth, gl.drawingBufferHeight);
    const [width, height] = [pageBounds.width, pageBounds.height].map(convertToPixels);
    faces.forEach((face, textureUnit) => {
      const source = paintFace(face, width, height);
      gl.activeTexture(gl.TEXTURE0 + textureUnit);
      gl.texImage2D(gl.TEXTURE_2D, 0, gl.RGBA, gl.RGBA, gl.UNSIGNED_BYTE, source);
      gl.generateMipmap(gl.TEXTURE_2D);
    });
  }

  hideLeaf() {
    this.#canvas.hidden = true;
  }

  /**
   * @param {import('./curlGeometry.js').Pose} pose
   * @param {object} placement
   * @param {DOMRect} placement.pageBounds The recto page, in viewport coordinates.
   * @param {number} placement.spineX
   * @param {1 | -1} placement.direction 1 when the leaf lies right of the spine at progress 0.
   * @param {number} placement.opacity
   */
  drawLeaf(pose, { pageBounds, spineX, direction, opacity }) {
    if (!this.#program) return;
    const gl = this.#gl;
    const { clientWidth, clientHeight } = this.#canvas;
    const pixelRatio = gl.drawingBufferWidth / clientWidth;
    const pixelSize = 1 / (pageBounds.width * pixelRatio);
    const pageHeight = pageBounds.height / pageBounds.width;
    const cameraX = (direction * (clientWidth / 2 - spineX)) / pageBounds.width;
    const uniforms = {
      ...computeCurl(pose, pageHeight),
      origin: [spineX * pixelRatio, (clientHeight - pageBounds.top) * pixelRatio],
      pixelSize: [direction * pixelSize, -pixelSize],
      pageSize: [1, pageHeight],
      camera: [cameraX, pageHeight / 2, CAMERA_DISTANCE * Math.max(1, pageHeight)],
      opacity,
    };
    for (const [name, value] of Object.entries(uniforms)) {
      const components = [value].flat();
      gl[`uniform${components.length}fv`](gl.getUniformLocation(this.#program, name), components);
    }
    gl.drawArrays(gl.TRIANGLES, 0, 3);
  }
}
