import { useIsFocused, useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import useBackButton from '../../hooks/useBackButton';
import { AppText, IconButton, Input } from '../common';
import BrandMark from '../illustrations/BrandMark';

/** `query` is null while the search field is closed. */
export default function HomeHeader({ canSearch, query, onQueryChange }) {
  const navigation = useNavigation();
  const isSearching = query !== null;
  const closeSearch = () => onQueryChange(null);
  useBackButton(closeSearch, useIsFocused() && isSearching);

  return (
    <View className="min-h-16 flex-row items-center pl-4 pr-2">
      {isSearching ? (
        <>
          <Input
            label="Search by title"
            isLabelHidden
            icon="search"
            autoFocus
            autoCorrect={false}
            returnKeyType="search"
            className="mr-1 flex-1"
            value={query}
            onChangeText={onQueryChange}
          />
          <IconButton icon="close" label="Close search" onPress={closeSearch} />
        </>
      ) : (
        <>
          <BrandMark size={34} />
          <AppText
            variant="title"
            color="primary"
            role="heading"
            maxFontSizeMultiplier={1}
            className="ml-2.5 flex-1"
          >
            Snipfold
          </AppText>
          {canSearch && (
            <IconButton icon="search-outline" label="Search" onPress={() => onQueryChange('')} />
          )}
          <IconButton
            icon="settings-outline"
            label="Settings"
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      )}
    </View>
  );
}
