import useDraftText from '../../hooks/useDraftText';
import { parseNumberText } from '../../utils/numberText';
import { Input } from '../common';

/** Calls `onChange` while a number is typed, and `onCommit` when the field loses focus. */
export default function NumberField({ label, keyboardType, value, min, max, onChange, onCommit }) {
  function parseText(text) {
    const number = parseNumberText(text);
    return number !== null && number >= min && number <= max ? number : null;
  }

  const { hasError, inputProps } = useDraftText({
    value,
    formatValue: (number) => String(Number(number.toFixed(1))),
    parseText,
    onChange,
    onCommit,
  });

  return (
    <Input
      label={label}
      className="flex-1"
      keyboardType={keyboardType}
      error={hasError ? `Enter a number from ${min} to ${max}.` : undefined}
      {...inputProps}
    />
  );
}
