import { FeedFailure } from '../../../components/grid/TableGrid';
import { useWatched } from '../../../hooks/useWatched';
import { useOpenSheet } from '../SheetContext';

/** Why the view that was asked for could not be opened, if it could not. */
export interface ViewFailure {
  viewError: unknown;
  onRetryView(): void;
}

export function Notices({ viewError, onRetryView }: ViewFailure) {
  const { feed } = useOpenSheet();
  const { error } = useWatched(feed.state);

  if (viewError) {
    return <FeedFailure error={viewError} onRetry={onRetryView} />;
  }
  if (error) {
    return <FeedFailure error={error} onRetry={feed.retry} />;
  }
  return null;
}
