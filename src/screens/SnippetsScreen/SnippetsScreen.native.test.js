import { NavigationContext } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { bootOnAndroid } from '../../../test/bootOnAndroid';

// Metro takes the sheet's source. Jest would take its CommonJS build, whose worklets capture all of React Native.
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet/src'));
// The test renderer has no native views, so it gives the sheet no handle to its scroll view.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));

bootOnAndroid();
const { ConfirmProvider } = require('../../contexts/ConfirmContext');
const { services } = require('../../services');
const SnippetsScreen = require('.').default;

const navigation = { isFocused: () => true, addListener: () => () => {}, setOptions: () => {} };
const fire = (element, ...event) => act(async () => fireEvent(element, ...event));
const press = async (name) => fire(await screen.findByRole('button', { name }), 'press');

test('on Android the sheet puts a placeholder at the cursor, keeps a draft that failed, and saves it', async () => {
  render(
    <GestureHandlerRootView>
      <NavigationContext value={navigation}>
        <ConfirmProvider>
          <SnippetsScreen />
        </ConfirmProvider>
      </NavigationContext>
    </GestureHandlerRootView>,
  );
  await press('Add a snippet');
  const text = () => screen.getByLabelText('Text');
  await fire(text(), 'changeText', 'At noon today');
  await fire(text(), 'selectionChange', { nativeEvent: { selection: { start: 3, end: 7 } } });
  await press('{time}');

  const notices = [];
  services.notices.subscribe((message) => notices.push(message));
  jest.spyOn(services.storage.database, 'transaction').mockRejectedValueOnce(new Error('disk is full'));
  await press('Save');
  expect(notices).toEqual([expect.stringContaining('Storage is full')]);
  expect(text()).toHaveDisplayValue('At {time} today');

  await press('Save');
  expect(await screen.findByRole('button', { name: 'Edit At {time} today' })).toBeOnTheScreen();
});
