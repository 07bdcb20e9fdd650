import { useMemo } from 'react';
import { shallowEqual, useSelector } from 'react-redux';

import { useServices } from '../../context/ServicesContext';
import { listViewPages } from '../../document/bookViews';
import { selectOpenProject, selectPage, selectPageIds } from '../../store/editorSlice';
import { listScreenAreas } from './viewAreas';

/** Returns the words of the visible text layers and photo descriptions, from the top down. */
function listPageTexts(page) {
  return page.layers
    .filter((layer) => layer.visible && layer.opacity > 0)
    .sort((first, second) => first.y - second.y)
    .map(({ kind, props }) => (kind === 'text' ? props.text : props.description))
    .filter(Boolean);
}

/**
 * Returns the links and notes of a view as `areas`, and its `text` for screen readers.
 *
 * @param {boolean} isRendered Whether the view has textures, and therefore loaded fonts.
 */
export default function useViewContent(layout, viewIndex, isRendered) {
  const { renderer } = useServices();
  const project = useSelector(selectOpenProject);
  const pageIds = useSelector(selectPageIds);
  const pages = useSelector(
    (state) =>
      listViewPages(viewIndex, layout)
        .map((pageIndex) => selectPage(state, pageIds[pageIndex]))
        .filter(Boolean),
    shallowEqual,
  );

  return useMemo(() => {
    const resources = renderer.getResources(project);
    const listAreas = (page) => listScreenAreas(page, resources, { layout, viewIndex, pageIds });
    return {
      resources,
      areas: isRendered ? pages.flatMap(listAreas) : [],
      text: pages.flatMap(listPageTexts).join('\n'),
    };
  }, [isRendered, layout, pageIds, pages, project, renderer, viewIndex]);
}
