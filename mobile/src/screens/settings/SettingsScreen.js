import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AccountSection from '../../components/account/AccountSection';
import { Screen, TopBar } from '../../components/common';
import AboutSection from '../../components/settings/AboutSection';
import ExportSection from '../../components/settings/ExportSection';
import StorageSection from '../../components/settings/StorageSection';

export default function SettingsScreen() {
  const insets = useSafeAreaInsets();
  return (
    <Screen>
      <TopBar title="Settings" />
      <ScrollView contentContainerStyle={{ paddingBottom: insets.bottom }}>
        <View className="w-full max-w-2xl gap-6 self-center px-4 pb-6 pt-2">
          <AccountSection />
          <ExportSection />
          <StorageSection />
          <AboutSection />
        </View>
      </ScrollView>
    </Screen>
  );
}
