import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';

import { BottomBar } from '../common';
import CommandRow from './CommandRow';
import { listTools, selectCommandTarget } from './commands';
import ContextBar from './ContextBar';

const BARS_HEIGHT = 128;

function Bars({ onRunTool, onRunAction }) {
  const target = useSelector(selectCommandTarget);
  return (
    <>
      <View className="w-full max-w-5xl flex-1 justify-center self-center px-2">
        <ContextBar target={target} onRun={onRunAction} />
      </View>
      <BottomBar isWide className="py-0.5">
        <CommandRow label="Tools" commands={listTools(target)} target={target} onRun={onRunTool} />
      </BottomBar>
    </>
  );
}

/**
 * The context bar over the toolbar. Their space is constant, even while a sheet hides them, so
 * that the canvas never resizes under a finger.
 */
export default function EditorBottomBars({ isHidden, ...barProps }) {
  const insets = useSafeAreaInsets();
  return (
    <View style={{ height: BARS_HEIGHT + insets.bottom }}>
      {!isHidden && <Bars {...barProps} />}
    </View>
  );
}
