import { useState } from 'react';

import { SYMBOL_GROUPS } from '../../../pads/symbols';
import { useKeyboard } from '../../contexts';
import { PanelTabs } from '../../parts/PanelTabs';
import { GlyphGrid } from './GlyphGrid';

export function SymbolPad({ width }) {
  const keyboard = useKeyboard();
  const [group, setGroup] = useState(SYMBOL_GROUPS[0].id);
  const { label, symbols } = SYMBOL_GROUPS.find(({ id }) => id === group);
  return (
    <>
      <PanelTabs tabs={SYMBOL_GROUPS} value={group} onChange={setGroup} />
      <GlyphGrid label={label} glyphs={symbols} width={width} fontSize={22} onPress={keyboard.insert} />
    </>
  );
}
