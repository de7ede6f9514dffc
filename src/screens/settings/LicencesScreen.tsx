import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  BottomSheet,
  Card,
  List,
  LongText,
  Row,
  Screen,
  SearchBar,
  Text,
} from '../../components';
import { spacing } from '../../theme';
import { NoMatches } from '../library/NoMatches';
import licences from './licences.json';

type Project = (typeof licences.projects)[number];

const TEXTS: Record<string, string | undefined> = licences.texts;

export function LicencesScreen() {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [shown, setShown] = useState<Project | null>(null);

  const wanted = search.trim().toLowerCase();
  const projects = licences.projects.filter(({ name }) =>
    name.toLowerCase().includes(wanted),
  );

  return (
    <Screen
      title={t('settings.licences.title')}
      subtitle={t('settings.licences.count', {
        count: licences.projects.length,
      })}
      scroll={false}
    >
      <List
        data={projects}
        keyExtractor={project => project.name}
        ListHeaderComponent={
          <SearchBar
            label={t('settings.licences.search')}
            value={search}
            onChangeText={setSearch}
            style={styles.search}
          />
        }
        ListEmptyComponent={
          <NoMatches search={search} onClear={() => setSearch('')} />
        }
        renderItem={({ item }) => (
          <Card flush>
            <Row
              label={item.name}
              description={item.licence}
              onPress={() => setShown(item)}
            />
          </Card>
        )}
      />

      {shown && (
        <BottomSheet
          title={shown.name}
          subtitle={shown.licence}
          onClose={() => setShown(null)}
        >
          {shown.notice !== '' && (
            <Text variant="captionStrong">{shown.notice}</Text>
          )}
          <LongText variant="caption">
            {TEXTS[shown.text] ??
              t('settings.licences.noText', { licence: shown.licence })}
          </LongText>
        </BottomSheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ search: { marginBottom: spacing.md } });
