import Camera from 'lucide-react-native/icons/camera';
import ChevronsLeftRight from 'lucide-react-native/icons/chevrons-left-right';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import type { Job } from '@/backend/types';
import { Row } from '@/components/common/Row';
import { SectionCard } from '@/components/common/SectionCard';
import { useReplica, useSyncState } from '@/hooks/useReplica';
import { joinDetails } from '@/i18n/joinDetails';
import { useFormat } from '@/i18n/useFormat';
import { CameraDeniedBanner } from './CameraDeniedBanner';
import { ComparisonViewer } from './ComparisonViewer';
import { DeletePhotoButton } from './DeletePhotoButton';
import { PhotoColumn } from './PhotoColumn';
import { listJobPhotos, type JobPhoto } from './photos.model';
import { PhotoViewer, type ViewerPhoto } from './PhotoViewer';
import { usePhotoCapture } from './usePhotoCapture';

const KINDS = ['before', 'after'] as const;

export function JobPhotosSection({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation('photos');
  const format = useFormat();
  const members = useReplica((replica) => replica.members);
  const mutations = useSyncState(
    useShallow((state) => state.mutations.filter(({ lane }) => lane === 'photos')),
  );
  const { isCameraDenied, addPhotos } = usePhotoCapture();
  const [openKey, setOpenKey] = useState<string | null>(null);
  const [isComparing, setIsComparing] = useState(false);
  const photos = listJobPhotos(job, mutations);

  function listPhotos(kind: JobPhoto['kind']): JobPhoto[] {
    return photos.filter((photo) => photo.kind === kind);
  }

  function toViewerPhoto({ storageKey, userId, takenAt }: JobPhoto, title: string): ViewerPhoto {
    const authorName = userId && members.get(userId)?.displayName;
    const subtitle = joinDetails([format.dateTime(takenAt), authorName]);
    return { storageKey, title, subtitle };
  }

  const keysByKind = {
    before: listPhotos('before').map((photo) => photo.storageKey),
    after: listPhotos('after').map((photo) => photo.storageKey),
  };
  const canCompare = keysByKind.before.length > 0 && keysByKind.after.length > 0;
  const compareAction = {
    label: t('compare.open'),
    icon: ChevronsLeftRight,
    onPress: () => setIsComparing(true),
  };

  return (
    <SectionCard title={t('title')} icon={Camera} action={canCompare ? compareAction : undefined}>
      {isCameraDenied && <CameraDeniedBanner />}
      <Row align="stretch">
        {KINDS.map((kind) => (
          <PhotoColumn
            key={kind}
            kind={kind}
            storageKeys={keysByKind[kind]}
            isCameraDenied={isCameraDenied}
            onAdd={(source) => addPhotos(source, { jobId: job.id, kind })}
            onOpen={setOpenKey}
          />
        ))}
      </Row>
      <PhotoViewer
        photos={KINDS.flatMap((kind) =>
          listPhotos(kind).map((photo) => toViewerPhoto(photo, t(`kinds.${kind}`))),
        )}
        openKey={openKey}
        onOpenKeyChange={setOpenKey}
        footer={openKey && <DeletePhotoButton jobId={job.id} storageKey={openKey} />}
      />
      {isComparing && (
        <ComparisonViewer
          beforeKeys={keysByKind.before}
          afterKeys={keysByKind.after}
          onClose={() => setIsComparing(false)}
        />
      )}
    </SectionCard>
  );
}
