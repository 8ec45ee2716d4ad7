import { useStore } from 'zustand';
import { Button } from '../../../components/Button';
import { services } from '../../../services';
import { useStyles } from '../styles';

export function SaveButton(props) {
  const styles = useStyles();
  const { premium } = useStore(services.premium.store);
  return (
    <Button
      title="Save"
      icon={premium ? undefined : 'lock-closed'}
      accessibilityHint={premium ? undefined : 'Needs Premium'}
      style={styles.save}
      {...props}
    />
  );
}
