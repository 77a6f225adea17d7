import {listDisplayedBeats} from '../../../bench/beats/displayedBeats';
import {createSteadySections} from '../../../src/domain/count/section';

test('the benchmark lists lead-in counts that start within the recording', () => {
  const {beatsMs} = listDisplayedBeats(createSteadySections(120, 1200), 2000);
  expect(beatsMs).toEqual([200, 700, 1200, 1700]);
});

test('the benchmark lists counts 1 and 5 as downbeats', () => {
  const {downbeatsMs} = listDisplayedBeats(createSteadySections(120, 0), 5000);
  expect(downbeatsMs).toEqual([0, 2000, 4000]);
});
