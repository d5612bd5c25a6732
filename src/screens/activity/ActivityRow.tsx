import type { LucideIcon } from 'lucide-react-native';
import Banknote from 'lucide-react-native/icons/banknote';
import Camera from 'lucide-react-native/icons/camera';
import Car from 'lucide-react-native/icons/car';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Package from 'lucide-react-native/icons/package';
import Receipt from 'lucide-react-native/icons/receipt';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Store from 'lucide-react-native/icons/store';
import UserRound from 'lucide-react-native/icons/user-round';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { Row } from '@/components/common/Row';
import { Stack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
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
  'job.invoiced': { icon: Receipt, tone: 'success' },
  'job.invoice_voided': { icon: Receipt, tone: 'danger' },
  'job.payment_voided': { icon: Banknote, tone: 'danger' },
  'job.photo_added': { icon: Camera, tone: 'accent' },
  'job.commented': { icon: MessageSquare, tone: 'accent' },
  'shop.inventory_imported': { icon: FileSpreadsheet, tone: 'violet' },
  'shop.clients_imported': { icon: FileSpreadsheet, tone: 'violet' },
  job: { icon: Car, tone: 'accent' },
  estimate: { icon: FileText, tone: 'info' },
  client: { icon: UserRound, tone: 'pink' },
  product: { icon: Package, tone: 'cyan' },
  sop: { icon: ListChecks, tone: 'violet' },
  service: { icon: Sparkles, tone: 'warning' },
  member: { icon: UsersRound, tone: 'neutral' },
};

export function ActivityRow({ activity }: { activity: Activity }): ReactElement {
  const format = useFormat();
  const navigation = useAppNavigation();
  const { role } = useMembership();
  const replica = useReplica((currentReplica) => currentReplica);
  const link = getActivityLink(activity, role, replica);
  const appearance =
    APPEARANCES[activity.type] ?? APPEARANCES[getRecordKind(activity)] ?? SHOP_APPEARANCE;
  return (
    <Card padding="md" onPress={link ? () => navigation.navigate(...link) : undefined}>
      <Row>
        <IconTile {...appearance} />
        <Stack flex={1} gap="xxs">
          <Text>
            <Text variant="bodyStrong" color="heading">
              {getActorName(activity, replica.members)}
            </Text>{' '}
            {describeActivity(activity)}
          </Text>
          <Text variant="secondary" isTabular>
            {format.time(activity.at)}
          </Text>
        </Stack>
        {link && <Icon icon={ChevronRight} size={18} />}
      </Row>
    </Card>
  );
}
