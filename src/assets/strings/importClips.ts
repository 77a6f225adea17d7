export const importClips = {
  title: 'Import clip',
  batchTitle: 'Import clips',
  choose: {
    title: 'Choose your clips',
    singleTitle: 'Choose a clip',
    message: 'MP4, MOV or M4V, up to 2 hours and 4 GB.',
    photos: 'Choose from Photos',
    files: 'Choose from Files',
  },
  picking: {
    title: 'Getting your clips',
    message: 'A long clip, or one in the cloud, can take a minute.',
  },
  pickerFailed:
    "That clip couldn't be opened. Try again, or save it to Files and choose it there.",
  unnamedClip: 'Clip {{number}}',
  progress: 'Importing {{number}} of {{total}}',
  summary: '{{importedCount}} of {{total}} imported',
  status: {
    waiting: 'Waiting',
    copying: 'Importing',
    imported: 'Ready · {{duration}}',
    cancelled: 'Cancelled',
    overLimit: 'Not imported: the free plan holds {{limit}} moves.',
  },
  batchTags: 'Tags for all of them',
  save_one: 'Save 1 move',
  save_other: 'Save {{count}} moves',
  saved_one: 'Saved 1 move',
  saved_other: 'Saved {{count}} moves',
  problem: {
    empty: 'This file is empty.',
    incomplete: 'This file is empty or incomplete. Download or send it again.',
    notMedia: "This file isn't a video. Choose an MP4, MOV or M4V clip.",
    truncated: 'This file is cut off or damaged. Download or send it again.',
    noPicture: 'This file has sound but no picture.',
    unsupportedFormat:
      "This clip's format ({{formatName}}) can't be played here. Export it as an H.264 MP4.",
    tooLong: 'This file is longer than 2 hours.',
    tooLarge: 'This file is larger than 4 GB.',
    unavailable:
      "This file couldn't be read. If it is in the cloud, download it first.",
  },
} as const;
