import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Button, Card, ListRow} from '../../components';
import {formatDate} from '../../domain/formatDate';
import {formatDuration} from '../../domain/formatDuration';
import type {PracticeSession} from '../../domain/progress/practice';
import {useAppNavigation} from '../../hooks/useAppNavigation';

const INITIAL_ROW_COUNT = 5;
const PAGE_SIZE = 20;

export function RecentPractices({
  practices,
}: {
  practices: PracticeSession[];
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  return (
    <Card title={t('progress.recent.title')}>
      {practices.length === 0 && (
        <>
          <AppText tone="textMuted">{t('progress.recent.empty')}</AppText>
          <Button
            variant="secondary"
            label={t('progress.recent.openStudio')}
            onPress={() => navigation.navigate('Tabs', {screen: 'StudioTab'})}
          />
        </>
      )}
      {practices.slice(0, rowCount).map(practice => (
        <ListRow
          key={practice.id}
          title={practice.refName}
          subtitle={t(`practiceLog.subtitle.${practice.refType}`, {
            date: formatDate(practice.localDate),
          })}
          trailing={
            <AppText variant="label" tone="accent">
              {formatDuration(practice.durationMs)}
            </AppText>
          }
          onPress={() =>
            navigation.navigate('PracticeSummary', {practiceId: practice.id})
          }
        />
      ))}
      {practices.length > rowCount && (
        <Button
          isCompact
          variant="plain"
          label={t('progress.recent.showMore')}
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </Card>
  );
}
