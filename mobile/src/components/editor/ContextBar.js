import { View } from 'react-native';

import { shadows } from '../../styles';
import { AppText, Chip } from '../common';
import CommandRow from './CommandRow';
import { listLayerActions } from './commands';
import { PASTE_ACTION } from './layerActions';
import PageSwitcher from './PageSwitcher';

/** The actions of the selection or, with no selection, those of the page. */
export default function ContextBar({ target, onRun }) {
  const { project, page, layers, canPaste } = target;
  const isBook = project.type === 'book';

  if (layers.length > 0) {
    return (
      <View className="overflow-hidden rounded-card bg-surface" style={shadows.card}>
        <CommandRow
          // Another kind of selection has other first actions, so the row scrolls back to them.
          key={layers.length === 1 ? layers[0].kind : 'group'}
          label="Layer actions"
          commands={listLayerActions(target)}
          target={target}
          onRun={onRun}
        />
      </View>
    );
  }

  return (
    <View className="flex-row items-center justify-center gap-2">
      {isBook && <PageSwitcher />}
      {canPaste && (
        <Chip
          label={PASTE_ACTION.label}
          icon={PASTE_ACTION.icon}
          onPress={() => onRun(PASTE_ACTION)}
        />
      )}
      {!isBook && !canPaste && (
        <AppText variant="caption" color="textMuted" className="shrink text-center">
          {page.layers.length === 0
            ? 'Pick a tool below to start your design.'
            : 'Tap anything on the page to change it.'}
        </AppText>
      )}
    </View>
  );
}
