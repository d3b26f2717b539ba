import { useMutation } from '@tanstack/react-query';
import FileMusic from 'lucide-react-native/icons/file-music';
import FilePen from 'lucide-react-native/icons/file-pen';
import FileText from 'lucide-react-native/icons/file-text';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Printer from 'lucide-react-native/icons/printer';
import type { ReactNode } from 'react';
import { ActivityIndicator, Platform } from 'react-native';

import { ListRow, type ListRowProps } from '@/components/ListRow';
import { showToast } from '@/components/toast/toastStore';
import { useDatabase } from '@/db/DatabaseContext';
import { describeWriteError } from '@/db/describeWriteError';
import { useServices } from '@/services/ServicesContext';
import { useColors } from '@/theme';

import { deliverExport, type ExportKind } from './deliverExport';
import { type ExportTarget, loadExportDocument } from './loadExportDocument';

type ExportOption = ListRowProps & { kind: ExportKind };

interface ExportRowsProps {
  target: ExportTarget;
  onExported: () => void;
}

const SONG_OPTIONS: ExportOption[] = [
  {
    kind: 'pdf',
    icon: FileText,
    label: 'PDF',
    description: Platform.select({ web: 'Choose Save as PDF in the print dialog' }),
  },
  { kind: 'word', icon: FilePen, label: 'Word' },
  { kind: 'chordPro', icon: FileMusic, label: 'ChordPro', description: 'For other songbook apps' },
  { kind: 'print', icon: Printer, label: 'Print' },
];

const SETLIST_OPTIONS: ExportOption[] = [
  ...SONG_OPTIONS,
  {
    kind: 'stageList',
    icon: ListOrdered,
    label: 'Print stage list',
    description: 'Titles and keys in large type, on one page',
  },
];

export function ExportRows({ target, onExported }: ExportRowsProps): ReactNode {
  const services = useServices();
  const database = useDatabase();
  const colors = useColors();
  const {
    mutate: startExport,
    isPending,
    variables: activeKind,
  } = useMutation({
    mutationFn: async (kind: ExportKind) => {
      const document = await loadExportDocument(database, target);
      if (!document) throw new Error(`The ${target.type} ${target.id} does not exist.`);
      await deliverExport(services, document, kind);
    },
    onSuccess: onExported,
    onError: (error) => {
      services.reporting.reportError(error, 'Export');
      const message = describeWriteError(error, `Couldn't export this ${target.type}. Try again.`);
      showToast({ message, isError: true });
    },
  });

  const options = target.type === 'setlist' ? SETLIST_OPTIONS : SONG_OPTIONS;
  return options.map(({ kind, ...rowProps }) => (
    <ListRow
      key={kind}
      accessory={isPending && kind === activeKind && <ActivityIndicator color={colors.accent} />}
      onPress={() => {
        if (!isPending) startExport(kind);
      }}
      {...rowProps}
    />
  ));
}
