import BookPreview from '../../components/preview/BookPreview';
import OpenProjectGate from '../../components/projects/OpenProjectGate';
import PresentingBar from '../../components/share/PresentingBar';

export default function PreviewScreen({ route }) {
  const { projectId, pageIndex, isPresenting } = route.params;
  return (
    <OpenProjectGate projectId={projectId}>
      <BookPreview
        initialPageIndex={pageIndex}
        renderBanner={(shownPageIndex) => (
          <PresentingBar
            projectId={projectId}
            pageIndex={shownPageIndex}
            isInitiallyPresenting={isPresenting}
          />
        )}
      />
    </OpenProjectGate>
  );
}
