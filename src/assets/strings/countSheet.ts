export const countSheet = {
  eight: 'Eight {{number}}',
  rest: 'Rest',
  section: 'Section {{number}}',
  currentNotes: 'Count notes',
  nextNote: 'Next: {{text}} ({{position}})',
} as const;
