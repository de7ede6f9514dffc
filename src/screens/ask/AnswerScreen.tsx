import { useTranslation } from 'react-i18next';
import { EmptyState, ErrorState, Screen } from '../../components';
import { TableGrid } from '../../components/grid/TableGrid';
import { useServices } from '../../context/ServicesContext';
import { useWatched } from '../../hooks/useWatched';
import { useRouteParams } from '../../navigation/hooks';
import { AnswerActions } from './components/AnswerActions';
import { useAnswer } from './useAnswer';

/** An answer as a sheet of its own, which Save adds to the library. */
export function AnswerScreen() {
  const { t } = useTranslation();
  const { requestId } = useRouteParams<'Answer'>();
  const requests = useWatched(useServices().ask.history.requests);
  const { answer, table } = useAnswer(requestId);

  const request = requests.find(({ id }) => id === requestId);

  if (!request || !answer || table.error) {
    return (
      <Screen title={t('ask.answer.title')}>
        {table.error ? (
          <ErrorState error={table.error} onRetry={table.retry} />
        ) : (
          <EmptyState
            icon="history"
            title={t('ask.answer.title')}
            message={t('ask.answer.expired')}
          />
        )}
      </Screen>
    );
  }

  const rows = t('common.rows', { count: answer.rowCount });

  return (
    <Screen
      width="full"
      scroll={false}
      title={request.question}
      subtitle={
        request.resultSheetId ? rows : `${rows} · ${t('ask.answer.unsaved')}`
      }
      footer={
        <AnswerActions request={request} answer={answer} table={table.data} />
      }
    >
      {table.data && (
        <TableGrid table={table.data} label={t('ask.answer.title')} />
      )}
    </Screen>
  );
}
