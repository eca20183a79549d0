import { describeFile, readTimingFile } from '@tfr/timing-files';
import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { hasRealMeets, SHARED_DIR } from '../support';

const sample = (file: string) => readFileSync(`${SHARED_DIR}/timing-files/${file}`);
const index = hasRealMeets ? JSON.parse(sample('index.json').toString()) : [];

const who = ({ first, last, school, bib, lane }) => ({ first, last, school, bib: bib ?? null, lane });
const name = ({ first, last, school }) => [first, last, school].join('|');

describe.skipIf(!hasRealMeets)('real timing files', () => {
  it.each(index)('$file reads as its index expects', async ({ file, format, expected }) => {
    const read = JSON.parse(JSON.stringify(describeFile(await readTimingFile(sample(file)))));
    expect(read).toMatchObject({ format: format.replace('csv-entries', 'csv'), problems: [] });

    if (format !== 'lif' && format !== 'lff') {
      const listed = read.events.length ? read.events.flatMap(({ pending }) => pending) : (read.roster ?? []);
      expect(listed.map(name).sort()).toEqual(expected.rows.map(name).sort());
      expect(read.runningOrder?.length).toBe(expected.heatCount);
      if (expected.heats)
        expect(read.events.map((heat) => heat.pending.length)).toEqual(
          expected.heats.map((heat) => heat.entries),
        );
      return;
    }

    const [event] = read.events;
    expect([event.name, event.wind, event.number, event.roundNumber, event.heat]).toEqual([
      expected.event,
      expected.wind,
      ...expected.key,
    ]);
    expect(event.pending.map(who)).toEqual((expected.pending ?? []).map(who));
    const rows = event.rows.map((row) => ({
      ...row,
      ...{
        mark: row.markText,
        bib: row.bib ?? null,
        wind: row.wind ?? null,
        relay: row.relay?.letter,
        teamCode: row.schoolCode,
      },
    }));
    expect(rows).toMatchObject(expected.rows);
  });
});
