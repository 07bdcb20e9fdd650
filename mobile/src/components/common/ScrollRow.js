import { ScrollView } from 'react-native';

/** A horizontally scrolling row that extends through its container's 16 pt side padding. */
export default function ScrollRow({ className = '', children }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 shrink-0 grow-0"
      contentContainerClassName={`items-center px-4 ${className}`}
    >
      {children}
    </ScrollView>
  );
}
