import { useTranslation } from 'react-i18next';
import type { Job } from '@/backend/types';
import { showToast } from '@/components/common/showToast';
import { useDevice } from '@/device/DeviceContext';
import { getJobPin } from '../job.view';

/** Each is undefined when the job has no phone number or no site. */
interface JobLinks {
  callClient?: () => void;
  openMaps?: () => void;
}

export function useJobLinks(job: Job): JobLinks {
  const { t } = useTranslation('jobs');
  const { links } = useDevice();
  const { address, client } = job;
  const { phone } = client;
  const pin = getJobPin(job);
  const showFailure = (): void => showToast(t('detail.linkFailed'), 'error');
  return {
    callClient: phone ? () => links.openDialer(phone).catch(showFailure) : undefined,
    openMaps:
      address || pin ? () => links.openMaps({ address, pin }).catch(showFailure) : undefined,
  };
}
