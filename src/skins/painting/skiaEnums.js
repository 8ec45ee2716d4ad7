// The values of the few Skia enums that painting uses. Painters are handed `Skia` and import nothing from
// its package, so the same code runs in the app and, on CanvasKit alone, in tests and scripts.
export const BlendMode = { SrcOver: 3, DstOver: 4, SrcIn: 5, DstOut: 8 };
export const BlurStyle = { Normal: 0, Outer: 2 };
export const ClipOp = { Intersect: 1 };
export const FilterMode = { Linear: 1 };
export const MipmapMode = { None: 0, Linear: 2 };
export const PaintStyle = { Stroke: 1 };
export const PathOp = { Difference: 0 };
export const StrokeCap = { Round: 1 };
export const StrokeJoin = { Round: 1 };
export const TileMode = { Clamp: 0, Repeat: 1 };
