import { Screen } from './Screen';
import { getVisibleData, QueryView } from '../states/QueryView';
import { SkeletonList } from '../states/Skeleton';

/**
 * For a screen whose header, footer or form needs the query's data: `children(data)` renders its
 * own `Screen`. Until then, `screenProps` frame the loading and error states.
 */
export function QueryScreen({
  query,
  skeleton = <SkeletonList count={2} bodyHeight={120} />,
  children,
  ...screenProps
}) {
  const data = getVisibleData(query);
  if (data !== undefined) return children(data);
  return (
    <Screen {...screenProps}>
      <QueryView query={query} skeleton={skeleton} />
    </Screen>
  );
}
