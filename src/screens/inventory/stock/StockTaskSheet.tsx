import type { ReactElement } from 'react';
import { useRecord } from '@/hooks/useReplica';
import { CountStockSheet } from './CountStockSheet';
import { ReceiveStockSheet } from './ReceiveStockSheet';

export type StockTask =
  | { type: 'receive'; productId: string; containerCount?: string }
  | { type: 'count'; productId: string };

interface StockTaskSheetProps {
  task: StockTask | null;
  onClose: () => void;
}

export function StockTaskSheet({ task, onClose }: StockTaskSheetProps): ReactElement | null {
  const product = useRecord('products', task?.productId);
  if (!task || !product) return null;
  return task.type === 'count' ? (
    <CountStockSheet product={product} onClose={onClose} />
  ) : (
    <ReceiveStockSheet
      product={product}
      initialContainerCount={task.containerCount}
      onClose={onClose}
    />
  );
}
