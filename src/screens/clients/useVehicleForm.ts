import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { Vehicle } from '@/backend/types';
import { useToday } from '@/hooks/useToday';
import type { VehicleFields } from '@/sync/mutations/clients';
import {
  createVehicleFormSchema,
  toVehicleFormValues,
  type VehicleFormValues,
} from './vehicleForm.model';

export function useVehicleForm(
  vehicle?: Vehicle,
): UseFormReturn<VehicleFormValues, unknown, VehicleFields> {
  return useForm({
    resolver: zodResolver(createVehicleFormSchema(useToday())),
    defaultValues: toVehicleFormValues(vehicle),
  });
}
