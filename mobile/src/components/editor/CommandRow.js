import { useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Icon, ToolButton, Touchable } from '../common';

// Less than 1, so that a button that was cut off comes into view whole.
const SCROLL_FRACTION = 0.75;

/** Command buttons that share the width. When they do not fit, they scroll and an arrow says so. */
export default function CommandRow({ label, commands, target, onRun }) {
  const scrollViewRef = useRef(null);
  const scrollOffset = useRef(0);
  const isMotionReduced = useReducedMotion();
  const [rowWidth, setRowWidth] = useState(Infinity);
  const [contentWidth, setContentWidth] = useState(0);
  const [isAtEnd, setIsAtEnd] = useState(false);

  function handleScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
    scrollOffset.current = contentOffset.x;
    setIsAtEnd(contentOffset.x + layoutMeasurement.width >= contentSize.width - 1);
  }

  function scrollRow() {
    const x = isAtEnd ? 0 : scrollOffset.current + rowWidth * SCROLL_FRACTION;
    scrollViewRef.current.scrollTo({ x, animated: !isMotionReduced });
  }

  return (
    <View
      role="toolbar"
      aria-label={label}
      className="flex-row"
      onLayout={(event) => setRowWidth(event.nativeEvent.layout.width)}
    >
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        contentContainerClassName="grow px-1"
        onContentSizeChange={(width) => setContentWidth(width)}
        onScroll={handleScroll}
      >
        {commands.map((command) => (
          <ToolButton
            key={command.label}
            label={command.label}
            icon={command.icon}
            className="grow"
            disabled={command.isDisabled?.(target)}
            onPress={() => onRun(command)}
          />
        ))}
      </ScrollView>
      {contentWidth > rowWidth + 1 && (
        <Touchable
          label={isAtEnd ? 'Scroll to start' : 'Show more'}
          className="my-1 w-11 items-center justify-center border-l border-border"
          onPress={scrollRow}
        >
          <Icon name={isAtEnd ? 'chevron-back' : 'chevron-forward'} size={18} color="textMuted" />
        </Touchable>
      )}
    </View>
  );
}
