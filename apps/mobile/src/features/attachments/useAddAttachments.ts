import { useMutation } from '@tanstack/react-query';
import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';

import { useDialogs } from '@/components/sheets/DialogProvider';
import { showToast } from '@/components/toast/toastStore';
import { useDatabase } from '@/db/DatabaseContext';
import { describeWriteError } from '@/db/describeWriteError';
import type { PickedFile } from '@/services/files/fileTypes';
import { useServices } from '@/services/ServicesContext';

import { attachFile, RefusedFileError } from './attachFile';

interface AttachmentAdder {
  showSourceMenu: () => void;
  isAdding: boolean;
  /** One message for each file of the last selection that was not added. */
  failures: string[];
}

const MIME_TYPES = ['application/pdf', 'image/*'];

export function useAddAttachments(songId: string): AttachmentAdder {
  const services = useServices();
  const database = useDatabase();
  const { showMenu } = useDialogs();
  const { filePicker, photos, reporting } = services;

  function handleFailure(error: unknown): string {
    if (error instanceof RefusedFileError) return error.message;
    reporting.reportError(error, 'Attach file');
    return describeWriteError(error, "Couldn't add this file. Try again.");
  }

  const { mutate, isPending, data } = useMutation({
    mutationFn: async (files: PickedFile[]) => {
      const failures: string[] = [];
      // One at a time, so that only one file is in memory.
      for (const file of files) {
        await attachFile(services, database, songId, file).catch((error: unknown) =>
          failures.push(`${file.name}: ${handleFailure(error)}`),
        );
      }
      return failures;
    },
  });

  const pickFiles = (): Promise<PickedFile[]> => filePicker.pickFiles(MIME_TYPES);

  async function takePhoto(): Promise<PickedFile[]> {
    const files = await photos.takePhoto();
    if (files) return files;
    showToast({ message: "Standlight can't use the camera. Choose a file instead." });
    return pickFiles();
  }

  function addFrom(openPicker: () => Promise<PickedFile[]>): void {
    openPicker().then(mutate, (error: unknown) =>
      showToast({ message: handleFailure(error), isError: true }),
    );
  }

  const items = [
    { label: 'Choose a file', icon: FileText, onPress: () => addFrom(pickFiles) },
    { label: 'Take a photo', icon: Camera, onPress: () => addFrom(takePhoto) },
    { label: 'Choose from gallery', icon: Images, onPress: () => addFrom(photos.pickPhotos) },
  ];
  return {
    showSourceMenu: () => void showMenu({ title: 'Add a PDF or photo', items }),
    isAdding: isPending,
    failures: data ?? [],
  };
}
