import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, Icon, ListRow, Screen, Sheet, TopBar } from '../../components/common';
import LICENSES from '../../generated/licenses.json';

// License files are wrapped at 80 columns, which is wider than a phone.
const unwrapLines = (text) => text.replace(/(\S)[ \t]*\r?\n[ \t]*(?=\S)/g, '$1 ');

export default function LicensesScreen() {
  const insets = useSafeAreaInsets();
  const [selectedEntry, setSelectedEntry] = useState(null);

  const renderRow = ({ item: entry }) => (
    <View className="border-b border-border">
      <ListRow
        label={entry.name}
        description={entry.license}
        trailing={<Icon name="chevron-forward" size={18} color="textMuted" />}
        onPress={() => setSelectedEntry(entry)}
      />
    </View>
  );

  return (
    <Screen>
      <TopBar title="Third-party licenses" />
      <View className="w-full max-w-2xl flex-1 self-center">
        <FlashList
          data={LICENSES}
          renderItem={renderRow}
          ListHeaderComponent={
            <AppText color="textMuted" className="py-2">
              Snipfold is made with these fonts, stickers and libraries.
            </AppText>
          }
          contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: insets.bottom }}
        />
      </View>
      {selectedEntry && (
        <Sheet isModal title={selectedEntry.name} onClose={() => setSelectedEntry(null)}>
          <AppText variant="caption" selectable>
            {unwrapLines(selectedEntry.text)}
          </AppText>
        </Sheet>
      )}
    </Screen>
  );
}
