import { StatusBar } from 'expo-status-bar';
import { useCallback, useMemo, useRef, useState } from 'react';
import { PixelRatio, View } from 'react-native';
import { scheduleOnUI } from 'react-native-worklets';
import { useSelector } from 'react-redux';

import { useDevice } from '../../context/ServicesContext';
import { getCover } from '../../document/bookPages';
import { formatViewLabel, getViewIndex, listViewPages } from '../../document/bookViews';
import useToast from '../../hooks/useToast';
import { createBookLayout } from '../../rendering/pagecurl/bookLayout';
import { selectOpenProject, selectPage, selectPageIds } from '../../store/editorSlice';
import BookStage from './BookStage';
import NoteSheet from './NoteSheet';
import PageScrubber from './PageScrubber';
import PreviewFrame from './PreviewFrame';
import ScrubPreview from './ScrubPreview';
import useBookZoom from './useBookZoom';

/** Returns null until `area` is known. */
function useBookLayout(project, pageIds, area, allowsSpread) {
  const coverPage = useSelector((state) => selectPage(state, pageIds[0]));
  return useMemo(() => {
    const book = { ...project, ...getCover(coverPage), pageCount: pageIds.length };
    return area && createBookLayout(book, area, PixelRatio.get(), { allowsSpread });
  }, [allowsSpread, area, coverPage, pageIds.length, project]);
}

/**
 * Plays the open book on a dark stage.
 *
 * @param {object} props
 * @param {(pageIndex: number) => object} [props.renderBanner] An element under the top bar.
 */
export default function BookPreview({ initialPageIndex = 0, allowsSpread = true, renderBanner }) {
  const { links } = useDevice();
  const { showToast } = useToast();
  const project = useSelector(selectOpenProject);
  const pageIds = useSelector(selectPageIds);
  const stageRef = useRef(null);
  const [area, setArea] = useState(null);
  // A page index, unlike a view index, keeps its meaning when the phone rotates.
  const [pageIndex, setPageIndex] = useState(Math.min(initialPageIndex, pageIds.length - 1));
  const [scrubIndex, setScrubIndex] = useState(null);
  const [noteLayer, setNoteLayer] = useState(null);
  const layout = useBookLayout(project, pageIds, area, allowsSpread);
  const zoomControls = useBookZoom(layout);
  const viewIndex = layout && getViewIndex(pageIndex, layout);

  const handleViewChange = useCallback(
    (nextViewIndex) => {
      const pageIndexes = listViewPages(nextViewIndex, layout);
      if (!pageIndexes.includes(pageIndex)) setPageIndex(pageIndexes[0]);
    },
    [layout, pageIndex],
  );

  function handleAreaChange(nextArea) {
    scheduleOnUI(zoomControls.resetZoom);
    setArea(nextArea);
  }

  function turnToView(nextViewIndex) {
    scheduleOnUI(zoomControls.resetZoom);
    stageRef.current.turnToView(nextViewIndex);
  }

  function turnByStep(step) {
    scheduleOnUI(zoomControls.resetZoom);
    stageRef.current.turnByStep(step);
  }

  function finishScrub(nextViewIndex) {
    setScrubIndex(null);
    turnToView(nextViewIndex);
  }

  async function openUrl(url) {
    try {
      await links.openUrl(url);
    } catch {
      const description = 'Check that a browser or mail app is set up on this phone.';
      showToast({ tone: 'error', title: 'Couldn’t open this link', description });
    }
  }

  function openLink(link) {
    if (link.type === 'page') turnToView(getViewIndex(pageIds.indexOf(link.pageId), layout));
    else openUrl(link.url);
  }

  return (
    <View className="flex-1 overflow-hidden bg-stage">
      <StatusBar style="light" />
      {layout && (
        <BookStage
          key={layout.isSpread}
          ref={stageRef}
          layout={layout}
          viewIndex={viewIndex}
          zoomControls={zoomControls}
          onViewChange={handleViewChange}
          onLayerTap={(layer) => (layer.note ? setNoteLayer(layer) : openLink(layer.link))}
        />
      )}
      <PreviewFrame
        title={project.title}
        positionLabel={layout && formatViewLabel(viewIndex, layout)}
        banner={renderBanner?.(pageIndex)}
        scrubber={
          layout && (
            <PageScrubber
              layout={layout}
              viewIndex={viewIndex}
              onStep={turnByStep}
              onScrub={setScrubIndex}
              onSelect={finishScrub}
            />
          )
        }
        isZoomed={zoomControls.restingScale > 1}
        onToggleZoom={() => scheduleOnUI(zoomControls.toggleZoom)}
        onAreaChange={handleAreaChange}
      >
        {scrubIndex !== null && <ScrubPreview layout={layout} viewIndex={scrubIndex} />}
      </PreviewFrame>
      {noteLayer && (
        <NoteSheet layer={noteLayer} onOpenLink={openLink} onClose={() => setNoteLayer(null)} />
      )}
    </View>
  );
}
