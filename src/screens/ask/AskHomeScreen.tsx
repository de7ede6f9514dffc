import { useTranslation } from 'react-i18next';
import { EmptyState, IconButton, LockedState, Screen } from '../../components';
import { usePlanAllows } from '../../hooks/usePlanAllows';
import { useAppNavigation } from '../../navigation/hooks';
import { useAppSelector } from '../../redux/store';
import { Intro } from './components/Intro';
import { PastQuestions } from './components/PastQuestions';
import { SubjectPicker } from './components/SubjectPicker';

export function AskHomeScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isAllowed = usePlanAllows({ feature: 'ask' });
  const hasSheets = useAppSelector(state => state.library.sheets.length > 0);

  const openGuide = () => navigation.navigate('Guide');

  return (
    <Screen
      title={t('ask.title')}
      actions={
        <>
          <IconButton
            variant="soft"
            icon="help"
            label={t('ask.home.guide')}
            onPress={openGuide}
          />
          <IconButton
            variant="soft"
            icon="tune-variant"
            label={t('models.title')}
            onPress={() => navigation.navigate('ModelSettings')}
          />
        </>
      }
    >
      {!isAllowed && <LockedState feature="ask" />}

      {isAllowed && !hasSheets && (
        <EmptyState
          icon="creation"
          tone="ask"
          title={t('ask.home.emptyTitle')}
          message={t('ask.home.emptyMessage')}
          action={{
            label: t('ask.home.samples'),
            onPress: () =>
              navigation.navigate('Samples', {
                folderId: null,
                selected: 'taxi',
              }),
          }}
        />
      )}

      {isAllowed && hasSheets && (
        <>
          <Intro
            headline={t('ask.home.headline')}
            message={t('ask.home.promise')}
          />
          <SubjectPicker />
          <PastQuestions />
        </>
      )}
    </Screen>
  );
}
