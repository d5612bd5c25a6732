import type { StackScreen } from '@/navigation/types';
import { DataDeletionScreen } from './DataDeletionScreen';
import { PasswordEditScreen } from './PasswordEditScreen';
import { PrivacyScreen } from './PrivacyScreen';
import { SettingsScreen } from './SettingsScreen';
import { ShopSettingsScreen } from './ShopSettingsScreen';
import { ShopsScreen } from './ShopsScreen';

export const accountScreens: StackScreen[] = [
  { name: 'Settings', component: SettingsScreen, permission: 'shop:read' },
  { name: 'ShopSettings', component: ShopSettingsScreen, permission: 'shop:manage' },
  { name: 'Shops', component: ShopsScreen, permission: 'shop:read' },
  { name: 'PasswordEdit', component: PasswordEditScreen, permission: 'shop:read' },
  { name: 'Privacy', component: PrivacyScreen, permission: 'shop:read' },
  { name: 'DataDeletion', component: DataDeletionScreen, permission: 'shop:read' },
];
