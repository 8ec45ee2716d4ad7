import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { describeFailure } from '../../services/database/failures';

/** Stands in for the rows of a paged list: its failure, or the given empty state once it has loaded. */
export function ListState({ list: { items, error, reload }, name, ...empty }) {
  if (!error) return items ? <EmptyState {...empty} /> : null;
  return (
    <EmptyState
      icon="alert-circle-outline"
      title="Not available"
      message={describeFailure(`read ${name}`, error)}
    >
      {!error.status && <Button variant="secondary" title="Try again" onPress={reload} />}
    </EmptyState>
  );
}
