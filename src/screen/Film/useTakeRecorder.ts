import {useEffect, useRef, useState, type RefObject} from 'react';
import {startTake, type ActiveTake, type Take} from '../../core/move/takes';
import {useAppDispatch} from '../../hooks/useStore';
import type {CameraRecorder} from '../../services/camera';

export type RecorderPhase =
  'idle' | 'countdown' | 'starting' | 'recording' | 'saving';

interface TakeRecorderOptions {
  maxDurationMs?: number;
  /** True in the background or under another screen. */
  isSuspended: boolean;
  onTake(take: Take): void;
}

interface TakeRecorder {
  recorderRef: RefObject<CameraRecorder | null>;
  phase: RecorderPhase;
  error: unknown;
  startCountdown(): void;
  cancelCountdown(): void;
  startRecording(): Promise<void>;
  stopRecording(): void;
}

export function useTakeRecorder({
  maxDurationMs,
  isSuspended,
  onTake,
}: TakeRecorderOptions): TakeRecorder {
  const dispatch = useAppDispatch();
  const recorderRef = useRef<CameraRecorder>(null);
  const activeTakeRef = useRef<ActiveTake>(null);
  const isInterruptedRef = useRef(false);
  const [phase, setPhase] = useState<RecorderPhase>('idle');
  const [error, setError] = useState<unknown>(null);

  if (isSuspended && phase === 'countdown') {
    setPhase('idle');
  }

  // The cleanup closes the file on suspension and on unmount.
  useEffect(() => {
    if (!isSuspended) {
      return () => {
        isInterruptedRef.current = true;
        activeTakeRef.current?.stopRecording();
      };
    }
  }, [isSuspended]);

  async function recordTake(recorder: CameraRecorder): Promise<Take> {
    isInterruptedRef.current = false;
    const activeTake = await dispatch(startTake(recorder, maxDurationMs));
    activeTakeRef.current = activeTake;
    setPhase('recording');
    if (isInterruptedRef.current) {
      activeTake.stopRecording();
    }
    const take = await activeTake.result;
    return isInterruptedRef.current
      ? {...take, endReason: 'interrupted'}
      : take;
  }

  async function startRecording(): Promise<void> {
    setError(null);
    setPhase('starting');
    try {
      if (recorderRef.current) {
        onTake(await recordTake(recorderRef.current));
      }
    } catch (takeError) {
      setError(takeError);
    } finally {
      activeTakeRef.current = null;
      setPhase('idle');
    }
  }

  return {
    recorderRef,
    phase,
    error,
    startCountdown: () => setPhase('countdown'),
    cancelCountdown: () => setPhase('idle'),
    startRecording,
    stopRecording() {
      setPhase('saving');
      activeTakeRef.current?.stopRecording();
    },
  };
}
