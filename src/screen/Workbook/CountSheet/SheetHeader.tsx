import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  AppText,
  Button,
  Icon,
  Sheet,
  TextField,
  Touchable,
} from '../../../components';
import {updateRoutine} from '../../../core/slices/routines.slice';
import {getTrackName} from '../../../domain/routine/labels';
import {renameTrack} from '../../../domain/routine/trackEdits';
import {
  MAX_TRACK_NAME_LENGTH,
  type Routine,
} from '../../../domain/routine/types';
import {hasText} from '../../../domain/workbook/sheet/notes';
import {usePalette} from '../../../hooks/usePalette';
import {useAppDispatch} from '../../../hooks/useStore';
import {MIN_TOUCH_SIZE, RADIUS, SPACING} from '../../../utils/sizes';

/** The legend of tracks, which opens their names, and a hint on an empty sheet. */
export function SheetHeader({routine}: {routine: Routine}): ReactElement {
  const {t} = useTranslation();
  const palette = usePalette();
  const dispatch = useAppDispatch();
  const [isNaming, setIsNaming] = useState(false);
  const {trackNames} = routine;
  const displayNames = trackNames.map((_name, track) =>
    getTrackName(trackNames, track, t),
  );

  function saveTrackName(track: number, name: string): void {
    const result = renameTrack(routine, track, name.trim());
    if (result.ok) {
      dispatch(
        updateRoutine(routine.id, {trackNames: result.routine.trackNames}),
      );
    }
  }

  return (
    <View style={styles.header}>
      {!routine.countNotes.some(hasText) && (
        <AppText tone="textMuted">{t('countSheet.hint')}</AppText>
      )}
      <Touchable
        aria-label={t('countSheet.tracks.legend', {
          names: displayNames.join(', '),
        })}
        onPress={() => setIsNaming(true)}
        style={styles.legend}>
        {displayNames.map((name, track) => (
          <View key={track} style={styles.track}>
            <View
              style={[styles.swatch, {backgroundColor: palette.chart[track]}]}
            />
            <AppText
              variant="caption"
              numberOfLines={1}
              style={styles.trackName}>
              {name}
            </AppText>
          </View>
        ))}
        <Icon name="pencil-outline" size={16} tone="textMuted" />
      </Touchable>
      <Sheet
        title={t('countSheet.tracks.title')}
        isOpen={isNaming}
        onClose={() => setIsNaming(false)}
        footer={
          <Button label={t('common.done')} onPress={() => setIsNaming(false)} />
        }>
        {trackNames.map((name, track) => (
          <TrackNameField
            key={track}
            track={track}
            initialName={name}
            onChange={saveTrackName}
          />
        ))}
      </Sheet>
    </View>
  );
}

interface TrackNameFieldProps {
  track: number;
  initialName: string;
  onChange(track: number, name: string): void;
}

/** Holds its own text, because the stored name is trimmed. */
function TrackNameField({
  track,
  initialName,
  onChange,
}: TrackNameFieldProps): ReactElement {
  const {t} = useTranslation();
  const [name, setName] = useState(initialName);
  return (
    <TextField
      label={t('timeline.trackNumber', {number: track + 1})}
      placeholder={t('countSheet.tracks.placeholder')}
      value={name}
      maxLength={MAX_TRACK_NAME_LENGTH}
      onChangeText={text => {
        setName(text);
        onChange(track, text);
      }}
    />
  );
}

const styles = StyleSheet.create({
  header: {paddingHorizontal: SPACING.md},
  legend: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: SPACING.md,
  },
  track: {maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6},
  swatch: {width: 12, height: 12, borderRadius: RADIUS.pill},
  trackName: {flexShrink: 1},
});
