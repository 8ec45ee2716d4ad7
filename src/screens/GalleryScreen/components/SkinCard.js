import { memo } from 'react';
import { Text, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { useTheme } from '../../../contexts/ThemeContext';
import { SkinThumbnail } from '../../../skins/drawing/SkinThumbnail';
import { useStyles } from '../styles';

export const SkinCard = memo(function SkinCard({ skin, width, worn, locked, onOpen }) {
  const styles = useStyles();
  const { dark, colors } = useTheme();
  const label = [
    skin.name,
    worn && 'in use',
    locked && 'needs Premium',
    skin.missing && `${skin.missing} missing`,
  ];

  return (
    <Card
      testID="skin-card"
      aria-label={label.filter(Boolean).join(', ')}
      style={[styles.card, { width }]}
      onPress={() => onOpen(skin.id)}
    >
      <SkinThumbnail skin={skin} night={dark} width={width} />
      <View style={styles.caption}>
        <Text style={styles.cardName} numberOfLines={1}>
          {skin.name}
        </Text>
        {skin.background.type === 'video' && <Icon name="videocam" size={18} color={colors.muted} />}
        {skin.missing ? <Icon name="warning" size={18} color={colors.danger} /> : null}
        {worn && <Icon name="checkmark-circle" size={22} color={colors.accent} />}
        {locked && (
          <View style={styles.lock}>
            <Icon name="lock-closed" size={12} color={colors.text} />
          </View>
        )}
      </View>
      {worn && <View style={styles.wornRing} />}
    </Card>
  );
});
