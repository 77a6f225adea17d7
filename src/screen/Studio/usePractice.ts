import {useTranslation} from 'react-i18next';
import {usePracticeLog} from '../../hooks/usePracticeLog';
import type {RootStackParams} from '../../utils/routes';
import type {HandsFree} from '../../widgets/HandsFree';
import {useHandsFreeControls} from './useHandsFreeControls';
import {usePictureOptions, type PictureOptions} from './usePictureOptions';
import {
  usePracticeControls,
  type PracticeControls,
} from './usePracticeControls';
import type {Reference} from './useReference';
import type {SetQueue} from './useSetQueue';

/** The state of one visit to the Studio. */
export interface Practice {
  reference: Reference;
  queue: SetQueue | null;
  /** Such as "2 of 5 · Warm-up". Only a set has one. */
  subtitle: string | undefined;
  controls: PracticeControls;
  picture: PictureOptions;
  handsFree: HandsFree;
  endPractice(): void;
}

export interface PracticeProps {
  practice: Practice;
}

export function usePractice(
  params: RootStackParams['Studio'],
  reference: Reference,
  queue: SetQueue | null,
): Practice {
  const {t} = useTranslation();
  const controls = usePracticeControls(reference, queue, params);
  const picture = usePictureOptions(reference, controls);
  const handsFree = useHandsFreeControls(controls, queue);
  const endPractice = usePracticeLog({
    refType: params.refType,
    refId: params.refId,
    refName: queue?.name ?? reference.name,
    speed: controls.playback.rate,
    isPlaying: controls.playback.isPlaying,
  });
  const subtitle = queue
    ? t('studio.setPosition', {
        number: queue.selection.index + 1,
        total: queue.itemCount,
        name: queue.name,
      })
    : undefined;

  return {
    reference,
    queue,
    subtitle,
    controls,
    picture,
    handsFree,
    endPractice,
  };
}
