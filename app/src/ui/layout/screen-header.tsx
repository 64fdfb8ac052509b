import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../controls/icon-button';
import { Text } from '../controls/text';
import { SCREEN_MARGIN, SPACING } from '../theme';

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.sm,
  },
  tabHeader: { paddingLeft: SCREEN_MARGIN, paddingVertical: SPACING.sm },
  titles: { flex: 1, paddingHorizontal: SPACING.xs },
  tabTitle: { flex: 1 },
});

export interface HeaderProps {
  title: string;
  /** Shown on detail screens only. */
  subtitle?: string;
  /** Icon buttons at the trailing edge. */
  actions?: ReactNode;
}

export function TabHeader({ title, actions }: HeaderProps): ReactNode {
  return (
    <View style={[styles.header, styles.tabHeader]}>
      <Text
        role="heading"
        variant="title"
        numberOfLines={1}
        style={styles.tabTitle}
      >
        {title}
      </Text>
      {actions}
    </View>
  );
}

export function DetailHeader({
  title,
  subtitle,
  actions,
}: HeaderProps): ReactNode {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        label="Back"
        icon={ArrowLeft}
        onPress={() => navigation.goBack()}
      />
      <View style={styles.titles}>
        {title !== '' && (
          <Text role="heading" variant="name" numberOfLines={1}>
            {title}
          </Text>
        )}
        {subtitle ? (
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions}
    </View>
  );
}
