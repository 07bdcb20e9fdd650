import { fireEvent, screen } from '@testing-library/react-native';

import { createCollagePage, isRectInside } from '../../../test/support/collage';
import { renderWithApp } from '../../../test/support/renderWithApp';
import { createTestApp, openTestProject } from '../../../test/support/testApp';
import { getPageBounds } from '../../document/geometry';
import { getBorderBounds } from '../../document/photoBorders';
import { layersSelected, selectSelectedLayers } from '../../store/editorSlice';
import FrameLengthSlider from './FrameLengthSlider';

const PAGE_SIZE = { width: 1000, height: 1000 };

const getOuterRect = (layer) => getPageBounds(getBorderBounds(layer.props), layer);

test('the widest border of a collage photo stays inside its cell', async () => {
  const app = await createTestApp();
  const page = createCollagePage([1, 1], PAGE_SIZE);
  await openTestProject(app, { project: PAGE_SIZE, pages: [page] });
  app.store.dispatch(layersSelected([page.layers[0].id]));
  renderWithApp(
    <FrameLengthSlider
      label="Width"
      propName="borderWidth"
      enablingChanges={{ border: 'plain' }}
    />,
    app,
  );

  fireEvent(screen.getByLabelText('Width'), 'valueChange', 100);

  const [layer] = selectSelectedLayers(app.store.getState());
  expect(layer.props.borderWidth).toBeGreaterThan(30);
  expect(isRectInside(getOuterRect(layer), getOuterRect(page.layers[0]))).toBe(true);
});
