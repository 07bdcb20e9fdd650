import { useState } from 'react';

import BookPreview from '../../components/preview/BookPreview';
import OpenProjectGate from '../../components/projects/OpenProjectGate';
import PresentingBar from '../../components/share/PresentingBar';

export default function PreviewScreen({ route }) {
  const { projectId, pageIndex } = route.params;
  const [isPresenting, setIsPresenting] = useState(route.params.isPresenting ?? false);
  return (
    <OpenProjectGate projectId={projectId}>
      <BookPreview
        initialPageIndex={pageIndex}
        // Readers with one page on their screen would miss half of each spread.
        allowsSpread={!isPresenting}
        renderBanner={(shownPageIndex) => (
          <PresentingBar
            projectId={projectId}
            pageIndex={shownPageIndex}
            isPresenting={isPresenting}
            onPresentingChange={setIsPresenting}
          />
        )}
      />
    </OpenProjectGate>
  );
}
