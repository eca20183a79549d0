// What spectators see. Lists are in the orders of order.ts.
import type {
  Athlete,
  Entry,
  Gender,
  Meet,
  MeetEvent,
  RecordScope,
  RecordStandard,
  RelayTeam,
  RowDetails,
  School,
  Session,
  TypedSplit,
} from './entered';

export const MEET_STATUSES = ['draft', 'upcoming', 'live', 'final'] as const;
/** In the order that unplaced rows are listed. */
export const RESULT_STATUSES = ['ok', 'pending', 'no_mark', 'dnf', 'dq', 'dns'] as const;
export const INELIGIBLE_REASONS = ['non_scoring', 'not_a_relay', 'school_cap'] as const;
export const XC_TIE_OUTCOMES = ['sixth_runner', 'first_four', 'head_to_head', 'unbroken'] as const;

export type MeetStatus = (typeof MEET_STATUSES)[number];
export type ResultStatus = (typeof RESULT_STATUSES)[number];
export type IneligibleReason = (typeof INELIGIBLE_REASONS)[number];
export type XcTieOutcome = (typeof XC_TIE_OUTCOMES)[number];

export interface Split extends TypedSplit {
  elapsedSec: number;
  placeAtSplit: number | null;
}

/** How a row's points were reached: the points of `places` added into `pool`, split equally. */
export interface Award {
  places: number[];
  pool: number;
}

export interface ResultRow extends RowDetails {
  id: string;
  seq: number;
  athleteId: string | null;
  schoolId: string;
  relay?: RelayTeam;
  place: number | null;
  /** The official mark, or a label such as DNF. */
  markText: string;
  /** Seconds, metres, or a multi's total. */
  markValue: number | null;
  status: ResultStatus;
  points: number;
  multiPoints: number | null;
  teamPlace: number | null;
  tied?: boolean;
  /** Equal field marks that nothing entered so far separates; shown as a tie until the timer decides. */
  undecided?: boolean;
  windAided?: boolean;
  handTimed?: boolean;
  award?: Award;
  ineligible?: IneligibleReason;
  splits?: Split[];
  // The rest lets a timer's screen recover the row as it was typed.
  typedMark?: string;
  placeTyped?: boolean;
  tieTyped?: boolean;
  /** A typed place on a row that holds none, such as a DQ. */
  idlePlace?: number;
  handPoints?: number;
}

/** A school in a cross country race. With fewer than five finishers, all but `finishers` is null. */
export interface XcTeam {
  schoolId: string;
  finishers: number;
  place: number | null;
  score: number | null;
  teamTimeSec: number | null;
  averageSec: number | null;
  averageMileSec: number | null;
  gapSec: number | null;
  tieBreak?: XcTieOutcome;
}

export interface EventResults {
  rows: ResultRow[];
  teams?: XcTeam[];
}

export const NO_RESULTS: EventResults = { rows: [] };

export interface Standing {
  schoolId: string;
  place: number | null;
  points: number;
  division?: string;
}

export type Standings = Record<Gender, Standing[]>;

export interface RecordBreak {
  recordId: string;
  resultId: string;
  eventId: string;
  scope: RecordScope;
  markText: string;
  holder: string;
  previousMarkText: string;
  previousHolder: string;
  previousYear: number;
}

/** A standard as it stands now. `entered` keeps the timer's own once this meet has beaten it. */
export interface StandingRecord extends RecordStandard {
  entered?: Pick<RecordStandard, 'markText' | 'holder' | 'year'>;
}

export interface MeetHeader extends Meet {
  status: MeetStatus;
}

export interface MeetView {
  meet: MeetHeader;
  sessions: Session[];
  events: MeetEvent[];
  schools: School[];
  athletes: Athlete[];
  /** By event id; every event has a key. */
  entries: Record<string, Entry[]>;
  results: Record<string, EventResults>;
  standings: Standings;
  records: StandingRecord[];
  recordBreaks: RecordBreak[];
}
