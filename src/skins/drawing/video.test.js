const Skia = { Video: jest.fn() };
const Platform = { Version: 28 };
jest.doMock('./skia', () => ({ Skia }));
jest.doMock('react-native', () => ({ Platform }));
const { openVideo } = require('./video');

/** Behaves as Skia's RNSkVideo.java reads: one frame a call, no clock, and a seek that leaves the time stale. */
function androidPlayer(frameMs, frames) {
  let [next, time] = [0, 0];
  return {
    setVolume: jest.fn(),
    setLooping: jest.fn(),
    rotation: () => 90,
    duration: () => frameMs * frames,
    currentTime: () => time,
    seek: () => (next = 0),
    nextImage() {
      if (next < frames) time = next++ * frameMs;
      return { time };
    },
  };
}

test.each([60, 120])(
  'an Android video plays muted at its own pace on a %i Hz screen, and loops',
  async (hertz) => {
    const player = androidPlayer(40, 50);
    Skia.Video.mockReturnValue(player);
    const movie = await openVideo('file:///media/clip.mp4');
    const reel = {};
    const shownAt = Array.from({ length: hertz * 5 }, () => {
      reel.frame = movie.nextFrame(movie.source, reel, 1000 / hertz) ?? reel.frame;
      return reel.frame.time;
    });

    expect(player.setVolume).toHaveBeenCalledWith(0);
    expect(movie.turn).toBe(90);
    for (const seconds of [0.5, 1.5, 2.5, 4.5]) {
      expect(Math.abs(shownAt[seconds * hertz] - ((seconds * 1000) % 2000))).toBeLessThanOrEqual(80);
    }
  },
);

test('Android 8 never starts the player, which would crash there', async () => {
  const version = jest.replaceProperty(Platform, 'Version', 27);
  Skia.Video.mockClear();
  expect(await openVideo('file:///media/clip.mp4')).toBeNull();
  expect(Skia.Video).not.toHaveBeenCalled();
  version.restore();
});

test('a file that the player refuses rejects, and does not throw', async () => {
  Skia.Video.mockImplementation(() => {
    throw new Error('No video track found');
  });
  await expect(openVideo('file:///media/empty.mp4')).rejects.toThrow('No video track');
});
