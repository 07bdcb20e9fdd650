import IconButton from './IconButton';

const DIRECTIONS = [
  { name: 'left', icon: 'arrow-back', x: -1, y: 0 },
  { name: 'up', icon: 'arrow-up', x: 0, y: -1 },
  { name: 'down', icon: 'arrow-down', x: 0, y: 1 },
  { name: 'right', icon: 'arrow-forward', x: 1, y: 0 },
];

/** Four arrow buttons. `onNudge` receives the direction as a unit vector. */
export default function NudgeButtons({ labelPrefix, onNudge }) {
  return DIRECTIONS.map(({ name, icon, x, y }) => (
    <IconButton
      key={name}
      label={`${labelPrefix} ${name}`}
      icon={icon}
      onPress={() => onNudge({ x, y })}
    />
  ));
}
