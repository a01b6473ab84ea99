import { Screen } from './Screen';
import { getVisibleData, QueryView } from '../states/QueryView';
import { SkeletonList } from '../states/Skeleton';

/** For a screen whose footer needs the query's data: `children(data)` renders its own `Screen`. */
export function QueryScreen({ query, title, children }) {
  const data = getVisibleData(query);
  if (data !== undefined) return children(data);
  return (
    <Screen title={title}>
      <QueryView query={query} skeleton={<SkeletonList count={2} bodyHeight={120} />} />
    </Screen>
  );
}
