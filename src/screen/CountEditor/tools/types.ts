import type {CountEditing} from '../useCountEditing';

export interface SectionToolProps {
  editing: CountEditing;
  /** The index, in `editing.grid.sections`, of the section at the playhead. */
  index: number;
}
