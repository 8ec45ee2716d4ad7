import { FLOATING_BUTTON_CLEARANCE } from '../../components/FloatingButton';
import { CONTENT_COLUMN, RADIUS, SPACE } from '../../constants/layout';
import { TYPE } from '../../constants/typography';
import { createThemedStyles } from '../../contexts/ThemeContext';

export const ROW_HEIGHT = 72;

export const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flex: 1 },
  tabs: { paddingTop: SPACE.sm },
  categoryActions: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: SPACE.sm },
  list: {
    flexGrow: 1,
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.xs,
    paddingBottom: FLOATING_BUTTON_CLEARANCE,
  },
  card: { flex: 1, flexDirection: 'row', alignItems: 'center', marginBottom: SPACE.sm },
  opener: { flex: 1, alignSelf: 'stretch', justifyContent: 'center', gap: 2, paddingLeft: SPACE.lg },
  pressed: { backgroundColor: colors.pressed },
  title: { ...TYPE.button, color: colors.text },
  text: { ...TYPE.body, color: colors.text },
  detail: { ...TYPE.detail, color: colors.muted },
  note: { ...TYPE.detail, padding: SPACE.sm, textAlign: 'center', color: colors.muted },
  scrim: { backgroundColor: colors.scrim },
  sheet: {
    borderRadius: 0,
    borderTopLeftRadius: RADIUS.lg,
    borderTopRightRadius: RADIUS.lg,
    backgroundColor: colors.surface,
  },
  sheetHeader: {
    ...CONTENT_COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    padding: SPACE.sm,
    paddingRight: SPACE.lg,
  },
  sheetTitle: { ...TYPE.title, flex: 1, color: colors.text },
  form: { ...CONTENT_COLUMN, gap: SPACE.md, padding: SPACE.lg, paddingTop: 0 },
  body: { height: 96 },
  label: { ...TYPE.label, color: colors.muted },
}));
