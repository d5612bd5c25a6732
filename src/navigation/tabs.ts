import type { LucideIcon } from 'lucide-react-native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import House from 'lucide-react-native/icons/house';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Package from 'lucide-react-native/icons/package';
import Users from 'lucide-react-native/icons/users';
import type { ComponentType } from 'react';
import { hasPermission, type Role } from '@domain/permissions';
import { ClientsScreen } from '@/screens/clients/ClientsScreen';
import { DashboardScreen } from '@/screens/dashboard/DashboardScreen';
import { InventoryScreen } from '@/screens/inventory/InventoryScreen';
import { JobsScreen } from '@/screens/jobs/JobsScreen';
import { SopsScreen } from '@/screens/sops/SopsScreen';
import type { TabParams } from './types';

export interface Tab {
  name: keyof TabParams;
  icon: LucideIcon;
  component: ComponentType;
}

/** Returns the role's four screen tabs. The fifth, More, opens a sheet. */
export function getTabs(role: Role): Tab[] {
  return [
    { name: 'HomeTab', icon: House, component: DashboardScreen },
    { name: 'JobsTab', icon: CalendarCheck, component: JobsScreen },
    hasPermission(role, 'client:manage')
      ? { name: 'ClientsTab', icon: Users, component: ClientsScreen }
      : { name: 'SopsTab', icon: ListChecks, component: SopsScreen },
    { name: 'InventoryTab', icon: Package, component: InventoryScreen },
  ];
}
