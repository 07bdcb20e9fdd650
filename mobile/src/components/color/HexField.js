import { useState } from 'react';

import { parseHexColor } from '../../document/colors';
import { Input } from '../common';

/** Calls `onChange` while the text is typed, and `onCommit` when the field loses focus. */
export default function HexField({ value, onChange, onCommit }) {
  // `{ text, color, initialColor, hasError }`. It applies only while `color` is still the value.
  const [lastDraft, setLastDraft] = useState(null);
  const draft = lastDraft?.color === value ? lastDraft : null;

  function changeText(text) {
    // Invalid text restores the initial color: its first three digits were a valid color too.
    const initialColor = draft ? draft.initialColor : value;
    const color = parseHexColor(text) ?? initialColor;
    setLastDraft({ text, color, initialColor, hasError: false });
    onChange(color);
  }

  function finishEditing() {
    if (!draft) return;
    const isInvalid = draft.text.trim() !== '' && !parseHexColor(draft.text);
    setLastDraft(isInvalid ? { ...draft, hasError: true } : null);
    onCommit(value);
  }

  return (
    <Input
      label="Hex code"
      isLabelHidden
      value={draft?.text ?? value ?? ''}
      error={draft?.hasError ? 'Use 3 or 6 characters, 0–9 and A–F.' : undefined}
      autoCapitalize="characters"
      autoCorrect={false}
      selectTextOnFocus
      returnKeyType="done"
      onChangeText={changeText}
      onBlur={finishEditing}
    />
  );
}
