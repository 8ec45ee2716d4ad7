// Skia's Jest mock has no view registry. This one keeps nothing and counts the pictures that it is shown.
global.SkiaViewApi = { setJsiProperty: jest.fn() };
