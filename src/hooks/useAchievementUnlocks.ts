import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {shallowEqual} from 'react-redux';
import {selectPendingAchievementIds} from '../core/progress/selectors';
import {unlockAchievement} from '../core/slices/achievements.slice';
import {showToast} from '../utils/toast';
import {useAppNavigation} from './useAppNavigation';
import {useAppDispatch, useAppSelector} from './useStore';

function useIsStudioOpen(): boolean {
  const navigation = useAppNavigation();
  const [isStudioOpen, setIsStudioOpen] = useState(false);
  useEffect(
    () =>
      navigation.addListener('state', ({data}) => {
        // The container has no state before the first navigation.
        const routes = data.state?.routes ?? [];
        setIsStudioOpen(routes.some(route => route.name === 'Studio'));
      }),
    [navigation],
  );
  return isStudioOpen;
}

/** Stores and announces each earned achievement, but never during a practice. */
export function useAchievementUnlocks(): void {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const isStudioOpen = useIsStudioOpen();
  const pendingIds = useAppSelector(
    state => (isStudioOpen ? [] : selectPendingAchievementIds(state)),
    shallowEqual,
  );

  useEffect(() => {
    if (pendingIds.length === 0) {
      return;
    }
    const unlockedAt = new Date().toISOString();
    pendingIds.forEach(id => dispatch(unlockAchievement({id, unlockedAt})));
    const names = pendingIds.map(id => t(`progress.achievements.${id}.name`));
    showToast(
      'success',
      t('progress.achievements.announcement', {
        count: names.length,
        names: names.join(', '),
      }),
    );
  }, [dispatch, pendingIds, t]);
}
