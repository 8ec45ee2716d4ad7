import { circle, ellipse, line, path, symmetric } from '../core/shapes';

/* Each species gives its fur and the parts that set it apart, drawn about a head that is 84 wide. */

export const INK = '#40292e';
export const CREAM = '#fff8ef';
const PINK = '#ffb3bd';

const roundEars = (fur, inner, radius = 13, x = 29, y = -26) =>
  symmetric(circle(x, y, radius, fur), circle(x, y, radius * 0.56, inner));
const pointedEars = (fur, inner, tip = -48) =>
  symmetric(
    path(`M10-30Q24 ${tip} 35 ${tip}Q42-32 39-12Z`, fur),
    path(`M19-29Q27 ${tip + 8} 33 ${tip + 7}Q36-30 35-21Z`, inner),
  );
const smile = line('M-6 11q3 4.5 6 0q3 4.5 6 0', INK, 1.4);
const snout = (colour = INK, width = 3.2) => [smile, ellipse(0, 8, width, width * 0.7, colour)];
const whiskers = symmetric(line('M34 8l13-2M34 13l12 2', INK, 0.8));
const cheeks = symmetric(path('M-1 4Q10 8 18 3Q32-3 44 6V40H-1Z', CREAM));
const beak = path('M-6 8Q0 2 6 8Q0 16-6 8Z', '#ff9d3c');
const tail = (fur) => line('M22-10Q48-8 45-34', fur, 9);

export const cat = (fur, stripes = fur) => ({
  fur,
  stripes,
  ears: pointedEars(fur, PINK),
  coat: line('M0-33v12M-9-32l1 9M9-32l-1 9', stripes, 3.6),
  face: [snout('#f07f8e', 2.4), whiskers],
  tail: tail(stripes),
});

export const bunny = (fur = CREAM) => ({
  fur,
  ears: symmetric(path('M7-26C-2-84 40-88 27-24Z', fur), path('M13-31C9-70 29-72 22-31Z', PINK)),
  face: snout('#f07f8e', 2.4),
  tail: circle(29, -10, 9, fur),
});

export const bear = (fur = '#b9825a') => ({
  fur,
  ears: roundEars(fur, '#f0cfae'),
  coat: ellipse(0, 12, 13, 10, '#f7e3cb'),
  face: snout(INK, 4),
});

export const panda = {
  fur: '#fffdf8',
  limbs: '#45404f',
  ears: roundEars('#45404f', '#45404f'),
  coat: symmetric(ellipse(15, 10, 9, 11.5, '#6a6476', { transform: 'rotate(-22)' })),
  face: snout(INK, 3.6),
};

export const koala = {
  fur: '#aeb2c4',
  ears: roundEars('#aeb2c4', '#f7dfe6', 20, 38, -19),
  face: ellipse(0, 8, 7, 10, '#4b4558'),
};

export const fox = {
  fur: '#f58a3c',
  limbs: '#8a4630',
  ears: pointedEars('#f58a3c', '#6b3528', -56),
  coat: cheeks,
  face: snout(),
  tail: [
    path('M18-4C66 4 72-36 58-62C36-52 44-26 18-24Z', '#f58a3c'),
    path('M58-62Q67-46 64-32L56-39L51-32L42-42Q46-56 58-62Z', CREAM),
  ],
};

export const shiba = {
  fur: '#eeae62',
  ears: pointedEars('#eeae62', CREAM, -45),
  coat: [cheeks, symmetric(ellipse(15, -9, 4, 2.8, CREAM))],
  face: [ellipse(0, 16, 3, 4, '#f07f8e'), snout(INK, 4)],
  tail: [circle(33, -24, 12, '#eeae62'), circle(34, -25, 6, CREAM)],
};

export const hamster = (fur = '#f3bd7c') => ({
  fur,
  ears: roundEars(fur, PINK, 10, 27, -29),
  coat: [cheeks, ellipse(0, -8, 6, 28, CREAM)],
  face: [snout('#f07f8e', 2.2), whiskers],
});

export const pig = {
  fur: '#ffc4cb',
  ears: pointedEars('#ffa9b6', '#ff8fa3', -41),
  face: [ellipse(0, 11, 10, 7.5, '#ff97a8'), symmetric(ellipse(3.6, 11, 1.5, 2.4, '#b8506a'))],
};

export const frog = {
  fur: '#8fd372',
  eyes: [21, -29],
  ears: symmetric(circle(21, -28, 14, '#98d87c')),
  face: line('M-11-2Q0 9 11-2', INK, 1.6),
};

export const penguin = (fur = '#4d5c82') => ({
  fur,
  feet: '#ff9d3c',
  coat: symmetric(ellipse(14, 9, 21, 24, CREAM)),
  face: beak,
});

export const chick = {
  fur: '#ffe070',
  feet: '#ff9d3c',
  belly: '#ffeda3',
  ears: line('M0-32q-2-8-7-9M0-32q2-10 7-11', '#ffd84d', 3.6),
  face: beak,
};

export const owl = {
  fur: '#a9795c',
  feet: '#ffb84d',
  ears: pointedEars('#8a5d46', '#8a5d46', -42),
  coat: symmetric(circle(17, 3, 17, '#fbe9d2')),
  face: beak,
};

export const sheep = {
  fur: '#ffe6d2',
  body: '#fff',
  limbs: '#d9b49c',
  ears: symmetric(
    ellipse(45, 2, 13, 6.5, '#f3cdb4'),
    [
      [0, -34],
      [20, -30],
      [35, -17],
    ].map(([x, y]) => circle(x, y, 15, '#fff')),
  ),
  coat: symmetric(
    [
      [0, -26],
      [17, -25],
      [32, -17],
    ].map(([x, y]) => circle(x, y, 13, '#fff')),
  ),
  face: snout('#f07f8e', 2.4),
};

export const seal = {
  fur: '#f4f6fb',
  limbs: '#d3daea',
  coat: symmetric(ellipse(14, -8, 3, 2, '#b5bdd3')),
  face: [snout(INK, 4), whiskers],
  tail: path('M20-6Q44-8 44-30Q52-22 62-26Q56 2 20 0Z', '#e3e8f4'),
};
