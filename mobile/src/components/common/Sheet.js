import BottomSheet, { BottomSheetBackdrop, BottomSheetView } from '@gorhom/bottom-sheet';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import useBackButton from '../../hooks/useBackButton';
import useThemeColors from '../../hooks/useThemeColors';
import { shadows } from '../../styles';
import AppText from './AppText';
import DoubleTapGuard from './DoubleTapGuard';
import IconButton from './IconButton';

const TOOL_HEIGHT_FRACTION = 0.45;
const SIDE_HEIGHT_FRACTION = 0.82;
const MODAL_HEIGHT_FRACTION = 0.88;
// On a tablet, a taller sheet would cover the page with empty space.
const MAX_TOOL_HEIGHT = 420;
const HANDLE_HEIGHT = 20;
// Above 0, because the library ignores a move to position 0.
const MIN_TOP_MARGIN = 8;

function getHeightLimit(windowHeight, { isModal, isAtSide }) {
  if (isModal) return windowHeight * MODAL_HEIGHT_FRACTION;
  const fraction = isAtSide ? SIDE_HEIGHT_FRACTION : TOOL_HEIGHT_FRACTION;
  return Math.min(windowHeight * fraction, MAX_TOOL_HEIGHT);
}

function renderBackdrop(props) {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel="Dismiss"
    />
  );
}

/**
 * A bottom sheet that is open while it is mounted. Render it as the last child of a `Screen`.
 *
 * @param {object} props
 * @param {boolean} [props.isModal] Dims the screen and allows a taller sheet. A tool's sheet is not modal.
 * @param {boolean} [props.hasFixedHeight] Gives the children the full height, with no padding or
 *   scrolling, for a sheet that has its own list.
 * @param {number} [props.sideWidth] Above 0, the sheet has this width and is at the right edge.
 * @param {React.ReactNode} [props.footer] Stays visible below the scrolling children.
 * @param {() => void} [props.onBack] Shows a back button, for a second level inside the sheet.
 * @param {object} [props.animatedPosition] A shared value that receives the y of the top edge.
 */
export default function Sheet({
  title,
  onClose,
  onBack,
  headerActions,
  isModal = false,
  hasFixedHeight = false,
  sideWidth = 0,
  animatedPosition,
  footer,
  children,
}) {
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();
  const { width: windowWidth, height: windowHeight } = useWindowDimensions();
  // The content is padded by the keyboard. The library's `BottomSheetTextInput` is not used: it can
  // miss a keyboard's dismissal, and its offset is wrong after a rotation.
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  const isAtSide = sideWidth > 0;
  const heightLimit = getHeightLimit(windowHeight, { isModal, isAtSide }) + keyboardHeight;
  const availableHeight = windowHeight - insets.top - MIN_TOP_MARGIN;
  const maxHeight = Math.min(heightLimit, availableHeight) - HANDLE_HEIGHT;
  useBackButton(onBack ?? onClose);

  return (
    <>
      <BottomSheet
        // As one accessible element, the sheet would hide its controls from screen readers.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        enablePanDownToClose
        // Sliders, lists and color panels need their own drags.
        enableContentPanningGesture={false}
        enableOverDrag={false}
        topInset={insets.top}
        animatedPosition={animatedPosition}
        backdropComponent={isModal ? renderBackdrop : undefined}
        style={{ marginLeft: isAtSide ? windowWidth - insets.right - sideWidth : 0 }}
        backgroundStyle={[
          shadows.floating,
          {
            backgroundColor: colors.surface,
            borderRadius: 0,
            borderTopLeftRadius: 24,
            borderTopRightRadius: 24,
          },
        ]}
        handleStyle={{ height: HANDLE_HEIGHT, padding: 8 }}
        handleIndicatorStyle={{ backgroundColor: colors.border, width: 36 }}
        onClose={onClose}
      >
        {/* On Android, a touch on a view with no background also reaches the gestures behind it. */}
        <BottomSheetView style={{ backgroundColor: colors.surface }}>
          <View
            role="dialog"
            aria-label={title}
            className="w-full max-w-2xl self-center"
            style={{
              maxHeight,
              height: hasFixedHeight ? maxHeight : undefined,
              paddingBottom: Math.max(insets.bottom, keyboardHeight),
              paddingRight: isAtSide ? insets.right : 0,
            }}
          >
            <View className={`flex-row items-center pr-2 ${onBack ? 'pl-1' : 'pl-4'}`}>
              {onBack && <IconButton icon="chevron-back" label="Back" onPress={onBack} />}
              <AppText variant="subheading" role="heading" numberOfLines={1} className="flex-1">
                {title}
              </AppText>
              {headerActions}
              <IconButton
                icon={isModal ? 'close' : 'checkmark'}
                label={isModal ? 'Close' : 'Done'}
                color={isModal ? 'textMuted' : 'primary'}
                onPress={onClose}
              />
            </View>
            {hasFixedHeight ? (
              <View className="flex-1">{children}</View>
            ) : (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerClassName="gap-2 px-4 pb-4"
              >
                {children}
              </ScrollView>
            )}
            {footer && <View className="border-t border-border px-4 py-3">{footer}</View>}
          </View>
        </BottomSheetView>
      </BottomSheet>
      {isModal && <DoubleTapGuard />}
    </>
  );
}
