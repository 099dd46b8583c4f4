import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isCommandSettled } from '@/api/cache';
import type { Command, CommandResult } from '@/api/generated';
import { IconTile, ListRow, Sheet, SheetHeader, SheetModal, useBottomInset } from '@/components/ui';
import { useSceneData } from '@/features/scenes/hooks/use-scene-data';
import { describeRun, OUTCOME_ICONS } from '@/features/scenes/scene-runs';

/** More results than this are shown in a virtualised list, which needs a full-height sheet. */
const MAX_UNVIRTUALISED_COUNT = 20;
const OUTCOME_ORDER = ['failed', 'running', 'done'] as const;

function getResultOutcome(result: CommandResult): (typeof OUTCOME_ORDER)[number] {
  if (result.status === 'done') {
    return 'done';
  }
  return isCommandSettled(result) ? 'failed' : 'running';
}

function ResultRow({ result, zoneName }: { result: CommandResult; zoneName?: string }) {
  const { t } = useTranslation();
  const outcome = getResultOutcome(result);
  const outcomeTexts = {
    failed: t(`commands.failures.${result.error ?? 'expired'}`),
    running: t('scenes.runs.deviceWaiting'),
    done: t('scenes.runs.deviceDone'),
  };

  return (
    <View accessible>
      <ListRow
        title={result.deviceName}
        subtitle={[zoneName, outcomeTexts[outcome]].filter(Boolean).join(' · ')}
        leading={<IconTile {...OUTCOME_ICONS[outcome]} />}
      />
    </View>
  );
}

type RunResultsSheetProps = { run: Command; today: string; isOpen: boolean; onClose: () => void };

/** Lists the outcome of `run` for each device, failures first. */
export function RunResultsSheet({ run, today, isOpen, onClose }: RunResultsSheetProps) {
  const { t } = useTranslation();
  const paddingBottom = useBottomInset();
  const { data } = useSceneData(run.siteId);
  const results = OUTCOME_ORDER.flatMap((outcome) =>
    run.results.filter((result) => getResultOutcome(result) === outcome),
  );

  function findZoneName({ deviceId }: CommandResult) {
    const device = data?.devices.find(({ id }) => id === deviceId);
    return data?.zones.find(({ id }) => id === device?.zoneId)?.name;
  }

  const headerProps = { title: run.actorName ?? '', subtitle: describeRun(run, today, t), onClose };
  const renderResult = (result: CommandResult) => (
    <ResultRow key={result.deviceId} result={result} zoneName={findZoneName(result)} />
  );

  if (results.length <= MAX_UNVIRTUALISED_COUNT) {
    return (
      <Sheet isOpen={isOpen} {...headerProps}>
        <View>{results.map(renderResult)}</View>
      </Sheet>
    );
  }
  return (
    <SheetModal isOpen={isOpen} onClose={onClose} isFullHeight>
      <SheetHeader {...headerProps} />
      <BottomSheetFlatList<CommandResult>
        data={results}
        keyExtractor={(result) => result.deviceId}
        renderItem={({ item }) => renderResult(item)}
        contentContainerStyle={{ paddingHorizontal: 20, paddingBottom }}
      />
    </SheetModal>
  );
}
