import { ScrollView } from 'react-native';

import { ToolButton } from '../common';

/** Command buttons that share the width, and scroll when they do not fit. */
export default function CommandRow({ label, commands, target, onRun }) {
  return (
    <ScrollView
      horizontal
      role="toolbar"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      contentContainerClassName="grow px-1"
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
  );
}
