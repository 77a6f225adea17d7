import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {
  EmptyState,
  IconButton,
  ScreenFrame,
  SegmentedControl,
} from '../../components';
import type {Routine} from '../../domain/routine/types';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {usePlan} from '../../hooks/usePlan';
import {useAppSelector} from '../../hooks/useStore';
import type {ScreenProps} from '../../utils/routes';
import {MAX_CONTENT_WIDTH, SPACING} from '../../utils/sizes';
import {getRoutineSource, MediaPlayer, usePlayback} from '../../widgets/Player';
import {CountSheet} from './CountSheet';
import {HeaderPlayer} from './Dock/HeaderPlayer';
import {RoutineDock} from './Dock/RoutineDock';
import {useIsKeyboardOpen} from './useIsKeyboardOpen';

const SEGMENTS = ['notes', 'countSheet'] as const;

function Workbook({routine}: {routine: Routine}): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const {requirePro} = usePlan();
  const isKeyboardOpen = useIsKeyboardOpen();
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('notes');
  const playback = usePlayback({source: getRoutineSource(routine)});

  function openHandout(): void {
    if (requirePro('export')) {
      navigation.navigate('Handout', {routineId: routine.id});
    }
  }

  const actions = isKeyboardOpen ? (
    <>
      <HeaderPlayer sections={routine.sections} playback={playback} />
      <IconButton
        icon="keyboard-close"
        label={t('workbook.hideKeyboard')}
        onPress={Keyboard.dismiss}
      />
    </>
  ) : (
    <IconButton
      icon="printer-outline"
      label={t('workbook.classPdf')}
      onPress={openHandout}
    />
  );

  return (
    // Edge-to-edge Android does not resize for the keyboard, so both phones pad.
    // The offset cancels the frame's bottom inset, which the keyboard covers.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.fill}>
      <ScreenFrame
        layout="fill"
        title={t('workbook.title')}
        subtitle={routine.name}
        onBack={navigation.goBack}
        actions={actions}>
        {!isKeyboardOpen && (
          <View style={[styles.column, styles.segments]}>
            <SegmentedControl
              label={t('workbook.title')}
              options={SEGMENTS.map(value => ({
                value,
                label: t(`workbook.segments.${value}`),
              }))}
              value={segment}
              onChange={value => setSegment(value)}
            />
          </View>
        )}
        <View style={styles.fill}>
          {segment === 'countSheet' && (
            <CountSheet routine={routine} playback={playback} />
          )}
        </View>
        <View style={styles.column}>
          <MediaPlayer playback={playback} />
          {!isKeyboardOpen && (
            <RoutineDock routine={routine} playback={playback} />
          )}
        </View>
      </ScreenFrame>
    </KeyboardAvoidingView>
  );
}

export function WorkbookScreen({route}: ScreenProps<'Workbook'>): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const routine = useAppSelector(
    ({routines}) => routines[route.params.routineId],
  );
  return routine ? (
    <Workbook key={routine.id} routine={routine} />
  ) : (
    <ScreenFrame title={t('workbook.title')} onBack={navigation.goBack}>
      <EmptyState
        icon="notebook-outline"
        title={t('workbook.routineDeleted')}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  column: {width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center'},
  segments: {padding: SPACING.sm, paddingTop: SPACING.md},
});
