import { act, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { MediaOptions } from './MediaOptions';

test.each([
  [27, 1],
  [28, 0],
])('at API level %i the editor shows %i warnings that videos do not play', async (level, count) => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(level);
  render(<MediaOptions type="video" />);
  await act(async () => {}); // The icon font loads.
  expect(screen.queryAllByText(/plays GIFs only/)).toHaveLength(count);
});
