import Archive from 'lucide-react-native/icons/archive';
import FileMusic from 'lucide-react-native/icons/file-music';
import FileText from 'lucide-react-native/icons/file-text';
import ListMusic from 'lucide-react-native/icons/list-music';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { InlineError } from '@/components/InlineError';
import { ListRow } from '@/components/ListRow';
import { ListSection } from '@/components/ListSection';
import { Text } from '@/components/Text';
import { spacing } from '@/theme';

import { ChooseFilesButton } from './ChooseFilesButton';
import { ImportFrame } from './ImportFrame';
import { useImportState } from './ImportProvider';

const SOURCES = [
  {
    icon: Archive,
    label: 'A whole library',
    description: 'A backup from SongbookPro, OnSong or Standlight, with its keys and setlists',
  },
  {
    icon: FileMusic,
    label: 'Chord charts',
    description: 'ChordPro, SongSelect, OnSong or plain text, one by one or in a zip',
  },
  {
    icon: FileText,
    label: 'PDFs, Word files and photos',
    description: 'Text becomes a chart you can transpose. PDFs and photos stay attached',
  },
  {
    icon: ListMusic,
    label: 'Setlists',
    description: 'Setlist Helper, BandHelper, setlist.fm or a spreadsheet saved as CSV',
  },
];

export function ChooseFilesView(): ReactNode {
  const errorMessage = useImportState((state) => state.errorMessage);
  return (
    <ImportFrame actions={<ChooseFilesButton />}>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.heading}>
          <Text role="heading" variant="title">
            Import
          </Text>
          <Text color="textSecondary">
            Choose as many files as you like. Nothing in your library is replaced, and you can undo
            the import.
          </Text>
        </View>
        <InlineError message={errorMessage} />
        <ListSection>
          {SOURCES.map((source) => (
            <ListRow key={source.label} {...source} />
          ))}
        </ListSection>
      </ScrollView>
    </ImportFrame>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.md },
  heading: { gap: spacing.xxs },
});
