// What timers enter. It is all that is stored; every figure in view.ts is derived from it.

export const LEVELS = ['high_school', 'college', 'open'] as const;
export const GENDERS = ['men', 'women'] as const;
export const EVENT_GENDERS = [...GENDERS, 'mixed'] as const;
export const EVENT_KINDS = ['track', 'field', 'xc', 'multi', 'multi_part'] as const;
export const ROUNDS = ['prelim', 'semi', 'final'] as const;
export const EVENT_STATUSES = ['scheduled', 'in_progress', 'unofficial', 'official'] as const;
export const RECORD_SCOPES = ['meet', 'facility', 'conference'] as const;
export const XC_TIE_BREAKS = ['sixth_runner', 'head_to_head'] as const;

export type Level = (typeof LEVELS)[number];
export type Gender = (typeof GENDERS)[number];
export type EventGender = (typeof EVENT_GENDERS)[number];
export type EventKind = (typeof EVENT_KINDS)[number];
export type Round = (typeof ROUNDS)[number];
export type EventStatus = (typeof EVENT_STATUSES)[number];
export type RecordScope = (typeof RECORD_SCOPES)[number];
export type XcTieBreak = (typeof XC_TIE_BREAKS)[number];

/** A calendar day at the venue, as YYYY-MM-DD. */
export type Day = string;
/** An instant as `Date.toISOString` writes it, so that two compare as text. */
export type Instant = string;

export interface ScoringSettings {
  scoringPlaces: number[];
  relayScoringPlaces: number[] | null;
  scorersPerSchool: number | null;
  onlyARelayScores: boolean;
  xcTieBreak: XcTieBreak;
}

export interface Meet extends ScoringSettings {
  id: string;
  name: string;
  level: Level;
  venue: string;
  lat: number;
  lng: number;
  timeZone: string;
  startDate: Day;
  endDate: Day;
  published: boolean;
  updatedAt: Instant;
}

export interface Session {
  id: string;
  day: Day;
  name: string;
  order: number;
}

export interface MeetEvent {
  id: string;
  meetId: string;
  sessionId: string;
  name: string;
  gender: EventGender;
  kind: EventKind;
  round: Round;
  division: string | null;
  relay: boolean;
  parentMultiId: string | null;
  distanceMiles: number | null;
  scoring: boolean;
  order: number;
  scheduledAt: Instant;
  /** The time that spectators first saw, once the timer has moved the event. */
  movedFrom: Instant | null;
  status: EventStatus;
  /** When its first mark was saved. */
  startedAt: Instant | null;
  /** When it first became official. */
  publishedAt: Instant | null;
  correctedAt: Instant | null;
  /** The meet's version when this event or its rows last changed. */
  version: number;
}

export interface School {
  id: string;
  name: string;
  abbrev: string;
  colour: string;
  unattached: boolean;
}

export interface Athlete {
  id: string;
  schoolId: string;
  first: string;
  last: string;
  gender: EventGender;
  grade: string | null;
  bib: string | null;
}

export interface RelayTeam {
  schoolId: string;
  letter: string;
  athleteIds: string[];
}

/** Exactly one of the two is set. */
export interface Competitor {
  athleteId?: string | null;
  relay?: RelayTeam;
}

export interface Entry extends Competitor {
  id: string;
  heat?: number;
  lane?: number;
}

export interface TypedSplit {
  mile: number;
  elapsedText: string;
}

/** One jump or throw; in the high jump and pole vault, one bar height with its `tries` ("XXO"). */
export interface Attempt {
  mark: string;
  wind?: number;
  tries?: string;
}

/** The typed fields that reach spectators unchanged. */
export interface RowDetails {
  wind?: number;
  heat?: number;
  lane?: number;
  /** The judges' order within the heat. It only separates equal times. */
  heatPlace?: number;
  exhibition?: boolean;
  nonScoring?: boolean;
  attempts?: Attempt[];
  note?: string;
}

export interface TypedRow extends Competitor, RowDetails {
  id: string;
  /** Empty while a runner has splits but no finish. */
  markText: string;
  place?: number;
  tied?: boolean;
  multiPoints?: number;
  splits?: TypedSplit[];
}

export interface EnteredRow extends TypedRow {
  /** The order of entry within the event. */
  seq: number;
}

export interface RecordStandard {
  id: string;
  eventName: string;
  gender: EventGender;
  scope: RecordScope;
  division: string | null;
  distanceMiles: number | null;
  markText: string;
  holder: string;
  year: number;
}

/** Treated as immutable: a change replaces only the lists it touches, and derivation reuses the rest. */
export interface EnteredMeet {
  meet: Meet;
  sessions: Session[];
  events: MeetEvent[];
  schools: School[];
  athletes: Athlete[];
  records: RecordStandard[];
  /** By event id. An event with none may be left out. */
  entries: Record<string, Entry[]>;
  rows: Record<string, EnteredRow[]>;
}
