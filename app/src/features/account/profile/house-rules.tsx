import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { ListRow, MenuRow } from '../../../ui/controls/list-row';
import { Text } from '../../../ui/controls/text';
import { useShowToast } from '../../../ui/overlays/toast';
import { usePublicConfig } from '../../../state/session/use-public-config';

const RULES = [
  {
    title: 'Be kind',
    detail:
      'Argue about books, never about people. No hate, harassment or unwanted advances.',
  },
  {
    title: 'Mark your spoilers',
    detail: 'Someone in the room is still on chapter one.',
  },
  {
    title: 'Come as a reader',
    detail: 'No spam, selling or pretending to be someone else.',
  },
  {
    title: 'Look after each other',
    detail:
      "Keep other members' words here. Block or report anyone who breaks these rules.",
  },
];

const styles = StyleSheet.create({
  numeral: { minWidth: 22, alignSelf: 'flex-start' },
});

function ContactRow({ email }: { email: string }): ReactNode {
  const showToast = useShowToast();

  function openMailApp(): void {
    Linking.openURL(`mailto:${email}`).catch(() =>
      showToast({
        message: `No mail app was found. Please write to ${email}.`,
      }),
    );
  }

  return (
    <MenuRow
      icon={Mail}
      label="Write to the people who run this"
      description={email}
      onPress={openMailApp}
    />
  );
}

export function HouseRules(): ReactNode {
  const config = usePublicConfig();
  return (
    <View>
      {RULES.map(({ title, detail }, index) => (
        <ListRow
          key={title}
          leading={
            <Text
              variant="name"
              color="shelf"
              align="center"
              style={styles.numeral}
            >
              {index + 1}
            </Text>
          }
        >
          <Text variant="name">{title}</Text>
          <Text color="textMuted">{detail}</Text>
        </ListRow>
      ))}
      {config && <ContactRow email={config.contactEmail} />}
    </View>
  );
}
