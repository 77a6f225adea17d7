import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '../../components';
import {SPACING} from '../../utils/sizes';
import {PlayButton, type Playback} from '../../widgets/Player';
import {useZoomLevel} from './canvas/useRenderWindow';
import {MAX_ZOOM, MIN_ZOOM, type Viewport} from './canvas/useViewport';
import type {RoutineEditor} from './useRoutineEditor';

interface TransportBarProps {
  playback: Playback;
  viewport: Viewport;
  editor: RoutineEditor;
}

export function TransportBar({
  playback,
  viewport: {zoom, setZoom, cancelScrub},
  editor,
}: TransportBarProps): ReactElement {
  const {t} = useTranslation();
  const zoomLevel = useZoomLevel(zoom);

  function goToStart(): void {
    cancelScrub();
    playback.seekTo(0);
  }

  return (
    <View style={styles.bar}>
      <View style={styles.group}>
        <IconButton
          icon="undo"
          label={t('common.undo')}
          disabled={!editor.canUndo}
          onPress={editor.undo}
        />
        <IconButton
          icon="redo"
          label={t('common.redo')}
          disabled={!editor.canRedo}
          onPress={editor.redo}
        />
      </View>
      <View style={styles.group}>
        <IconButton
          icon="skip-previous"
          label={t('timeline.goToStart')}
          onPress={goToStart}
        />
        <PlayButton playback={playback} size={48} />
      </View>
      <View style={styles.group}>
        <IconButton
          icon="magnify-minus-outline"
          label={t('timeline.zoomOut')}
          disabled={zoomLevel <= MIN_ZOOM}
          onPress={() => setZoom(zoom.get() / 2)}
        />
        <IconButton
          icon="magnify-plus-outline"
          label={t('timeline.zoomIn')}
          disabled={zoomLevel >= MAX_ZOOM}
          onPress={() => setZoom(zoom.get() * 2)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.xs,
    paddingBottom: SPACING.xs,
  },
  group: {flexDirection: 'row', alignItems: 'center'},
});
