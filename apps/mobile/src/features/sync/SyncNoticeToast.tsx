import { router, usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';

import { hideToast, showToast, type Toast, useToastStore } from '@/components/toast/toastStore';
import { useLiveQuery } from '@/db/useLiveQuery';

import { describeNotice, SYNC_NOTICES_QUERY } from './notices';

const LIBRARY_PATH = '/';
const PLAY_MODE_PATH = '/play';

/** Announces the latest notice once, outside the Library, which shows it in SyncBanner. */
export function SyncNoticeToast(): null {
  const pathname = usePathname();
  const notice = useLiveQuery(SYNC_NOTICES_QUERY).data?.[0];
  const announcedTimeRef = useRef(0);
  const toastRef = useRef<Toast | null>(null);

  useEffect(() => {
    if (pathname === PLAY_MODE_PATH) {
      if (useToastStore.getState().toast === toastRef.current) hideToast();
      return;
    }
    if (!notice || notice.createdAt <= announcedTimeRef.current) return;
    announcedTimeRef.current = notice.createdAt;
    if (pathname === LIBRARY_PATH) return;

    const { message, link } = describeNotice(notice);
    const action = link && { label: link.label, onPress: () => router.push(link.href) };
    toastRef.current = { message, action, isError: true };
    showToast(toastRef.current);
  }, [notice, pathname]);

  return null;
}
