export const link = {
  title: 'Paste link',
  field: 'Video link',
  placeholder: 'https://…',
  paste: 'Paste',
  clear: 'Clear link',
  useLink: 'Use this link',
  intro: {
    title: 'Copy a link, then tap Paste',
    message:
      'A whole message is fine: Eightbook finds the link in it. Your clipboard is read only when you tap.',
  },
  errors: {
    emptyClipboard:
      'There is nothing to paste. Copy the link first, and allow pasting if your phone asks.',
    noLink: 'There is no web link in this text. Links start with https://',
    tooLong: 'This text is over 10,000 characters. Copy just the link.',
  },
  chooseLink: 'This text has {{linkCount}} links',
  outcome: {
    checking: {
      title: 'Checking whether it plays here',
      message:
        'If it is a web page, it will open in your browser instead. You can save it now.',
    },
    media: {
      title: 'Plays here in Eightbook',
      message: 'Only the link is saved, so it needs a connection to play.',
    },
    app: {
      title: 'Opens in {{siteName}}',
      message:
        'Your notes and counts stay here. You can attach a clip of your own later.',
    },
    browser: {
      title: 'Opens in your browser',
      message:
        'This link can’t play in Eightbook. Your notes and counts stay here.',
    },
    offline: {
      title: 'You can save it offline',
      message: 'The video will load once you are connected again.',
    },
    failed: {
      title: 'You can still save it',
      message:
        'Check that you copied the whole link, or keep it and try again later.',
    },
  },
  duplicate: {
    title: 'Already in your Library',
    message: 'You saved this link as “{{name}}”.',
    open: 'Open that move',
  },
  openInApp: 'Open in {{siteName}}',
  openInBrowser: 'Open in browser',
  startsAt: 'Starts at {{time}}',
  openFailed: 'No app on this phone can open this link.',
} as const;
