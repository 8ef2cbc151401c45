import type { IntercomEventResponse } from './api';
import { groupBy } from './collections';
import { SECOND_MS } from './time';

export const EVENT_PREROLL_MS = 5 * SECOND_MS;

export type VisitOutcome = 'ringing' | 'answered' | 'missed' | 'declined' | 'opened' | 'unconfirmed';

/** One row of the Events list: a call with everything that followed it, or an opening without a call. */
export interface DoorVisit {
  id: string;
  outcome: VisitOutcome;
  startMs: number;
  /** The event that names the outcome and who caused it. */
  event: IntercomEventResponse;
  wasDoorOpened: boolean;
}

const EVENT_PRIORITIES = { call: 0, unconfirmed: 0, missed: 1, opened: 2, answered: 3 };

function getVisitOutcome({ type, call }: IntercomEventResponse): VisitOutcome {
  if (type !== 'call') {
    return type;
  }
  if (call?.state === 'ringing' || call?.state === 'missed') {
    return call.state;
  }
  return call?.state === 'ended' && call.talkSeconds === null ? 'declined' : 'answered';
}

/** Returns the visits newest first. */
export function groupEventsIntoVisits(events: IntercomEventResponse[]): DoorVisit[] {
  return [...groupBy(events, event => event.call?.id ?? event.id)]
    .map(([id, visitEvents]) => {
      const [event] = visitEvents.sort((a, b) => EVENT_PRIORITIES[b.type] - EVENT_PRIORITIES[a.type]);
      return {
        id,
        event,
        outcome: getVisitOutcome(event),
        startMs: Date.parse(event.call?.startedAt ?? event.at),
        wasDoorOpened: visitEvents.some(({ type }) => type === 'opened'),
      };
    })
    .sort((a, b) => b.startMs - a.startMs);
}
