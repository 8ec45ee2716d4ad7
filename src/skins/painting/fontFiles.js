// `scale` evens out the faces' apparent sizes. In ems, `lift` raises the baseline and `lean` is how far a slanted
// letter hangs over its right side. Roboto stands in for letters that the others lack.
export const FONT_FILES = {
  modern: { scale: 1, source: () => require('@expo-google-fonts/roboto/500Medium/Roboto_500Medium.ttf') },
  soft: {
    scale: 1.02,
    source: () => require('@expo-google-fonts/nunito/800ExtraBold/Nunito_800ExtraBold.ttf'),
  },
  serif: { scale: 1.02, source: () => require('@expo-google-fonts/lora/700Bold/Lora_700Bold.ttf') },
  mono: {
    scale: 0.97,
    source: () => require('@expo-google-fonts/jetbrains-mono/600SemiBold/JetBrainsMono_600SemiBold.ttf'),
  },
  narrow: { scale: 0.96, source: () => require('@expo-google-fonts/oswald/500Medium/Oswald_500Medium.ttf') },
  hand: {
    scale: 1.26,
    lean: 0.2,
    source: () => require('@expo-google-fonts/caveat/700Bold/Caveat_700Bold.ttf'),
  },
  script: {
    scale: 0.88,
    lift: 0.08,
    source: () => require('@expo-google-fonts/pacifico/400Regular/Pacifico_400Regular.ttf'),
  },
  pixel: {
    scale: 0.7,
    lift: -0.16,
    source: () => require('@expo-google-fonts/press-start-2p/400Regular/PressStart2P_400Regular.ttf'),
  },
};

export const PLAIN_FONT = 'modern';
