import BookPreview from '../../components/preview/BookPreview';
import OpenProjectGate from '../../components/projects/OpenProjectGate';

export default function PreviewScreen({ route }) {
  const { projectId, pageIndex } = route.params;
  return (
    <OpenProjectGate projectId={projectId}>
      <BookPreview initialPageIndex={pageIndex} />
    </OpenProjectGate>
  );
}
