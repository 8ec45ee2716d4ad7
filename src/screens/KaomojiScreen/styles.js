import { RADIUS, SIZE, SPACE } from '../../constants/layout';
import { TYPE } from '../../constants/typography';
import { createThemedStyles } from '../../contexts/ThemeContext';

export const useStyles = createThemedStyles(({ colors, shadow }) => ({
  list: { flexGrow: 1, padding: SPACE.lg },
  form: { gap: 6, marginBottom: SPACE.xl },
  label: { ...TYPE.label, color: colors.muted },
  formLine: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.sm },
  field: { flex: 1 },
  input: { minHeight: SIZE.target + SPACE.xs },
  row: { backgroundColor: colors.surface, boxShadow: shadow.card },
  first: { borderTopLeftRadius: RADIUS.lg, borderTopRightRadius: RADIUS.lg },
  last: { borderBottomLeftRadius: RADIUS.lg, borderBottomRightRadius: RADIUS.lg },
  divided: { borderTopWidth: 1, borderTopColor: colors.hairline },
  remove: { marginRight: -SPACE.md },
}));
