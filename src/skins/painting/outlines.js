// Shapes are SVG path strings, so they are plain data until a pen draws them.
const point = (x, y) => `${Math.round(x * 100) / 100} ${Math.round(y * 100) / 100}`;

/** A closed clockwise polygon of [x, y, radius] corners, each rounded by a circular arc. */
export function roundedPolygon(corners) {
  const turns = corners.map(([x, y, radius], index) => {
    const toward = (step) => {
      const [toX, toY] = corners[(index + step + corners.length) % corners.length];
      const length = Math.hypot(toX - x, toY - y);
      return [(toX - x) / length, (toY - y) / length];
    };
    const [back, ahead] = [toward(-1), toward(1)];
    const cut = radius / Math.tan(Math.acos(back[0] * ahead[0] + back[1] * ahead[1]) / 2);
    const sweep = back[0] * ahead[1] - back[1] * ahead[0] < 0 ? 1 : 0;
    const along = ([dx, dy]) => point(x + dx * cut, y + dy * cut);
    return `${index ? 'L' : 'M'}${along(back)}A${point(radius, radius)} 0 0 ${sweep} ${along(ahead)}`;
  });
  return `${turns.join('')}Z`;
}

/** One radius, or four clockwise from the top left. */
export function roundedBox({ x = 0, y = 0, width, height }, radii) {
  const [a, b, c, d] = Array.isArray(radii) ? radii : [radii, radii, radii, radii];
  return roundedPolygon([
    [x, y, a],
    [x + width, y, b],
    [x + width, y + height, c],
    [x, y + height, d],
  ]);
}

export const circle = (x, y, radius) =>
  `M${point(x - radius, y)}a${radius} ${radius} 0 1 1 ${radius * 2} 0a${radius} ${radius} 0 1 1 ${-radius * 2} 0Z`;

export const polyline = (points) =>
  points.map(([x, y], index) => `${index ? 'L' : 'M'}${point(x, y)}`).join('');

function star(points, outer, inner, rounding) {
  return roundedPolygon(
    Array.from({ length: points * 2 }, (_, index) => {
      const [angle, reach] = [(Math.PI * index) / points, index % 2 ? inner : outer];
      return [Math.sin(angle) * reach, -Math.cos(angle) * reach, rounding];
    }),
  );
}

// Emblems are centred on the origin and about 60 across.
export const HEART =
  'M0 29C-2 29-32 12-32-9C-32-20-24-27-15-27C-8-27-3-23 0-18C3-23 8-27 15-27C24-27 32-20 32-9C32 12 2 29 0 29Z';
export const STAR = star(5, 40, 22, 4.5);
export const SPARKLE = 'M0-30Q4-4 30 0Q4 4 0 30Q-4 4-30 0Q-4-4 0-30Z';
export const PETAL = 'M0 30C-24 12-22-18-8-30L0-22L8-30C22-18 24 12 0 30Z';
