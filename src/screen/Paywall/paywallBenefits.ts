export const PAYWALL_BENEFITS = [
  {id: 'unlimited', icon: 'infinity'},
  {id: 'slowPlayback', icon: 'speedometer-slow'},
  {id: 'cues', icon: 'flash'},
  {id: 'export', icon: 'export-variant'},
  {id: 'insights', icon: 'heart-pulse'},
  {id: 'themes', icon: 'palette'},
] as const;
