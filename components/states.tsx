import type { UseQueryResult } from '@tanstack/react-query';
import { type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/tokens';
import { useIsCompactLayout } from '@/hooks/use-is-compact-layout';
import { usePalette } from '@/hooks/use-palette';
import { describeError } from '@/lib/describe-error';

import { Button } from './button';
import { Illustration } from './illustration';
import { Column } from './layout';
import { Text } from './text';

const SKELETON_HEIGHTS = [104, 72, 72];

interface EmptyStateProps extends ComponentProps<typeof Illustration> {
  title: string;
  /** Says what to do next. */
  hint?: string;
  /** Buttons. */
  children?: ReactNode;
}

export function EmptyState({ title, hint, children, ...illustration }: EmptyStateProps): ReactNode {
  const paddingHorizontal = useIsCompactLayout() ? SPACING.sm : SPACING.lg;
  return (
    <Column gap="xl" align="center" justify="center" style={[styles.state, { paddingHorizontal }]}>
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

function Skeleton(): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <Column role="progressbar" aria-label={t('states.loading')} aria-busy>
      {SKELETON_HEIGHTS.map((height, index) => (
        <View
          key={index}
          style={{ height, borderRadius: RADIUS.card, backgroundColor: palette.divider }}
        />
      ))}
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

function RecordGoneState(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      variant="alert"
      icon="link-off"
      title={t('states.gone')}
      hint={t('states.goneHint')}
    />
  );
}

export function NoPermissionState(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      variant="alert"
      icon="lock"
      title={t('states.noPermission')}
      hint={t('states.noPermissionHint')}
    />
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
    maxWidth: 400,
    alignSelf: 'center',
    paddingVertical: SPACING.xl,
  },
  actions: { alignSelf: 'stretch' },
});
