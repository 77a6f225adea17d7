import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import {
  AppText,
  Button,
  EmptyState,
  IconButton,
  Sheet,
} from '../../../components';
import {selectVersions} from '../../../core/workbook/versions';
import type {Routine} from '../../../domain/routine/types';
import type {WorkbookVersion} from '../../../domain/workbook/types';
import {createStylesHook} from '../../../hooks/createStylesHook';
import {useAppSelector} from '../../../hooks/useStore';
import {RADIUS, SPACING} from '../../../utils/sizes';
import {showToast} from '../../../utils/toast';
import {EditorPage} from '../Notes/EditorPage';
import {formatVersionTime, VersionRow} from './VersionRow';

interface VersionBrowserProps {
  routine: Routine;
  getCurrentHtml(): string;
  onRestore(html: string): void;
  onClose(): void;
}

function VersionBrowser({
  routine,
  getCurrentHtml,
  onRestore,
  onClose,
}: VersionBrowserProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const versions = useAppSelector(state => selectVersions(state, routine.id));
  const [currentHtml] = useState(getCurrentHtml);
  const [selectedVersion, setSelectedVersion] =
    useState<WorkbookVersion | null>(null);

  function restoreVersion({html}: WorkbookVersion): void {
    onRestore(html);
    onClose();
    showToast('success', t('workbook.versions.restored'));
  }

  if (versions.length === 0) {
    return (
      <EmptyState
        icon="history"
        title={t('workbook.versions.emptyTitle')}
        message={t('workbook.versions.emptyMessage')}
      />
    );
  }
  if (!selectedVersion) {
    return (
      <FlatList
        data={[...versions].reverse()}
        renderItem={({item}) => (
          <VersionRow
            version={item}
            currentHtml={currentHtml}
            onPress={() => setSelectedVersion(item)}
          />
        )}
      />
    );
  }
  return (
    <>
      <View style={styles.header}>
        <IconButton
          variant="muted"
          icon="chevron-left"
          label={t('workbook.versions.showAll')}
          onPress={() => setSelectedVersion(null)}
        />
        <AppText variant="label" style={styles.time}>
          {formatVersionTime(selectedVersion, t)}
        </AppText>
      </View>
      <View style={styles.preview}>
        <EditorPage
          routine={routine}
          label={t('workbook.versions.preview')}
          isEditable={false}
          getHtml={() => selectedVersion.html}
        />
      </View>
      <Button
        icon="backup-restore"
        label={t('workbook.versions.restore')}
        onPress={() => restoreVersion(selectedVersion)}
      />
    </>
  );
}

export function VersionsSheet({
  isOpen,
  ...browserProps
}: VersionBrowserProps & {isOpen: boolean}): ReactElement {
  const {t} = useTranslation();
  return (
    <Sheet
      isFullHeight
      title={t('workbook.versions.title')}
      isOpen={isOpen}
      onClose={browserProps.onClose}>
      <VersionBrowser {...browserProps} />
    </Sheet>
  );
}

const useStyles = createStylesHook(palette => ({
  header: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  time: {flex: 1},
  preview: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: palette.divider,
  },
}));
