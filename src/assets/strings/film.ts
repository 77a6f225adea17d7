export const film = {
  title: 'Film',
  start: 'Start filming',
  stop: 'Stop filming',
  cancelCountdown: 'Cancel countdown',
  switchTo: {front: 'Use front camera', back: 'Use back camera'},
  torchOn: 'Turn torch on',
  torchOff: 'Turn torch off',
  countdown: 'Countdown',
  autoStop: 'Auto-stop',
  off: 'Off',
  seconds: '{{seconds}} s',
  option: '{{name}}: {{value}}',
  startingIn: 'Filming starts in {{seconds}}',
  elapsed: 'Filming, {{elapsed}}',
  elapsedOfLimit: '{{elapsed}} / {{limit}}',
  lastTake: 'Back to the last take',
  saving: 'Saving the take',
  noMicrophone: 'No sound: microphone is off',
  cameraDenied: {
    title: 'Camera access is off',
    message:
      'Allow the camera in Settings to film a move. What you film stays on this phone.',
  },
  cameraFailed:
    "This camera isn't available. Close other apps that use it, or switch camera.",
  noSpace: 'Free some space, then film again.',
  takeFailed: 'Nothing was filmed. Try again, for at least a second.',
  review: {
    title: 'Your take',
    retake: 'Retake',
    keep: 'Keep',
    interrupted: 'Filming was interrupted. Everything up to then is here.',
    sizeLimit:
      'Filming stopped because there was no room for more. Everything up to then is here.',
  },
} as const;
