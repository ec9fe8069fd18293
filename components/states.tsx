import type { UseQueryResult } from '@tanstack/react-query';
import { type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/tokens';
import { useIsCompactLayout } from '@/hooks/use-is-compact-layout';
import { describeError } from '@/lib/describe-error';

import { Button } from './button';
import { Illustration } from './illustration';
import { Column } from './layout';
import { Skeleton } from './skeleton';
import { Text } from './text';

interface EmptyStateProps extends ComponentProps<typeof Illustration> {
  title: string;
  /** Says what to do next. */
  hint?: string;
  /** Buttons. */
  children?: ReactNode;
}

export function EmptyState({ title, hint, children, ...illustration }: EmptyStateProps): ReactNode {
  const isCompact = useIsCompactLayout();
  return (
    <Column
      gap={isCompact ? 'lg' : 'xl'}
      align="center"
      justify="center"
      style={[styles.state, isCompact && styles.compactState]}
    >
      <Illustration {...illustration} />
      <Column gap="sm">
        <Text variant="heading" role="heading" align="center">
          {title}
        </Text>
        {!!hint && (
          <Text color="secondaryText" align="center">
            {hint}
          </Text>
        )}
      </Column>
      {children && <Column style={styles.actions}>{children}</Column>}
    </Column>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      variant="alert"
      icon="warning"
      title={t('states.error')}
      hint={describeError(error, t)}
    >
      <Button variant="primary" icon="refresh" label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}

export function RecordGoneState({ children }: { children?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      variant="alert"
      icon="link-off"
      title={t('states.gone')}
      hint={t('states.goneHint')}
    >
      {children}
    </EmptyState>
  );
}

export function NoPermissionState({ children }: { children?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      variant="alert"
      icon="lock"
      title={t('states.noPermission')}
      hint={t('states.noPermissionHint')}
    >
      {children}
    </EmptyState>
  );
}

interface QueryViewProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error'> & { refetch: () => unknown };
  children: (data: NonNullable<Data>) => ReactNode;
}

/** Shows a query's loading or error state, or that its record is gone, until it has data. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactNode {
  if (query.error) return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
  if (query.data === undefined) return <Skeleton />;
  return query.data === null ? <RecordGoneState /> : children(query.data);
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 480,
    alignSelf: 'center',
    paddingVertical: SPACING.xl,
    paddingHorizontal: SPACING.lg,
  },
  compactState: { paddingVertical: SPACING.md, paddingHorizontal: SPACING.sm },
  actions: { width: '100%', maxWidth: 368 },
});
