// background.value is one string for every type. These read and write its two compound forms.

/** '135,#ff0000,#0000ff' -> { angle: 135, colors }. Angles are CSS's: 0 runs up and 90 to the right. */
export function parseGradient(value) {
  const [angle, ...colors] = value.split(',');
  return { angle: Number(angle), colors };
}

export const formatGradient = ({ angle, colors }) => [Math.round(angle), ...colors].join(',');

/** 'dots,#ffffff,#000000' -> { name, ground, ink } */
export function parsePattern(value) {
  const [name, ground, ink] = value.split(',');
  return { name, ground, ink };
}

export const formatPattern = ({ name, ground, ink }) => [name, ground, ink].join(',');

export const isPicture = ({ type }) => type === 'artwork' || type === 'photo' || type === 'video';
