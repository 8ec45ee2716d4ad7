import { SOUNDS } from './soundNames';

const mockImpact = jest.fn(async () => {});
jest.doMock('expo-haptics', () => ({
  impactAsync: mockImpact,
  ImpactFeedbackStyle: { Light: 'light', Medium: 'medium', Heavy: 'heavy' },
}));
jest.doMock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: 'file:///sound.wav' }) }) },
}));
const { createFeedback } = require('./createFeedback');

function setUp() {
  const host = { tick: jest.fn(), loadSound: jest.fn(async () => {}), playSound: jest.fn() };
  const notices = { post: jest.fn() };
  return { host, notices, feedback: createFeedback({ host, notices }) };
}

test('level 0 is still, 1 and 2 are ticks, and 3 to 5 are impacts', () => {
  const { host, feedback } = setUp();
  [0, 1, 2, 3, 4, 5].forEach((level) => feedback.vibrate(level));
  expect(host.tick.mock.calls.flat()).toEqual([1, 2]);
  expect(mockImpact.mock.calls.flat()).toEqual(['light', 'medium', 'heavy']);
});

test('a sound loads once, plays from the first tap, and grows louder with the level', async () => {
  const { host, feedback } = setUp();
  await Promise.all([1, 2, 3, 4, 5].map((level) => feedback.playSound('pop', level)));
  const volumes = host.playSound.mock.calls.map(([, volume]) => volume);
  expect(host.loadSound.mock.calls).toEqual([['pop', 'file:///sound.wav']]);
  expect(new Set(volumes).size).toBe(5);
  expect(volumes).toEqual([...volumes].sort((a, b) => a - b));
});

test('every named sound has a file', async () => {
  const { host, feedback } = setUp();
  for (const name of SOUNDS) await feedback.playSound(name, 3);
  expect(host.playSound.mock.calls.map(([name]) => name)).toEqual(SOUNDS);
});

test('nothing loads while sound is off', async () => {
  const { host, feedback } = setUp();
  await feedback.playSound('pop', 0);
  expect(host.loadSound).not.toHaveBeenCalled();
});

test('a sound that cannot load is reported once and stays silent', async () => {
  const { host, notices, feedback } = setUp();
  host.loadSound.mockRejectedValue(new Error('No space left on device'));
  await feedback.playSound('pop', 3);
  await feedback.playSound('pop', 3);
  expect(notices.post).toHaveBeenCalledTimes(1);
  expect(host.playSound).not.toHaveBeenCalled();
});
