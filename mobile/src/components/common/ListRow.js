import Icon from './Icon';
import RowLabel from './RowLabel';
import Touchable from './Touchable';

/** A tappable row of a menu or a settings list. */
export default function ListRow({
  icon,
  label,
  description,
  color = 'text',
  trailing,
  ...touchableProps
}) {
  return (
    <Touchable
      label={label}
      accessibilityHint={description}
      className="min-h-12 flex-row items-center gap-3 py-2"
      {...touchableProps}
    >
      {icon && <Icon name={icon} color={color} />}
      <RowLabel label={label} description={description} color={color} />
      {trailing}
    </Touchable>
  );
}
