import { MAX_TEXT_LENGTH } from '../../../src/constants/limits';
import { TEXT_STYLES } from '../../../src/constants/textStyles';
import { SHAPES, TEXT_ALIGNMENTS } from '../../../src/document/layerSchema';
import { getReadableTextProps } from '../../../src/document/newLayers';
import {
  getFillChanges,
  getShapeChanges,
  getStrokeChanges,
} from '../../../src/document/shapeFormatting';
import { getTextSizeProps, getTextStyleProps } from '../../../src/document/textFormatting';
import { listResizableSides, resizeLayerSide } from '../../../src/document/transformSides';
import { removeBlankText } from '../../../src/store/layerThunks';

const textOperations = {
  typeText({ changeProps, dispatch, layer, random }) {
    changeProps({ text: random.pickBoolean(0.9) ? random.pickText(MAX_TEXT_LENGTH) : ' \n' });
    dispatch(removeBlankText(layer.id));
  },
  setTextSize: ({ changeProps, layer, random }) =>
    changeProps(getTextSizeProps(layer.props, random.pickInteger(8, 400))),
  applyTextStyle({ changeProps, layer, page, project, random }) {
    const readableProps = getReadableTextProps(page, project, layer);
    changeProps(getTextStyleProps(random.pickItem(TEXT_STYLES), layer.props.size, readableProps));
  },
  formatText: ({ changeProps, layer, random }) =>
    changeProps({
      align: random.pickItem(TEXT_ALIGNMENTS),
      curve: random.pickItem([0, random.pickNumber(-1, 1)]),
      letterSpacing: random.pickNumber(-0.1, 0.8) * layer.props.size,
      lineHeight: random.pickNumber(0.7, 2.5),
      outlineColor: random.pickColor(),
      outlineWidth: random.pickNumber(0.01, 0.2) * layer.props.size,
    }),
};

const shapeOperations = {
  changeShape: ({ changeProps, layer, project, random }) =>
    changeProps(getShapeChanges(layer.props, random.pickItem(SHAPES), project)),
  colorShape({ changeProps, layer, project, random }) {
    const getChanges = random.pickItem([getFillChanges, getStrokeChanges]);
    changeProps(getChanges(layer.props, random.pickItem([null, random.pickColor()]), project));
  },
  setShapeSize: ({ changeProps, layer, project, random }) =>
    changeProps({
      w: random.pickInteger(1, project.width) / layer.scale,
      h: random.pickInteger(1, project.height) / layer.scale,
    }),
};

function dragSide({ changePage, getBounds, layer, project, random }) {
  const drag = {
    side: random.pickItem(listResizableSides(layer)),
    offset: random.pickPoint(project),
  };
  changePage((page) => resizeLayerSide(page, layer.id, drag, getBounds));
}

export default [
  { weight: 20, isAvailable: ({ layer }) => layer?.kind === 'text', operations: textOperations },
  {
    weight: 20,
    isAvailable: ({ layer }) => SHAPES.includes(layer?.props.shape),
    operations: shapeOperations,
  },
  {
    weight: 20,
    isAvailable: ({ layer }) => layer && listResizableSides(layer).length > 0,
    operations: { dragSide },
  },
];
