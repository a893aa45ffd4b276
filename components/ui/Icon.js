import Ionicons from '@expo/vector-icons/Ionicons';
import { COLORS } from '../../constants/theme';

/** A decorative Ionicons icon. The control or text beside it carries the meaning. */
export function Icon({ name, size = 20, color = COLORS.goldLight }) {
  return <Ionicons aria-hidden name={name} size={size} color={color} />;
}

export function Chevron({ direction = 'forward' }) {
  return <Icon name={`chevron-${direction}`} size={16} color={COLORS.textMuted} />;
}
