import { boxOf, rasterize } from './pen';
import { FilterMode, MipmapMode, TileMode } from './skiaEnums';

/** The blur's sigma in dp. Nothing finer survives it, so glass is made at a fraction of the size. */
export const BLUR = 7.5;
const DP_A_PIXEL = 4;

// Tints the blurred scene, then eases its luminance into the range that the ink was chosen for. Colours well
// inside that range pass almost unchanged, so the glass keeps the picture's hues.
const SOURCE = `
uniform shader scene;
uniform float4 tint;
uniform float light;
uniform float limit;

const float3 LUMA = float3(0.2126, 0.7152, 0.0722);

float3 toLinear(float3 c) { return mix(c / 12.92, pow((c + 0.055) / 1.055, float3(2.4)), step(0.04045, c)); }
float3 toGamma(float3 c) { return mix(c * 12.92, 1.055 * pow(c, float3(1 / 2.4)) - 0.055, step(0.0031308, c)); }

float3 holdUnder(float3 c, float ceiling) {
  float excess = dot(c, LUMA) / ceiling;
  return c / pow(1 + pow(excess, 4), 0.25);
}

half4 main(float2 point) {
  float3 color = scene.eval(point).rgb;
  color = saturate(mix(float3(dot(color, LUMA)), color, 1.5));
  color = toLinear(mix(mix(color, tint.rgb, tint.a), float3(1), 0.1));
  if (light > 0.5) {
    color = 1 - holdUnder(1 - color, 1 - limit);
  } else {
    // Dimmed highlights turn to mud, so they take on the glass's own hue.
    float3 hue = toLinear(tint.rgb) + 0.002;
    float luma = dot(color, LUMA);
    hue *= min(luma / dot(hue, LUMA), 1 / max(hue.r, max(hue.g, hue.b)));
    color = holdUnder(mix(color, hue, 0.8 * smoothstep(limit * 0.7, limit * 2.6, luma)), limit);
  }
  return half4(toGamma(saturate(color)), 1);
}`;

// The luminances of GLASS_RANGE's inner greys, with a margin for resampling.
const LIMIT = { dark: 0.135, light: 0.48 };

const effects = new WeakMap();

function effectOf(Skia) {
  if (!effects.has(Skia)) effects.set(Skia, Skia.RuntimeEffect.Make(SOURCE));
  return effects.get(Skia);
}

const shaderOf = (pen, image, matrix) =>
  pen.keep(
    image.makeShaderOptions(TileMode.Clamp, TileMode.Clamp, FilterMode.Linear, MipmapMode.None, matrix),
  );

/** The whole background as it looks through the glass, blurred once. The caller releases the image. */
export function makeGlass(Skia, ground, size, { light, tint, strength }) {
  const small = { width: Math.ceil(size.width / DP_A_PIXEL), height: Math.ceil(size.height / DP_A_PIXEL) };
  const step = (draw) => rasterize(Skia, small.width, small.height, draw);
  const sharp = step(({ canvas }) => {
    canvas.scale(small.width / size.width, small.height / size.height);
    canvas.drawPicture(ground);
  });
  const blurred = step((pen) => {
    const sigma = BLUR / DP_A_PIXEL;
    const paint = pen.paint({});
    paint.setImageFilter(pen.keep(Skia.ImageFilter.MakeBlur(sigma, sigma, TileMode.Clamp, null)));
    pen.canvas.drawImage(pen.keep(sharp), 0, 0, paint);
  });
  return step((pen) => {
    const [red, green, blue] = Skia.Color(tint);
    const uniforms = [red, green, blue, strength, light ? 1 : 0, light ? LIMIT.light : LIMIT.dark];
    const shader = effectOf(Skia).makeShaderWithChildren(uniforms, [shaderOf(pen, pen.keep(blurred))]);
    pen.fill(boxOf(small), { shader: pen.keep(shader) });
  });
}

/** A shader that lays the glass over a background of that size, for a shape drawn at (x, y). */
export function glassShader(pen, glass, size, { x, y }) {
  const [scaleX, scaleY] = [size.width / glass.width(), size.height / glass.height()];
  return shaderOf(pen, glass, pen.Skia.Matrix([scaleX, 0, -x, 0, scaleY, -y, 0, 0, 1]));
}
