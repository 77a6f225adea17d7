import type {Workbook} from '../../../src/domain/workbook/types';
import {getPastTimestamp} from './dates';
import {MOVES, type SampleMove} from './moves';
import {getCountNoteId, SHOWCASE_ROUTINE} from './routines';

function formatCountChip(eight: number, count: number): string {
  return `<span data-type="count" data-id="${getCountNoteId(eight, count)}">Eight ${eight} · ${count}</span>`;
}

function formatMoveChip({id, name}: SampleMove): string {
  return `<span data-type="move" data-id="${id}">${name}</span>`;
}

const SHOWCASE_HTML = [
  '<h2>The idea</h2>',
  '<p>A rehearsal that turns into a party. Start small and <em>save the energy</em> for the drop.</p>',
  '<h2>Verse</h2>',
  '<ul>',
  `<li><p>The front line starts alone with the ${formatMoveChip(MOVES.twoStep)}.</p></li>`,
  `<li><p>Everyone turns on ${formatCountChip(2, 5)}. <mark>Spot the front.</mark></p></li>`,
  `<li><p>Keep the ${formatMoveChip(MOVES.grapevine)} wide so that the back line shows through.</p></li>`,
  '</ul>',
  '<h2>Chorus</h2>',
  `<p>Open to the V from ${formatCountChip(8, 5)} and <strong>hit</strong> the first ${formatMoveChip(MOVES.runningMan)} together.</p>`,
  '<h2>Drop</h2>',
  `<p>Freeze on ${formatCountChip(16, 8)}. The music jumps from 112 to <strong>128 BPM</strong>, so the ${formatMoveChip(MOVES.houseJack)} comes <u>sooner than it feels</u>.</p>`,
  '<h2>To clean</h2>',
  '<ul data-type="taskList">',
  '<li data-type="taskItem" data-checked="true"><p>Arm lines in the jazz square</p></li>',
  '<li data-type="taskItem" data-checked="false"><p>Spacing in the V</p></li>',
  '<li data-type="taskItem" data-checked="false"><p>A full run in show shoes</p></li>',
  '</ul>',
].join('');

export function createWorkbooks(now: Date): Workbook[] {
  return [
    {
      id: SHOWCASE_ROUTINE.id,
      html: SHOWCASE_HTML,
      updatedAt: getPastTimestamp(now, 1),
    },
  ];
}
