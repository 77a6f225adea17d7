import fc from 'fast-check';
import {createCommandReader} from '../../../src/domain/handsFree/commandReader';
import {VOICE_COMMANDS} from '../../../src/domain/handsFree/types';

const createPartial = text => ({text, isFinal: false});
const createFinal = text => ({text, isFinal: true});
const readCommands = transcripts => transcripts.flatMap(createCommandReader());

test.each([
  ['Play', ['play']],
  [' Pause.', ['pause']],
  ['paws', ['pause']],
  ['re-start', ['restart']],
  ['OK, a bit SLOWER please', ['slower']],
  ['faster faster', ['faster', 'faster']],
  ['restart and play', ['restart', 'play']],
  ['display the playlist', []],
  ['slow, quick, quick', []],
  ['', []],
])('%j contains %j', (text, expected) => {
  expect(readCommands([createFinal(text)])).toEqual(expected);
});

test.each([
  ['shifts the words', ['okay slower', 'o k slower'], ['slower']],
  ['removes and restores a command', ['faster', 'pasta', 'faster'], ['faster']],
  ['replaces an earlier command', ['play', 'played pause'], ['play', 'pause']],
])('a revision that %s reports each command once', (_name, texts, expected) => {
  expect(readCommands(texts.map(createPartial))).toEqual(expected);
});

test('a repeated final result adds no command', () => {
  expect(readCommands([createFinal('slower'), createFinal(' Slower')])).toEqual(
    ['slower'],
  );
});

test('a transcript that extends a final result adds only its new command', () => {
  expect(
    readCommands([createFinal('slower'), createPartial('slower play')]),
  ).toEqual(['slower', 'play']);
});

test('an empty final result ends the utterance', () => {
  expect(
    readCommands([
      createPartial('play'),
      createFinal(''),
      createPartial('play'),
    ]),
  ).toEqual(['play', 'play']);
});

test('growing utterances report every spoken command once, in order', () => {
  const word = fc.constantFrom(...VOICE_COMMANDS, 'and', 'five', 'again');
  fc.assert(
    fc.property(fc.array(fc.array(word, {minLength: 1})), utterances => {
      const transcripts = utterances.flatMap(words => [
        ...words.map((_word, index) =>
          createPartial(words.slice(0, index + 1).join(' ')),
        ),
        createFinal(words.join(' ')),
      ]);
      expect(readCommands(transcripts)).toEqual(
        utterances.flat().filter(spoken => VOICE_COMMANDS.includes(spoken)),
      );
    }),
    {seed: 8},
  );
});
