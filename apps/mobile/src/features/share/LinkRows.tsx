import Link from 'lucide-react-native/icons/link';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { ListRow } from '@/components/ListRow';
import { useLiveQuery } from '@/db/useLiveQuery';
import type { ExportTarget } from '@/features/export/loadExportDocument';
import { buildReaderStateQuery } from '@/features/song/songQueries';
import { useColors } from '@/theme';

import { useLinkActions } from './useLinkActions';
import { useLinkMenu } from './useLinkMenu';
import { useCreateLink, useShareLinks } from './useShareLinks';

const DESCRIPTION_BY_TYPE = {
  song: 'Anyone who has it can read the chart, without an account',
  setlist: 'Anyone who has it can read the charts, set keys and notes',
};

export function LinkRows({ target, title }: { target: ExportTarget; title: string }): ReactNode {
  const colors = useColors();
  const { data: links } = useShareLinks();
  const { mutate: createLink, isPending } = useCreateLink();
  const { sendLink } = useLinkActions();
  const buildLinkMenu = useLinkMenu();
  const { data: readerState } = useLiveQuery(buildReaderStateQuery(target.id, target.entryId));

  // A song that was opened from a setlist is shared in that setlist's key.
  const keyOverride = readerState?.entry?.keyOverride;
  const appendKey = (url: string): string =>
    keyOverride ? `${url}?key=${encodeURIComponent(keyOverride)}` : url;

  const link = links?.find(({ targetId }) => targetId === target.id);
  if (link) {
    return buildLinkMenu({ ...link, url: appendKey(link.url) }).map((item) => (
      <ListRow key={item.label} accessory={null} {...item} />
    ));
  }

  function createAndSendLink(): void {
    if (isPending) return;
    createLink(
      { targetType: target.type, targetId: target.id },
      { onSuccess: ({ url }) => sendLink({ url: appendKey(url), title }) },
    );
  }

  return (
    <ListRow
      icon={Link}
      label="Share a link"
      description={DESCRIPTION_BY_TYPE[target.type]}
      accessory={isPending && <ActivityIndicator color={colors.accent} />}
      onPress={createAndSendLink}
    />
  );
}
