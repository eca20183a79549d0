import type { MeetView, ResultRow } from '../model/view';
import { officialFinals, type ReportFilter } from './filter';

export const PODIUM_DEPTHS = [3, 5, 8] as const;

export interface PodiumEvent {
  eventId: string;
  rows: ResultRow[];
}

/** Everyone placed `top` or better, ties included. */
export const podiumRows = (rows: ResultRow[], top: number): ResultRow[] =>
  rows.filter((row) => row.place !== null && row.place <= top);

export const podiumReport = (view: MeetView, top: number, filter: ReportFilter = {}): PodiumEvent[] =>
  officialFinals(view, filter)
    .map(({ id }) => ({ eventId: id, rows: podiumRows(view.results[id]?.rows ?? [], top) }))
    .filter(({ rows }) => rows.length > 0);
