import { SPACE } from '../../constants/layout';
import { TYPE } from '../../constants/typography';
import { createThemedStyles } from '../../contexts/ThemeContext';

export const useStyles = createThemedStyles(({ colors }) => ({
  introduction: { ...TYPE.body, lineHeight: 22, paddingHorizontal: SPACE.lg, color: colors.muted },
  notice: { ...TYPE.detail, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg, color: colors.text },
}));
