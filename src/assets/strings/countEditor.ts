export const countEditor = {
  detection: {
    start: 'Find the beat',
    queued: 'Waiting to find the beat',
    running: 'Finding the beat',
    cancel: 'Stop finding the beat',
    dismiss: 'Dismiss',
    applied: 'Found the beat: {{tempo}}',
    offered: 'Found the beat: {{tempo}}. Replace the counts you set?',
    replace: 'Replace my counts',
    keep: 'Keep my counts',
    tempoRange: '{{minBpm}} to {{maxBpm}} BPM',
    tapItIn: 'Tap it in',
    failure: {
      silence: 'This recording is silent. Tap along to set the counts.',
      noBeat:
        'No steady beat was found, perhaps only talking. Tap along to set the counts.',
      tooShort:
        'This is too short to find the beat. Tap along to set the counts.',
      noSoundTrack: 'This video has no sound. Tap along to set the counts.',
      undecodable:
        "This phone couldn't read the sound. Tap along to set the counts.",
      tooLong:
        'Finding the beat works on up to 15 minutes. Tap along to set the counts.',
    },
  },
} as const;
