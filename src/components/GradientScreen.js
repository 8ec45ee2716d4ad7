import { LinearGradient } from 'expo-linear-gradient';
import { Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZE, SPACE } from '../constants/layout';
import { TYPE } from '../constants/typography';
import { ThemeProvider, createThemedStyles, useTheme } from '../contexts/ThemeContext';
import { Screen } from './Screen';

function Heading({ title, subtitle }) {
  const styles = useStyles();
  return (
    <View style={styles.heading}>
      <Text style={styles.title} role="heading">
        {title}
      </Text>
      {subtitle ? <Text style={styles.subtitle}>{subtitle}</Text> : null}
    </View>
  );
}

/** A Screen on the bright gradient, which runs under the header. The parts inside it turn white on glass. */
export function GradientScreen({ title, subtitle, children, ...props }) {
  const styles = useStyles();
  const { gradient } = useTheme();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const clearOfBars = {
    marginTop: top + SIZE.header,
    marginRight: right,
    marginBottom: bottom,
    marginLeft: left,
  };
  return (
    <LinearGradient colors={gradient} start={{ x: 0.1, y: 0 }} end={{ x: 0.9, y: 1 }} style={styles.fill}>
      <ThemeProvider onGradient>
        <Screen style={clearOfBars} contentStyle={styles.content} {...props}>
          {title ? <Heading title={title} subtitle={subtitle} /> : null}
          {children}
        </Screen>
      </ThemeProvider>
    </LinearGradient>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flex: 1 },
  content: { paddingTop: SPACE.xs, gap: SPACE.md },
  heading: { gap: SPACE.sm, paddingHorizontal: SPACE.xs, paddingBottom: SPACE.md },
  title: { ...TYPE.hero, color: colors.text },
  subtitle: { ...TYPE.body, lineHeight: 22, color: colors.text },
}));
