import { Group } from '../../components/Group';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { SliderRow } from '../../components/SliderRow';
import { SwitchRow } from '../../components/SwitchRow';
import { TestField } from '../../components/TestField';
import { LayoutGroup } from './components/LayoutGroup';
import { formatLevel } from './constants';
import { useTypingSettings } from './useTypingSettings';

export default function TypingSettingsScreen({ navigation }) {
  const { settings, premium, languageNames, bind, slider, feedbackSlider, forgetLearnedWords } =
    useTypingSettings();

  return (
    <Screen footer={<TestField />}>
      <Group>
        <Row
          icon="globe-outline"
          title="Languages"
          detail={languageNames}
          lines={2}
          onPress={() => navigation.navigate('Languages')}
        />
      </Group>

      <Group title="Typing">
        <SwitchRow
          icon="text-outline"
          title="Auto-capitalization"
          detail="Starts each sentence with a capital"
          {...bind('autoCap')}
        />
        <SwitchRow
          icon="ellipsis-horizontal"
          title="Double-space period"
          detail="Two spaces end a sentence"
          {...bind('doubleSpacePeriod')}
        />
        <SwitchRow
          icon="bulb-outline"
          title="Suggestions"
          detail="Hold a suggestion to forget it"
          {...bind('suggestions')}
        />
        <SwitchRow
          icon="color-wand-outline"
          title="Autocorrect"
          detail={settings.suggestions ? 'English only. Backspace undoes it.' : 'Needs suggestions'}
          {...bind('autoCorrect')}
          value={settings.suggestions && settings.autoCorrect}
          disabled={!settings.suggestions}
        />
      </Group>

      <Group
        title="Key press"
        footer="Each skin has its own sound. Keys are quiet while the phone is on silent."
      >
        <SwitchRow icon="chatbox-outline" title="Key popup" {...bind('popup')} />
        <SliderRow
          icon="pulse-outline"
          title="Vibration"
          format={formatLevel}
          {...feedbackSlider('vibration')}
        />
        <SliderRow
          icon="volume-medium-outline"
          title="Sound"
          format={formatLevel}
          {...feedbackSlider('sound')}
        />
      </Group>

      <LayoutGroup
        premium={premium}
        bind={bind}
        slider={slider}
        onUnlock={() => navigation.navigate('Premium')}
      />

      <Group
        title="Privacy"
        footer="Learned words stay on this phone. Nothing is learned in password or incognito fields."
      >
        <Row icon="trash-outline" title="Forget learned words" danger onPress={forgetLearnedWords} />
      </Group>
    </Screen>
  );
}
