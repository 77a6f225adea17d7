import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Sheet, Toggle, type SheetProps} from '../../components';
import {
  findEightSpan,
  getSpanRange,
  type EightSpan,
} from '../../domain/practice/loops';
import {EightStepper} from './EightStepper';
import {TempoScalingOptions} from './TempoScalingOptions';
import type {ControlsProps} from './usePracticeControls';

export function LoopSheet({
  controls,
  isOpen,
  onClose,
}: ControlsProps & Pick<SheetProps, 'isOpen' | 'onClose'>): ReactElement {
  const {t} = useTranslation();
  const {eights, playback, toggleLoop} = controls;
  const span =
    playback.loop && eights.length > 0
      ? findEightSpan(eights, playback.loop)
      : null;

  function setSpan(nextSpan: EightSpan): void {
    playback.setLoop(getSpanRange(eights, nextSpan));
  }

  return (
    <Sheet
      title={t('studio.loop.sheetTitle')}
      isOpen={isOpen}
      onClose={onClose}>
      <Toggle
        icon="repeat"
        label={t('studio.loop.title')}
        description={t(
          eights.length > 0
            ? 'studio.loop.description'
            : 'studio.loop.descriptionWithoutCounts',
        )}
        isOn={playback.loop !== null}
        onChange={toggleLoop}
      />
      {span && (
        <>
          <EightStepper
            boundary="start"
            eights={eights}
            index={span.firstIndex}
            onChange={firstIndex =>
              setSpan({
                firstIndex,
                lastIndex: Math.max(firstIndex, span.lastIndex),
              })
            }
          />
          <EightStepper
            boundary="end"
            eights={eights}
            index={span.lastIndex}
            onChange={lastIndex =>
              setSpan({
                firstIndex: Math.min(lastIndex, span.firstIndex),
                lastIndex,
              })
            }
          />
        </>
      )}
      <TempoScalingOptions controls={controls} onOpenPaywall={onClose} />
    </Sheet>
  );
}
