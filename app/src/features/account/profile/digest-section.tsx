import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ListRow } from '../../../ui/controls/list-row';
import { SectionHeading } from '../../../ui/layout/section-heading';
import { SegmentedControl } from '../../../ui/controls/segmented-control';
import { SwitchRow } from '../../../ui/controls/switch-row';
import { useTRPCClient } from '../../../state/connection/trpc';
import { useCurrentMember } from '../../../state/session/use-current-member';
import { usePreference } from './use-preference';

const FREQUENCY_OPTIONS = [
  { value: 'daily', label: 'Daily' },
  { value: 'weekly', label: 'Weekly' },
] as const;

export function DigestSection(): ReactNode {
  const api = useTRPCClient();
  const [digest, setDigest] = usePreference(
    useCurrentMember().digest,
    (preferences) => api.digests.updatePreferences.mutate(preferences),
  );

  return (
    <View>
      <SectionHeading title="News" />
      <SwitchRow
        icon={Mail}
        label="E-mail digest"
        description="Hear when someone new shelves one of your books."
        value={digest.isEnabled}
        onValueChange={(isEnabled) => setDigest({ ...digest, isEnabled })}
      />
      {digest.isEnabled && (
        <ListRow>
          <SegmentedControl
            label="Digest frequency"
            options={FREQUENCY_OPTIONS}
            value={digest.frequency}
            onChange={(frequency) => setDigest({ ...digest, frequency })}
          />
        </ListRow>
      )}
    </View>
  );
}
