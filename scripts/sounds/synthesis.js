export const SAMPLE_RATE = 44100;
const TAU = 2 * Math.PI;

// A voice is a function from seconds to a sample. It is called once a sample, in order.

/** A struck partial. `glide` is the ratio that its pitch moves towards as it dies away. */
export function tone({ hz, decay, gain = 1, glide = 1, attack = 0.0004 }) {
  let phase = 0;
  return (time) => {
    const remaining = Math.exp(-time / decay);
    phase += (TAU * hz * (glide + (1 - glide) * remaining)) / SAMPLE_RATE;
    return gain * Math.min(1, time / attack) * remaining * Math.sin(phase);
  };
}

/** A burst of seeded noise through a resonator that is `width` Hz wide. */
export function burst({ hz, width, decay, gain = 1 }) {
  const radius = Math.exp((-Math.PI * width) / SAMPLE_RATE);
  const feedback = 2 * radius * Math.cos((TAU * hz) / SAMPLE_RATE);
  const level = Math.sqrt(1 - radius * radius) * Math.sin((TAU * hz) / SAMPLE_RATE);
  let seed = hz;
  let [last, beforeLast] = [0, 0];
  return (time) => {
    seed = (seed * 48271) % 2147483647;
    const noise = (seed / 1073741823.5 - 1) * Math.exp(-time / decay);
    [last, beforeLast] = [level * noise + feedback * last - radius * radius * beforeLast, last];
    return 2 * gain * last;
  };
}

export const delayed = (seconds, voice) => (time) => (time < seconds ? 0 : voice(time - seconds));

/** Mixes the voices, fades the last fifth out, and scales the loudest sample to `peak`. */
export function render({ seconds, peak, voices }) {
  const length = Math.round(seconds * SAMPLE_RATE);
  const samples = Array.from({ length }, (_, index) => {
    const fade = Math.min(1, (5 * (length - 1 - index)) / length);
    return fade * voices.reduce((sum, voice) => sum + voice(index / SAMPLE_RATE), 0);
  });
  const loudest = Math.max(...samples.map(Math.abs));
  return samples.map((sample) => (sample * peak) / loudest);
}

/** 16-bit mono PCM, which SoundPool and Web Audio both decode. */
export function encodeWav(samples) {
  const wav = Buffer.alloc(44 + 2 * samples.length);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16); // length of the format chunk
  wav.writeUInt16LE(1, 20); // PCM
  wav.writeUInt16LE(1, 22); // channels
  wav.writeUInt32LE(SAMPLE_RATE, 24);
  wav.writeUInt32LE(2 * SAMPLE_RATE, 28); // bytes a second
  wav.writeUInt16LE(2, 32); // bytes a sample
  wav.writeUInt16LE(16, 34); // bits a sample
  wav.write('data', 36);
  wav.writeUInt32LE(2 * samples.length, 40);
  samples.forEach((sample, index) => wav.writeInt16LE(Math.round(sample * 32767), 44 + 2 * index));
  return wav;
}
