import { useEffect } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Toast from 'react-native-toast-message';
import { RADIUS, SPACE } from '../constants/layout';
import { THEMES } from '../constants/themes';
import { services } from '../services';

const TOGETHER_MS = 100;
const UNREAD_MS = 1500;
const readingTime = (text) => Math.min(2500 + 40 * text.length, 10000);

let latest = { lines: [], at: 0 };

function showLatest() {
  const text = latest.lines.join('\n');
  Toast.show({ text1: text, visibilityTime: readingTime(text) });
}

// Notices that arrive together, such as those kept while nobody listened, share one toast.
function announce(message) {
  const earlier = Date.now() - latest.at < TOGETHER_MS ? latest.lines : [];
  latest = { lines: [...new Set([...earlier, message])], at: Date.now() };
  // An error boundary posts in mid-commit, when the toast library has let go of its host.
  queueMicrotask(showLatest);
}

function Notice({ text, night }) {
  const { colors, shadow } = night ? THEMES.dark : THEMES.light;
  return (
    <View style={[styles.notice, { backgroundColor: colors.inverse, boxShadow: shadow.raised }]}>
      <Text
        role="alert"
        aria-live="polite"
        maxFontSizeMultiplier={1.5}
        style={[styles.text, { color: colors.onInverse }]}
      >
        {text}
      </Text>
    </View>
  );
}

/**
 * Shows `services.notices` as toasts that taps pass through. Both roots mount it while they are in view.
 * The one mounted last shows the toast, and hands it to the other if it leaves before the toast was read.
 */
export function NoticeToasts({ night, bottom }) {
  useEffect(() => {
    // A listener of its own, so that one root's leaving does not unsubscribe the other.
    const unsubscribe = services.notices.subscribe((message) => announce(message));
    return () => {
      unsubscribe();
      if (Date.now() - latest.at < UNREAD_MS) showLatest();
    };
  }, []);

  const config = { notice: ({ text1, isVisible }) => isVisible && <Notice text={text1} night={night} /> };
  return (
    <View style={[styles.layer, { bottom }]}>
      <Toast
        config={config}
        type="notice"
        position="bottom"
        bottomOffset={0}
        avoidKeyboard={false}
        swipeable={false}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, right: 0, left: 0, pointerEvents: 'none' },
  notice: {
    maxWidth: 420,
    marginHorizontal: SPACE.lg,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.md,
    pointerEvents: 'none',
  },
  text: { fontSize: 14, lineHeight: 20, pointerEvents: 'none' },
});
