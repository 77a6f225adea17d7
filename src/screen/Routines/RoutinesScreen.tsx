import {FlashList} from '@shopify/flash-list';
import orderBy from 'lodash/orderBy';
import {useCallback, useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  ActionSheet,
  AppText,
  Button,
  EmptyState,
  FloatingButton,
  IconButton,
  ScreenFrame,
  type SheetAction,
} from '../../components';
import {updateRoutine} from '../../core/slices/routines.slice';
import {FREE_LIMITS} from '../../domain/plan/access';
import type {Routine} from '../../domain/routine/types';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useCommitAction} from '../../hooks/useCommitAction';
import {useFocusedSelector} from '../../hooks/useFocusedSelector';
import {usePlan} from '../../hooks/usePlan';
import {
  FLOATING_BUTTON_CLEARANCE,
  MAX_CONTENT_WIDTH,
  SPACING,
} from '../../utils/sizes';
import {RenameRoutineSheet, useDeleteRoutine} from '../../widgets/RoutineForms';
import {NewRoutineSheet} from './NewRoutineSheet';
import {RoutineCard} from './RoutineCard';

export function RoutinesScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {isPro, requireQuota} = usePlan();
  const commitAction = useCommitAction();
  const confirmAndDelete = useDeleteRoutine();
  const routinesById = useFocusedSelector(state => state.routines);
  const routines = useMemo(
    () => orderBy(Object.values(routinesById), 'updatedAt', 'desc'),
    [routinesById],
  );
  const [openSheet, setOpenSheet] = useState<'new' | 'options' | 'rename'>();
  const [selectedRoutine, setSelectedRoutine] = useState<Routine>();

  const openRoutine = useCallback(
    (routineId: string) => navigation.navigate('Timeline', {routineId}),
    [navigation],
  );
  const showOptions = useCallback((routine: Routine) => {
    setSelectedRoutine(routine);
    setOpenSheet('options');
  }, []);

  function closeSheet(): void {
    setOpenSheet(undefined);
  }

  function startNewRoutine(): void {
    if (requireQuota('routines') > 0) {
      setOpenSheet('new');
    }
  }

  function finishNewRoutine(routineId: string | undefined): void {
    closeSheet();
    if (routineId) {
      openRoutine(routineId);
    }
  }

  function listActions(routine: Routine): SheetAction[] {
    return [
      {
        label: t('common.practise'),
        icon: 'play',
        onPress: () =>
          navigation.navigate('Studio', {
            refType: 'routine',
            refId: routine.id,
          }),
      },
      {
        label: t('timeline.workbook'),
        icon: 'notebook-outline',
        onPress: () => navigation.navigate('Workbook', {routineId: routine.id}),
      },
      {
        label: t('routines.rename'),
        icon: 'pencil-outline',
        onPress: () => setOpenSheet('rename'),
      },
      {
        label: t('routines.delete'),
        icon: 'trash-can-outline',
        isDestructive: true,
        onPress: () => confirmAndDelete(routine),
      },
    ];
  }

  const isEmpty = routines.length === 0;
  return (
    <>
      <ScreenFrame
        title={t('common.tabs.RoutinesTab')}
        layout={isEmpty ? 'scroll' : 'fill'}
        actions={
          <IconButton
            icon="file-import-outline"
            label={t('packages.open')}
            onPress={() => navigation.navigate('PackageImport')}
          />
        }
        floatingButton={
          !isEmpty && (
            <FloatingButton
              label={t('routines.newRoutine')}
              onPress={startNewRoutine}
            />
          )
        }>
        {isEmpty ? (
          <EmptyState
            icon="music-note-plus"
            title={t('routines.empty.title')}
            message={t('routines.empty.message')}>
            <Button
              icon="plus"
              label={t('routines.newRoutine')}
              onPress={startNewRoutine}
            />
          </EmptyState>
        ) : (
          <View style={styles.column}>
            <FlashList
              data={routines}
              keyExtractor={routine => routine.id}
              maintainVisibleContentPosition={{disabled: true}}
              contentContainerStyle={styles.list}
              renderItem={({item}) => (
                <RoutineCard
                  routine={item}
                  onOpen={openRoutine}
                  onShowOptions={showOptions}
                />
              )}
              ListFooterComponent={
                !isPro && routines.length <= FREE_LIMITS.routines ? (
                  <AppText variant="caption" tone="textMuted" align="center">
                    {t('routines.freeUsage', {
                      used: routines.length,
                      limit: FREE_LIMITS.routines,
                    })}
                  </AppText>
                ) : null
              }
            />
          </View>
        )}
      </ScreenFrame>
      {openSheet === 'new' && <NewRoutineSheet onFinished={finishNewRoutine} />}
      {selectedRoutine && (
        <ActionSheet
          title={selectedRoutine.name}
          isOpen={openSheet === 'options'}
          onClose={closeSheet}
          actions={listActions(selectedRoutine)}
        />
      )}
      {selectedRoutine && openSheet === 'rename' && (
        <RenameRoutineSheet
          name={selectedRoutine.name}
          onRename={name =>
            commitAction(updateRoutine(selectedRoutine.id, {name}))
          }
          onFinished={closeSheet}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  column: {
    flex: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
  },
  list: {padding: SPACING.lg, paddingBottom: FLOATING_BUTTON_CLEARANCE},
});
