const { DOMParser } = require('@xmldom/xmldom');
const svgpath = require('svgpath');

/** Clip paths are accepted and ignored: in the sticker set, each one equals the view box. */
const UNSUPPORTED_MARKUP = /<(filter|linearGradient|radialGradient)\b| stroke=/;
const INITIAL_STYLE = { fill: '#000', fillRule: 'nonzero', opacity: 1, transform: '' };

function readNumbers(element, attributeNames) {
  return attributeNames.map((name) => Number(element.getAttribute(name)));
}

function buildEllipsePathData([centerX, centerY, radiusX, radiusY]) {
  const arc = `a${radiusX} ${radiusY} 0 1 0`;
  return `M${centerX - radiusX} ${centerY}${arc} ${2 * radiusX} 0${arc} ${-2 * radiusX} 0z`;
}

function buildRectanglePathData([left, top, width, height, radius]) {
  const [right, bottom] = [left + width, top + height];
  const arc = `A${radius} ${radius} 0 0 1`;
  return [
    `M${right - radius} ${top}${arc} ${right} ${top + radius}`,
    `V${bottom - radius}${arc} ${right - radius} ${bottom}`,
    `H${left + radius}${arc} ${left} ${bottom - radius}`,
    `V${top + radius}${arc} ${left + radius} ${top}z`,
  ].join('');
}

function buildPathData(element) {
  switch (element.tagName) {
    case 'path':
      return element.getAttribute('d');
    case 'circle':
      return buildEllipsePathData(readNumbers(element, ['cx', 'cy', 'r', 'r']));
    case 'ellipse':
      return buildEllipsePathData(readNumbers(element, ['cx', 'cy', 'rx', 'ry']));
    case 'rect':
      return buildRectanglePathData(readNumbers(element, ['x', 'y', 'width', 'height', 'rx']));
    default:
      throw new Error(`Unsupported SVG element: tagName=${element.tagName}`);
  }
}

function buildSolidPath(element, { fill, fillRule, opacity, transform }) {
  const solidPath = {
    d: svgpath(buildPathData(element)).transform(transform).round(3).toString(),
    fill: fill.replace(/^#(.)(.)(.)$/, '#$1$1$2$2$3$3').toUpperCase(),
  };
  if (opacity < 1) solidPath.opacity = opacity;
  if (fillRule === 'evenodd') solidPath.evenOdd = true;
  return solidPath;
}

function collectPaths(element, parentStyle) {
  const style = {
    fill: element.getAttribute('fill') || parentStyle.fill,
    fillRule: element.getAttribute('fill-rule') || parentStyle.fillRule,
    opacity: Number(element.getAttribute('opacity') || 1) * parentStyle.opacity,
    transform: `${parentStyle.transform} ${element.getAttribute('transform')}`,
  };
  switch (element.tagName) {
    case 'defs':
      return [];
    case 'svg':
    case 'g':
      return Array.from(element.childNodes).flatMap((child) => collectPaths(child, style));
    case 'use': {
      const targetId = element.getAttribute('href').slice(1);
      return collectPaths(element.ownerDocument.getElementById(targetId), style);
    }
    default:
      return style.fill === 'none' ? [] : [buildSolidPath(element, style)];
  }
}

/**
 * Flattens the children of an `<svg>` element to filled paths, in painting order.
 *
 * @returns {{ d: string, fill: string, opacity?: number, evenOdd?: true }[] | null} null when
 *   `svgBody` has a filter, a gradient or a stroke, which the sticker renderer does not draw.
 */
function flattenSvg(svgBody) {
  if (UNSUPPORTED_MARKUP.test(svgBody)) return null;
  const { documentElement } = new DOMParser().parseFromString(`<svg>${svgBody}</svg>`, 'text/xml');
  return collectPaths(documentElement, INITIAL_STYLE);
}

module.exports = { flattenSvg };
