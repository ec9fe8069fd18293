import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { CodeEntry } from '@/components/code-entry';
import { MatchList } from '@/components/match-list';
import { ErrorText } from '@/components/notice';
import { Scanner } from '@/components/scanner';
import { Section } from '@/components/section';
import { Sheet } from '@/components/sheet';
import { SideBySide } from '@/components/side-by-side';
import { EmptyState } from '@/components/states';
import { useServices } from '@/contexts/services';
import { useViewer, useWorkspace } from '@/contexts/workspace';
import { playScanFeedback } from '@/hooks/scan-feedback';
import { useAction } from '@/hooks/use-action';
import { useIsWideLayout } from '@/hooks/use-is-wide-layout';
import { useLocalQuery } from '@/hooks/use-local-query';
import type { CodeMatch } from '@/lib/database/code-matches';

import { recordScan } from './mutations';
import { NoMatchSheet } from './no-match-sheet';
import { findMatches, listRecentScans } from './queries';
import { DETAIL_ROUTES, listScannableCollections, type Reading } from './reading';

function TagPromptSheet(): ReactNode {
  const { t } = useTranslation();
  const { tagReader } = useServices();
  return (
    <Sheet title={t('scan.tag.read')} onClose={() => void tagReader.cancelRead()}>
      <EmptyState icon="contactless" tagIcon="nfc" title={t('scan.tag.prompt')} />
    </Sheet>
  );
}

export function ScanPanel(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isWide = useIsWideLayout();
  const workspace = useWorkspace();
  const viewer = useViewer();
  const { tagReader } = useServices();
  const collections = listScannableCollections(viewer);
  const { data: recentMatches = [] } = useLocalQuery(['recentScans', collections], (orm) =>
    listRecentScans(orm, collections),
  );
  /** A reading with no match, or with several. */
  const [unresolved, setUnresolved] = useState<{ reading: Reading; matches: CodeMatch[] }>();

  function openMatch({ collection, id }: CodeMatch): void {
    setUnresolved(undefined);
    navigation.navigate(DETAIL_ROUTES[collection], { id });
    recordScan(workspace, id).catch(() => {
      // Full storage must not stop a scan, and the list of recent ones is only a shortcut.
    });
  }

  const lookup = useAction(async (reading: Reading) => {
    const matches = await workspace.database.read((orm) => findMatches(orm, collections, reading));
    playScanFeedback(matches.length);
    if (matches[0] && matches.length === 1) openMatch(matches[0]);
    else setUnresolved({ reading, matches });
  });

  const tagRead = useAction(async () => {
    const tagId = await tagReader.readTag(t('scan.tag.prompt'));
    if (tagId !== null) await lookup.run({ kind: 'tag', value: tagId });
  });

  function handleCode(code: string): void {
    // The camera can deliver another code before the next screen or a sheet has covered it.
    if (unresolved || !navigation.isFocused()) return;
    void lookup.run({ kind: 'code', value: code.trim() });
  }

  const close = (): void => setUnresolved(undefined);
  const canReadTags = viewer.organisation.isNfcEnabled && collections.includes('equipment');
  // An iPhone cannot start an NFC session while its back camera runs.
  const isCameraActive = isFocused && !tagRead.isPending;
  const alternatives = (
    <>
      <CodeEntry onSubmit={handleCode} />
      <ErrorText message={lookup.errorMessage} />
      {canReadTags && (
        <Button icon="nfc" label={t('scan.tag.read')} onPress={() => void tagRead.run()} />
      )}
      <ErrorText message={tagRead.errorMessage} />
      {recentMatches.length > 0 && (
        <Section title={t('scan.recent')}>
          <MatchList matches={recentMatches} onPick={openMatch} />
        </Section>
      )}
    </>
  );
  return (
    <>
      <SideBySide
        needsExtraWidth
        main={<Scanner isActive={isCameraActive} isLarge={isWide} onScan={handleCode} />}
        side={alternatives}
      />
      {tagRead.isPending && <TagPromptSheet />}
      {unresolved?.matches.length === 0 && (
        <NoMatchSheet reading={unresolved.reading} onClose={close} />
      )}
      {!!unresolved?.matches.length && (
        <Sheet title={t('scan.severalMatches')} onClose={close}>
          <MatchList matches={unresolved.matches} onPick={openMatch} />
        </Sheet>
      )}
    </>
  );
}
