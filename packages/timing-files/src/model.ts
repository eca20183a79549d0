// What every reader gives: the file's own words, with no ids and nothing looked up in a meet.
import type { Attempt, EventGender, Round } from '@tfr/rules';
import type { LineProblem } from './text/problems';

export type FileFormat = 'lif' | 'lff' | 'evt' | 'ppl' | 'sch' | 'hytek-entries' | 'hytek-results' | 'csv';

export interface FilePerson {
  line: number;
  first: string;
  last: string;
  school: string;
  schoolCode?: string;
  gender?: EventGender;
  grade?: string;
  bib?: string;
}

/** A relay's row has a school and no name. */
export interface FileRow extends FilePerson {
  relay?: { letter: string; runners: FilePerson[] };
  /** For the rules package to read, thousandths included. Empty while there is no result. */
  mark: string;
  /** A status in the timing software's own language, such as "aufg." for DNF. */
  code?: string;
  /** As the file gives it; the event's `placesAre` says what it ranks. */
  place?: number;
  tied?: boolean;
  heat?: number;
  lane?: number;
  wind?: number;
  exhibition?: boolean;
  nonScoring?: boolean;
  attempts?: Attempt[];
  /** Times from the start. No format says where they were taken. */
  splits?: string[];
  /** As printed: team points, or a multi's points in one of its parts. */
  points?: number;
  note?: string;
}

export interface FileEvent {
  line: number;
  /** The title as the file has it, gender and division included. Empty where it names no event. */
  name: string;
  /** The timing software's number for the event. */
  number?: string;
  /** Lynx counts rounds and does not name them. */
  roundNumber?: number;
  round?: Round;
  /** Set where the file holds this heat or flight alone, and not the whole event. */
  heat?: number;
  gender?: EventGender;
  /** Null where the file shows that all divisions score together. */
  division?: string | null;
  crossCountry?: boolean;
  /** Whether the report prints team points for it. */
  scoring?: boolean;
  /** A multi's part: the multi's title, and which part it is. */
  part?: { of: string; order?: number };
  wind?: number;
  /** `stale` places may predate other flights. A start list has none. */
  placesAre: 'overall' | 'in_heat' | 'stale' | 'none';
  rows: FileRow[];
}

/** A team table that a report prints. */
export interface TeamTable {
  gender?: EventGender;
  division?: string;
  /** In cross country, the line of the race that it scores. */
  raceLine?: number;
  teams: { school: string; points: number }[];
}

export interface TimingFile {
  format: FileFormat;
  events: FileEvent[];
  /** Athletes that the file lists outside any event. */
  roster?: FilePerson[];
  schools?: { line: number; name: string; abbrev?: string; colour?: string }[];
  runningOrder?: { line: number; number: string; roundNumber: number; heat: number }[];
  teamTables?: TeamTable[];
  problems: LineProblem[];
}

/** The file as a whole cannot be read. The message names the cause. */
export class FileRefused extends Error {}
