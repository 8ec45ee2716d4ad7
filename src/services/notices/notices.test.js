import { createNotices } from '.';

test('messages wait for a listener, without repeats, and are delivered once', () => {
  const notices = createNotices();
  ['full', 'full', 'damaged'].forEach(notices.post);
  const [first, second] = [jest.fn(), jest.fn()];

  const unsubscribe = notices.subscribe(first);
  notices.post('live');
  unsubscribe();
  notices.post('later');
  notices.subscribe(second);

  expect(first.mock.calls.flat()).toEqual(['full', 'damaged', 'live']);
  expect(second.mock.calls.flat()).toEqual(['later']);
});
