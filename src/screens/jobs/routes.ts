import type { StackScreen } from '@/navigation/types';
import { JobDetailScreen } from './detail/JobDetailScreen';
import { JobCreateScreen } from './editors/JobCreateScreen';
import { JobEditScreen } from './editors/JobEditScreen';
import { JobSiteScreen } from './editors/JobSiteScreen';
import { JobUsageScreen } from './editors/JobUsageScreen';

export const jobScreens: StackScreen[] = [
  { name: 'JobDetail', component: JobDetailScreen, permission: 'job:work' },
  { name: 'JobCreate', component: JobCreateScreen, permission: 'job:manage' },
  { name: 'JobEdit', component: JobEditScreen, permission: 'job:manage' },
  { name: 'JobSite', component: JobSiteScreen, permission: 'job:manage' },
  { name: 'JobUsage', component: JobUsageScreen, permission: 'job:manage' },
];
