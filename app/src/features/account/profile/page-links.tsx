import { PAGE_TITLES, type PageName } from '@book-lovers/core/members/terms';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { useConnection } from '../../../state/connection/connection-provider';
import { Button } from '../../../ui/controls/button';
import { Icon } from '../../../ui/controls/icon';
import { MenuRow } from '../../../ui/controls/list-row';
import { useShowToast } from '../../../ui/overlays/toast';

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});

/** Returns a function that opens one of the server's pages in the browser. */
function useOpenPage(): (name: PageName) => void {
  const { serverUrl } = useConnection();
  const showToast = useShowToast();
  return (name) => {
    const url = `${serverUrl}/${name}`;
    Linking.openURL(url).catch(() =>
      showToast({ message: `No browser was found. The page is at ${url}.` }),
    );
  };
}

export function PageRow({ name }: { name: PageName }): ReactNode {
  const openPage = useOpenPage();
  return (
    <MenuRow
      label={PAGE_TITLES[name]}
      trailing={<Icon glyph={ExternalLink} size={18} color="textMuted" />}
      onPress={() => openPage(name)}
    />
  );
}

export function TermsAndPrivacyLinks(): ReactNode {
  const openPage = useOpenPage();
  return (
    <View style={styles.links}>
      {(['terms', 'privacy'] as const).map((name) => (
        <Button
          key={name}
          isCompact
          variant="plain"
          label={PAGE_TITLES[name]}
          onPress={() => openPage(name)}
        />
      ))}
    </View>
  );
}
