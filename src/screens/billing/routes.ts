import type { StackScreen } from '@/navigation/types';
import { ChargesEditScreen } from './invoice/ChargesEditScreen';
import { InvoiceCreateScreen } from './invoice/InvoiceCreateScreen';
import { InvoiceDetailScreen } from './invoice/InvoiceDetailScreen';
import { BillingScreen } from './list/BillingScreen';
import { PaymentCreateScreen } from './payment/PaymentCreateScreen';

export const billingScreens: StackScreen[] = [
  { name: 'Unpaid', component: BillingScreen, permission: 'billing:manage' },
  { name: 'PaymentCreate', component: PaymentCreateScreen, permission: 'billing:manage' },
  { name: 'ChargesEdit', component: ChargesEditScreen, permission: 'billing:manage' },
  { name: 'InvoiceCreate', component: InvoiceCreateScreen, permission: 'billing:manage' },
  { name: 'InvoiceDetail', component: InvoiceDetailScreen, permission: 'billing:manage' },
];
