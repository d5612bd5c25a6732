import type { NavigatorScreenParams } from '@react-navigation/native';
import type { ComponentType } from 'react';
import type { Permission } from '@domain/permissions';
import type { AccountParams } from '@/screens/account/params';
import type { ActivityParams } from '@/screens/activity/params';
import type { BillingParams } from '@/screens/billing/params';
import type { CalculatorParams } from '@/screens/calculator/params';
import type { ClientParams } from '@/screens/clients/params';
import type { EstimateParams } from '@/screens/estimates/params';
import type { ImportParams } from '@/screens/imports/params';
import type { InspectionParams } from '@/screens/inspections/params';
import type { InventoryParams } from '@/screens/inventory/params';
import type { JobParams } from '@/screens/jobs/params';
import type { ReportParams } from '@/screens/reports/params';
import type { ServiceParams } from '@/screens/services/params';
import type { SopParams } from '@/screens/sops/params';
import type { SyncParams } from '@/screens/sync/params';
import type { TeamParams } from '@/screens/team/params';

export type TabParams = {
  HomeTab: undefined;
  JobsTab: { view: 'today' | 'upcoming' } | undefined;
  ClientsTab: undefined;
  SopsTab: undefined;
  InventoryTab: { filter: 'low' } | undefined;
};

export type StackParams = { Tabs: NavigatorScreenParams<TabParams> } & AccountParams &
  ActivityParams &
  BillingParams &
  CalculatorParams &
  ClientParams &
  EstimateParams &
  ImportParams &
  InspectionParams &
  InventoryParams &
  JobParams &
  ReportParams &
  ServiceParams &
  SopParams &
  SyncParams &
  TeamParams;

/** A screen above the tabs. A role without `permission` has no such route. */
export interface StackScreen {
  name: keyof StackParams;
  component: ComponentType;
  permission: Permission;
}
