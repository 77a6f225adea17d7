export const player = {
  position: 'Position',
  positionValue: '{{elapsed}} of {{total}}',
  countValue: 'Count {{value}}',
  noCount: 'No count',
  noCounts: 'No counts yet',
  eightNumber: 'Eight {{number}}',
  leadIn: 'Lead-in',
  rest: 'Rest',
  speedsUp: 'Speeds up to {{bpm}} BPM',
  slowsDown: 'Slows to {{bpm}} BPM',
  errors: {
    offline: {
      title: 'Video needs a connection',
      message: "It will load as soon as you're back online.",
    },
    deadLink: {
      title: "This link isn't working",
      message: 'The video may have been moved, removed or made private.',
    },
    notMedia: {
      title: 'This link is a web page',
      message: "Its video can't play here, but the count still runs.",
    },
    missingFile: {
      title: 'The file is missing from this phone',
      message:
        'Your counts and notes are safe. Add the clip or music again to play it.',
    },
    undecodable: {
      title: "This phone can't play this format",
      message:
        'Your counts and notes are safe. Try a copy saved as MP4 (H.264) or MP3.',
    },
  },
} as const;
