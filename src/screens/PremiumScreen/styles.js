import { SPACE } from '../../constants/layout';
import { TYPE } from '../../constants/typography';
import { createThemedStyles } from '../../contexts/ThemeContext';

export const useStyles = createThemedStyles(({ colors }) => ({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  words: { flex: 1, gap: 2 },
  title: { ...TYPE.button, color: colors.text },
  detail: { ...TYPE.detail, color: colors.muted },
  price: { ...TYPE.title, color: colors.text },
  message: { ...TYPE.button, flex: 1, color: colors.text },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  action: { flexGrow: 1 },
}));
