import { createTestServices } from '../../../test/createTestServices';

const SKINS = [
  { builtIn: true, premium: false },
  { builtIn: true, premium: true },
  { builtIn: false, premium: false },
];

test('only free built-in skins are allowed without Premium', async () => {
  const { premium } = await createTestServices();
  expect(SKINS.map(premium.allowsSkin)).toEqual([true, false, false]);
  await premium.setPremium(true);
  expect(SKINS.map(premium.allowsSkin)).toEqual([true, true, true]);
});

test('after a refund the layout settings are kept but not applied', async () => {
  const layout = {
    keyHeightPct: 130,
    keyWidthPortraitPct: 90,
    keyWidthLandscapePct: 110,
    bottomPadding: 20,
    oneHanded: 'left',
    numberRow: true,
    arrowRow: true,
    swapSideColumns: true,
  };
  const { premium, settings } = await createTestServices({ premium: true, settings: { vibration: 5 } });
  const plain = settings.store.getState();
  await settings.update(layout);
  const effective = () => premium.effectiveSettings(settings.store.getState());
  expect(effective()).toMatchObject(layout);

  await premium.setPremium(false);
  expect(effective()).toEqual(plain);
  expect(effective()).toBe(effective());

  await premium.setPremium(true);
  expect(effective()).toMatchObject(layout);
});
