import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../components';
import {formatDuration} from '../../domain/formatDuration';
import {getMoveLink} from '../../domain/link/moveLink';
import type {MoveDraft} from '../../domain/move/types';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useConfirm} from '../../hooks/useConfirm';
import {MoveSourceSheet} from '../../widgets/MoveSourceSheet';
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

  function confirmReplacement(): Promise<boolean> {
    return requestConfirmation({
      title: t('moveEditor.source.replaceTitle'),
      message: t('moveEditor.source.replaceMessage'),
      confirmLabel: t('moveEditor.source.confirmReplace'),
      isDestructive: true,
    });
  }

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
          onPress={() => navigation.navigate('PasteLink', {draftId: id})}
        />
      )}
      <MoveSourceSheet
        title={title}
        isOpen={openSheet === 'source'}
        draftId={id}
        isLinkOffered={!isLink}
        shouldOpenSource={() => isLink || confirmReplacement()}
        onClose={() => onSheetChange(null)}
      />
    </>
  );
}
