import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Screen } from '../../ui/layout/screen';
import { Text } from '../../ui/controls/text';
import {
  createStylesHook,
  MIN_TOUCH_SIZE,
  SCREEN_MARGIN,
  SPACING,
} from '../../ui/theme';
import { Touchable } from '../../ui/controls/touchable';
import { OfflineNotice } from '../../components/offline-notice';
import { BooksSection } from './books-section';
import { FeedbackSection } from './feedback-section';
import { ReportsSection } from './reports-section';
import { SuspendedSection } from './suspended-section';

const SECTIONS = [
  { title: 'Reports', Content: ReportsSection },
  { title: 'Suspended', Content: SuspendedSection },
  { title: 'Feedback', Content: FeedbackSection },
  { title: 'Books', Content: BooksSection },
] as const;

type Section = (typeof SECTIONS)[number];

const useStyles = createStylesHook((colors) => ({
  tabBar: {
    marginHorizontal: SCREEN_MARGIN,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
  },
  tabs: { flexGrow: 1, justifyContent: 'space-between', gap: SPACING.sm },
  tab: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderBottomColor: 'transparent',
  },
  selectedTab: { borderBottomColor: colors.text },
  notice: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.sm },
}));

export function AdminScreen(): ReactNode {
  const styles = useStyles();
  const [currentSection, setCurrentSection] = useState<Section>(SECTIONS[0]);

  return (
    <Screen title="Admin">
      <View role="tablist" style={styles.tabBar}>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.tabs}
        >
          {SECTIONS.map((section) => {
            const isSelected = section === currentSection;
            return (
              <Touchable
                key={section.title}
                role="tab"
                aria-selected={isSelected}
                onPress={() => setCurrentSection(section)}
                style={[styles.tab, isSelected && styles.selectedTab]}
              >
                <Text variant="label" color={isSelected ? 'text' : 'textMuted'}>
                  {section.title}
                </Text>
              </Touchable>
            );
          })}
        </ScrollView>
      </View>
      <View style={styles.notice}>
        <OfflineNotice />
      </View>
      <currentSection.Content />
    </Screen>
  );
}
