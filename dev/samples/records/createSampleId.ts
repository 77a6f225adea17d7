const ID_KINDS = [
  'media',
  'move',
  'set',
  'setItem',
  'routine',
  'clip',
  'cue',
  'countNote',
  'practice',
  'trophy',
  'cvEntry',
] as const;

/** A UUID that is the same in every install. Each of `indexes` is below 1,000. */
export function createSampleId(
  kind: (typeof ID_KINDS)[number],
  ...indexes: number[]
): string {
  const kindField = String(ID_KINDS.indexOf(kind)).padStart(4, '0');
  const indexField = indexes
    .map(index => String(index).padStart(3, '0'))
    .join('');
  return `88888888-${kindField}-4000-8000-${indexField.padStart(12, '0')}`;
}
