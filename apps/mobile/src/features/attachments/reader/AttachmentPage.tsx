import type { Size } from '@standlight/core';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import FileX from 'lucide-react-native/icons/file-x';
import { memo, type ReactNode, useEffect } from 'react';

import { LoadingState } from '@/components/LoadingState';
import { isLocalAttachment, type LocalAttachment } from '@/db/repositories/attachments';
import type { Attachment } from '@/db/schema';
import { PageMessage } from '@/features/play/pages/PageMessage';
import { useServices } from '@/services/ServicesContext';

import { buildPageImageQuery } from '../attachmentQueries';
import { describeFileError } from '../describeFileError';
import { useFileSync } from '../FileSyncProvider';
import { useTransferStatus } from '../useTransferStatus';

interface AttachmentPageProps extends Size {
  attachment: Attachment;
  pageIndex: number;
  alignment: 'left' | 'center' | 'right';
  isZoomed: boolean;
}

const ZOOMED_RESOLUTION = 3;

export const AttachmentPage = memo(function AttachmentPage(props: AttachmentPageProps): ReactNode {
  const { attachment } = props;
  if (!isLocalAttachment(attachment)) return <MissingPage attachment={attachment} />;
  return <PageImage {...props} attachment={attachment} />;
});

function MissingPage({ attachment }: { attachment: Attachment }): ReactNode {
  const fileSync = useFileSync();
  const { icon, label } = useTransferStatus(attachment);
  useEffect(() => fileSync.prioritizeTransfer(attachment.id), [fileSync, attachment.id]);
  return <PageMessage icon={icon} text={`This file isn't on this device.\n${label}.`} />;
}

function PageImage(props: AttachmentPageProps & { attachment: LocalAttachment }): ReactNode {
  const { attachment, pageIndex, width, height, alignment, isZoomed } = props;
  const resolution = isZoomed ? ZOOMED_RESOLUTION : 1;
  const renderSize = { width: width * resolution, height: height * resolution };
  const { data: uri, error } = useQuery({
    ...buildPageImageQuery(useServices(), attachment, pageIndex, renderSize),
    // Only mounted pages stay in memory.
    gcTime: 0,
    // Shows the page at its previous resolution until the new one is rendered.
    placeholderData: keepPreviousData,
  });

  if (error) return <PageMessage icon={FileX} text={describeFileError(error)} />;
  if (!uri) return <LoadingState />;
  return (
    <Image
      accessible
      accessibilityLabel={`${attachment.fileName}, page ${pageIndex + 1}`}
      source={{ uri }}
      contentFit="contain"
      contentPosition={alignment}
      cachePolicy="none"
      allowDownscaling={!isZoomed}
      // A browser would otherwise decode an adjacent page only when it comes into view.
      loading="eager"
      draggable={false}
      style={{ width, height }}
    />
  );
}
