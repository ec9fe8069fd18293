import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { HintRow, ListGroup, ListRow } from '@/components/list-row';
import { ErrorText } from '@/components/notice';
import { useAction } from '@/hooks/use-action';
import type { Party } from '@/lib/database/tables/parties';

import { buildPhoneUrl } from './phone-url';

export function ContactCard({ party }: { party: Party }): ReactNode {
  const { t } = useTranslation();
  const openUrl = useAction((url: string) => Linking.openURL(url));

  const { contact, phone, email, address } = party;
  const phoneUrl = buildPhoneUrl(phone);
  return (
    <>
      <ListGroup>
        {!!contact && <ListRow icon="person" title={contact} />}
        {!!phone && (
          <ListRow
            icon="call"
            title={phone}
            onPress={phoneUrl ? () => void openUrl.run(phoneUrl) : undefined}
          />
        )}
        {!!email && (
          <ListRow
            icon="mail"
            title={email}
            onPress={() =>
              void openUrl.run(`mailto:${email.split('@').map(encodeURIComponent).join('@')}`)
            }
          />
        )}
        {!!address && <ListRow icon="place" title={address} titleVariant="body" />}
        {!(contact || phone || email || address) && <HintRow text={t('commercial.noContact')} />}
      </ListGroup>
      <ErrorText message={openUrl.errorMessage && t('commercial.noApp')} />
    </>
  );
}
