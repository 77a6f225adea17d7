export const practiceLog = {
  title: 'Practice summary',
  duration: 'Time practised',
  speed: 'Speed',
  heartRate: 'Avg heart rate',
  heartRateUnit: 'BPM',
  calories: 'Calories',
  caloriesUnit: 'kcal',
  subtitle: {
    move: 'Move · {{date}}',
    set: 'Set · {{date}}',
    routine: 'Routine · {{date}}',
  },
} as const;
