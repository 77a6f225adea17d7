import {useCallback, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Button, IconButton, ScreenFrame} from '../../components';
import {acceptEdit} from '../../domain/routine/editResult';
import {dropItem, type LaneItem} from '../../domain/routine/laneItems';
import {addTrack} from '../../domain/routine/trackEdits';
import type {Routine} from '../../domain/routine/types';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {SPACING} from '../../utils/sizes';
import {showToast} from '../../utils/toast';
import {useMusicImport} from '../../widgets/RoutineForms';
import {TimelineCanvas} from './canvas/TimelineCanvas';
import {useViewport} from './canvas/useViewport';
import {Preview} from './Preview';
import {SelectionBar} from './SelectionBar';
import {RoutineMenus} from './sheets/RoutineMenus';
import {TrackMenu} from './sheets/TrackMenu';
import {Toolbar} from './Toolbar';
import {TransportBar} from './TransportBar';
import {useRoutineEditor} from './useRoutineEditor';
import {useSelection} from './useSelection';
import {useTimelinePlayback} from './useTimelinePlayback';

/** With larger text, a labelled header button leaves no room for the title. */
const MAX_LABELED_ACTION_FONT_SCALE = 1.3;

export function TimelineEditor({routine}: {routine: Routine}): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {width, height, fontScale} = useWindowDimensions();
  const isLandscape = width > height;
  const playback = useTimelinePlayback(routine);
  const viewport = useViewport(playback);
  const editor = useRoutineEditor(routine);
  const selection = useSelection(routine);
  const musicImport = useMusicImport(message => showToast('error', message));
  const [openMenu, setOpenMenu] = useState<'routine' | 'music' | 'track'>();
  const {editRoutine} = editor;

  const handleDrop = useCallback(
    (item: LaneItem) => editRoutine(current => dropItem(current, item)),
    [editRoutine],
  );
  const openCountEditor = useCallback(
    (positionMs: number) =>
      navigation.navigate('CountEditor', {
        ownerType: 'routine',
        ownerId: routine.id,
        positionMs,
      }),
    [navigation, routine.id],
  );

  function addActiveTrack(): void {
    if (editRoutine(addTrack).ok) {
      selection.selectTrack(routine.trackNames.length);
    }
  }

  function openTrackMenu(track: number): void {
    selection.selectTrack(track);
    setOpenMenu('track');
  }

  function closeMenu(): void {
    setOpenMenu(undefined);
  }

  const musicLabel = routine.musicPath
    ? routine.musicName
    : t('routines.noMusic');
  const practiseProps = {
    label: t('common.practise'),
    onPress: () =>
      navigation.navigate('Studio', {refType: 'routine', refId: routine.id}),
  };
  return (
    <ScreenFrame
      layout="stage"
      title={routine.name}
      subtitle={musicLabel === routine.name ? undefined : musicLabel}
      onBack={navigation.goBack}
      actions={
        <>
          {fontScale > MAX_LABELED_ACTION_FONT_SCALE ? (
            <IconButton
              variant="primary"
              icon="dance-ballroom"
              {...practiseProps}
            />
          ) : (
            <Button isCompact {...practiseProps} />
          )}
          <IconButton
            icon="dots-vertical"
            label={t('common.more')}
            onPress={() => setOpenMenu('routine')}
          />
        </>
      }>
      <View style={[styles.body, isLandscape && styles.landscapeBody]}>
        <View
          style={isLandscape ? styles.landscapePlayer : styles.portraitPlayer}>
          <Preview
            routine={routine}
            playback={playback}
            track={selection.activeTrack}
            musicImport={musicImport}
            onAcceptCounts={counts =>
              editRoutine(current => acceptEdit({...current, ...counts}))
            }
          />
          <TransportBar
            playback={playback}
            viewport={viewport}
            editor={editor}
          />
        </View>
        <View
          style={isLandscape ? styles.landscapeEditor : styles.portraitEditor}>
          <TimelineCanvas
            routine={routine}
            playback={playback}
            viewport={viewport}
            selectedItem={selection.item}
            activeTrack={selection.activeTrack}
            onSelectItem={selection.selectItem}
            onDropItem={handleDrop}
            onPressLane={lane =>
              selection.selectTrack(
                lane < routine.trackNames.length ? lane : selection.activeTrack,
              )
            }
            onPressSection={openCountEditor}
            onPressMusic={() => setOpenMenu('music')}
            onPressTrack={openTrackMenu}
            onAddTrack={addActiveTrack}
            style={styles.canvas}
          />
          <SelectionBar
            routine={routine}
            selection={selection}
            playback={playback}
            editRoutine={editRoutine}
          />
          <Toolbar
            routine={routine}
            selection={selection}
            playback={playback}
            editRoutine={editRoutine}
            onOpenCounts={openCountEditor}
          />
        </View>
      </View>
      <RoutineMenus
        routine={routine}
        editor={editor}
        musicImport={musicImport}
        isRoutineMenuOpen={openMenu === 'routine'}
        isMusicMenuOpen={openMenu === 'music'}
        onClose={closeMenu}
      />
      <TrackMenu
        routine={routine}
        track={selection.activeTrack}
        editRoutine={editRoutine}
        isOpen={openMenu === 'track'}
        onClose={closeMenu}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  body: {flex: 1, paddingTop: SPACING.sm},
  landscapeBody: {flexDirection: 'row'},
  portraitPlayer: {flex: 1, minHeight: '33%'},
  portraitEditor: {flexShrink: 1, maxHeight: '67%'},
  landscapePlayer: {flex: 2, minWidth: 280},
  landscapeEditor: {flex: 3},
  canvas: {flexGrow: 1, flexShrink: 1},
});
