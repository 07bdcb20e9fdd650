import { useState } from 'react';

/**
 * Binds a text field to a value that previews while it is typed. The field keeps the text as typed
 * until it loses focus or something else changes the value.
 *
 * @param {object} options
 * @param {(text: string) => any} options.parseText Returns null for invalid text.
 * @param {(value: any) => string} options.formatValue
 */
export default function useDraftText({ value, formatValue, parseText, onChange, onCommit }) {
  // `{ text, value, initialValue, hasError }`
  const [lastDraft, setLastDraft] = useState(null);
  const isDraftCurrent = lastDraft && formatValue(lastDraft.value) === formatValue(value);
  const draft = isDraftCurrent ? lastDraft : null;

  function changeText(text) {
    // Invalid text restores the initial value, since its first characters may have been valid.
    const initialValue = draft ? draft.initialValue : value;
    const newValue = parseText(text) ?? initialValue;
    setLastDraft({ text, value: newValue, initialValue, hasError: false });
    if (newValue !== value) onChange(newValue);
  }

  function finishEditing() {
    if (!draft) return;
    const isInvalid = draft.text.trim() !== '' && parseText(draft.text) === null;
    setLastDraft(isInvalid ? { ...draft, hasError: true } : null);
    onCommit?.();
  }

  return {
    hasError: draft?.hasError ?? false,
    inputProps: {
      value: draft?.text ?? formatValue(value),
      selectTextOnFocus: true,
      returnKeyType: 'done',
      onChangeText: changeText,
      onBlur: finishEditing,
    },
  };
}
