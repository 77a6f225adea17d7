export const recovery = {
  title: 'Your library',
  loading: 'Opening your library',
  problems: {
    slow: {
      title: 'Still opening your library',
      message:
        "This is taking longer than usual. It will open by itself as soon as it's ready.",
    },
    unreadable: {
      title: "Your library couldn't be opened",
      message:
        'Nothing has been changed or deleted. Try again, or restart your phone.',
    },
    unwritable: {
      title: "Your library couldn't be set up",
      message:
        'Nothing has been lost. Check that your phone has free storage, then try again.',
    },
    damaged: {
      title: 'Part of your library is damaged',
      message:
        "Some of it can't be read. Your videos, and everything that can be read, will be kept.",
    },
    newerVersion: {
      title: 'Update Eightbook to open your library',
      message:
        'A newer version of Eightbook saved this library. Update the app and everything will be here.',
    },
  },
  snapshotDate: 'Latest snapshot: {{date}}',
  actions: {
    merge: 'Restore a snapshot',
    replace: 'Restore a snapshot',
    keepReadable: 'Keep what can be read',
    startEmpty: 'Start a new library',
  },
  confirmations: {
    merge: {
      title: 'Restore the damaged items?',
      message:
        'They go back to how they were on {{date}}. Everything else stays as it is, and the damaged data is kept aside on this phone.',
      action: 'Restore',
    },
    replace: {
      title: 'Go back to the snapshot?',
      message:
        "Changes made after {{date}} won't be in your library. Newer videos are offered back, and the current data is kept aside on this phone.",
      action: 'Restore',
    },
    keepReadable: {
      title: 'Continue without the damaged items?',
      message:
        "There's no snapshot to restore them from. Their videos are offered back, and the damaged data is kept aside on this phone.",
      action: 'Continue',
    },
    startEmpty: {
      title: 'Start a new library?',
      message:
        "Try restarting your phone first. There's no snapshot, so your notes, sets, routines and progress won't be in the new library. Your videos are offered back, and the old data is kept aside on this phone.",
      action: 'Start again',
    },
  },
  recoveryFailed:
    "That didn't work, and nothing was deleted. Check that your phone has free storage, then try again.",
  writeFailed: {
    title: "Your latest changes aren't saved yet",
    message: 'Trying again. Keep Eightbook open.',
    storageFull:
      "Not enough storage. Free some space, but don't close Eightbook.",
  },
} as const;
