import { formatCount } from '@book-lovers/core/text/format-count';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { QueryFallback } from '../../../components/query-fallback';
import type { ScreenProps } from '../../../shell/routes';
import { usePopularBooks } from '../../../state/catalogue/use-popular-books';
import { useTRPC } from '../../../state/connection/trpc';
import { Button } from '../../../ui/controls/button';
import { LoadingState } from '../../../ui/layout/loading-state';
import { ReadBooksStep } from './read-books-step';
import { useBookSelection, type BookSelection } from './use-book-selection';
import { WelcomeStep } from './welcome-step';

type Step = 'welcome' | 'inviter-books' | 'popular-books';

interface PopularBooksStepProps {
  selection: BookSelection;
  onSaved: () => void;
  onBack: () => void;
  onSkip: () => void;
}

function PopularBooksStep({
  onSaved,
  ...stepProps
}: PopularBooksStepProps): ReactNode {
  const popularBooks = usePopularBooks();
  const { bookCount, isSaving, saveBooks } = stepProps.selection;
  return (
    <ReadBooksStep
      {...stepProps}
      title="Tap the ones you've read"
      message="They go on your shelf, where other members can see them."
      books={popularBooks.data}
      fallback={<QueryFallback query={popularBooks} />}
      footer={
        <Button
          label={
            bookCount === 0
              ? 'Add to my shelf'
              : `Add ${formatCount(bookCount, 'book')} to my shelf`
          }
          isDisabled={bookCount === 0}
          isBusy={isSaving}
          onPress={() => saveBooks(onSaved)}
        />
      }
    />
  );
}

export function OnboardingScreen({
  navigation,
}: ScreenProps<'Onboarding'>): ReactNode {
  const [step, setStep] = useState<Step>('welcome');
  const selection = useBookSelection();
  const { data: inviter, isLoading } = useQuery(
    useTRPC().activity.getInviter.queryOptions(),
  );
  const hasInviterStep = isLoading || Boolean(inviter?.books.length);
  // Every way out of onboarding keeps the ticked books.
  const { saveBooks } = selection;
  const skipOnboarding = (): void =>
    saveBooks(() => navigation.popTo('Tabs', { screen: 'MyWheel' }));

  if (step === 'welcome') {
    return (
      <WelcomeStep
        inviter={inviter?.member}
        onPickBooks={() => setStep('inviter-books')}
        onAddBook={() => saveBooks(() => navigation.navigate('AddBook'))}
        onImport={() => saveBooks(() => navigation.navigate('Import'))}
        onSkip={skipOnboarding}
      />
    );
  }
  if (step === 'inviter-books' && hasInviterStep) {
    return (
      <ReadBooksStep
        title="Which have you read too?"
        message={`These are ${inviter?.member.displayName}'s books. The ones you tap go on your shelf, where other members can see them.`}
        books={inviter?.books}
        fallback={<LoadingState />}
        footer={
          <Button label="Next" onPress={() => setStep('popular-books')} />
        }
        selection={selection}
        onBack={() => setStep('welcome')}
        onSkip={skipOnboarding}
      />
    );
  }
  return (
    <PopularBooksStep
      selection={selection}
      onSaved={() => navigation.replace('ChooseFive')}
      onBack={() => setStep(hasInviterStep ? 'inviter-books' : 'welcome')}
      onSkip={skipOnboarding}
    />
  );
}
