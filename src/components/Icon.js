import Ionicons from '@expo/vector-icons/Ionicons';
import { SIZE } from '../constants/layout';

/** An Ionicons glyph that screen readers skip: the control around it carries the label. */
export function Icon({ size = SIZE.icon, ...props }) {
  return <Ionicons size={size} aria-hidden {...props} />;
}
