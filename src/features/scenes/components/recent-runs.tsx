import { useTranslation } from 'react-i18next';

import { ListSkeleton } from '@/components/list-skeleton';
import { Banner, IconTile, ListGroup, ListRow, SectionHeader } from '@/components/ui';
import { RunResultsSheet } from '@/features/scenes/components/run-results-sheet';
import { useSceneRuns } from '@/features/scenes/hooks/use-scenes';
import { describeRun, getRunOutcome, OUTCOME_ICONS } from '@/features/scenes/scene-runs';
import { useSiteClock } from '@/features/sites/hooks/use-site-clock';
import { useEditorState } from '@/lib/use-editor-state';

type RecentRunsProps = {
  siteId: string;
  /** Restricts the list to the runs of these scenes. */
  sceneIds?: string[];
};

export function RecentRuns({ siteId, sceneIds }: RecentRunsProps) {
  const { t } = useTranslation();
  const { today } = useSiteClock(siteId);
  const { data: siteRuns, isPending, refetch } = useSceneRuns(siteId);
  const { item: runId, isOpen, openEditor, closeEditor } = useEditorState<string>();

  if (isPending) {
    return <ListSkeleton rowCount={2} />;
  }
  if (!siteRuns) {
    const retryAction = { label: t('common.retry'), onPress: () => void refetch() };
    return <Banner message={t('scenes.runs.loadFailed')} action={retryAction} />;
  }
  const runs = siteRuns.filter(({ value }) => sceneIds?.some((id) => id === value.sceneId) ?? true);
  const selectedRun = runs.find(({ id }) => id === runId);
  if (runs.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('scenes.runs.title')} />
      <ListGroup>
        {runs.map((run) => (
          <ListRow
            key={run.id}
            title={run.actorName ?? ''}
            subtitle={describeRun(run, today, t)}
            leading={<IconTile {...OUTCOME_ICONS[getRunOutcome(run)]} />}
            onPress={() => openEditor(run.id)}
          />
        ))}
      </ListGroup>
      {selectedRun && (
        <RunResultsSheet run={selectedRun} today={today} isOpen={isOpen} onClose={closeEditor} />
      )}
    </>
  );
}
