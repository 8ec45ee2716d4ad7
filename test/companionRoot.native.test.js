import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { ROUTES } from '../src/navigation/routes';
import { bootOnAndroid } from './bootOnAndroid';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
// A phone without Google Play.
jest.mock('expo-iap/build/ExpoIapModule', () => {
  const play = {
    addListener: () => ({ remove() {} }),
    initConnection: () => Promise.reject(new Error('No store')),
  };
  return { __esModule: true, default: play, getNativeModule: () => play };
});

// The colour wheel's gradient needs what skiaViews.js does for the skins' gradients.
const { Shader, Matrix } = global.CanvasKit;
const makeSweep = Shader.MakeSweepGradient;
Shader.MakeSweepGradient = (x, y, colors, ...rest) =>
  makeSweep(x, y, Matrix.identity().constructor.from(colors), ...rest);

const { phone, mount, layOut } = bootOnAndroid();
const press = async (name) => {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
};

test('the setup guide opens Android’s settings, then its picker', async () => {
  phone.status = { enabled: false, selected: false };
  await mount('main');
  await press('Open input settings');
  expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.INPUT_METHOD_SETTINGS', undefined);

  await act(async () => phone.emit('companion', { foreground: false }));
  phone.status = { enabled: true, selected: false };
  await act(async () => phone.emit('companion', { foreground: true }));
  await press('Choose input method');
  expect(phone.calls).toContainEqual(['showPicker']);
});

test.each(Object.values(ROUTES))('a link from the keyboard opens $title', async ({ path, title }) => {
  phone.status = { enabled: true, selected: true };
  Linking.getInitialURL.mockResolvedValue(`coralkeyboard://${path}`);
  await mount('main');
  expect(await screen.findByTestId('screen-title')).toHaveTextContent(title);
  await layOut();
});
