export const practiceLog = {
  title: 'Practice summary',
  duration: 'Time practised',
  speed: 'Speed',
  speedValue: '{{speed}}×',
  heartRate: 'Average heart rate',
  heartRateUnit: 'BPM',
  calories: 'Calories',
  caloriesUnit: 'kcal',
  referenceTypes: {move: 'Move', set: 'Set', routine: 'Routine'},
} as const;
