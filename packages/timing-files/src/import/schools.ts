import { isUnattachedName } from '@tfr/rules';
import { fields } from '@tfr/contract';
import { LIMITS } from '@tfr/contract/limits';
import type { School } from '@tfr/rules';
import { FileRefused, type FilePerson } from '../model';
import { cutNameKey } from '../text/schools';
import { squashed } from '../text/titles';
import { checked, NEW, type Planning } from './planning';

/** The server makes up an abbreviation and a colour where there is none. */
export type PlannedSchool = Pick<School, 'id' | 'name' | 'unattached'> & Partial<School>;
type Named = Pick<FilePerson, 'school' | 'schoolCode'>;

interface Known {
  school: PlannedSchool;
  key: string;
  text: string;
  isNew: boolean;
}

const SHORTEST_CUT = 11;
const SHORTEST_START = 3;

export class Schools {
  readonly changed = new Map<string, PlannedSchool>();
  private readonly known = new Map<string, Known>();
  private readonly found = new Map<string, PlannedSchool>();
  private readonly lookalikesOf = new Map<string, Known[]>();

  constructor(private readonly planning: Planning) {
    for (const school of planning.input.meet.schools) this.note(school, false);
  }

  all(): School[] {
    return [...this.known.values()].map(({ school }) => ({ abbrev: '', colour: '', ...school }));
  }

  nameOf(id: string): string {
    return this.known.get(id)?.school.name ?? '';
  }

  /** The schools that a spelling could mean, without asking or making one. */
  candidateIds(named: Named): string[] {
    const settled = this.settled(named);
    return settled ? [settled.id] : this.lookalikes(named).map(({ school }) => school.id);
  }

  find(named: Named): string {
    const school = this.settled(named) ?? this.choose(named);
    this.found.set(named.school, school);
    this.planning.remember(memoryKey(named), school.id);
    return school.id;
  }

  /** From a list of schools, which may bring an abbreviation or a colour. */
  describe(name: string, details: Pick<PlannedSchool, 'abbrev' | 'colour'>): void {
    checked(fields.text(LIMITS.abbrevLength), details.abbrev ?? '');
    const known = this.known.get(this.find({ school: name }));
    if (!known) return;
    const { abbrev = known.school.abbrev, colour = known.school.colour } = details;
    if (abbrev !== known.school.abbrev || colour !== known.school.colour)
      this.edit(known, { abbrev, colour });
  }

  private settled(named: Named): PlannedSchool | undefined {
    return (
      this.found.get(named.school) ?? this.known.get(this.planning.recall(memoryKey(named)) ?? '')?.school
    );
  }

  /** The closest kind of likeness that any school has. */
  private lookalikes({ school: name, schoolCode }: Named): Known[] {
    const cached = this.lookalikesOf.get(name);
    if (cached) return cached;
    const [text, key] = [squashed(name), cutNameKey(name)];
    const starts = (short: string, long: string): boolean =>
      short.length >= SHORTEST_START && long.startsWith(short);
    const tests: ((known: Known) => boolean)[] = isUnattachedName(name)
      ? [({ school }) => school.unattached]
      : [
          (known) => known.text === text,
          (known) => known.key === key,
          ({ school }) => school.abbrev === name.toUpperCase(),
          // Two spellings in one file are two schools, unless one is plainly the other cut short.
          (known) =>
            known.isNew
              ? isCutOf(name, known.school.name) || isCutOf(known.school.name, name)
              : starts(text, known.text) || starts(known.key, text),
          (known) => !known.isNew && known.school.abbrev === schoolCode,
        ];
    const all = [...this.known.values()];
    const lookalikes = tests.map((test) => all.filter(test)).find(({ length }) => length) ?? [];
    this.lookalikesOf.set(name, lookalikes);
    return lookalikes;
  }

  private choose(named: Named): PlannedSchool {
    const name = named.school;
    this.lookalikesOf.delete(name);
    const lookalikes = this.lookalikes(named);
    const [best, rival] = lookalikes;
    if (!best) return this.add(name);
    if (isUnattachedName(name)) return best.school;

    const isFuller = isCutOf(best.school.name, name);
    const isSame = best.key === cutNameKey(name) || best.school.abbrev === name.toUpperCase();
    if (!rival && isFuller) return this.edit(best, { name: checked(fields.name, name) });
    if (!rival && (isSame || isCutOf(name, best.school.name))) return best.school;

    // A new school has no id that would last until the answer comes.
    const optionId = ({ school, isNew }: Known): string => (isNew ? school.name : school.id);
    const answer = this.planning.ask(memoryKey(named), `Which school is "${name}"?`, [
      ...lookalikes.map((known) => ({ id: optionId(known), label: known.school.name })),
      { id: NEW, label: 'A new school' },
    ]);
    return lookalikes.find((known) => optionId(known) === answer)?.school ?? this.add(name);
  }

  private add(spelling: string): PlannedSchool {
    if (this.known.size >= LIMITS.schoolsPerMeet) {
      throw new FileRefused(`A meet holds at most ${LIMITS.schoolsPerMeet.toLocaleString('en-US')} schools`);
    }
    const unattached = isUnattachedName(spelling);
    const name = unattached ? 'Unattached' : checked(fields.name, spelling);
    const school = { id: this.planning.input.newId(), name, unattached };
    this.note(school, true);
    this.changed.set(school.id, school);
    this.planning.tell('added', 'school', name);
    return school;
  }

  private edit({ school, isNew }: Known, changes: Partial<School>): PlannedSchool {
    const edited = { ...school, ...changes };
    this.note(edited, isNew);
    this.changed.set(school.id, edited);
    if (!isNew)
      this.planning.tell(
        'changed',
        'school',
        changes.name ? `${school.name} → ${changes.name}` : school.name,
      );
    return edited;
  }

  private note(school: PlannedSchool, isNew: boolean): void {
    this.known.set(school.id, { school, isNew, key: cutNameKey(school.name), text: squashed(school.name) });
  }
}

const memoryKey = ({ school }: Named): string => `school|${squashed(school)}`;

/** Cut in the middle of a word or a bracket. "Alder" and "Alder Creek" may well be two schools. */
function isCutOf(short: string, full: string): boolean {
  const [start, whole] = [short.toLowerCase(), full.toLowerCase()];
  if (start.length < SHORTEST_CUT || !whole.startsWith(start)) return false;
  return /^[^ /-]/.test(whole.slice(start.length));
}
