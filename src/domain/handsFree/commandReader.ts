import {VOICE_COMMANDS, type Transcript, type VoiceCommand} from './types';

function splitWords(text: string): string[] {
  return (
    text
      .toLowerCase()
      .replace(/\bre[ -]start\b/g, 'restart')
      .replace(/\bpaws\b/g, 'pause')
      .match(/[a-z0-9'’]+/g) ?? []
  );
}

function isVoiceCommand(word: string): word is VoiceCommand {
  return VOICE_COMMANDS.some(command => command === word);
}

/** After a final result, a recognizer starts a new text, extends it, or repeats it. */
function continuesFinalResult(
  finalWords: string[],
  words: string[],
  isFinal: boolean,
): boolean {
  return (
    finalWords.length > 0 &&
    finalWords.every((word, index) => words[index] === word) &&
    (isFinal || words.length > finalWords.length)
  );
}

/**
 * Returns a function that takes one recognition session's transcripts in order,
 * and returns the commands that each adds. Commands are matched by occurrence
 * count, because a revision can shift every word index.
 */
export function createCommandReader(): (
  transcript: Transcript,
) => VoiceCommand[] {
  const reportedCounts = new Map<VoiceCommand, number>();
  let finalWords: string[] | null = null;

  return function readNewCommands({text, isFinal}) {
    const words = splitWords(text);
    if (finalWords && !continuesFinalResult(finalWords, words, isFinal)) {
      reportedCounts.clear();
    }
    finalWords = isFinal ? words : null;

    const heardCounts = new Map<VoiceCommand, number>();
    const newCommands: VoiceCommand[] = [];
    for (const command of words.filter(isVoiceCommand)) {
      const heardCount = (heardCounts.get(command) ?? 0) + 1;
      heardCounts.set(command, heardCount);
      if (heardCount > (reportedCounts.get(command) ?? 0)) {
        reportedCounts.set(command, heardCount);
        newCommands.push(command);
      }
    }
    return newCommands;
  };
}
