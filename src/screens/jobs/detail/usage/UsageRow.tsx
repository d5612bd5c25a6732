import Big from 'big.js';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { JobUsage } from '@domain/jobs';
import type { Job, Product } from '@/backend/types';
import { useMutate } from '@/hooks/useMutate';
import { useFormat } from '@/i18n/useFormat';
import {
  createUsageScale,
  getUsageDilutionN,
  toConcentrateAmount,
  toDisplayAmount,
  usageAmountSchema,
  type UsageMode,
} from './usage.model';
import { UsageStepper } from './UsageStepper';

interface UsageRowProps {
  job: Pick<Job, 'id' | 'lines'>;
  usage: JobUsage;
  product: Product;
  mode: UsageMode;
}

interface AmountInput {
  text: string;
  /** The last valid amount, as concentrate. */
  amount: string;
  error?: string;
}

/** Queues every tap and keystroke at once, so that killing the app loses none. */
export function UsageRow({ job, usage, product, mode }: UsageRowProps): ReactElement {
  const { t } = useTranslation('jobs');
  const format = useFormat();
  const mutate = useMutate();
  const [input, setInput] = useState<AmountInput>();
  const [savingCount, setSavingCount] = useState(0);
  // The text stays as typed, such as "2.", until the amount is changed from elsewhere.
  const isInputCurrent = savingCount > 0 || input?.amount === usage.concentrateUsed;
  const currentInput = isInputCurrent ? input : undefined;
  const amount = currentInput?.amount ?? usage.concentrateUsed;

  const dilutionN = mode === 'mixed' ? getUsageDilutionN(job.lines, product) : new Big(0);
  const scale = createUsageScale(product.unit, format.settings.unitSystem, dilutionN);

  async function saveAmount(text: string): Promise<void> {
    const result = usageAmountSchema.safeParse(text);
    if (!result.success) return setInput({ text, amount, error: result.error.issues[0]?.message });
    const concentrateUsed = toConcentrateAmount(result.data, scale);
    setInput({ text, amount: concentrateUsed });
    setSavingCount((count) => count + 1);
    await mutate('setUsage', { jobId: job.id, productId: product.id, concentrateUsed });
    setSavingCount((count) => count - 1);
  }

  const equivalent = t('usage.equivalent', {
    ratio: format.ratio(dilutionN),
    amount: format.quantity(amount, product.unit),
  });
  return (
    <UsageStepper
      productName={product.name}
      concentratePlanned={usage.concentratePlanned}
      scale={scale}
      value={currentInput?.text ?? toDisplayAmount(amount, scale)}
      onChange={saveAmount}
      hint={dilutionN.gt(0) ? equivalent : undefined}
      error={currentInput?.error}
    />
  );
}
