import type Big from 'big.js';
import { useCallback, useState } from 'react';
import type { JobReport } from '@domain/jobReport';
import type { Period } from '@domain/periods';
import { calculateWinRate, type WinRate } from '@domain/winRate';
import { useReplica } from '@/hooks/useReplica';
import { useToday } from '@/hooks/useToday';
import type { JobHistory } from '@/screens/billing/history/storedJobs';
import { useJobHistoryQuery } from '@/screens/billing/history/useJobHistoryQuery';
import { getComparisonPeriod, type ReportPeriod } from './reportPeriod.model';
import { buildJobReport, getReportKey, getRevenue, listSentEstimates } from './reportQueries';

export interface Report extends JobReport {
  period: ReportPeriod;
  comparison: { period: Period; revenue: Big };
  winRate: WinRate;
}

/** Returns the report of `period`, or while that loads, the one shown before. */
export function useReport(period: ReportPeriod): Report | undefined {
  const today = useToday();
  const estimates = useReplica((replica) => replica.estimates);
  // Most pulls change no job of the period, and summing a year's jobs again takes seconds.
  const [jobReportsByKey] = useState(() => new Map<string, JobReport>());

  const loadReport = useCallback(
    async (history: JobHistory, signal: AbortSignal): Promise<Report | undefined> => {
      const key = await getReportKey(history, period);
      const jobReport = jobReportsByKey.get(key) ?? (await buildJobReport(history, period, signal));
      if (!jobReport) return undefined;
      jobReportsByKey.set(key, jobReport);
      const comparisonPeriod = getComparisonPeriod(period, today);
      return {
        ...jobReport,
        period,
        comparison: {
          period: comparisonPeriod,
          revenue: await getRevenue(history, comparisonPeriod),
        },
        winRate: calculateWinRate(await listSentEstimates(history, estimates, period), today),
      };
    },
    [period, today, estimates, jobReportsByKey],
  );
  return useJobHistoryQuery(loadReport);
}
