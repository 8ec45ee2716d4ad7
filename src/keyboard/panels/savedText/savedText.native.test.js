import { act, fireEvent, screen } from '@testing-library/react-native';

import { InputType } from '../../../../modules/keyboard-host/constants';
import { bootOnAndroid } from '../../../../test/bootOnAndroid';
import { addSnippets, copy } from '../../../../test/savedText';

const { phone, mount } = bootOnAndroid();
const { services } = require('../../../services');

const FIELD = { inputType: InputType.CLASS_TEXT };
const press = async (name) => {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
};

async function openPanel(name) {
  phone.setEnvironment({ shown: false, locked: false });
  await mount('Keyboard');
  await act(async () => phone.focus(FIELD));
  if (screen.queryByRole('button', { name: 'Show tools' })) await press('Show tools');
  await press(name);
}

beforeAll(async () => {
  await services.ready;
  await copy(services, 'private clip');
  await addSnippets(services, ['private snippet']);
});

afterEach(() => act(async () => phone.setEnvironment({ shown: false })));

describe.each([
  ['Clipboard', 'Paste private clip', 'private clip'],
  ['Snippets', 'Insert private snippet', 'private snippet'],
])('the %s panel', (panel, entry, text) => {
  test('inserts with one tap', async () => {
    await openPanel(panel);
    await press(entry);
    expect(phone.text()).toBe(text);
  });

  test('shows nothing once the phone is locked', async () => {
    await openPanel(panel);
    await screen.findByText(text);
    await act(async () => phone.setEnvironment({ locked: true }));
    expect(screen.queryByText(/private/)).toBeNull();
  });

  test('never inserts into a field that took the focus while the text was being read', async () => {
    await openPanel(panel);
    const button = await screen.findByRole('button', { name: entry });
    await act(async () => {
      fireEvent.press(button);
      phone.focus(FIELD);
    });
    expect(phone.text()).toBe('');
  });
});
