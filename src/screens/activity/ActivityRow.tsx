import type { LucideIcon } from 'lucide-react-native';
import Banknote from 'lucide-react-native/icons/banknote';
import Camera from 'lucide-react-native/icons/camera';
import Car from 'lucide-react-native/icons/car';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileText from 'lucide-react-native/icons/file-text';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Package from 'lucide-react-native/icons/package';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Store from 'lucide-react-native/icons/store';
import UserRound from 'lucide-react-native/icons/user-round';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/list/ListRow';
import { useMembership } from '@/hooks/useMembership';
import { useReplica } from '@/hooks/useReplica';
import { useFormat } from '@/i18n/useFormat';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { Tone } from '@/theme/tones';
import {
  describeActivity,
  getActivityLink,
  getActorName,
  getRecordKind,
  type Activity,
} from './activity.view';

interface Appearance {
  icon: LucideIcon;
  tone: Tone;
}

const SHOP_APPEARANCE: Appearance = { icon: Store, tone: 'neutral' };

/** By event type, or else by the kind of record. */
const APPEARANCES: Record<string, Appearance> = {
  'job.completed': { icon: CircleCheck, tone: 'success' },
  'job.payment_recorded': { icon: Banknote, tone: 'success' },
  'job.photo_added': { icon: Camera, tone: 'accent' },
  'job.commented': { icon: MessageSquare, tone: 'accent' },
  job: { icon: Car, tone: 'accent' },
  estimate: { icon: FileText, tone: 'info' },
  client: { icon: UserRound, tone: 'pink' },
  product: { icon: Package, tone: 'cyan' },
  sop: { icon: ListChecks, tone: 'violet' },
  service: { icon: Sparkles, tone: 'warning' },
  member: { icon: UsersRound, tone: 'neutral' },
};

export function ActivityRow({ activity }: { activity: Activity }): ReactElement {
  const { t } = useTranslation('activity');
  const format = useFormat();
  const navigation = useAppNavigation();
  const { role } = useMembership();
  const replica = useReplica((currentReplica) => currentReplica);
  const link = getActivityLink(activity, role, replica);
  const appearance =
    APPEARANCES[activity.type] ?? APPEARANCES[getRecordKind(activity)] ?? SHOP_APPEARANCE;
  return (
    <ListRow
      leading={<IconTile {...appearance} size={32} />}
      title={describeActivity(activity)}
      subtitle={t('byline', {
        actor: getActorName(activity, replica.members),
        time: format.time(activity.at),
      })}
      hasChevron={link !== null}
      onPress={link ? () => navigation.navigate(...link) : undefined}
    />
  );
}
