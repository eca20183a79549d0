import type { ParsedBody } from '@tfr/contract';
import { findById, type Athlete, type Meet, type RecordStandard, type Session } from '@tfr/rules';
import { athleteName, isUnreadable, measureOfDiscipline, readDiscipline, readMark } from '@tfr/rules';
import { refuseFaults } from '../../refusal';
import { existing, type Change, type ChangeContext } from '../change';
import { applyEdits, put, type Edit, type Items, type MeetList, type StoredMeet } from '../edits';
import { buildEvents, checkEvent } from './events';
import { repeatedIds } from './repeated-ids';
import { followSession } from './schedule';
import { buildSchools } from './schools';

export type SetupBatch = ParsedBody<'POST /meets/:id/setup'>;
export type SetupInput<Kind extends MeetList> = NonNullable<SetupBatch[Kind]>[number];
type Problem = { field: string; message: string };

interface ItemRules<Kind extends MeetList> {
  /** Fills in what a request may leave out. */
  build?: (inputs: (SetupInput<Kind> & { id: string })[], stored: StoredMeet) => Items[Kind][];
  /** `next` is the meet with the whole request applied. */
  check?: (item: Items[Kind], next: StoredMeet, before: StoredMeet) => Problem[];
  /** Edits to other items that follow from this one's. */
  alongWith?: (item: Items[Kind], before: StoredMeet) => Edit[];
  nameOf: (item: Items[Kind]) => string;
}

const RULES: { [Kind in MeetList]: ItemRules<Kind> } = {
  sessions: {
    check: (session, { meet }) => checkSession(session, meet),
    alongWith: followSession,
    nameOf: ({ name }) => name,
  },
  events: { build: buildEvents, check: checkEvent, nameOf: ({ name }) => name },
  schools: { build: buildSchools, nameOf: ({ name }) => name },
  athletes: { check: checkAthlete, nameOf: athleteName },
  records: { check: checkRecord, nameOf: ({ eventName }) => eventName },
};

/** Adds one item, or replaces the one that has its id. */
export const putItem = <Kind extends MeetList>(kind: Kind, input: SetupInput<Kind>): Change =>
  putItems(kind, [input], () => '');

export const editItem =
  <Kind extends MeetList>(kind: Kind, id: string, fields: Partial<SetupInput<Kind>>): Change =>
  (stored, context) =>
    putItem(kind, { ...existing(stored, kind, id), ...fields } as SetupInput<Kind>)(stored, context);

/** In an order that lets each list name items of the lists before it. */
export const putSetup = (batch: SetupBatch): Change[] =>
  (Object.keys(RULES) as MeetList[]).map((kind) =>
    putItems(kind, batch[kind] ?? [], (index) => `${kind}.${index}.`),
  );

const putItems =
  <Kind extends MeetList>(
    kind: Kind,
    inputs: SetupInput<Kind>[],
    pathOf: (index: number) => string,
  ): Change =>
  (stored: StoredMeet, { newId }: ChangeContext) => {
    const { build, check, alongWith, nameOf }: ItemRules<Kind> = RULES[kind];
    const named = inputs.map((input) => ({ ...input, id: input.id ?? newId() }));
    refuseFaults(repeatedIds(named, kind));

    const items = build?.(named, stored) ?? (named as Items[Kind][]);
    const edits = items.flatMap((item) => [put(kind, item), ...(alongWith?.(item, stored) ?? [])]);
    const next = applyEdits(stored, edits);
    refuseFaults(
      items.flatMap((item, index) =>
        (check?.(item, next, stored) ?? []).map(({ field, message }) => ({
          path: pathOf(index) + field,
          subject: nameOf(item),
          message,
        })),
      ),
    );
    return edits;
  };

export function checkSession({ day }: Session, { startDate, endDate }: Meet): Problem[] {
  if (day >= startDate && day <= endDate) return [];
  return [
    { field: 'day', message: `${day} is outside the meet, which runs from ${startDate} to ${endDate}` },
  ];
}

function checkAthlete({ schoolId }: Athlete, { schools }: StoredMeet): Problem[] {
  return findById(schools, schoolId)
    ? []
    : [{ field: 'schoolId', message: 'That school is not in this meet' }];
}

function checkRecord({ eventName, markText }: RecordStandard): Problem[] {
  const discipline = readDiscipline(eventName);
  let mark = readMark(markText, measureOfDiscipline(discipline));
  // An unknown name may be a field event's as well as a race's.
  if (isUnreadable(mark) && discipline.family === 'unknown') mark = readMark(markText, 'distance');
  if (isUnreadable(mark)) return [{ field: 'markText', message: mark.problem }];
  return mark.official === null ? [{ field: 'markText', message: `"${markText}" is no mark to beat` }] : [];
}
