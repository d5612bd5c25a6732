import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Job } from '@/backend/types';
import { IconButton } from '@/components/common/IconButton';
import { JobActionSheet } from '../JobActionSheet';

export function JobMenu({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon={Ellipsis} label={t('actions.more')} onPress={() => setIsOpen(true)} />
      <JobActionSheet job={isOpen ? job : null} onClose={() => setIsOpen(false)} />
    </>
  );
}
