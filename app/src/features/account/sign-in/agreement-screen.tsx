import { MINIMUM_AGE } from '@book-lovers/core/members/terms';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getErrorMessage } from '../../../data/api/api-error';
import { useTRPC } from '../../../state/connection/trpc';
import { useSetCurrentMember } from '../../../state/session/use-current-member';
import { Button } from '../../../ui/controls/button';
import { CheckMark } from '../../../ui/controls/check-mark';
import { Text } from '../../../ui/controls/text';
import { Touchable } from '../../../ui/controls/touchable';
import { Notice } from '../../../ui/layout/notice';
import { Screen } from '../../../ui/layout/screen';
import { SectionHeading } from '../../../ui/layout/section-heading';
import { MIN_TOUCH_SIZE, SPACING } from '../../../ui/theme';
import { HouseRules } from '../profile/house-rules';
import { TermsAndPrivacyLinks } from '../profile/page-links';

const styles = StyleSheet.create({
  checkbox: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  checkboxLabel: { flex: 1 },
  exits: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
  },
});

interface AgreementScreenProps {
  submitLabel: string;
  isBusy?: boolean;
  /** Called once the server has recorded the agreement. */
  onAccepted?: () => void;
  /** The buttons for a member who does not agree. */
  exitButtons: ReactNode;
  children: ReactNode;
}

/** Shows `children` above the agreement to the terms and the house rules. */
export function AgreementScreen({
  submitLabel,
  isBusy = false,
  onAccepted,
  exitButtons,
  children,
}: AgreementScreenProps): ReactNode {
  const [isChecked, setIsChecked] = useState(false);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const acceptTerms = useMutation(
    useTRPC().members.acceptTerms.mutationOptions({
      onSuccess: useSetCurrentMember(),
    }),
  );
  const errorMessage =
    wasSubmitted && !isChecked
      ? 'Please tick the box above the house rules, to confirm your age and agree.'
      : acceptTerms.error && getErrorMessage(acceptTerms.error);

  function submitAgreement(): void {
    setWasSubmitted(true);
    if (isChecked) {
      acceptTerms.mutate(undefined, { onSuccess: () => onAccepted?.() });
    }
  }

  return (
    <Screen
      isScrollable
      footer={
        <>
          {errorMessage && <Notice tone="error" message={errorMessage} />}
          <Button
            label={submitLabel}
            isBusy={acceptTerms.isPending || isBusy}
            onPress={submitAgreement}
          />
        </>
      }
    >
      {children}
      <View>
        <Touchable
          role="checkbox"
          aria-checked={isChecked}
          style={styles.checkbox}
          onPress={() => setIsChecked(!isChecked)}
        >
          <CheckMark isChecked={isChecked} />
          <Text style={styles.checkboxLabel}>
            {`I am ${MINIMUM_AGE} or older, and I agree to the terms of use and the house rules.`}
          </Text>
        </Touchable>
        <TermsAndPrivacyLinks />
      </View>
      <View>
        <SectionHeading title="House rules" />
        <HouseRules />
      </View>
      <View style={styles.exits}>{exitButtons}</View>
    </Screen>
  );
}
