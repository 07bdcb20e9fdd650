import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, IconButton, TopBar } from '../common';

// Below this window height in points, the scrubber moves into the top bar to leave the book room.
const COMPACT_HEIGHT = 480;

/** Keeps the controls readable over a zoomed page. */
function StageBar({ isZoomed, style, children }) {
  return (
    <View style={style}>
      {isZoomed && <View className="absolute inset-0 bg-stage opacity-80" />}
      {children}
    </View>
  );
}

/**
 * The Preview's bars, around the free area in which the book rests. The children float in that
 * area, next to the scrubber.
 *
 * @param {(area: { x, y, width, height }) => void} props.onAreaChange In the parent's coordinates.
 */
export default function PreviewFrame({
  title,
  positionLabel,
  banner,
  scrubber,
  isZoomed,
  onToggleZoom,
  onAreaChange,
  children,
}) {
  const insets = useSafeAreaInsets();
  const isCompact = useWindowDimensions().height < COMPACT_HEIGHT;
  const sideInsets = { paddingLeft: insets.left, paddingRight: insets.right };

  function handleLayout({ nativeEvent }) {
    const { x, y, width, height } = nativeEvent.layout;
    if (width > 0 && height > 0) onAreaChange({ x, y, width, height });
  }

  return (
    <>
      <StageBar isZoomed={isZoomed} style={{ ...sideInsets, paddingTop: insets.top }}>
        <TopBar title={title} color="onStage">
          {isCompact && <View className="w-5/12">{scrubber}</View>}
          <AppText
            role="status"
            aria-live="polite"
            variant="caption"
            color="onStage"
            className={`px-1 text-right ${isCompact ? 'min-w-28' : 'min-w-0'}`}
          >
            {positionLabel}
          </AppText>
          <IconButton
            icon={isZoomed ? 'contract-outline' : 'expand-outline'}
            label={isZoomed ? 'Zoom out' : 'Zoom in'}
            color="onStage"
            onPress={onToggleZoom}
          />
        </TopBar>
        {banner}
      </StageBar>
      <View
        className={`flex-1 items-center ${isCompact ? 'justify-start' : 'justify-end'}`}
        style={{ marginLeft: insets.left, marginRight: insets.right, pointerEvents: 'none' }}
        onLayout={handleLayout}
      >
        {children}
      </View>
      <StageBar isZoomed={isZoomed} style={{ ...sideInsets, paddingBottom: insets.bottom }}>
        {!isCompact && (
          <View className="h-14 w-full max-w-2xl justify-center self-center px-2">{scrubber}</View>
        )}
      </StageBar>
    </>
  );
}
