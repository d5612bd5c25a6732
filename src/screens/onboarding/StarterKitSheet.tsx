import ListChecks from 'lucide-react-native/icons/list-checks';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Package from 'lucide-react-native/icons/package';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasExamplePrices } from '@domain/starterKit';
import { createRequest } from '@/backend/request';
import { Banner } from '@/components/common/Banner';
import { SectionCard } from '@/components/common/SectionCard';
import { Sheet } from '@/components/common/Sheet';
import { showToast } from '@/components/common/showToast';
import { ListRow } from '@/components/list/ListRow';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useMembership } from '@/hooks/useMembership';
import { useServerAction } from '@/hooks/useServerAction';

const CONTENTS = [
  { kind: 'services', icon: Sparkles, tone: 'accent' },
  { kind: 'sops', icon: ListChecks, tone: 'violet' },
  { kind: 'products', icon: Package, tone: 'cyan' },
] as const;

interface StarterKitSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function StarterKitSheet({ isOpen, onClose }: StarterKitSheetProps): ReactElement {
  const { t } = useTranslation('onboarding');
  const { shop } = useMembership();
  const isOffline = useIsOffline();
  const { isRunning, run } = useServerAction();
  const [errorMessage, setErrorMessage] = useState<string>();

  async function addKit(): Promise<void> {
    setErrorMessage(undefined);
    const request = createRequest('post', '/starter-kit', {});
    const result = await run((api) => api.send(request), setErrorMessage);
    if (!result.isOk) return;
    onClose();
    showToast(t('kit.added'), 'success');
  }

  function renderNotice(): ReactElement {
    if (isOffline) return <Banner message={t('kit.offline')} />;
    if (errorMessage) return <Banner tone="danger" message={errorMessage} />;
    return (
      <Banner message={t(hasExamplePrices(shop.currency) ? 'kit.examplePrices' : 'kit.noPrices')} />
    );
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('kit.title')}
      subtitle={t('kit.subtitle')}
      action={{ label: t('kit.add'), isLoading: isRunning, isDisabled: isOffline, onPress: addKit }}
    >
      <SectionCard isDivided>
        {CONTENTS.map(({ kind, icon, tone }) => (
          <ListRow
            key={kind}
            variant="plain"
            icon={icon}
            tone={tone}
            title={t(`kit.${kind}`, { unit: shop.unitSystem })}
            subtitle={t(`kit.${kind}Hint`)}
          />
        ))}
      </SectionCard>
      {renderNotice()}
    </Sheet>
  );
}
