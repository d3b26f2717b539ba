import { format } from 'date-fns/format';
import { router } from 'expo-router';
import Link from 'lucide-react-native/icons/link';
import ListMusic from 'lucide-react-native/icons/list-music';
import Music from 'lucide-react-native/icons/music';
import type { ReactNode } from 'react';

import { describeRequestError } from '@/api/describeRequestError';
import { BackHeader } from '@/components/BackHeader';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { ListRow } from '@/components/ListRow';
import { ListSection } from '@/components/ListSection';
import { LoadingState } from '@/components/LoadingState';
import { Screen } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { useDialogs } from '@/components/sheets/DialogProvider';

import { useLinkMenu } from './useLinkMenu';
import { type ShareLink, useShareLinks } from './useShareLinks';

export function ShareLinksScreen(): ReactNode {
  return (
    <Screen>
      <BackHeader title="Shared links" />
      <LinkList />
    </Screen>
  );
}

function LinkList(): ReactNode {
  const { data: links, error, refetch } = useShareLinks();
  if (error) {
    return (
      <ErrorState
        title="Couldn't load your links"
        message={describeRequestError(error)}
        onRetry={refetch}
      />
    );
  }
  if (!links) return <LoadingState />;
  if (links.length === 0) {
    return (
      <EmptyState
        icon={Link}
        title="No shared links"
        message="Open a song or setlist and tap Share to make a link that anyone can read."
      >
        <Button label="Go to Library" onPress={() => router.navigate('/')} />
      </EmptyState>
    );
  }
  return (
    <ScreenScrollView>
      <ListSection>
        {links.map((link) => (
          <LinkRow key={link.id} link={link} />
        ))}
      </ListSection>
    </ScreenScrollView>
  );
}

function LinkRow({ link }: { link: ShareLink }): ReactNode {
  const { showMenu } = useDialogs();
  const buildLinkMenu = useLinkMenu();
  const title = link.title ?? `Deleted or unshared ${link.targetType}`;
  return (
    <ListRow
      icon={link.targetType === 'song' ? Music : ListMusic}
      label={title}
      description={`Shared ${format(link.createdAt, 'PP')}`}
      onPress={() => showMenu({ title, items: buildLinkMenu(link) })}
    />
  );
}
