import { Pressable } from 'react-native';

/** The base of every control: it has a role and a label, and dims while pressed or disabled. */
export default function Touchable({
  label,
  role = 'button',
  disabled = false,
  className = '',
  ...pressableProps
}) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      className={`active:opacity-60 ${disabled ? 'opacity-40' : 'opacity-100'} ${className}`}
      {...pressableProps}
    />
  );
}
