import type {EditableGrid} from '../../../src/domain/count/beatEdits';
import {createSection} from '../../../src/domain/count/section';
import type {SectionEdit} from '../../../src/domain/count/sectionEdits';
import type {CountSection} from '../../../src/domain/count/types';

export function buildGrid(
  sections: Partial<CountSection>[] = [{}],
  overrides: Partial<EditableGrid> = {},
): EditableGrid {
  return {
    sections: sections.map(section => createSection(section)),
    durationMs: 240_000,
    isPlaceholder: false,
    isFreeClock: false,
    ...overrides,
  };
}

export function requireAccepted(edit: SectionEdit | null) {
  if (!edit?.ok) {
    throw new Error(
      `Expected an accepted edit, received ${JSON.stringify(edit)}`,
    );
  }
  return edit;
}
