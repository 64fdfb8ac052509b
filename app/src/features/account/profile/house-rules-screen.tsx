import { PAGE_NAMES } from '@book-lovers/core/members/terms';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../../ui/controls/text';
import { Screen } from '../../../ui/layout/screen';
import { SectionHeading } from '../../../ui/layout/section-heading';
import { HouseRules } from './house-rules';
import { PageRow } from './page-links';

export function HouseRulesScreen(): ReactNode {
  return (
    <Screen title="House rules" isScrollable>
      <HouseRules />
      <View>
        <SectionHeading title="The small print" />
        {PAGE_NAMES.map((name) => (
          <PageRow key={name} name={name} />
        ))}
      </View>
      <Text variant="caption" color="textMuted">
        The emblems on drawn covers are by Lorc, Delapouite and the other
        artists of game-icons.net, recoloured, under CC BY 3.0.
      </Text>
    </Screen>
  );
}
