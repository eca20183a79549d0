import { EVENT_GENDERS, ROUNDS, scheduleOrder, type MeetEvent, type Session } from '@tfr/rules';
import { Unreadable } from '../text/problems';
import { squashed } from '../text/titles';
import { eventLabel, hasDiscipline, qualifierOf, type Wanted } from './event-traits';
import { newEvent, sessionFor } from './new-event';
import { LEAVE_OUT, NEW, type Planning } from './planning';
import { chooseRound } from './rounds';

/** Finds each of a file's events in the meet, and makes those that are missing. */
export class Events {
  readonly changed = new Map<string, MeetEvent>();
  readonly newSessions: Session[] = [];
  private readonly byId: Map<string, MeetEvent>;
  /** Which of this file's events each of the meet's has been taken for. */
  private readonly claims = new Map<string, string>();

  constructor(private readonly planning: Planning) {
    this.byId = new Map(planning.input.meet.events.map((event) => [event.id, event]));
  }

  all(): MeetEvent[] {
    return [...this.byId.values()];
  }

  get(id: string | undefined): MeetEvent | undefined {
    return this.byId.get(id ?? '');
  }

  /** The timing software's number for an event, once a file has been matched to it. */
  numberOf({ id }: MeetEvent): string | undefined {
    return this.planning.recall(`number|${id}`);
  }

  roundNumberOf({ id }: MeetEvent): number | undefined {
    return Number(this.planning.recall(`round|${id}`)) || undefined;
  }

  /** Whether the meet has this very event, so that it should be matched before any that are only alike. */
  hasExactly(wanted: Wanted): boolean {
    return this.all().some(
      (event) => hasDiscipline(event, wanted) && qualifierOf(event) === wanted.qualifier,
    );
  }

  /** Undefined while a question about it is open. `twin` tells apart events that a file names alike. */
  find(wanted: Wanted, twin: number): MeetEvent | undefined {
    const { number, roundNumber, round, name } = wanted.source;
    const identity = [
      number,
      squashed(name),
      wanted.gender,
      wanted.qualifier,
      wanted.parent?.id && squashed(wanted.parent.name),
      twin,
    ].join('|');
    const key = `event|${identity}|${round ?? roundNumber}`;
    // A race with no start list has the key 0, 0, 0, and could be any.
    const isAnonymous = number === '0' || !name;
    const event =
      (isAnonymous ? undefined : this.get(this.planning.recall(key))) ??
      this.match(wanted, identity, key, isAnonymous);
    if (!event) return undefined;
    this.claims.set(event.id, identity);
    if (isAnonymous) return event;
    this.planning.remember(key, event.id);
    if (number) this.planning.remember(`number|${event.id}`, number);
    if (roundNumber) this.planning.remember(`round|${event.id}`, String(roundNumber));
    return event;
  }

  edit(event: MeetEvent, changes: Partial<MeetEvent>, reason?: string): MeetEvent {
    const edited = { ...event, ...changes };
    this.byId.set(event.id, edited);
    this.changed.set(event.id, edited);
    if (reason) this.planning.tell('changed', 'event', reason, eventLabel(event));
    return edited;
  }

  private match(wanted: Wanted, identity: string, key: string, isAnonymous: boolean): MeetEvent | undefined {
    const { source, gender, qualifier } = wanted;
    const isFree = (event: MeetEvent): boolean =>
      (this.claims.get(event.id) ?? identity) === identity &&
      (!source.number || isAnonymous || (this.numberOf(event) ?? source.number) === source.number);
    const free = this.all().filter((event) => (gender ?? event.gender) === event.gender && isFree(event));
    const alike = free.filter((event) => hasDiscipline(event, wanted));

    const withQualifier = (text: string): MeetEvent[] => alike.filter((event) => qualifierOf(event) === text);
    const isOnlyKind = new Set(alike.map(qualifierOf)).size === 1;
    const [family = []] = [
      withQualifier(qualifier),
      source.number ? alike.filter((event) => this.numberOf(event) === source.number) : [],
      qualifier === 'varsity' ? withQualifier('') : [],
      !qualifier && isOnlyKind ? alike : [],
    ].filter(({ length }) => length);

    const isOneFamily =
      new Set(family.map(({ round }) => round)).size === family.length &&
      new Set(family.map((event) => event.gender)).size === 1;
    if (isOneFamily && !isAnonymous) return this.inRound(wanted, family, key);

    const isVague =
      isAnonymous || (wanted.discipline.family === 'unknown' && source.placesAre !== 'none' && !source.round);
    const possible = alike.filter((event) => !qualifier || !qualifierOf(event));
    const candidates = isVague
      ? free.filter(({ kind }) => kind !== 'multi')
      : family.length
        ? family
        : possible;
    if (gender && !candidates.length && source.name) return this.inRound(wanted, [], key);
    return this.choose(wanted, candidates, key);
  }

  private choose(wanted: Wanted, candidates: MeetEvent[], key: string): MeetEvent | undefined {
    const { name, line } = wanted.source;
    const genders = name ? (wanted.gender ? [wanted.gender] : EVENT_GENDERS) : [];
    if (!candidates.length && !name)
      throw new Unreadable('The file names no event, and the meet has none to choose from');
    const optionId = (event: MeetEvent): string =>
      this.changed.has(event.id) ? eventLabel(event) : event.id;
    const answer = this.planning.ask(
      key,
      name ? `Which event is "${name}"?` : `Which event starts at line ${line}?`,
      [
        ...candidates.sort(scheduleOrder).map((event) => ({ id: optionId(event), label: eventLabel(event) })),
        ...genders.map((gender) => ({ id: `${NEW} ${gender}`, label: `A new event (${gender})` })),
        LEAVE_OUT,
      ],
    );
    const gender = genders.find((each) => answer === `${NEW} ${each}`);
    return gender
      ? this.inRound({ ...wanted, gender }, [], key)
      : candidates.find((event) => optionId(event) === answer);
  }

  private inRound(wanted: Wanted, family: MeetEvent[], key: string): MeetEvent | undefined {
    const rounds = family.sort((a, b) => ROUNDS.indexOf(a.round) - ROUNDS.indexOf(b.round));
    const { source, title } = wanted;
    const lastRoundNumber = Math.max(
      ...this.planning.input.file.events.map(({ number, roundNumber = 0 }) =>
        number === source.number ? roundNumber : 0,
      ),
      0,
    );
    const choice = chooseRound(
      rounds,
      source.round ?? title.round,
      source.roundNumber,
      lastRoundNumber,
      (event) => this.roundNumberOf(event),
    );
    if (choice.demote) {
      const { event, round } = choice.demote;
      if (!this.mayDemote(event, key)) return undefined;
      this.edit(event, { round }, `Becomes the ${round}, since a later round follows it`);
    }
    if (choice.use) return this.get(choice.use.id);
    const session = sessionFor(this.planning.input, this.newSessions);
    const place = { session, round: choice.create ?? 'final', otherRound: rounds[0] };
    return this.edit(newEvent(this.planning, this.all(), wanted, place), {});
  }

  private mayDemote(event: MeetEvent, key: string): boolean {
    if (event.status !== 'official') return true;
    const text = `${eventLabel(event)} is official as a final, but this file shows that a later round follows it`;
    return Boolean(
      this.planning.ask(`${key}|demote`, text, [
        { id: 'demote', label: 'Make it an earlier round, which gives no points' },
      ]),
    );
  }
}
