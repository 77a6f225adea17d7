import type {TFunction} from 'i18next';
import truncate from 'lodash/truncate';
import unescape from 'lodash/unescape';
import moment from 'moment';
import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Icon, ListRow} from '../../../components';
import {
  isPictureWord,
  listDeletedWords,
} from '../../../domain/workbook/notes/deletedText';
import type {WorkbookVersion} from '../../../domain/workbook/types';
import {SPACING} from '../../../utils/sizes';

const EXCERPT_LENGTH = 70;

interface VersionRowProps {
  version: WorkbookVersion;
  currentHtml: string;
  onPress(): void;
}

export function formatVersionTime(
  {savedAt}: WorkbookVersion,
  t: TFunction,
): string {
  return moment(savedAt).calendar({
    sameDay: t('workbook.versions.today'),
    lastDay: t('workbook.versions.yesterday'),
    lastWeek: t('workbook.versions.thisWeek'),
    sameElse: t('workbook.versions.older'),
  });
}

function describeDeletions(deletedWords: string[], t: TFunction): string {
  if (deletedWords.length === 0) {
    return t('workbook.versions.nothingDeleted');
  }
  const words = deletedWords.filter(word => !isPictureWord(word));
  const text = truncate(unescape(words.join(' ')), {
    length: EXCERPT_LENGTH,
    omission: '…',
  });
  return text
    ? t('workbook.versions.deletedText', {text})
    : t('workbook.versions.deletedPicture');
}

export function VersionRow({
  version,
  currentHtml,
  onPress,
}: VersionRowProps): ReactElement {
  const {t} = useTranslation();
  const deletions = useMemo(
    () => describeDeletions(listDeletedWords(version.html, currentHtml), t),
    [currentHtml, t, version.html],
  );
  return (
    <ListRow
      title={formatVersionTime(version, t)}
      subtitle={deletions}
      trailing={<Icon name="chevron-right" tone="textMuted" />}
      onPress={onPress}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({row: {paddingVertical: SPACING.sm}});
