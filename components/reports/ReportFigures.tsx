import { formatChange, wholeMinutes } from '@/core/format';
import type { Report } from '@/core/reports';
import { Stat, StatGrid } from '../ui/stat';

const FIGURES = {
  minutes: (report: Report) => wholeMinutes(report.duration_s),
  kcal: (report: Report) => report.calories,
  'effort points': (report: Report) => report.effort_points,
};

/** A report's three figures or, given an earlier report, how they have changed. */
export function ReportFigures({ report, since }: { report: Report; since?: Report }) {
  return (
    <StatGrid>
      {Object.entries(FIGURES).map(([label, read]) => (
        <Stat
          key={label}
          label={label}
          value={since ? formatChange(read(report) - read(since)) : read(report)}
        />
      ))}
    </StatGrid>
  );
}
