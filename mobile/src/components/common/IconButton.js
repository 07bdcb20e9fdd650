import Icon from './Icon';
import Touchable from './Touchable';

export default function IconButton({
  icon,
  color = 'text',
  isSelected,
  className = '',
  ...touchableProps
}) {
  return (
    <Touchable
      aria-selected={isSelected}
      className={`h-11 w-11 items-center justify-center rounded-full ${isSelected ? 'bg-primaryTint' : ''} ${className}`}
      {...touchableProps}
    >
      <Icon name={icon} color={isSelected ? 'primary' : color} />
    </Touchable>
  );
}
