import { RADIUS, SPACE } from '../../constants/layout';
import { TYPE } from '../../constants/typography';
import { createThemedStyles } from '../../contexts/ThemeContext';

const BADGE = 32;

export const useStyles = createThemedStyles(({ colors }) => ({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  words: { flex: 1, gap: 2 },
  badge: {
    minWidth: BADGE,
    minHeight: BADGE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.text,
  },
  doneBadge: { borderColor: colors.success, backgroundColor: colors.success },
  number: { ...TYPE.button, color: colors.text },
  stepTitle: { ...TYPE.title, color: colors.text },
  state: { ...TYPE.label, color: colors.muted },
  doneState: { color: colors.success },
  instruction: { ...TYPE.body, lineHeight: 22, color: colors.text },
  noteIcon: { width: BADGE, textAlign: 'center' },
  noteTitle: { ...TYPE.chip, color: colors.text },
  noteDetail: { ...TYPE.detail, color: colors.muted },
}));
