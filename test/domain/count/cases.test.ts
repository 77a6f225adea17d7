import {countAt} from '../../../src/domain/count/countAt';
import {snapToCount} from '../../../src/domain/count/snapToCount';
import cases from '../../fixtures/cases/count.json';

const functionsByName = {countAt, snapToCount};

test.each(cases)('$call: $why', ({call, args, expect: expected}) => {
  expect({result: functionsByName[call](...args)}).toMatchObject({
    result: expected,
  });
});
