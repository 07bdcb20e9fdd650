import { View } from 'react-native';
import Svg from 'react-native-svg';

import { PROJECT_TYPE_LABELS } from '../../constants/presets';
import { RadioCard } from '../common';
import BookArtwork from '../illustrations/BookArtwork';
import PosterArtwork from '../illustrations/PosterArtwork';
import ScrapbookArtwork from '../illustrations/ScrapbookArtwork';

const TYPE_OPTIONS = [
  { type: 'poster', Artwork: PosterArtwork },
  { type: 'scrapbook', Artwork: ScrapbookArtwork },
  { type: 'book', Artwork: BookArtwork },
];

export default function TypePicker({ value, onChange }) {
  return (
    <View role="radiogroup" aria-label="Type" className="flex-row gap-2">
      {TYPE_OPTIONS.map(({ type, Artwork }) => (
        <View key={type} className="flex-1">
          <RadioCard
            label={PROJECT_TYPE_LABELS[type]}
            isSelected={type === value}
            onPress={() => onChange(type)}
          >
            <Svg width={80} height={92} viewBox="0 -2 100 100" aria-hidden>
              <Artwork />
            </Svg>
          </RadioCard>
        </View>
      ))}
    </View>
  );
}
