import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../../constants/layout';
import { useKeyboardView } from '../../contexts';
import { KeyboardText } from '../../parts/KeyboardText';
import { PanelEmpty } from '../../parts/PanelEmpty';
import { PanelTabs } from '../../parts/PanelTabs';
import { StampKeys } from './StampKeys';
import { StyleKeys } from './StyleKeys';

const TABS = [
  { id: 'styles', label: 'Styles', hint: 'Tap to restyle your line', Keys: StyleKeys },
  { id: 'stamps', label: 'Stamps', hint: 'Tap to send your line as an image', Keys: StampKeys },
];

export default function FancyPanel() {
  const readable = useKeyboardView((view) => view.privacy.read);
  const [tab, setTab] = useState(TABS[0].id);
  const { hint, Keys } = TABS.find(({ id }) => id === tab);

  if (!readable) {
    return (
      <PanelEmpty
        icon="eye-off-outline"
        title="Not available in this field"
        message="Fancy text and stamps start from your line, and the keyboard never reads passwords or terminals."
      />
    );
  }
  return (
    <>
      <View style={styles.heading}>
        <PanelTabs tabs={TABS} value={tab} onChange={setTab} />
        <KeyboardText tone="mutedLabel" numberOfLines={2} style={styles.hint}>
          {hint}
        </KeyboardText>
      </View>
      <Keys />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center' },
  hint: { flex: 1, paddingRight: SPACE.md, fontSize: 12, textAlign: 'right' },
});
