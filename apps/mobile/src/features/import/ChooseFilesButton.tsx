import { useMutation } from '@tanstack/react-query';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { showToast } from '@/components/toast/toastStore';
import { useServices } from '@/services/ServicesContext';

import { importStyles } from './ImportFrame';
import { useImportState } from './ImportProvider';

const PICKER_ERROR_MESSAGE =
  "Couldn't open those files. Download them to this device and try again.";

export function ChooseFilesButton(): ReactNode {
  const { filePicker, photos } = useServices();
  const startImport = useImportState((state) => state.startImport);
  const { mutate: pickFiles, isPending } = useMutation({
    mutationFn: () => filePicker.pickFiles(),
    onSuccess: (files) => {
      if (files.length === 0) return;
      void startImport(
        files.map((file) => ({ ...file, convertToJpeg: () => photos.convertToJpeg(file.uri) })),
      );
    },
    onError: () => showToast({ message: PICKER_ERROR_MESSAGE, isError: true }),
  });
  return (
    <Button
      variant="primary"
      icon={FolderOpen}
      label="Choose files"
      isBusy={isPending}
      onPress={pickFiles}
      style={importStyles.action}
    />
  );
}
