import type { ReactNode } from 'react';

import { RecordScreen } from '@/components/record-screen';
import { Screen } from '@/components/screen';
import { NoPermissionState } from '@/components/states';
import { useViewer } from '@/contexts/workspace';
import { type MeterDetails, ReadingForm, useMeterDetails } from '@/features/meters';
import { useRecord } from '@/hooks/use-local-query';

import type { MeterRoutes } from './routes';
import type { ScreenProps } from '../navigation/types';

export function ReadingFormScreen({
  route: { params },
}: ScreenProps<MeterRoutes['ReadingForm']>): ReactNode {
  const { isManager } = useViewer();
  const meterQuery = useMeterDetails(params.meterId);
  const readingQuery = useRecord('meterReadings', params.id);

  function renderForm({ meter, canAddReading }: MeterDetails): ReactNode {
    const isAllowed = params.id ? isManager : canAddReading;
    if (!isAllowed) {
      return (
        <Screen>
          <NoPermissionState />
        </Screen>
      );
    }
    if (!params.id) return <ReadingForm meter={meter} reading={null} />;
    return (
      <RecordScreen query={readingQuery}>
        {(reading) => <ReadingForm meter={meter} reading={reading} />}
      </RecordScreen>
    );
  }

  return <RecordScreen query={meterQuery}>{renderForm}</RecordScreen>;
}
