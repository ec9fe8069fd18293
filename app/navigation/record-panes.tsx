import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactNode } from 'react';

import { TwoPanes } from '@/components/two-panes';
import { useViewer } from '@/contexts/workspace';
import type { DetailRoute, RecordSelection } from '@/data/detail-routes';
import { isInAudience } from '@/lib/viewer';

import { NoPermissionScreen } from './no-permission-screen';
import type { ScreenDefinition } from './types';
import { COMMERCIAL_SCREENS } from '../commercial/routes';
import { DOCUMENT_SCREENS } from '../documents/routes';
import { EQUIPMENT_SCREENS } from '../equipment/routes';
import { INTERVENTION_SCREENS } from '../interventions/routes';
import { INVENTORY_SCREENS } from '../inventory/routes';
import { LOCATION_SCREENS } from '../locations/routes';
import { PREVENTIVE_SCREENS } from '../preventives/routes';
import { QUESTIONNAIRE_SCREENS } from '../questionnaires/routes';
import { TRADE_SCREENS } from '../trade/routes';

// `STACK_SCREENS` holds the screens that use this module, so importing it would be circular.
const DETAIL_SCREENS: Record<DetailRoute, ScreenDefinition<{ id: string }>> = {
  ...COMMERCIAL_SCREENS,
  ...DOCUMENT_SCREENS,
  ...EQUIPMENT_SCREENS,
  ...INTERVENTION_SCREENS,
  ...INVENTORY_SCREENS,
  ...LOCATION_SCREENS,
  ...PREVENTIVE_SCREENS,
  ...QUESTIONNAIRE_SCREENS,
  ...TRADE_SCREENS,
};

/** `recordKey` is `<route>/<id>`. */
function parseRecordKey(recordKey: string): { route: DetailRoute; id: string } {
  const [route, id] = recordKey.split('/') as [DetailRoute, string];
  return { route, id };
}

function RecordDetail({ route, id }: { route: DetailRoute; id: string }): ReactNode {
  const viewer = useViewer();

  const definition = DETAIL_SCREENS[route];
  if (!isInAudience(viewer, definition)) return <NoPermissionScreen />;
  return <definition.component route={{ params: { id } }} />;
}

interface RecordPanesProps extends Pick<ComponentProps<typeof TwoPanes>, 'placeholder'> {
  renderList: (selection: RecordSelection) => ReactNode;
}

/** `TwoPanes` for a list whose rows open records of several collections. */
export function RecordPanes({ renderList, placeholder }: RecordPanesProps): ReactNode {
  const navigation = useNavigation();

  function navigateToRecord(recordKey: string): void {
    const { route, id } = parseRecordKey(recordKey);
    navigation.navigate(route, { id });
  }

  return (
    <TwoPanes
      renderList={({ selectedId: recordKey, onOpen }) =>
        renderList({
          selectedId: recordKey && parseRecordKey(recordKey).id,
          onOpen: (route, id) => onOpen(`${route}/${id}`),
        })
      }
      renderDetail={(recordKey) => <RecordDetail {...parseRecordKey(recordKey)} />}
      onNavigate={navigateToRecord}
      placeholder={placeholder}
    />
  );
}
