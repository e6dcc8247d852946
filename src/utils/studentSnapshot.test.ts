import {
  buildOpenQuestion,
  buildResponse,
  buildStudentSnapshot,
} from '../../dev/testing/studentFixtures';
import { applyResponse, mergeSnapshots } from './studentSnapshot';

const buildSnapshot = (overrides = {}) =>
  buildStudentSnapshot([buildOpenQuestion(1, overrides)]);

it('ignores a response with a lower revision', () => {
  const snapshot = buildSnapshot({ response: buildResponse({ revision: 2 }) });

  expect(applyResponse(snapshot, buildResponse())).toEqual(snapshot);
});

it('ignores a response to an earlier run of the question', () => {
  const response = buildResponse({ questionRunId: 'earlier-run' });

  expect(applyResponse(buildSnapshot(), response)).toEqual(buildSnapshot());
});

it('keeps an acknowledged response that a slow snapshot lacks', () => {
  const cached = buildSnapshot({ response: buildResponse() });

  expect(mergeSnapshots(cached, buildSnapshot())).toEqual(cached);
});
