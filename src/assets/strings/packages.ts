export const packages = {
  share: 'Share',
  shareHint: 'One file that opens in Eightbook',
  open: 'Open a shared file',
  openHint: 'A move, set or routine that someone sent you',
  type: {move: 'Move', set: 'Set', routine: 'Routine'},
  itemCount_one: '{{count}} item',
  itemCount_other: '{{count}} items',
  contents: {
    moves_one: '{{count}} move',
    moves_other: '{{count}} moves',
    moreMoves: 'and {{count}} more',
    cues_one: '{{count}} cue',
    cues_other: '{{count}} cues',
    countNotes_one: '{{count}} count note',
    countNotes_other: '{{count}} count notes',
    music: 'Music',
    workbook: 'Workbook',
  },
  export: {
    title: {move: 'Share move', set: 'Share set', routine: 'Share routine'},
    preparing: 'Making the file…',
    send: 'Share file · {{size}}',
    megabytes: '{{value}} MB',
    gigabytes: '{{value}} GB',
    explanation:
      'Anyone with Eightbook can open this for free. Videos and photos go without their location.',
    trimmed:
      'What you trimmed away stays on this phone, apart from a little silent video at the edges. At the start, that can be a few seconds.',
    omittedPictures_one: "{{count}} picture couldn't be read and is left out.",
    omittedPictures_other:
      "{{count}} pictures couldn't be read and are left out.",
    failed: "The file couldn't be made",
    problem: {
      video:
        "The video of “{{name}}” is missing or can't be cut. Nothing was shared.",
      tooLarge:
        'A shared file holds up to 8 GB and 5,000 videos and pictures. Share fewer moves at a time.',
      unknown: 'Nothing was shared. Try again.',
    },
  },
  import: {
    title: 'Shared file',
    chooseMessage:
      'Choose a file ending in .eightbook. You see what it holds before anything is added, and opening it is always free.',
    choose: 'Choose a file',
    checking: 'Checking the file',
    checkingMessage: 'Nothing is added until you choose Import.',
    opening: 'Opening…',
    confirm: 'Import',
    importing: 'Importing…',
    explanation: 'Importing adds your own copy. Nothing of yours is replaced.',
    done: 'Added “{{name}}”',
    refused: "This file can't be opened",
    failed: "The import didn't finish",
    problem: {
      invalid:
        "It's damaged, or it isn't an Eightbook file. Ask for it to be sent again.",
      newerVersion:
        'It was made with a newer Eightbook. Update the app, then open it again.',
      missingMedia:
        'A video, picture or song in it is missing or damaged. Ask for it to be sent again.',
      ambiguous:
        'It holds several shared files zipped together. Ask for them one at a time.',
      tooLarge:
        "It's larger than Eightbook can open. Ask for fewer moves at a time.",
      unreadable:
        "It couldn't be read. Save it to this phone, then choose it here.",
      unknown: 'Nothing was added. Try again.',
    },
  },
  storageFull: 'Free up some space on this phone, then try again.',
} as const;
