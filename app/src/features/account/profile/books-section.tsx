import { useNavigation } from '@react-navigation/native';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Download from 'lucide-react-native/icons/download';
import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MenuRow } from '../../../ui/controls/list-row';
import { SectionHeading } from '../../../ui/layout/section-heading';

export function BooksSection(): ReactNode {
  const navigation = useNavigation();
  return (
    <View>
      <SectionHeading title="Your books" />
      <MenuRow
        icon={ChartColumn}
        label="My reading"
        description="Your books and pages, year by year"
        onPress={() => navigation.navigate('MyReading')}
      />
      <MenuRow
        icon={FileUp}
        label="Import"
        description="From Goodreads, StoryGraph and others"
        onPress={() => navigation.navigate('Import')}
      />
      <MenuRow
        icon={Download}
        label="Export"
        description="Take your books and notes anywhere"
        onPress={() => navigation.navigate('Export')}
      />
      <MenuRow
        icon={ArchiveRestore}
        label="Recently removed"
        onPress={() => navigation.navigate('RecentlyRemoved')}
      />
    </View>
  );
}
