// The phone's side of skins, through the screens, on Expo's own in-memory file system and stand-in pickers.
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';
import { bootOnAndroid } from '../../../test/bootOnAndroid';
import { sample } from '../../../test/skins/samples';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('../../services/billing/usePurchaseRefresh', () => ({ usePurchaseRefresh() {} }));
jest.mock('./components/ColorWheel', () => ({ ColorWheel: () => null }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'sha256' },
  digest: async (algorithm, bytes) => require('node:crypto').createHash(algorithm).update(bytes).digest(),
  randomUUID: () => require('node:crypto').randomUUID(),
}));

const { phone, mount, layOut } = bootOnAndroid();
const { services } = require('../../services');
const { skins } = require('../../services/skins');
const { workshop } = require('../../services/skins/workshop');

const PATIENT = { timeout: 15000 };
const mediaFolder = () => new Directory(Paths.document, 'skin-media');
const saved = () => workshop.library.getState().entries.map(({ skin }) => skin);

async function press(role, name) {
  const controls = await screen.findAllByRole(role, { name }, PATIENT);
  await act(async () => fireEvent.press(controls.at(-1)));
}

function offer(picker, name, bytes, details) {
  const file = new File(Paths.cache, name);
  file.write(bytes);
  picker.mockResolvedValue({ canceled: false, assets: [{ uri: file.uri, ...details }] });
  return file;
}

test('a GIF skin is made, worn, shared, deleted and imported again', async () => {
  phone.status = { enabled: true, selected: true };
  await services.ready;
  await services.premium.setPremium(true);
  await mount('main');
  await press('button', 'New skin');
  await screen.findByRole('button', { name: 'Save' }, PATIENT);
  await layOut();
  for (const section of ['Keys', 'Colors', 'Effects', 'Details', 'Background']) await press('tab', section);
  for (const type of ['Color', 'Pattern', 'Artwork', 'Video or GIF']) await press('radio', type);

  const picked = offer(launchImageLibraryAsync, 'picked.gif', sample('clip.gif'));
  await press('button', 'Choose a video or GIF');
  await waitFor(() => expect(picked.exists).toBe(false), PATIENT);
  await press('button', 'Save');
  await press('button', 'My skin, in use');
  const [skin] = saved();
  const stored = new File(skins.store.getState().active.background.uri);
  expect(
    mediaFolder()
      .list()
      .map(({ name }) => name),
  ).toEqual([skin.background.localUri]);
  expect(await stored.bytes()).toEqual(sample('clip.gif'));

  await press('button', 'Export');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled(), PATIENT);
  const [uri, { mimeType }] = shareAsync.mock.calls[0];
  expect([new File(uri).name, mimeType]).toEqual(['My-skin.skin.zip', 'application/zip']);

  await act(() => workshop.remove(skin.id));
  expect(mediaFolder().list()).toEqual([]);

  const download = offer(getDocumentAsync, 'download', await new File(uri).bytes());
  await press('button', 'Import a skin file');
  await waitFor(() => expect(saved()).toEqual([skin]), PATIENT);
  expect(await stored.bytes()).toEqual(sample('clip.gif'));
  expect(download.exists).toBe(true);
});

test('a document over 50 MB is refused before it is copied', async () => {
  const post = jest.spyOn(services.notices, 'post');
  const copy = jest.spyOn(File.prototype, 'copy');
  offer(getDocumentAsync, 'large', new Uint8Array(1), { size: 60 * 1024 * 1024 });
  await workshop.importSkin();
  expect(post).toHaveBeenCalledWith('The file is 60 MB. A skin file can be 50 MB at most.');
  expect(copy).not.toHaveBeenCalled();
});
