import { eq } from 'drizzle-orm';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';

import { Icon } from '@/components/icon';
import { Column } from '@/components/layout';
import { ListGroup, ListRow } from '@/components/list-row';
import { Section } from '@/components/section';
import { ShowMoreButton } from '@/components/show-more-button';
import { Text } from '@/components/text';
import { SPACING, TOUCH_TARGET } from '@/constants/tokens';
import { usePagedQuery } from '@/hooks/use-local-query';
import { usePushScreen } from '@/hooks/use-push-screen';
import { type Location, locations } from '@/lib/database/tables/locations';

import { formatLocationPath, type LocationDetails, selectLocations } from './queries';

interface LocationLinkProps {
  /** From the site down. The link opens the last one. */
  path: Location[];
  /** Shown when `path` is empty. */
  placeholder: string;
}

export function LocationLink({ path, placeholder }: LocationLinkProps): ReactNode {
  const pushScreen = usePushScreen();

  const location = path.at(-1);
  return (
    <Pressable
      role={location && 'link'}
      disabled={!location}
      onPress={() => location && pushScreen('LocationDetail', { id: location.id })}
      style={({ pressed }) => [styles.link, pressed && styles.pressed]}
    >
      <Icon name="place" size={18} color={location ? 'link' : 'secondaryText'} />
      <Text variant="secondary" color={location && 'link'}>
        {formatLocationPath(path) || placeholder}
      </Text>
    </Pressable>
  );
}

export function LocationHeading({ details }: { details: LocationDetails }): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="xs">
      <Text variant="figure" role="heading">
        {details.location.name}
      </Text>
      <LocationLink path={details.parentPath} placeholder={t('locations.site')} />
    </Column>
  );
}

export function ChildLocations({ parentId }: { parentId: string }): ReactNode {
  const { t } = useTranslation();
  const pushScreen = usePushScreen();
  const query = usePagedQuery(['childLocations', parentId], (orm, page) =>
    selectLocations(orm, eq(locations.parentId, parentId), page),
  );

  if (!query.data?.length) return null;
  return (
    <Section title={t('locations.children')}>
      <ListGroup>
        {query.data.map(({ id, name }) => (
          <ListRow
            key={id}
            icon="place"
            title={name}
            onPress={() => pushScreen('LocationDetail', { id })}
          />
        ))}
      </ListGroup>
      <ShowMoreButton query={query} />
    </Section>
  );
}

const styles = StyleSheet.create({
  // The touch target overlaps the lines around it instead of pushing them apart.
  link: {
    minHeight: TOUCH_TARGET,
    marginVertical: -SPACING.md,
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingVertical: SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  pressed: { opacity: 0.5 },
});
