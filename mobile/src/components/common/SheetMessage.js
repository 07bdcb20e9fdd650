import AppText from './AppText';

/** The empty state of a list in a tool's sheet, which is too short for `EmptyState`. */
export default function SheetMessage({ children }) {
  return (
    <AppText color="textMuted" className="px-8 py-6 text-center">
      {children}
    </AppText>
  );
}
