import { zodResolver } from '@hookform/resolvers/zod';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { View } from 'react-native';

import {
  AppText,
  BottomBar,
  Button,
  FormInput,
  FormSection,
  Icon,
  Screen,
  TopBar,
} from '../../components/common';
import PickedPhoto from '../../components/photobook/PickedPhoto';
import ThemePicker from '../../components/photobook/ThemePicker';
import { newProjectSchema } from '../../document/newProject';
import useCreateFromPhotos from '../../hooks/useCreateFromPhotos';
import useDiscardConfirmation from '../../hooks/useDiscardConfirmation';
import useGridLayout, { GRID_PADDING } from '../../hooks/useGridLayout';
import usePhotoSelection from '../../hooks/usePhotoSelection';
import { createPhotoBook } from '../../store/templateThunks';
import { DEFAULT_PHOTO_BOOK_TITLE, MAX_BOOK_PHOTOS } from '../../templates/buildPhotoBook';
import BOOK_THEMES from '../../templates/themes';

const PHOTO_COLUMN_WIDTH = 90;
// The width of `BottomBar`'s content.
const MAX_FORM_WIDTH = 672;
const titleSchema = newProjectSchema.pick({ title: true });

export default function PhotoBookScreen() {
  const { columnCount, cardWidth } = useGridLayout(PHOTO_COLUMN_WIDTH, MAX_FORM_WIDTH);
  const { uris, isPicking, addPhotos, removePhoto } = usePhotoSelection(MAX_BOOK_PHOTOS);
  const createFromPhotos = useCreateFromPhotos();
  const [theme, setTheme] = useState(BOOK_THEMES[0]);
  const form = useForm({
    defaultValues: { title: DEFAULT_PHOTO_BOOK_TITLE },
    mode: 'onChange',
    resolver: zodResolver(titleSchema),
  });
  const { errors, isDirty } = form.formState;
  const hasPhotos = uris.length > 0;
  useDiscardConfirmation(hasPhotos || isDirty);

  const createBook = ({ title }) =>
    createFromPhotos({
      progressTitle: 'Making your book',
      pickedCount: uris.length,
      createThunk: (taskOptions) => createPhotoBook({ title, theme, uris }, taskOptions),
    });

  const header = (
    <View className="gap-5 px-1.5 pb-3 pt-2">
      <FormProvider {...form}>
        <FormInput name="title" label="Title on the cover" />
      </FormProvider>
      <FormSection title="Theme">
        <ThemePicker value={theme} onChange={setTheme} />
      </FormSection>
      <FormSection title="Photos" detail={`${uris.length} of ${MAX_BOOK_PHOTOS}`} />
    </View>
  );

  const emptyMessage = (
    <View className="mx-1.5 mb-4 items-center gap-2 rounded-card border border-border bg-surface p-6">
      <Icon name="images-outline" size={32} color="primary" />
      <AppText color="textMuted" className="text-center">
        Pages follow the order that you pick in, and the first photo goes on the cover. You can edit
        every page afterwards.
      </AppText>
    </View>
  );

  const renderPhoto = ({ item: uri, index }) => (
    <View className="items-center pb-3">
      <PickedPhoto uri={uri} index={index} size={cardWidth} onRemove={removePhoto} />
    </View>
  );

  return (
    <Screen>
      <TopBar title="Book from photos" />
      <View className="w-full flex-1 self-center" style={{ maxWidth: MAX_FORM_WIDTH }}>
        <FlashList
          data={uris}
          numColumns={columnCount}
          keyExtractor={(uri) => uri}
          renderItem={renderPhoto}
          ListHeaderComponent={header}
          ListEmptyComponent={emptyMessage}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ paddingHorizontal: GRID_PADDING }}
        />
      </View>
      <BottomBar className="flex-row gap-2 px-4 py-3">
        <Button
          label={hasPhotos ? 'Add more' : 'Choose photos'}
          variant={hasPhotos ? 'secondary' : 'accent'}
          isLoading={isPicking}
          disabled={uris.length === MAX_BOOK_PHOTOS}
          className="flex-1"
          onPress={addPhotos}
        />
        {hasPhotos && (
          <Button
            label="Create book"
            variant="accent"
            disabled={isPicking || Boolean(errors.title)}
            className="flex-1"
            onPress={form.handleSubmit(createBook)}
          />
        )}
      </BottomBar>
    </Screen>
  );
}
