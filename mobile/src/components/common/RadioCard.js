import AppText from './AppText';
import Touchable from './Touchable';

/** One choice of a radio group: the children are its picture, above the label. */
export default function RadioCard({ label, isSelected, onPress, children, ...touchableProps }) {
  // The padding makes up for the thinner border, so that selecting a card moves nothing.
  const stateClasses = isSelected
    ? 'border-2 border-primary bg-primaryTint p-0'
    : 'border border-border bg-surface p-px';
  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={isSelected}
      className={`grow items-center rounded-card ${stateClasses}`}
      onPress={onPress}
      {...touchableProps}
    >
      {children}
      <AppText
        variant="caption"
        color={isSelected ? 'primary' : 'text'}
        className="pb-2 text-center"
      >
        {label}
      </AppText>
    </Touchable>
  );
}
