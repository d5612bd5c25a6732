import Lock from 'lucide-react-native/icons/lock';
import SignatureIcon from 'lucide-react-native/icons/signature';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Signature } from '@domain/inspections';
import { getVehicleTitle } from '@domain/vehicles';
import type { Job } from '@/backend/types';
import { Banner } from '@/components/common/Banner';
import { SectionCard } from '@/components/common/SectionCard';
import { Text } from '@/components/common/Text';
import { Screen } from '@/components/layout/Screen';
import { joinDetails } from '@/i18n/joinDetails';
import { useFormat } from '@/i18n/useFormat';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { EmailCopyButton } from './EmailCopyButton';
import { getInspectionContent } from './inspection.model';
import { InspectionRecord } from './InspectionRecord';
import { SignatureDrawing } from './SignatureDrawing';

interface SignedInspectionProps {
  job: Job;
  signerName: string;
  signature: Signature;
  signedAt: string;
}

export function SignedInspection({
  job,
  signerName,
  signature,
  signedAt,
}: SignedInspectionProps): ReactElement {
  const { t } = useTranslation('inspections');
  const format = useFormat();
  const navigation = useAppNavigation();
  return (
    <Screen
      title={t('title')}
      subtitle={joinDetails([getVehicleTitle(job.vehicle), job.client.name])}
      onBack={navigation.goBack}
      footer={<EmailCopyButton job={job} />}
    >
      <Banner
        tone="success"
        icon={Lock}
        title={t('section.signedBy', { name: signerName })}
        message={t('sign.locked', { date: format.dateTime(signedAt) })}
      />
      <InspectionRecord {...getInspectionContent(job)} />
      <SectionCard title={t('sign.signature')} icon={SignatureIcon}>
        <Text>{t('sign.agreement')}</Text>
        <View accessible role="img" aria-label={t('sign.label', { name: signerName })}>
          <SignatureDrawing signature={signature} />
        </View>
      </SectionCard>
    </Screen>
  );
}
