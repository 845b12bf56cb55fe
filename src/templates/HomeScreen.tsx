import { FlashList } from '@shopify/flash-list';
import { useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback, useState } from 'react';
import { View } from 'react-native';

import { deleteExpiredTemporaryFiles } from '@/actions/startApp';
import { FailureToast } from '@/components/FailureToast';
import { HomeHeader } from '@/components/home/HomeHeader';
import { ProjectListHeading } from '@/components/home/ProjectListHeading';
import { TravelerFiles } from '@/components/home/TravelerFiles';
import { ProjectRow } from '@/components/projects/ProjectRow';
import {
  ProjectSheet,
  type ProjectSheetView,
} from '@/components/projects/ProjectSheet';
import { ScreenFrame } from '@/components/ScreenFrame';
import { ExportSheet } from '@/components/travelers/ExportSheet';
import { TravelerSheet } from '@/components/travelers/TravelerSheet';
import { TravelerStrip } from '@/components/travelers/TravelerStrip';
import { openEditor } from '@/hooks/navigation';
import { useActionContext } from '@/hooks/useActionContext';
import { useSelectedTraveler } from '@/hooks/useSelectedTraveler';
import { useProjectList, useTravelers } from '@/hooks/useStores';
import { useTask } from '@/hooks/useTask';
import { useToday } from '@/hooks/useToday';
import { useTravelerName } from '@/hooks/useTravelerName';
import type { Project } from '@/types/project';

import { FirstRunScreen } from './FirstRunScreen';

type OpenSheet =
  | { type: 'export' | 'traveler' }
  | { type: 'project'; projectId: string; view: ProjectSheetView };

export const HomeScreen = (): ReactNode => {
  const context = useActionContext();
  const projects = useProjectList();
  const travelers = useTravelers();
  const [traveler, selectTraveler] = useSelectedTraveler(travelers);
  const getTravelerName = useTravelerName();
  const today = useToday();
  const task = useTask();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);

  useFocusEffect(
    useCallback(() => deleteExpiredTemporaryFiles(context), [context]),
  );

  const closeSheet = useCallback(() => setSheet(null), []);
  const openProjectSheet = useCallback(
    (projectId: string, view: ProjectSheetView) =>
      setSheet({ type: 'project', projectId, view }),
    [],
  );
  const openProject = useCallback(
    ({ id, travelerId }: Project) => {
      selectTraveler(travelerId);
      openEditor(id);
    },
    [selectTraveler],
  );

  if (!traveler) return <FirstRunScreen task={task} />;

  const getOwnerName = ({ travelerId }: Project): string =>
    getTravelerName(travelers.find(({ id }) => id === travelerId) ?? traveler);

  const sheetProject =
    sheet?.type === 'project' &&
    projects.find(({ id }) => id === sheet.projectId);

  const header = (
    <>
      <HomeHeader task={task} />
      <TravelerStrip
        travelers={travelers}
        selectedId={traveler.id}
        onSelect={selectTraveler}
      />
      <TravelerFiles
        traveler={traveler}
        onOpenOptions={() => setSheet({ type: 'traveler' })}
      />
      <ProjectListHeading
        isEmpty={projects.length === 0}
        onExportAll={() => setSheet({ type: 'export' })}
      />
    </>
  );

  return (
    <>
      {/* TalkBack ignores a sheet's `aria-modal`. */}
      <View
        className="flex-1"
        importantForAccessibility={sheet ? 'no-hide-descendants' : 'auto'}
        collapsable={false}
      >
        <ScreenFrame toast={<FailureToast task={task} />}>
          <FlashList
            data={projects}
            keyExtractor={({ id }) => id}
            renderItem={({ item, index }) => (
              <ProjectRow
                project={item}
                travelerName={getOwnerName(item)}
                today={today}
                isFirst={index === 0}
                isLast={index === projects.length - 1}
                onOpen={openProject}
                onOpenSheet={openProjectSheet}
              />
            )}
            ListHeaderComponent={header}
            contentContainerStyle={{ paddingBottom: 16 }}
            // The default would hide a new project above the visible rows.
            maintainVisibleContentPosition={{ disabled: true }}
          />
        </ScreenFrame>
      </View>
      {sheet?.type === 'export' && (
        <ExportSheet travelers={travelers} onClose={closeSheet} />
      )}
      {sheet?.type === 'traveler' && (
        <TravelerSheet traveler={traveler} onClose={closeSheet} />
      )}
      {sheetProject && (
        <ProjectSheet
          project={sheetProject}
          travelerName={getOwnerName(sheetProject)}
          travelers={travelers}
          initialView={sheet.view}
          onClose={closeSheet}
        />
      )}
    </>
  );
};
