import type { LucideIcon } from 'lucide-react-native';
import Car from 'lucide-react-native/icons/car';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MovementReason } from '@domain/stock';
import type { Product } from '@/backend/types';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/list/ListRow';
import { useHistoryRecord } from '@/hooks/useHistory';
import { useRecord } from '@/hooks/useReplica';
import { joinDetails } from '@/i18n/joinDetails';
import { useFormat } from '@/i18n/useFormat';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { getMemberName } from '@/screens/jobs/job.view';
import type { Tone } from '@/theme/tones';
import { formatDelta } from '../product.view';
import type { StockMovement } from './useStockMovements';

interface MovementRowProps {
  movement: StockMovement;
  product: Product;
  variant?: 'card' | 'plain';
}

const REASON_APPEARANCES: Record<MovementReason, { icon: LucideIcon; tone: Tone }> = {
  import: { icon: FileSpreadsheet, tone: 'violet' },
  adjust: { icon: ClipboardCheck, tone: 'warning' },
  job: { icon: Car, tone: 'info' },
  restock: { icon: PackagePlus, tone: 'success' },
};

/** Links to the job, unless it is not on this phone, as with another detailer's job. */
export function MovementRow({ movement, product, variant }: MovementRowProps): ReactElement {
  const { t } = useTranslation('inventory');
  const format = useFormat();
  const navigation = useAppNavigation();
  const member = useRecord('members', movement.userId);
  const { record: job } = useHistoryRecord('jobs', movement.jobId);
  const { reason, countedQty, delta, unit, at } = movement;

  function getTitle(): string {
    if (job) return t('history.job', { name: job.client.name });
    if (countedQty !== null) {
      return t('history.counted', { quantity: format.quantity(countedQty, unit) });
    }
    const isOpeningStock = reason === 'adjust' && at === product.createdAt;
    return t(isOpeningStock ? 'history.opening' : `history.reasons.${reason}`);
  }

  return (
    <ListRow
      variant={variant}
      leading={<IconTile {...REASON_APPEARANCES[reason]} size={32} />}
      title={getTitle()}
      subtitle={joinDetails([getMemberName(member), format.timeAgo(at)])}
      figure={formatDelta(delta, unit, format)}
      figureTone={Number(delta) > 0 ? 'success' : undefined}
      hasChevron={job !== undefined}
      onPress={job && (() => navigation.navigate('JobDetail', { jobId: job.id }))}
    />
  );
}
