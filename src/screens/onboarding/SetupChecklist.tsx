import Gift from 'lucide-react-native/icons/gift';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Row } from '@/components/common/Row';
import { SectionCard } from '@/components/common/SectionCard';
import { Stack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { useConfirm } from '@/components/common/useConfirm';
import { usePermission } from '@/hooks/useMembership';
import { useActiveRecords } from '@/hooks/useReplica';
import { useStoredValue } from '@/hooks/useStoredValue';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { StoredValue } from '@/storage/storedValues';
import { NameReviewSheet } from './NameReviewSheet';
import { SetupStepRow } from './SetupStepRow';
import { StarterKitSheet } from './StarterKitSheet';
import { useSetupSteps, type SetupStepId } from './useSetupSteps';

const IS_DISMISSED: StoredValue<boolean> = {
  key: 'isSetupChecklistDismissed',
  scope: 'shop',
  defaultValue: false,
};

function ChecklistCard({ onDismiss }: { onDismiss: () => void }): ReactElement | null {
  const { t } = useTranslation('onboarding');
  const navigation = useAppNavigation();
  const steps = useSetupSteps();
  const sops = useActiveRecords('sops');
  const services = useActiveRecords('services');
  const [openSheet, setOpenSheet] = useState<'name' | 'kit' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const openInventory = (): void => navigation.navigate('Tabs', { screen: 'InventoryTab' });

  const openersByStep: Record<SetupStepId, () => void> = {
    name: () => setOpenSheet('name'),
    products: openInventory,
    stock: openInventory,
    services: () =>
      services.length > 0
        ? navigation.navigate('Services')
        : navigation.navigate('ServiceEdit', {}),
    clients: () => navigation.navigate('ClientEdit', {}),
    estimates: () => navigation.navigate('EstimateEdit', {}),
  };

  if (!steps || steps.every((step) => step.isDone)) return null;
  const doneCount = steps.filter((step) => step.isDone).length;
  const progressText = t('progress', { doneCount, stepCount: steps.length });
  return (
    <>
      <SectionCard isDivided>
        <Stack padding="lg">
          <Row>
            <Stack flex={1} gap="xxs">
              <Text role="heading" variant="sectionTitle">
                {t('title')}
              </Text>
              <Text variant="secondary">{progressText}</Text>
            </Stack>
            <IconButton icon={X} variant="plain" label={t('dismiss')} onPress={onDismiss} />
          </Row>
          <ProgressBar progress={doneCount / steps.length} label={progressText} />
        </Stack>
        {steps.map((step) => (
          <SetupStepRow key={step.id} step={step} onPress={openersByStep[step.id]} />
        ))}
        {(sops.length === 0 || services.length === 0) && (
          <Stack padding="lg" gap="sm">
            <Button label={t('kit.offer')} icon={Gift} onPress={() => setOpenSheet('kit')} />
            <Text variant="secondary" align="center">
              {t('kit.offerHint')}
            </Text>
          </Stack>
        )}
      </SectionCard>
      <NameReviewSheet isOpen={openSheet === 'name'} onClose={closeSheet} />
      <StarterKitSheet isOpen={openSheet === 'kit'} onClose={closeSheet} />
    </>
  );
}

/** Renders nothing for a detailer, once every step is done, or after the user hides it. */
export function SetupChecklist(): ReactElement | null {
  const { t } = useTranslation('onboarding');
  const confirm = useConfirm();
  const canManageShop = usePermission('shop:manage');
  const [isDismissed, setIsDismissed] = useStoredValue(IS_DISMISSED);

  async function dismissChecklist(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('dismissTitle'),
      message: t('dismissMessage'),
      confirmLabel: t('dismissConfirm'),
    });
    if (isConfirmed) await setIsDismissed(true);
  }

  return canManageShop && !isDismissed ? <ChecklistCard onDismiss={dismissChecklist} /> : null;
}
