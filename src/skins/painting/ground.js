import { parseGradient, parsePattern } from '../background';
import { paintPattern } from './patterns';
import { boxOf } from './pen';
import { FilterMode, MipmapMode } from './skiaEnums';

/** Fills the box with the image's centre, cropped and never stretched. `turn` is a video's rotation. */
export function drawCover(canvas, image, { width, height }, paint, turn = 0) {
  'worklet';
  const source = { x: 0, y: 0, width: image.width(), height: image.height() };
  const [wide, tall] = turn % 180 === 0 ? [width, height] : [height, width];
  const scale = Math.max(wide / source.width, tall / source.height);
  const size = { width: source.width * scale, height: source.height * scale };
  const target = { x: -size.width / 2, y: -size.height / 2, width: size.width, height: size.height };
  canvas.save();
  canvas.translate(width / 2, height / 2);
  canvas.rotate(turn, 0, 0);
  const mipmap = scale < 0.3 ? MipmapMode.Linear : MipmapMode.None;
  canvas.drawImageRectOptions(image, source, target, FilterMode.Linear, mipmap, paint);
  canvas.restore();
}

function paintGradient(pen, size, { angle, colors }) {
  const [dx, dy] = [Math.sin((angle * Math.PI) / 180), -Math.cos((angle * Math.PI) / 180)];
  const reach = (Math.abs(size.width * dx) + Math.abs(size.height * dy)) / 2;
  const end = (side) => [size.width / 2 + dx * reach * side, size.height / 2 + dy * reach * side];
  pen.fill(boxOf(size), { shader: pen.gradient(end(-1), end(1), colors) });
}

/** A still background. A picture shows its fallback colour while `image` is missing. The caller clips. */
export function paintGround(pen, size, { background, color, image }) {
  if (background.type === 'gradient') return paintGradient(pen, size, parseGradient(background.value));
  if (background.type === 'pattern') return paintPattern(pen, size, parsePattern(background.value));
  pen.fill(boxOf(size), { color });
  if (image) drawCover(pen.canvas, image, size, pen.paint({}));
}
