import type { ComponentType, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { Button } from './button';
import { EmptyState } from './states';

function CrashState({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      variant="alert"
      icon="build"
      title={t('states.crashed')}
      hint={t('states.crashedHint')}
    >
      <Button
        variant="primary"
        icon="refresh"
        label={t('common.retry')}
        onPress={() => resetErrorBoundary()}
      />
    </EmptyState>
  );
}

interface CrashBoundaryProps {
  /** Surrounds the error message in place of the screen that failed. */
  Frame: ComponentType<{ children: ReactNode }>;
  children: ReactNode;
}

/** Replaces children that throw while rendering with a message and a way to try again. */
export function CrashBoundary({ Frame, children }: CrashBoundaryProps): ReactNode {
  return (
    <ErrorBoundary
      fallbackRender={(props) => (
        <Frame>
          <CrashState {...props} />
        </Frame>
      )}
    >
      {children}
    </ErrorBoundary>
  );
}
