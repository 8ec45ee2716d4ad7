// What Skia's Jest mock lacks for drawing skins. It has no registry of views, and its CanvasKit was loaded
// outside the sandbox, so it takes only arrays made out there for a gradient's colours.
global.SkiaViewApi = { setJsiProperty: jest.fn() };
// The mock covers only the package's entry. The release bundle's test runs the files behind it.
jest.mock('../src/skins/drawing/skia', () => {
  const { useImperativeHandle } = require('react');
  let lastId = 0;
  function SkiaPictureView({ ref }) {
    useImperativeHandle(ref, () => ({ nativeId: ++lastId }), []);
    return null;
  }
  return { ...require('@shopify/react-native-skia'), SkiaPictureView };
});

const { Shader, Matrix } = global.CanvasKit;
const OutsideArray = Matrix.identity().constructor;
for (const name of ['MakeLinearGradient', 'MakeRadialGradient']) {
  const make = Shader[name];
  Shader[name] = (from, to, colors, ...rest) => make(from, to, OutsideArray.from(colors), ...rest);
}
