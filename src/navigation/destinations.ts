import type { LucideIcon } from 'lucide-react-native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import FileText from 'lucide-react-native/icons/file-text';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import ListChecks from 'lucide-react-native/icons/list-checks';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Rss from 'lucide-react-native/icons/rss';
import Settings from 'lucide-react-native/icons/settings';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import Sparkles from 'lucide-react-native/icons/sparkles';
import UsersRound from 'lucide-react-native/icons/users-round';
import Wallet from 'lucide-react-native/icons/wallet';
import { hasPermission, type Permission, type Role } from '@domain/permissions';
import type { navigation } from '@/i18n/en/navigation';
import type { Tone } from '@/theme/tones';
import type { AppNavigation } from './useAppNavigation';

export interface Destination {
  key: keyof typeof navigation.destinations;
  icon: LucideIcon;
  tone: Tone;
  permission: Permission;
  open(navigation: AppNavigation): void;
}

export interface DestinationGroup {
  key: keyof typeof navigation.groups;
  destinations: Destination[];
}

// prettier-ignore
const GROUPS: DestinationGroup[] = [
  {
    key: 'sales',
    destinations: [
      { key: 'estimates', icon: FileText, tone: 'info', permission: 'estimate:manage', open: (nav) => nav.navigate('Estimates', {}) },
      { key: 'unpaid', icon: Wallet, tone: 'warning', permission: 'billing:manage', open: (nav) => nav.navigate('Unpaid') },
      { key: 'dueVehicles', icon: BellRing, tone: 'pink', permission: 'client:manage', open: (nav) => nav.navigate('DueVehicles') },
      { key: 'reports', icon: ChartColumn, tone: 'success', permission: 'billing:manage', open: (nav) => nav.navigate('Reports') },
    ],
  },
  {
    key: 'workshop',
    destinations: [
      { key: 'services', icon: Sparkles, tone: 'accent', permission: 'service:manage', open: (nav) => nav.navigate('Services') },
      { key: 'sops', icon: ListChecks, tone: 'violet', permission: 'sop:manage', open: (nav) => nav.navigate('Sops') },
      { key: 'calculator', icon: FlaskConical, tone: 'cyan', permission: 'product:read', open: (nav) => nav.navigate('Calculator', {}) },
      { key: 'reorder', icon: ShoppingCart, tone: 'danger', permission: 'product:manage', open: (nav) => nav.navigate('Reorder') },
    ],
  },
  {
    key: 'shop',
    destinations: [
      { key: 'team', icon: UsersRound, tone: 'neutral', permission: 'shop:read', open: (nav) => nav.navigate('Team') },
      { key: 'activity', icon: Rss, tone: 'neutral', permission: 'shop:read', open: (nav) => nav.navigate('Activity') },
      { key: 'sync', icon: RefreshCw, tone: 'neutral', permission: 'shop:read', open: (nav) => nav.navigate('Sync') },
      { key: 'settings', icon: Settings, tone: 'neutral', permission: 'shop:read', open: (nav) => nav.navigate('Settings') },
    ],
  },
];

/** Returns what the More sheet offers to `role`. */
export function getDestinationGroups(role: Role): DestinationGroup[] {
  return GROUPS.map((group) => ({
    ...group,
    destinations: group.destinations.filter(({ permission }) => hasPermission(role, permission)),
  })).filter((group) => group.destinations.length > 0);
}
