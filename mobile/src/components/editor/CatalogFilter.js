import { View } from 'react-native';

import { ChipRow, IconButton, Input } from '../common';

/** Category chips that give way to a search field. `query` is null while the field is closed. */
export default function CatalogFilter({
  searchLabel,
  query,
  onQueryChange,
  categories,
  categoryId,
  onCategoryChange,
}) {
  if (query !== null) {
    return (
      <Input
        label={searchLabel}
        isLabelHidden
        icon="search"
        className="mx-4 my-1"
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        value={query}
        onChangeText={onQueryChange}
        trailing={
          <IconButton
            icon="close"
            label="Close search"
            color="textMuted"
            onPress={() => onQueryChange(null)}
          />
        }
      />
    );
  }

  return (
    <View className="flex-row items-center pl-2">
      <IconButton icon="search" label={searchLabel} onPress={() => onQueryChange('')} />
      <View className="ml-1 h-6 w-px bg-border" />
      <View className="flex-1">
        <ChipRow options={categories} value={categoryId} onChange={onCategoryChange} />
      </View>
    </View>
  );
}
