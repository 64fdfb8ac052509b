import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CoverStrip, STRIP_COVER_WIDTH } from '../../../components/cover-strip';
import { useWheel } from '../../../state/wheel/use-wheel';
import { Button } from '../../../ui/controls/button';
import { Text } from '../../../ui/controls/text';
import { SPACING } from '../../../ui/theme';
import { useSuggestions } from './use-suggestions';

const MAX_SEQUEL_COUNT = 2;

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -SPACING.sm,
  },
  title: { flex: 1 },
  // As tall when loading as when loaded, so that no row moves under a finger.
  covers: { minHeight: STRIP_COVER_WIDTH * 1.5 },
});

function SuggestedCovers(): ReactNode {
  const navigation = useNavigation();
  const { data, isPending } = useSuggestions();
  const suggestions = data
    ? [...data.nextInSeries.slice(0, MAX_SEQUEL_COUNT), ...data.newAuthors]
    : [];

  if (!isPending && suggestions.length === 0) {
    return null;
  }
  return (
    <View>
      <View style={styles.header}>
        <Text
          role="heading"
          variant="overline"
          color="textMuted"
          style={styles.title}
        >
          What to read next
        </Text>
        <Button
          label="See all"
          accessibilityLabel="See all suggestions"
          variant="plain"
          isCompact
          onPress={() => navigation.navigate('Suggestions')}
        />
      </View>
      <View style={styles.covers}>
        <CoverStrip books={suggestions.map(({ book }) => book)} />
      </View>
    </View>
  );
}

/** A row of suggested covers, once the member has read or started a book. */
export function SuggestionStrip(): ReactNode {
  const { reading, shelf } = useWheel();
  return reading.length + shelf.length > 0 && <SuggestedCovers />;
}
