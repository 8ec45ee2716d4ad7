import { createElement, memo, useMemo } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';
import { PanelContext, usePalette } from '../contexts';
import { PanelEmpty } from '../parts/PanelEmpty';
import { PanelKey } from '../parts/PanelKey';
import { loadPanel } from './registry';

const Panel = ({ name }) => createElement(loadPanel(name));

/** Puts a panel where the keys were. A panel that fails takes nothing else with it. */
export const PanelFrame = memo(function PanelFrame({ name, geometry: { keyArea, toolbarHeight }, onPanel }) {
  const palette = usePalette();
  const { x, width } = keyArea;
  const height = keyArea.y + keyArea.height - toolbarHeight;
  const panel = useMemo(() => ({ close: () => onPanel(null), width, height }), [onPanel, width, height]);

  const failure = (
    <PanelEmpty
      icon="warning-outline"
      title="This panel couldn’t open"
      message="Nothing was lost, and the keys still work."
    >
      <PanelKey accent label="Show the keys" onPress={panel.close} />
    </PanelEmpty>
  );

  return (
    <View style={[styles.scrim, { backgroundColor: palette.panel }]}>
      <View testID="panel" style={[styles.panel, { left: x, width, height }]}>
        <PanelContext value={panel}>
          <ErrorBoundary key={name} fallback={failure}>
            <Panel name={name} />
          </ErrorBoundary>
        </PanelContext>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({ scrim: { flex: 1 }, panel: { overflow: 'hidden' } });
