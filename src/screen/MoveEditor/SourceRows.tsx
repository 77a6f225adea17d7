import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionSheet, ListRow, type SheetAction} from '../../components';
import {formatDuration} from '../../domain/formatDuration';
import {getMoveLink} from '../../domain/link/moveLink';
import type {MoveDraft} from '../../domain/move/types';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useConfirm} from '../../hooks/useConfirm';
import type {EditorSheetProps} from './editorSheet';

interface SourceRowsProps extends EditorSheetProps {
  draft: MoveDraft;
}

export function SourceRows({
  draft,
  openSheet,
  onSheetChange,
}: SourceRowsProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirm();
  const {id, sourceType, durationMs = 0} = draft;
  const isLink = sourceType === 'link';
  const title = t(
    isLink ? 'moveEditor.source.attach' : 'moveEditor.source.replace',
  );

  async function replaceSource(
    routeName: 'Film' | 'ImportClips' | 'PasteLink',
  ): Promise<void> {
    const isConfirmed =
      isLink ||
      (await requestConfirmation({
        title: t('moveEditor.source.replaceTitle'),
        message: t('moveEditor.source.replaceMessage'),
        confirmLabel: t('moveEditor.source.confirmReplace'),
        isDestructive: true,
      }));
    if (isConfirmed) {
      navigation.navigate(routeName, {draftId: id});
    }
  }

  const clipActions: SheetAction[] = [
    {
      label: t('moveEditor.source.film'),
      icon: 'video-outline',
      onPress: () => replaceSource('Film'),
    },
    {
      label: t('moveEditor.source.import'),
      icon: 'tray-arrow-down',
      onPress: () => replaceSource('ImportClips'),
    },
  ];
  const linkAction: SheetAction = {
    label: t('moveEditor.source.paste'),
    icon: 'link-variant',
    onPress: () => replaceSource('PasteLink'),
  };

  return (
    <>
      <ListRow
        icon={isLink ? 'paperclip' : 'swap-horizontal'}
        title={title}
        subtitle={
          isLink
            ? t('moveEditor.source.attachHint')
            : t(`moveEditor.source.${sourceType}`, {
                duration: formatDuration(durationMs),
              })
        }
        onPress={() => onSheetChange('source')}
      />
      {isLink && (
        <ListRow
          icon="link-variant"
          title={t('moveEditor.source.changeLink')}
          subtitle={getMoveLink(draft)?.siteName}
          onPress={linkAction.onPress}
        />
      )}
      <ActionSheet
        title={title}
        isOpen={openSheet === 'source'}
        actions={isLink ? clipActions : [...clipActions, linkAction]}
        onClose={() => onSheetChange(null)}
      />
    </>
  );
}
