import type { Book } from '@book-lovers/core/books/book';
import { useState, type ReactNode } from 'react';
import type { ScreenProps } from '../../../shell/routes';
import { FiveStep } from './five-step';
import { ReadBooksStep } from './read-books-step';
import { WelcomeStep } from './welcome-step';

export function OnboardingScreen({
  navigation,
}: ScreenProps<'Onboarding'>): ReactNode {
  const [step, setStep] = useState<'welcome' | 'read-books' | 'five'>(
    'welcome',
  );
  // Held here, so that it survives a step back.
  const [selectedBooks, setSelectedBooks] = useState<Book[]>([]);
  const openWheel = (): void => navigation.popTo('Tabs', { screen: 'MyWheel' });

  switch (step) {
    case 'welcome':
      return (
        <WelcomeStep
          onPickBooks={() => setStep('read-books')}
          onAddBook={() => navigation.navigate('AddBook')}
          onImport={() => navigation.navigate('Import')}
          onSkip={openWheel}
        />
      );
    case 'read-books':
      return (
        <ReadBooksStep
          selectedBooks={selectedBooks}
          onChangeSelection={setSelectedBooks}
          onAdded={() => setStep('five')}
          onBack={() => setStep('welcome')}
          onSkip={openWheel}
        />
      );
    case 'five':
      return (
        <FiveStep
          onPickFive={() => navigation.replace('Five')}
          onSkip={openWheel}
        />
      );
  }
}
