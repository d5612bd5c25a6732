import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Send from 'lucide-react-native/icons/send';
import Sparkles from 'lucide-react-native/icons/sparkles';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Package from 'lucide-react-native/icons/package';
import Store from 'lucide-react-native/icons/store';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/list/ListRow';
import { useMembership } from '@/hooks/useMembership';
import type { SetupStep, SetupStepId } from './useSetupSteps';

const ICONS: Record<SetupStepId, LucideIcon> = {
  name: Store,
  products: Package,
  stock: ClipboardList,
  services: Sparkles,
  clients: UserPlus,
  estimates: Send,
};

interface SetupStepRowProps {
  step: SetupStep;
  onPress: () => void;
}

export function SetupStepRow({ step: { id, isDone }, onPress }: SetupStepRowProps): ReactElement {
  const { t } = useTranslation('onboarding');
  const { shop } = useMembership();
  const title = t(`steps.${id}.title`);
  return (
    <ListRow
      variant="plain"
      leading={
        <IconTile
          icon={isDone ? Check : ICONS[id]}
          tone={isDone ? 'success' : 'accent'}
          size={32}
        />
      }
      title={title}
      titleTone={isDone ? 'neutral' : undefined}
      subtitle={isDone ? null : t(`steps.${id}.hint`, { shopName: shop.name })}
      accessibilityLabel={isDone ? t('done', { title }) : undefined}
      hasChevron={!isDone}
      onPress={onPress}
    />
  );
}
