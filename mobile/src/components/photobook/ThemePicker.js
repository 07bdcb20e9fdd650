import { View } from 'react-native';

import { createCoverTemplate, DEFAULT_PHOTO_BOOK_TITLE } from '../../templates/buildPhotoBook';
import BOOK_THEMES from '../../templates/themes';
import { RadioCard, ScrollRow } from '../common';
import TemplateThumbnail from '../templates/TemplateThumbnail';

const COVER_WIDTH = 84;
const OPTIONS = BOOK_THEMES.map((theme) => ({
  theme,
  coverTemplate: createCoverTemplate(theme, { title: DEFAULT_PHOTO_BOOK_TITLE }),
}));

export default function ThemePicker({ value, onChange }) {
  return (
    <View role="radiogroup" aria-label="Theme">
      <ScrollRow className="gap-2">
        {OPTIONS.map(({ theme, coverTemplate }) => (
          <RadioCard
            key={theme.id}
            label={theme.label}
            isSelected={theme === value}
            onPress={() => onChange(theme)}
          >
            <View className="h-[122px] justify-center px-2">
              <TemplateThumbnail template={coverTemplate} maxWidth={COVER_WIDTH} />
            </View>
          </RadioCard>
        ))}
      </ScrollRow>
    </View>
  );
}
