// Android's ScrollView keeps its focused field in view by itself when it is resized.
export const revealFocus = undefined;
