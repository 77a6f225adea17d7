import {FlashList} from '@shopify/flash-list';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../../components';
import type {Routine} from '../../../domain/routine/types';
import {getSheetGrid} from '../../../domain/workbook/sheet/grid';
import {formatRowLabel} from '../../../domain/workbook/sheet/labels';
import type {Playback} from '../../../widgets/Player';

interface CountSheetProps {
  routine: Routine;
  playback: Playback;
}

export function CountSheet({routine, playback}: CountSheetProps): ReactElement {
  const {t} = useTranslation();
  return (
    <FlashList
      data={getSheetGrid(routine).rows}
      renderItem={({item: row}) => (
        <ListRow
          title={formatRowLabel(row, t)}
          onPress={() => playback.seekTo(row.startMs)}
        />
      )}
    />
  );
}
