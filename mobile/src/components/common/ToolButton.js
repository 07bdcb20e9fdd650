import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** An icon over a label, for toolbars. */
export default function ToolButton({
  icon,
  label,
  color = 'text',
  isSelected,
  className = '',
  ...touchableProps
}) {
  const contentColor = isSelected ? 'primary' : color;
  return (
    <Touchable
      label={label}
      aria-selected={isSelected}
      className={`min-h-14 min-w-11 items-center justify-center gap-1 rounded-control px-2 ${isSelected ? 'bg-primaryTint' : ''} ${className}`}
      {...touchableProps}
    >
      <Icon name={icon} color={contentColor} />
      <AppText variant="caption" color={contentColor} numberOfLines={1}>
        {label}
      </AppText>
    </Touchable>
  );
}
