export const handsFree = {
  title: 'Hands-free',
  modes: {off: 'Off', voice: 'Voice', gesture: 'Gesture'},
  hints: {
    off: 'Control the music from across the room, with your voice or your hand.',
    voice:
      'Say “play”, “pause”, “restart”, “slower” or “faster”. Your voice never leaves this phone.',
    gesture:
      'Step back until your hand fits the marked square. Hold an open palm there to play or pause. The picture never leaves this phone.',
  },
  needsCamera: 'Gesture works only while the camera is on.',
  listening: 'Listening',
  commands: {
    play: '“Play”',
    pause: '“Pause”',
    restart: '“Restart”',
    slower: '“Slower”',
    faster: '“Faster”',
  },
  zone: {
    armed: 'Hold an open palm here to play or pause',
    holding: 'Keep holding',
    triggered: 'Got it. Lower your hand',
  },
  problems: {
    microphoneDenied: {
      reason: "Voice is off: Eightbook can't use the microphone",
      remedy: 'Allow the microphone in Settings, then choose Voice again.',
    },
    speechDenied: {
      reason: "Voice is off: speech recognition isn't allowed",
      remedy: 'Allow it for Eightbook in Settings, then choose Voice again.',
    },
    recognizerMissing: {
      reason:
        "Voice is off: this phone can't recognise speech without sending it away",
      remedy:
        'It needs an iPhone with English Dictation turned on, or Android 13 or later with on-device speech recognition.',
    },
    languageMissing: {
      reason: "Voice is off: English speech isn't installed on this phone",
      remedy:
        "Download English for on-device speech recognition in your phone's settings, then choose Voice again.",
    },
    recognizerFailed: {
      reason: 'Voice is off: the phone stopped listening',
      remedy:
        'A call or another app may be using the microphone. Choose Voice to try again.',
    },
    handTrackingUnavailable: {
      reason: "Gesture is off: this phone couldn't run hand tracking",
      remedy:
        'Some older phones lack the graphics support for it. Try Voice instead.',
    },
  },
} as const;
