import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatCard } from '@/components/common/StatCard';

type DashboardStatProps = ComponentProps<typeof StatCard> & { isLoading: boolean };

/** Holds back its figure while `isLoading`. */
export function DashboardStat({ isLoading, ...cardProps }: DashboardStatProps): ReactElement {
  const { t } = useTranslation();
  const placeholder = { value: t('format.noValue'), valueTone: undefined, caption: t('loading') };
  return <StatCard {...cardProps} {...(isLoading && placeholder)} />;
}
