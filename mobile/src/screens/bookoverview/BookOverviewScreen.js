import BookOverview from '../../components/book/BookOverview';
import OpenProjectGate from '../../components/projects/OpenProjectGate';

export default function BookOverviewScreen({ route }) {
  return (
    <OpenProjectGate projectId={route.params.projectId}>
      <BookOverview />
    </OpenProjectGate>
  );
}
