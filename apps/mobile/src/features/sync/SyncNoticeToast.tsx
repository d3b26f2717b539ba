import { router, usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';

import { showToast, useToastStore } from '@/components/toast/toastStore';
import { useLiveQuery } from '@/db/useLiveQuery';

import { describeNotice, SYNC_NOTICES_QUERY } from './notices';

const LIBRARY_PATH = '/';

/** Announces the latest notice once, after Play Mode. The Library has SyncBanner instead. */
export function SyncNoticeToast(): null {
  const isLibraryOpen = usePathname() === LIBRARY_PATH;
  const isSuspended = useToastStore((state) => state.isSuspended);
  const notice = useLiveQuery(SYNC_NOTICES_QUERY).data?.[0];
  const announcedTimeRef = useRef(0);

  useEffect(() => {
    if (isSuspended || !notice || notice.createdAt <= announcedTimeRef.current) return;
    announcedTimeRef.current = notice.createdAt;
    if (isLibraryOpen) return;

    const { message, link } = describeNotice(notice);
    const action = link && { label: link.label, onPress: () => router.push(link.href) };
    showToast({ message, action, isError: notice.kind !== 'band_lost' });
  }, [notice, isSuspended, isLibraryOpen]);

  return null;
}
