import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { Client } from '@/backend/types';
import type { ClientFields } from '@/sync/mutations/clients';
import { clientFormSchema, toClientFormValues, type ClientFormValues } from './clientForm.model';

export function useClientForm(
  client?: Partial<Client>,
): UseFormReturn<ClientFormValues, unknown, ClientFields> {
  return useForm({
    resolver: zodResolver(clientFormSchema),
    defaultValues: toClientFormValues(client),
  });
}
