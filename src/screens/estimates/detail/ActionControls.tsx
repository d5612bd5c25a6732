import type { LucideIcon } from 'lucide-react-native';
import Copy from 'lucide-react-native/icons/copy';
import Mail from 'lucide-react-native/icons/mail';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionTile } from '@/components/common/ActionTile';
import { Button, type ButtonProps } from '@/components/common/Button';
import { Row } from '@/components/common/Row';
import type { Tone } from '@/theme/tones';
import type { EstimateAction, EstimateActions, TileAction } from './estimateDetail.view';

export type ActionHandlers = Record<
  EstimateAction,
  Pick<ButtonProps, 'onPress' | 'isLoading' | 'isDisabled'>
>;

interface ActionControlsProps {
  actions: EstimateActions;
  handlers: ActionHandlers;
}

const TILE_STYLES: Record<TileAction, { icon: LucideIcon; tone: Tone }> = {
  edit: { icon: Pencil, tone: 'accent' },
  sharePdf: { icon: Share, tone: 'info' },
  duplicate: { icon: Copy, tone: 'violet' },
  resend: { icon: Mail, tone: 'success' },
};

export function ActionTiles({ actions, handlers }: ActionControlsProps): ReactElement | null {
  const { t } = useTranslation('estimates');
  if (actions.tiles.length === 0) return null;
  return (
    <Row gap="sm">
      {actions.tiles.map((action) => {
        const { onPress, isLoading } = handlers[action];
        return (
          <ActionTile
            key={action}
            {...TILE_STYLES[action]}
            label={t(isLoading ? 'actions.working' : `actions.${action}`)}
            onPress={() => !isLoading && onPress()}
          />
        );
      })}
    </Row>
  );
}

export function ActionFooter({ actions, handlers }: ActionControlsProps): ReactElement {
  const { t } = useTranslation('estimates');
  const { primary, secondary } = actions;
  return (
    <Row gap="sm">
      {secondary && (
        <Button
          {...handlers[secondary]}
          variant="secondary"
          label={t(`actions.${secondary}`)}
          flex={1}
        />
      )}
      <Button {...handlers[primary]} label={t(`actions.${primary}`)} flex={1} />
    </Row>
  );
}
