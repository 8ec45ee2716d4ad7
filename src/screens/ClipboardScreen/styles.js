import { SIZE, SPACE } from '../../constants/layout';
import { TYPE } from '../../constants/typography';
import { createThemedStyles } from '../../contexts/ThemeContext';

export const useStyles = createThemedStyles(({ colors }) => ({
  list: { flexGrow: 1, gap: SPACE.sm, padding: SPACE.lg },
  heading: {
    minHeight: SIZE.target + SPACE.xs,
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: SPACE.sm,
    paddingLeft: SPACE.lg,
  },
  headingText: { ...TYPE.label, flex: 1, color: colors.muted },
  preview: { ...TYPE.body, paddingHorizontal: SPACE.lg, paddingTop: SPACE.md, color: colors.text },
  actions: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACE.lg, paddingRight: SPACE.xs },
  time: { ...TYPE.detail, flex: 1, color: colors.muted },
  limit: { ...TYPE.detail, padding: SPACE.md, textAlign: 'center', color: colors.muted },
}));
