import { memo } from 'react';
import { ChoiceRow } from '../../../components/ChoiceRow';
import { LANGUAGES } from '../../../typing/languages';

export const LayoutChoice = memo(function LayoutChoice({ code, layout, onChoose }) {
  const { name, layouts } = LANGUAGES[code];
  return (
    <ChoiceRow
      icon="keypad-outline"
      title={`${name} layout`}
      options={Object.keys(layouts).map((id) => ({ value: id, label: layouts[id].name }))}
      value={layout}
      onValueChange={(id) => onChoose(code, id)}
    />
  );
});
