export const TYPE = {
  hero: { fontSize: 28, fontWeight: '800' },
  title: { fontSize: 18, fontWeight: '600' },
  body: { fontSize: 16 },
  button: { fontSize: 16, fontWeight: '600' },
  chip: { fontSize: 14, fontWeight: '600' },
  label: { fontSize: 13, fontWeight: '600' },
  detail: { fontSize: 13, lineHeight: 18 },
  tab: { fontSize: 11, fontWeight: '500' },
};
