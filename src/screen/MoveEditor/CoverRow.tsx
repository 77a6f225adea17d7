import compact from 'lodash/compact';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ActionSheet,
  ListRow,
  ProgressBar,
  type SheetAction,
} from '../../components';
import {StorageFullError} from '../../core/media';
import {
  chooseFrameCover,
  choosePhotoCover,
  resetCover,
} from '../../core/move/draftCover';
import type {AppThunk} from '../../core/store';
import type {MoveDraft} from '../../domain/move/types';
import {useAppDispatch} from '../../hooks/useStore';
import {showToast} from '../../utils/toast';
import {FramePicker} from '../../widgets/FramePicker';
import {MoveThumbnail} from '../../widgets/MoveCover';
import type {EditorSheetProps} from './editorSheet';

interface CoverRowProps extends EditorSheetProps {
  draft: MoveDraft;
  isBusy: boolean;
  onBusyChange(isBusy: boolean): void;
}

export function CoverRow({
  draft,
  isBusy,
  onBusyChange,
  openSheet,
  onSheetChange,
}: CoverRowProps): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const closeSheet = (): void => onSheetChange(null);

  async function changeCover(thunk: AppThunk<Promise<void>>): Promise<void> {
    onBusyChange(true);
    try {
      await dispatch(thunk);
    } catch (error) {
      showToast(
        'error',
        t(
          error instanceof StorageFullError
            ? 'common.notEnoughStorage'
            : 'moveEditor.cover.failed',
        ),
      );
    } finally {
      onBusyChange(false);
    }
  }

  const actions = compact<SheetAction>([
    draft.videoPath !== undefined && {
      label: t('moveEditor.cover.chooseFrame'),
      icon: 'filmstrip',
      onPress: () => onSheetChange('frame'),
    },
    {
      label: t('moveEditor.cover.choosePhoto'),
      icon: 'image-outline',
      onPress: () => changeCover(choosePhotoCover(draft.id)),
    },
    draft.coverSource && {
      label: t('moveEditor.cover.reset'),
      icon: 'auto-fix',
      onPress: () => changeCover(resetCover(draft.id)),
    },
  ]);

  return (
    <>
      <ListRow
        title={t('moveEditor.cover.title')}
        subtitle={t(
          `moveEditor.cover.source.${draft.coverSource ?? 'automatic'}`,
        )}
        icon="image-outline"
        trailing={<MoveThumbnail move={draft} />}
        disabled={isBusy}
        onPress={() => onSheetChange('cover')}
      />
      {isBusy && <ProgressBar label={t('common.loading')} />}
      <ActionSheet
        title={t('moveEditor.cover.title')}
        isOpen={openSheet === 'cover'}
        actions={actions}
        onClose={closeSheet}
      />
      <FramePicker
        move={draft}
        isOpen={openSheet === 'frame'}
        onClose={closeSheet}
        onPick={atMs => {
          closeSheet();
          changeCover(chooseFrameCover(draft.id, atMs));
        }}
      />
    </>
  );
}
