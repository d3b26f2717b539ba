import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import FileImage from 'lucide-react-native/icons/file-image';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { isLocalAttachment, type LocalAttachment } from '@/db/repositories/attachments';
import type { Attachment } from '@/db/schema';
import { useServices } from '@/services/ServicesContext';
import { createStyles, radius } from '@/theme';

import { buildPageImageQuery } from './attachmentQueries';

const FRAME_SIZE = { width: 48, height: 64 };
/** Large enough for a landscape page to cover the frame. */
const RENDER_SIZE = { width: 96, height: 96 };

/** The first page, or an icon until that is available. */
export function Thumbnail({ attachment }: { attachment: Attachment }): ReactNode {
  return (
    <View aria-hidden style={useStyles().frame}>
      <Icon icon={attachment.kind === 'pdf' ? FileText : FileImage} color="textTertiary" />
      {isLocalAttachment(attachment) && <FirstPage attachment={attachment} />}
    </View>
  );
}

function FirstPage({ attachment }: { attachment: LocalAttachment }): ReactNode {
  const { data: uri } = useQuery(buildPageImageQuery(useServices(), attachment, 0, RENDER_SIZE));
  if (!uri) return null;
  return (
    <Image
      testID="thumbnail"
      accessibilityLabel=""
      source={{ uri }}
      contentPosition="top"
      cachePolicy="memory"
      style={StyleSheet.absoluteFill}
    />
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    ...FRAME_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.sm,
    backgroundColor: colors.surfaceRaised,
  },
}));
