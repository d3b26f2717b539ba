import { showToast } from '@/components/toast/toastStore';
import { useServices } from '@/services/ServicesContext';

interface LinkActions {
  sendLink: (link: { url: string; title: string }) => Promise<void>;
  copyLink: (url: string) => Promise<void>;
}

/** The actions report their outcome in a toast and never reject. */
export function useLinkActions(): LinkActions {
  const { sharing } = useServices();
  return {
    sendLink: async (link) => {
      try {
        if ((await sharing.shareLink(link)) === 'copied') showToast({ message: 'Link copied' });
      } catch {
        showToast({ message: "Couldn't send the link. Try again.", isError: true });
      }
    },
    copyLink: async (url) => {
      try {
        await sharing.copyText(url);
        showToast({ message: 'Link copied' });
      } catch {
        showToast({ message: "Couldn't copy the link. Try again.", isError: true });
      }
    },
  };
}
