import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ViewStyle} from 'react-native';
import {showToast} from '../../utils/toast';
import {useIsLinkDisplayed} from './useIsLinkDisplayed';
import type {PracticeControls} from './usePracticeControls';
import type {Reference} from './useReference';
import {useStudioCamera, type StudioCamera} from './useStudioCamera';

const DEFAULT_GHOST_PERCENT = 50;

export interface PictureOptions {
  layout: 'referenceOnly' | 'split' | 'ghost';
  camera: StudioCamera;
  isMirrored: boolean;
  setIsMirrored(isMirrored: boolean): void;
  mirrorStyle: ViewStyle;
  /** Stays true while a set or a routine passes through a link move. */
  isGhostEnabled: boolean;
  /** Shows the reason, and changes nothing, when there can be no ghost. */
  requestGhost(isEnabled: boolean): void;
  ghostPercent: number;
  setGhostPercent(percent: number): void;
}

export interface PictureProps {
  picture: PictureOptions;
}

/** How the reference and the camera are displayed. */
export function usePictureOptions(
  reference: Reference,
  controls: PracticeControls,
): PictureOptions {
  const {t} = useTranslation();
  const camera = useStudioCamera();
  const isLink = useIsLinkDisplayed(reference, controls);
  const [isMirrored, setIsMirrored] = useState(false);
  const [isGhostRequested, setIsGhostRequested] = useState(false);
  const [ghostPercent, setGhostPercent] = useState(DEFAULT_GHOST_PERCENT);
  const isGhostEnabled = isGhostRequested && camera.status === 'on';

  useEffect(() => {
    if (isGhostEnabled && isLink) {
      showToast('info', t('studio.ghost.notForLinks'));
    }
  }, [isGhostEnabled, isLink, t]);

  function getLayout(): PictureOptions['layout'] {
    if (camera.status !== 'on' || controls.playback.status === 'error') {
      return 'referenceOnly';
    }
    return isGhostEnabled && !isLink ? 'ghost' : 'split';
  }

  return {
    layout: getLayout(),
    camera,
    isMirrored,
    setIsMirrored,
    mirrorStyle: {transform: [{scaleX: isMirrored ? -1 : 1}]},
    isGhostEnabled,
    requestGhost(isEnabled) {
      if (!isEnabled) {
        setIsGhostRequested(false);
      } else if (isLink) {
        showToast('info', t('studio.ghost.notForLinks'));
      } else if (camera.status === 'denied') {
        showToast('info', t('studio.ghost.needsCamera'));
      } else {
        camera.setEnabled(true);
        setIsGhostRequested(true);
      }
    },
    ghostPercent,
    setGhostPercent,
  };
}
