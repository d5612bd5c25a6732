import { accountScreens } from '@/screens/account/routes';
import { activityScreens } from '@/screens/activity/routes';
import { billingScreens } from '@/screens/billing/routes';
import { calculatorScreens } from '@/screens/calculator/routes';
import { clientScreens } from '@/screens/clients/routes';
import { estimateScreens } from '@/screens/estimates/routes';
import { importScreens } from '@/screens/imports/routes';
import { inspectionScreens } from '@/screens/inspections/routes';
import { inventoryScreens } from '@/screens/inventory/routes';
import { jobScreens } from '@/screens/jobs/routes';
import { reportScreens } from '@/screens/reports/routes';
import { serviceScreens } from '@/screens/services/routes';
import { sopScreens } from '@/screens/sops/routes';
import { syncScreens } from '@/screens/sync/routes';
import { teamScreens } from '@/screens/team/routes';
import type { StackScreen } from './types';

export const STACK_SCREENS: StackScreen[] = [
  ...accountScreens,
  ...activityScreens,
  ...billingScreens,
  ...calculatorScreens,
  ...clientScreens,
  ...estimateScreens,
  ...importScreens,
  ...inspectionScreens,
  ...inventoryScreens,
  ...jobScreens,
  ...reportScreens,
  ...serviceScreens,
  ...sopScreens,
  ...syncScreens,
  ...teamScreens,
];
