import { ChoiceRow } from '../../../components/ChoiceRow';
import { Group } from '../../../components/Group';
import { Row } from '../../../components/Row';
import { SliderRow } from '../../../components/SliderRow';
import { SwitchRow } from '../../../components/SwitchRow';
import { HANDS, formatDp, formatPercent } from '../constants';

/** The Premium settings. Without Premium they show what the keyboard uses now, and cannot be changed. */
export function LayoutGroup({ premium, bind, slider, onUnlock }) {
  const disabled = !premium;
  const percent = { step: 5, format: formatPercent, disabled };
  return (
    <Group title="Layout">
      {!premium && (
        <Row
          icon="lock-closed-outline"
          title="Unlock with Premium"
          detail="Size the keyboard to fit your hands"
          onPress={onUnlock}
        />
      )}
      <SliderRow icon="resize-outline" title="Key height" {...percent} {...slider('keyHeightPct')} />
      <SliderRow
        icon="phone-portrait-outline"
        title="Key width in portrait"
        {...percent}
        {...slider('keyWidthPortraitPct')}
      />
      <SliderRow
        icon="phone-landscape-outline"
        title="Key width in landscape"
        {...percent}
        {...slider('keyWidthLandscapePct')}
      />
      <SliderRow
        icon="push-outline"
        title="Bottom padding"
        step={4}
        format={formatDp}
        disabled={disabled}
        {...slider('bottomPadding')}
      />
      <ChoiceRow
        icon="hand-left-outline"
        title="One-handed mode"
        options={HANDS}
        disabled={disabled}
        {...bind('oneHanded')}
      />
      <SwitchRow icon="keypad-outline" title="Number row" disabled={disabled} {...bind('numberRow')} />
      <SwitchRow icon="code-outline" title="Arrow row" disabled={disabled} {...bind('arrowRow')} />
      <SwitchRow
        icon="swap-horizontal-outline"
        title="Swap side columns"
        detail="Puts backspace on the left"
        disabled={disabled}
        {...bind('swapSideColumns')}
      />
    </Group>
  );
}
