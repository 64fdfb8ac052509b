import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../../ui/controls/icon';
import { ListRow } from '../../../../ui/controls/list-row';
import { SectionHeading } from '../../../../ui/layout/section-heading';
import { Text } from '../../../../ui/controls/text';

const GUIDES = [
  {
    title: 'Goodreads',
    paragraphs: [
      'In a browser, open goodreads.com/review/import and choose Export Library. Download the file when its link appears.',
    ],
  },
  {
    title: 'StoryGraph',
    paragraphs: [
      'Open Manage Account, choose Export StoryGraph Library, then Generate export. Download the file when it is ready.',
    ],
  },
  {
    title: 'Other apps and spreadsheets',
    paragraphs: [
      'LibraryThing: open librarything.com/export.php and choose Tab-Delimited Text.',
      'Hardcover: create an export in your account settings.',
      'BookWyrm: open Settings, then Export Book List.',
      'Openreads: open Settings, then Backup and restore, then Export CSV.',
      'Your own sheet: name two columns Title and Author, and save it as "CSV UTF-8". Status, Date Read and ISBN are optional.',
    ],
  },
];

/** An accordion of instructions for exporting from each service. */
export function ExportGuides(): ReactNode {
  const [openTitle, setOpenTitle] = useState<string | null>('Goodreads');
  return (
    <View>
      <SectionHeading title="How to get your export" />
      {GUIDES.map(({ title, paragraphs }) => {
        const isOpen = title === openTitle;
        return (
          <ListRow
            key={title}
            aria-expanded={isOpen}
            onPress={() => setOpenTitle(isOpen ? null : title)}
            trailing={
              <Icon
                glyph={isOpen ? ChevronUp : ChevronDown}
                size={18}
                color="textMuted"
              />
            }
          >
            <Text variant="name">{title}</Text>
            {isOpen && <Text color="textMuted">{paragraphs.join('\n\n')}</Text>}
          </ListRow>
        );
      })}
    </View>
  );
}
