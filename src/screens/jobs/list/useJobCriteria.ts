import { useRoute, type RouteProp } from '@react-navigation/native';
import { useState } from 'react';
import type { JobStatus } from '@domain/jobs';
import { useToday } from '@/hooks/useToday';
import type { TabParams } from '@/navigation/types';

export interface JobCriteria {
  query: string;
  status: JobStatus;
  /** The day chosen in the week strip, which only scheduled jobs have. */
  date: string | null;
  /** The week in the strip, counted from the one that starts today. */
  weekOffset: number;
}

const NO_CRITERIA: JobCriteria = { query: '', status: 'scheduled', date: null, weekOffset: 0 };

export function useJobCriteria(): [JobCriteria, (changes: Partial<JobCriteria>) => void] {
  const { params } = useRoute<RouteProp<TabParams, 'JobsTab'>>();
  const today = useToday();
  const [criteria, setCriteria] = useState(NO_CRITERIA);

  // The tab stays mounted, and each navigation to it with a view brings a new `params` object.
  const [appliedParams, setAppliedParams] = useState<typeof params>();
  if (params !== appliedParams) {
    setAppliedParams(params);
    if (params) setCriteria({ ...NO_CRITERIA, date: params.view === 'today' ? today : null });
  }

  return [
    { ...criteria, date: criteria.status === 'scheduled' ? criteria.date : null },
    (changes) => setCriteria((current) => ({ ...current, ...changes })),
  ];
}
