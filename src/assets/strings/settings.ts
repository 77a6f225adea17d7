export const settings = {
  title: 'Settings',
  plan: {
    title: 'Plan',
    names: {
      none: 'Free plan',
      monthly: 'Eightbook Pro, monthly',
      annual: 'Eightbook Pro, annual',
    },
    usage:
      '{{moveCount}} of {{moves}} moves · {{routineCount}} of {{routines}} routines',
    change: 'See or change your plan',
    upgrade: 'Get Eightbook Pro',
    manageHint: 'Cancel or update payment in the store',
    restoring: 'Asking the store…',
    restoreHint: 'For a new phone or a fresh install',
  },
  theme: {
    title: 'Theme',
    names: {
      daylight: 'Daylight',
      blackBox: 'Black Box',
      pointe: 'Pointe',
      cypher: 'Cypher',
      milonga: 'Milonga',
    },
  },
  practice: {
    title: 'Practice',
    health: 'Health access',
    healthHint: 'Show heart rate and calories after practice',
    healthFailure: {
      denied: 'Eightbook isn’t allowed to read your health data.',
      unavailable: 'Health data isn’t available on this device.',
    },
    externalDisplay: 'TV or external display',
    externalDisplayHint: 'Project the Studio for a class',
    externalDisplayInfo:
      'Connect a TV or projector with a cable, or with your phone’s screen mirroring.\n\nIn the Studio, the display shows the reference and the count full-screen, while the controls stay on your phone. Everywhere else it mirrors your screen.',
  },
  files: {
    open: 'Open a shared file',
    openHint: 'A move, set or routine from another dancer',
  },
  about: 'About',
  version: 'Eightbook {{version}}',
  privacy: {
    title: 'Privacy',
    summary: 'No account, no server, no tracking',
    statement:
      'Eightbook has no account and no server, and collects no data. Your videos, notes and history stay on your phone, and leave it only when you share them, or in your phone’s own backup or transfer.\n\nVoice commands and gestures are recognised on your phone.\n\nWith health access on, Eightbook reads your heart rate and active calories for the time you spend practising, and shows them in your practice summaries and Insights. It shares them with no one and writes nothing to your health data. You can turn this off at any time.\n\nEightbook goes online only to play a video link that you added, and to check or buy your plan through the App Store or Google Play. It never sees your payment details.',
  },
  licences: {
    title: 'Open-source licences',
    readLicence: 'Licence',
    viewSource: 'Source code',
    openFailed: "That page couldn't be opened.",
    ffmpeg: {
      name: 'FFmpeg',
      notice:
        'This app uses libraries from the FFmpeg project under the GNU Lesser General Public License, version 2.1 or later. Copyright the FFmpeg developers. They come with no warranty, and you may modify and replace them under that licence.',
    },
    handModel: {
      name: 'MediaPipe Hands',
      notice:
        'The hand model is by Google LLC, under the Apache License, Version 2.0.',
    },
    poppins: {
      name: 'Poppins',
      notice:
        'Copyright 2020 The Poppins Project Authors, under the SIL Open Font License, Version 1.1.',
    },
  },
} as const;
