import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { toMoneyString } from '@domain/money';
import type { JobBalance } from '@domain/payments';
import { Chip } from '@/components/common/Chip';
import { Row } from '@/components/common/Row';
import { useMembership } from '@/hooks/useMembership';

const DEPOSIT_PERCENTS = [25, 50];

interface AmountShortcutsProps {
  jobBalance: JobBalance;
  amountText: string;
  onSelect: (amountText: string) => void;
}

/** Offers the whole balance, and the usual deposits while nothing is paid. */
export function AmountShortcuts({
  jobBalance,
  amountText,
  onSelect,
}: AmountShortcutsProps): ReactElement {
  const { t } = useTranslation('billing');
  const { currency } = useMembership().shop;
  const { total, paid, balance } = jobBalance;
  const shares = (paid.eq(0) ? DEPOSIT_PERCENTS : []).map((percent) => ({
    label: t('payment.share', { percent }),
    amount: total.times(percent).div(100),
  }));

  return (
    <Row gap="sm" wrap>
      {[...shares, { label: t('payment.fullBalance'), amount: balance }].map(
        ({ label, amount }) => (
          <Chip
            key={label}
            label={label}
            isSelected={amountText === toMoneyString(amount, currency)}
            onPress={() => onSelect(toMoneyString(amount, currency))}
          />
        ),
      )}
    </Row>
  );
}
