import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Role } from '@domain/permissions';
import { Pill } from '@/components/common/Pill';
import type { Tone } from '@/theme/tones';

const TONES_BY_ROLE: Record<Role, Tone> = { owner: 'accent', manager: 'violet', detailer: 'cyan' };

export function RolePill({ role }: { role: Role }): ReactElement {
  const { t } = useTranslation('team');
  return <Pill tone={TONES_BY_ROLE[role]} label={t(`roles.${role}`)} />;
}
