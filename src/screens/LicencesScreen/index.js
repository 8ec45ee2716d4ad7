import { Text } from 'react-native';
import SECTIONS from '../../../assets/licences.json';
import { Group } from '../../components/Group';
import { Screen } from '../../components/Screen';
import { Credit } from './components/Credit';
import { useStyles } from './styles';

export default function LicencesScreen() {
  const styles = useStyles();
  return (
    <Screen>
      <Text style={styles.introduction}>
        Coral Keyboard is built with the work of these people and projects. Tap one to read its notice.
      </Text>
      {SECTIONS.map(({ title, credits }) => (
        <Group key={title} title={title}>
          {credits.map((credit, index) => (
            <Credit key={index} {...credit} />
          ))}
        </Group>
      ))}
    </Screen>
  );
}
