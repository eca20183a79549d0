import type { ParsedQuery } from '@tfr/contract';
import { divisionsIn, medalReport, mvpReport, podiumReport, sessionReport } from '@tfr/rules';
import type { MeetView, ReportFilter } from '@tfr/rules';
import type { Handle } from '../http/handle';
import type { Services } from '../services';

type FilterQuery = ParsedQuery<'GET /meets/:id/reports/medals'>;

export function reportRoutes(handle: Handle, { reads }: Services): void {
  handle('GET /meets/:id/reports/medals', (call) =>
    reads.send(call, () => ({ rows: perDivision(call.meet.view, call.query, medalReport) })),
  );

  handle('GET /meets/:id/reports/mvp', (call) => {
    const { sort, schoolId, relayLegs } = call.query;
    const options = { sort, schoolId, relayLegs: relayLegs === 'true' };
    return reads.send(call, () => ({
      rows: perDivision(call.meet.view, call.query, (view, filter) =>
        mvpReport(view, { ...filter, ...options }),
      ),
    }));
  });

  handle('GET /meets/:id/reports/podium', (call) =>
    reads.send(call, () => ({ events: podiumReport(call.meet.view, call.query.top, filterOf(call.query)) })),
  );
  handle('GET /meets/:id/reports/records', (call) =>
    reads.send(call, () => ({ rows: call.meet.view.recordBreaks })),
  );
  handle('GET /meets/:id/reports/sessions', (call) =>
    reads.send(call, () => ({ sessions: sessionReport(call.meet.view) })),
  );
}

const filterOf = ({ gender, division }: FilterQuery): ReportFilter => ({
  gender: gender === 'combined' ? undefined : gender,
  division: division === '' ? null : division,
});

/** Divisions never share a table, so each is ranked on its own and its rows say which they are of. */
function perDivision<Row>(
  view: MeetView,
  query: FilterQuery,
  report: (view: MeetView, filter: ReportFilter) => Row[],
): (Row & { division?: string })[] {
  const filter = filterOf(query);
  const divisions = filter.division === undefined ? divisionsIn(view.events) : [filter.division];
  return (divisions.length ? divisions : [null]).flatMap((division) =>
    report(view, { ...filter, division }).map((row) => ({ ...row, division: division ?? undefined })),
  );
}
