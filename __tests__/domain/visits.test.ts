import { buildEvent } from '../../dev/fixtures/intercom';
import { groupEventsIntoVisits } from '../../src/domain/visits';

test.each([
  ['answered', 'ended', ['opened', 'answered', 'call']],
  ['opened', 'ended', ['opened', 'call']],
  ['missed', 'missed', ['missed', 'call']],
  ['declined', 'ended', ['call']],
  ['ringing', 'ringing', ['call']],
])('groups a call’s events into one %s visit', (expectedOutcome, state, types) => {
  const call = { id: 'call-1', state, startedAt: '2027-01-09T12:00:00Z', talkSeconds: null };

  const visits = groupEventsIntoVisits(types.map(type => buildEvent({ id: type, type, call })));

  expect(visits.map(visit => visit.outcome)).toEqual([expectedOutcome]);
});
