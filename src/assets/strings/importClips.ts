export const importClips = {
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
