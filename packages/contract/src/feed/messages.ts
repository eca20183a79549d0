import type {
  Athlete,
  Entry,
  Gender,
  MeetEvent,
  MeetHeader,
  MeetView,
  RecordBreak,
  ResultRow,
  School,
  Session,
  Standing,
  StandingRecord,
  XcTeam,
} from '@tfr/rules';

export interface MeetSnapshot extends MeetView {
  version: number;
}

/** An item's index in the old list, its changed fields, and the fields that it lost. */
export type ItemChange<T> = [index: number, fields: Partial<T>, removed?: (keyof T)[]];

/** The patched list is sorted again by its order in the rules, so positions are never sent. */
export interface ListPatch<T> {
  set?: ItemChange<T>[];
  drop?: number[];
  put?: T[];
}

/** Places from `from` onwards move by `by`, until the next step. */
export type Shift = [from: number, by: number][];

export interface ResultsPatch {
  /** Applied before `rows`. Keyed by column: `place`, `teamPlace`, or a split's mile. */
  shifts?: Record<string, Shift>;
  rows?: ListPatch<ResultRow>;
  /** Applied before `teams`: what to add to each team's figure, by its index in the old list. */
  teamDeltas?: { score?: number[]; place?: number[] };
  /** Null when the event is no longer a cross country race. */
  teams?: ListPatch<XcTeam> | null;
}

/** What changed from one version to another. It applies only to a snapshot at exactly `from`. */
export interface MeetPatch {
  type: 'patch';
  from: number;
  version: number;
  meet?: Partial<MeetHeader>;
  sessions?: ListPatch<Session>;
  events?: ListPatch<MeetEvent>;
  schools?: ListPatch<School>;
  athletes?: ListPatch<Athlete>;
  records?: ListPatch<StandingRecord>;
  entries?: Record<string, ListPatch<Entry>>;
  results?: Record<string, ResultsPatch>;
  standings?: Partial<Record<Gender, ListPatch<Standing>>>;
  recordBreaks?: RecordBreak[];
}

/** The `data` of a server-sent event, whose `id` is the version. Heartbeats are comment lines. */
export type FeedMessage =
  | MeetPatch
  /** Sent on connecting, after any catch-up: this is the meet's version now. */
  | { type: 'current'; version: number }
  /** The change is too large, or the listener too far behind, for patches: fetch the snapshot. */
  | { type: 'reload'; version: number };

export const HEARTBEAT_MS = 15_000;
