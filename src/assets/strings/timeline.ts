export const timeline = {
  counts: 'Counts',
  workbook: 'Workbook',
  trackNumber: 'Track {{number}}',
  cuePreset: {beatDrop: 'Beat Drop', turn: 'Turn', custom: 'Custom'},
  violation: {
    clipsOverlap: "Moves on the same track can't overlap.",
    clipTooShort: 'A move must end after it starts.',
    clipOutOfRange: 'A move must fit between the start and end of the routine.',
    trackOutOfRange: 'A routine has up to four move tracks.',
    firstSectionNotAtZero: 'The first count section must start at 0:00.',
    sectionsUnsorted: 'Each count section must start after the one before it.',
    cueOutOfRange: 'A cue must fall between the start and end of the music.',
    cueTooShort: 'A cue must last longer than 0 seconds.',
    cueTextEmpty: 'Type the words for this cue.',
    cueTextTooLong: 'A cue can have up to 30 characters.',
  },
} as const;
