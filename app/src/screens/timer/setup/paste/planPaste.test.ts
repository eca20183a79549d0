import { planAthletes, planSchools, type PastePlan } from './planPaste';

const ids = new Map<string, string>();
function idFor(key: string) {
  if (!ids.has(key)) ids.set(key, `00000000-0000-4000-8000-${String(ids.size).padStart(12, '0')}`);
  return ids.get(key)!;
}
const alder = { id: idFor('alder'), name: 'Alder High', abbrev: 'ALD', colour: '#112233', unattached: false };
const roster = { schools: [alder], athletes: [] };
const saved = ({ batch }: PastePlan) =>
  ({
    schools: [alder, ...batch.schools.map((school) => ({ abbrev: '', ...school }))],
    athletes: batch.athletes,
  }) as never;
const outcomes = (plan: PastePlan) => plan.lines.map((line) => line.outcome);

const SHEET = [
  'Spring roster',
  'First\tLast\tTeam\tSex\tGrade\tBib',
  'Ada\tMoss\talder high\tF\t11\t101',
  'Ben\tOkafor\tALD\tM\t12\t102',
  '',
  "Zoë\tLind\tSt. Mary's\tF\t9\t201",
  'Cy\tPark\tSt Marys\tM\t10\t202',
].join('\n');

it('finds schools by name or abbreviation, and adds an unknown one once', () => {
  const { batch, problems } = planAthletes(SHEET, roster, { idFor });
  expect(problems).toEqual([]);
  expect(batch.schools.map((school) => school.name)).toEqual(["St. Mary's"]);
  const marys = batch.schools[0]?.id;
  expect(batch.athletes.map((athlete) => athlete.schoolId)).toEqual([alder.id, alder.id, marys, marys]);
});

it('adds nothing when the same sheet is pasted again', () => {
  const again = planAthletes(SHEET.toUpperCase(), saved(planAthletes(SHEET, roster, { idFor })), { idFor });
  expect(outcomes(again)).toEqual(['known', 'known', 'known', 'known']);
  expect(again.batch).toEqual({ schools: [], athletes: [] });
});

it('updates a bib and keeps what the new sheet leaves out', () => {
  const first = planAthletes(SHEET, roster, { idFor });
  const { batch } = planAthletes('Name,School,Bib\nAda Moss,Alder High,7', saved(first), { idFor });
  expect(batch.athletes).toEqual([{ ...first.batch.athletes[0], bib: '7' }]);
});

it('tells namesakes apart by bib, and takes a repeated line once', () => {
  const text = 'Name,School,Sex,Bib\nJo Lee,ALD,M,2\nJo Lee,ALD,M,1\nJo Lee,ALD,M,1';
  const plan = planAthletes(text, roster, { idFor });
  expect(outcomes(plan)).toEqual(['new', 'new', 'known']);
  expect(outcomes(planAthletes(text, saved(plan), { idFor }))).toEqual(['known', 'known', 'known']);
});

it('lists each line that it cannot use, and keeps the rest', () => {
  const text = `Name,School,Sex\nAda Moss,ALD,?!x9\nBo Lee,,M\nCy Park,ALD,\nDi Roy,${'x'.repeat(81)},F\nEd Wu,ALD,M`;
  const plan = planAthletes(text, roster, { idFor });
  expect(plan.problems.map(({ line, cause }) => `${line} ${cause}`)).toEqual([
    '2 unreadable',
    '3 no_school',
    '4 no_gender',
    '5 invalid',
  ]);
  expect(plan.batch).toMatchObject({ schools: [], athletes: [{ last: 'Wu' }] });
});

it('uses the chosen school and gender for a bare list of names', () => {
  const { batch } = planAthletes('Ada Moss\nDi Roy', roster, { idFor, schoolId: alder.id, gender: 'women' });
  expect(batch.athletes).toMatchObject([
    { last: 'Moss', schoolId: alder.id, gender: 'women' },
    { last: 'Roy', schoolId: alder.id, gender: 'women' },
  ]);
});

it('adds new schools and updates known ones', () => {
  const plan = planSchools('School,Abbrev\nALDER HIGH,AHS\nBirch,\nbirch,\nCedar,TOOLONG', roster, { idFor });
  expect(outcomes(plan)).toEqual(['changed', 'new', 'known']);
  expect(plan.batch.schools).toMatchObject([{ ...alder, abbrev: 'AHS' }, { name: 'Birch' }]);
  expect(plan.problems).toMatchObject([{ line: 5, field: 'abbrev' }]);
});
