import { burst, delayed, tone } from './synthesis';

// A phone's speaker gives little below 300 Hz, so even the deepest sound has partials above that.
export const RECIPES = {
  // A dry plastic tick.
  click: () => ({
    seconds: 0.025,
    peak: 0.8,
    voices: [burst({ hz: 4600, width: 2200, decay: 0.0018 }), tone({ hz: 2900, decay: 0.003, gain: 0.6 })],
  }),
  // The lever, then the type bar on the platen, and the ring of the frame.
  typewriter: () => ({
    seconds: 0.14,
    peak: 0.9,
    voices: [
      burst({ hz: 1500, width: 1400, decay: 0.004, gain: 0.55 }),
      delayed(0.022, burst({ hz: 2600, width: 3000, decay: 0.009 })),
      delayed(0.022, tone({ hz: 340, decay: 0.012, gain: 0.45 })),
      delayed(0.022, tone({ hz: 3730, decay: 0.02, gain: 0.14 })),
      delayed(0.078, burst({ hz: 3400, width: 1800, decay: 0.005, gain: 0.25 })),
    ],
  }),
  // A bubble, whose pitch rises as it bursts.
  pop: () => ({
    seconds: 0.07,
    peak: 0.7,
    voices: [tone({ hz: 380, glide: 3.4, decay: 0.015, attack: 0.002 })],
  }),
  // A wood block: a few partials that are not in tune with each other.
  wood: () => ({
    seconds: 0.09,
    peak: 0.8,
    voices: [
      tone({ hz: 1080, decay: 0.014 }),
      tone({ hz: 1730, decay: 0.007, gain: 0.5 }),
      tone({ hz: 2950, decay: 0.003, gain: 0.3 }),
      burst({ hz: 2000, width: 2000, decay: 0.001, gain: 0.3 }),
    ],
  }),
  // A small metal bar on A6.
  chime: () => ({
    seconds: 0.42,
    peak: 0.45,
    voices: [
      tone({ hz: 1760, decay: 0.1, attack: 0.0015 }),
      tone({ hz: 1765, decay: 0.12, gain: 0.35, attack: 0.0015 }),
      tone({ hz: 4858, decay: 0.035, gain: 0.25 }),
    ],
  }),
  // A heavy mechanical key bottoming out in a damped case.
  thock: () => ({
    seconds: 0.1,
    peak: 0.95,
    voices: [
      tone({ hz: 260, glide: 0.7, decay: 0.018 }),
      tone({ hz: 470, decay: 0.011, gain: 0.7 }),
      burst({ hz: 700, width: 600, decay: 0.007, gain: 0.55 }),
    ],
  }),
};
