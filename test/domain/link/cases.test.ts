import {readLink} from '../../../src/domain/link/readLink';
import cases from '../../fixtures/cases/links.json';

test.each(cases)('readLink: $why', ({args, expect: expected}) => {
  expect({result: readLink(args[0])}).toMatchObject({result: expected});
});
