// What Skia's Jest mock lacks for drawing skins. It has no registry of views, and its CanvasKit was loaded
// outside the sandbox, so it takes only arrays made out there for a gradient's colours.
global.SkiaViewApi = { setJsiProperty: jest.fn() };

const { Shader, Matrix } = global.CanvasKit;
const OutsideArray = Matrix.identity().constructor;
for (const name of ['MakeLinearGradient', 'MakeRadialGradient']) {
  const make = Shader[name];
  Shader[name] = (from, to, colors, ...rest) => make(from, to, OutsideArray.from(colors), ...rest);
}
