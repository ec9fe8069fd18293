import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { Column, Row } from '@/components/layout';
import { MenuButton, type MenuItems } from '@/components/menu';
import { ErrorText } from '@/components/notice';
import { ListHeader } from '@/components/paged-list';
import { ProgressBar } from '@/components/progress-bar';
import { RecordScreen } from '@/components/record-screen';
import { Screen } from '@/components/screen';
import { TabStrip } from '@/components/tab-strip';
import { Text } from '@/components/text';
import { SearchField } from '@/components/text-field';
import { useWorkspace } from '@/contexts/workspace';
import { useAction } from '@/hooks/use-action';
import { useCloseScreen } from '@/hooks/use-close-screen';
import { useLocalQuery } from '@/hooks/use-local-query';
import type { Store } from '@/lib/database/tables/inventory';

import { CountList } from './count-list';
import { CountReceipt } from './count-receipt';
import { discardCount, finishCount, type FinishedCount } from './mutations';
import { type CountTotals, type CountView, loadCountTotals } from './queries';

const VIEWS = {
  counting: ['uncounted', 'counted'],
  reviewing: ['differences', 'uncounted'],
} as const;

function CountProgress({ totals }: { totals: CountTotals }): ReactNode {
  const { t } = useTranslation();

  const total = totals.counted + totals.uncounted;
  return (
    <Row gap="md">
      <Column isFlexible>
        <ProgressBar
          fraction={total && totals.counted / total}
          label={t('inventory.count.progress')}
        />
      </Column>
      <Text variant="code">{t('common.countOf', { done: totals.counted, total })}</Text>
    </Row>
  );
}

function DiscardMenu({ store }: { store: Store }): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const closeScreen = useCloseScreen();
  const [isConfirming, setIsConfirming] = useState(false);

  const label = t('inventory.count.discard');
  const items: MenuItems = [
    { label, icon: 'delete', isDestructive: true, onPress: () => setIsConfirming(true) },
  ];
  return (
    <>
      <MenuButton items={items} />
      {isConfirming && (
        <ConfirmSheet
          title={label}
          message={t('inventory.count.discardMessage', { name: store.name })}
          confirmLabel={label}
          onConfirm={() => discardCount(workspace, store.id).then(closeScreen)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

interface OpenCountProps {
  store: Store;
  totals: CountTotals;
  onFinished: (count: FinishedCount) => void;
}

function OpenCount({ store, totals, onFinished }: OpenCountProps): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const [step, setStep] = useState<keyof typeof VIEWS>('counting');
  const [view, setView] = useState<CountView>('uncounted');
  const [searchText, setSearchText] = useState('');
  const [isScanning, setIsScanning] = useState(false);
  const finish = useAction(async () => onFinished(await finishCount(workspace, store.id)));

  function openStep(nextStep: keyof typeof VIEWS): void {
    setStep(nextStep);
    setView(VIEWS[nextStep][0]);
    setSearchText('');
  }

  const hasLines = totals.counted > 0;
  const countingFooter = (
    <Row wraps>
      {hasLines && (
        <Button
          grow={1}
          label={t('inventory.count.review')}
          onPress={() => openStep('reviewing')}
        />
      )}
      <Button
        variant="primary"
        grow={2}
        icon="qr-code-scanner"
        label={t('inventory.count.scan')}
        onPress={() => setIsScanning(true)}
      />
    </Row>
  );
  const reviewFooter = (
    <>
      <ErrorText message={finish.errorMessage} />
      <Row wraps>
        <Button grow={1} label={t('inventory.count.resume')} onPress={() => openStep('counting')} />
        <Button
          variant="primary"
          grow={2}
          icon="check"
          label={t('inventory.count.finish')}
          isBusy={finish.isPending}
          onPress={() => void finish.run()}
        />
      </Row>
    </>
  );
  const tabOptions = VIEWS[step].map((value) => ({
    value,
    label: `${t(`inventory.count.views.${value}`)} (${totals[value]})`,
  }));
  return (
    <Screen
      title={t(`inventory.count.steps.${step}`)}
      overline={store.name}
      body="fill"
      actions={hasLines && <DiscardMenu store={store} />}
      footer={step === 'counting' ? countingFooter : reviewFooter}
    >
      <ListHeader>
        <CountProgress totals={totals} />
        {step === 'counting' ? (
          <SearchField
            label={t('inventory.search')}
            value={searchText}
            onChangeText={setSearchText}
          />
        ) : (
          <Text variant="secondary">{t('inventory.count.reviewHint')}</Text>
        )}
        {!searchText && (
          <TabStrip<CountView> options={tabOptions} value={view} onChange={setView} />
        )}
      </ListHeader>
      <CountList
        storeId={store.id}
        view={view}
        searchText={searchText}
        onClearSearch={() => setSearchText('')}
        isScanning={isScanning}
        onScanningChange={setIsScanning}
      />
    </Screen>
  );
}

/** Counts a store: scan, quantity and next, then a review, then a receipt. */
export function StoreCount({ store }: { store: Store }): ReactNode {
  const [finishedCount, setFinishedCount] = useState<FinishedCount | null>(null);
  const query = useLocalQuery(['countTotals', store.id], (orm) => loadCountTotals(orm, store.id));

  if (finishedCount) return <CountReceipt storeName={store.name} count={finishedCount} />;
  return (
    <RecordScreen query={query}>
      {(totals) => <OpenCount store={store} totals={totals} onFinished={setFinishedCount} />}
    </RecordScreen>
  );
}
