import type {ComponentType, ReactNode} from 'react';

export interface DisplaySize {
  width: number;
  height: number;
}

export interface PresentationProps {
  /** Called only while a display is connected. The content's parent has `size`. */
  renderContent(size: DisplaySize): ReactNode;
}

export interface ExternalDisplayService {
  /** Replaces the system's screen mirroring while mounted. Draws nothing on the phone. */
  Presentation: ComponentType<PresentationProps>;
}
