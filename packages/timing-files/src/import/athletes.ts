import { athleteFields } from '@tfr/contract';
import { athleteName, type Athlete, type EventGender } from '@tfr/rules';
import type { FilePerson } from '../model';
import { Unreadable } from '../text/problems';
import { squashed } from '../text/titles';
import { readBib } from '../text/values';
import { checked, NEW, type Planning } from './planning';
import type { Schools } from './schools';

export interface Search {
  gender?: EventGender;
  /** A relay's runners must be its school's. */
  schoolId?: string;
  /** Those who already have a row here. A second row under one name is a namesake's. */
  taken?: Set<string>;
}

const DETAILS = athleteFields.omit({ schoolId: true });
/** Reports cut a name at 17 characters, of which at least this many are letters. */
const SHORTEST_CUT = 13;
/** No real meet has more with one name or one bib, and comparing them all would take too long. */
const MOST_SHARERS = 50;

function spellingsOf(person: Pick<Athlete, 'first' | 'last'>): string[] {
  const [first, last] = [squashed(person.first), squashed(person.last)];
  return [first + last, last + first];
}
const agrees = (short: string, full: string): boolean =>
  short === full || (short.length >= SHORTEST_CUT && full.startsWith(short));

interface Known {
  athlete: Athlete;
  spellings: string[];
  isNew: boolean;
}

export class Athletes {
  readonly changed = new Map<string, Athlete>();
  private readonly known = new Map<string, Known>();
  private readonly index = new Map<string, Set<Known>>();
  /** The bib that this file gave each athlete. */
  private readonly bibs = new Map<string, string>();

  constructor(
    private readonly planning: Planning,
    private readonly schools: Schools,
  ) {
    for (const athlete of planning.input.meet.athletes) this.note({ athlete, spellings: [], isNew: false });
  }

  all(): Athlete[] {
    return [...this.known.values()].map(({ athlete }) => athlete);
  }

  /** By bib, then by name and school; made if missing. */
  find(person: FilePerson, search: Search): string {
    const gender = [person.gender, search.gender].find((each) => each && each !== 'mixed');
    const spellings = spellingsOf(person);
    const key = ['athlete', spellings[0], squashed(person.school), person.bib, gender].join('|');
    const isFree = ({ athlete }: Known): boolean =>
      !search.taken?.has(athlete.id) && (search.schoolId ?? athlete.schoolId) === athlete.schoolId;

    const recalled = this.known.get(this.planning.recall(key) ?? '');
    const known =
      recalled && isFree(recalled)
        ? recalled
        : this.match({ ...person, gender }, key, spellings, isFree, search);
    // A bib alone is not remembered, since it may pass to someone else.
    if (!recalled && person.last) this.planning.remember(key, known.athlete.id);
    if (person.bib) this.bibs.set(known.athlete.id, person.bib);
    search.taken?.add(known.athlete.id);
    return known.athlete.id;
  }

  private match(
    person: FilePerson,
    key: string,
    spellings: string[],
    isFree: (known: Known) => boolean,
    search: Search,
  ): Known {
    const { bib, gender } = person;
    const fitsGender = ({ athlete }: Known): boolean => !gender || [gender, 'mixed'].includes(athlete.gender);
    const hasName = (known: Known): boolean =>
      spellings.some(
        (spelling, at) =>
          agrees(spelling, known.spellings[at] ?? '') || agrees(known.spellings[at] ?? '', spelling),
      );
    const wearers = bib ? this.lookUp([`#${bib}`]) : [];
    if (!person.last) {
      const [wearer, rival] = wearers.length > 1 ? wearers.filter(fitsGender) : wearers;
      if (wearer && !rival) return wearer;
      throw new Unreadable(
        bib
          ? `${rival ? 'Several athletes wear' : 'Nobody in this meet wears'} bib ${bib}`
          : 'The line names no athlete',
      );
    }
    const namedWearer = wearers.filter(isFree).find(hasName);
    if (namedWearer) return this.completed(namedWearer, person);

    const schoolIds = search.schoolId ? [search.schoolId] : this.schools.candidateIds(person);
    const fitsSchool = ({ athlete }: Known): boolean =>
      !person.school || schoolIds.includes(athlete.schoolId);
    const namesakes = this.lookUp(spellings.map((spelling) => spelling.slice(0, SHORTEST_CUT))).filter(
      (known) =>
        isFree(known) &&
        hasName(known) &&
        fitsGender(known) &&
        fitsSchool(known) &&
        (!bib || (this.bibs.get(known.athlete.id) ?? bib) === bib),
    );
    const exact = namesakes.filter((known) => known.spellings[0] === spellings[0]);
    const best = exact.length ? exact : namesakes;
    // Namesakes that this very file made, told apart by nothing, are taken in order.
    if (best[0] && (best.length === 1 || best.every(({ isNew }) => isNew)))
      return this.completed(best[0], person);

    // The bib's wearer under another spelling, such as a nickname, is the same athlete.
    const others = wearers.filter(
      (known) => isFree(known) && fitsGender(known) && !this.bibs.has(known.athlete.id),
    );
    const relative = others.find(
      (known) => fitsSchool(known) && squashed(known.athlete.last) === squashed(person.last),
    );
    if (relative && !best.length) return relative;
    return (
      this.choose(
        person,
        key,
        (best.length ? best : others).filter(({ isNew }) => !isNew),
      ) ?? this.add(person, search)
    );
  }

  private choose(person: FilePerson, key: string, candidates: Known[]): Known | undefined {
    if (!candidates.length) return undefined;
    const describe = (
      who: Pick<Athlete, 'first' | 'last'>,
      ...details: (string | null | undefined)[]
    ): string => [athleteName(who), ...details].filter(Boolean).join(', ');
    const answer = this.planning.ask(
      key,
      `Who is ${describe(person, person.school, person.bib && `bib ${person.bib}`)}?`,
      [
        ...candidates.map(({ athlete }) => ({
          id: athlete.id,
          label: describe(
            athlete,
            this.schools.nameOf(athlete.schoolId),
            athlete.grade,
            athlete.bib && `bib ${athlete.bib}`,
          ),
        })),
        { id: NEW, label: 'A new athlete' },
      ],
    );
    return this.known.get(answer ?? '');
  }

  private add(person: FilePerson, search: Search): Known {
    const { first, last, gender = 'mixed', grade = null, bib = null } = person;
    const details = checked(DETAILS, { first, last, gender, grade, bib });
    const athlete = {
      id: this.planning.input.newId(),
      schoolId: search.schoolId ?? this.schools.find(person),
      ...details,
    };
    this.changed.set(athlete.id, athlete);
    return this.note({ athlete, spellings: [], isNew: true });
  }

  /** Fills in what the meet lacks and the file has. It never replaces what is there. */
  private completed(known: Known, person: FilePerson): Known {
    const { athlete } = known;
    const isFuller = (spellingsOf(person)[0]?.length ?? 0) > (known.spellings[0]?.length ?? 0);
    const { first, last } = isFuller ? person : athlete;
    const gender = athlete.gender === 'mixed' ? (person.gender ?? 'mixed') : athlete.gender;
    const [grade, bib] = [athlete.grade ?? person.grade ?? null, athlete.bib ?? person.bib ?? null];
    if (!isFuller && gender === athlete.gender && grade === athlete.grade && bib === athlete.bib)
      return known;
    known.athlete = { ...athlete, ...checked(DETAILS, { first, last, gender, grade, bib }) };
    this.changed.set(athlete.id, known.athlete);
    return this.note(known);
  }

  private note(known: Known): Known {
    known.spellings = spellingsOf(known.athlete);
    this.known.set(known.athlete.id, known);
    const bib = readBib(known.athlete.bib ?? '');
    for (const key of [
      ...known.spellings.map((spelling) => spelling.slice(0, SHORTEST_CUT)),
      ...(bib ? [`#${bib}`] : []),
    ]) {
      const sharers = this.index.get(key) ?? new Set();
      if (sharers.size < MOST_SHARERS) this.index.set(key, sharers.add(known));
    }
    return known;
  }

  private lookUp(keys: string[]): Known[] {
    return [...new Set(keys.flatMap((key) => [...(this.index.get(key) ?? [])]))];
  }
}
