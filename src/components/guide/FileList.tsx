import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getExportCost } from '@/actions/freeExports';
import { listLatestProjects } from '@/helpers/travelers';
import { openSourcePicker } from '@/hooks/navigation';
import type { Exporter } from '@/hooks/useExport';
import { useEntitlement, useSettings } from '@/hooks/useStores';
import type { ProjectKind } from '@/types/project';
import type { TravelerProfile } from '@/types/traveler';

import { AppIcon } from '../AppIcon';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { FreeSavesLabel } from '../FreeSavesLabel';
import { IconControl } from '../IconControl';
import { FileRow } from './FileRow';
import { ProjectFileRow } from './ProjectFileRow';

const UPLOAD_ORDER: ProjectKind[] = ['passport', 'visa'];

interface FileListProps {
  traveler: TravelerProfile;
  isChecking: boolean;
  isBusy: boolean;
  exporter: Exporter;
}

/** The traveler's latest files, in the order in which the portal asks for them. */
export const FileList = ({
  traveler,
  ...rowProps
}: FileListProps): ReactNode => {
  const { t } = useTranslation();
  const settings = useSettings();
  const entitlement = useEntitlement();
  const { passport } = traveler.latestProjects;
  const hasUncountedFile = listLatestProjects(traveler).some((project) =>
    ['freeExport', 'locked'].includes(
      getExportCost(project, settings, entitlement),
    ),
  );
  const sharePdf = (projectId: string): void =>
    rowProps.exporter.startExport(projectId, 'sharePdf');

  const renderFile = (kind: ProjectKind): ReactNode => {
    const project = traveler.latestProjects[kind];
    return project ? (
      <ProjectFileRow key={kind} project={project} {...rowProps} />
    ) : (
      <FileRow
        key={kind}
        image={<AppIcon name="plus" color="primary" />}
        title={t(`kind.${kind}`)}
        detail={t('guide.missing')}
        onPress={() => openSourcePicker({ kind, travelerId: traveler.id })}
      />
    );
  };

  return (
    <>
      <Card>
        {UPLOAD_ORDER.map(renderFile)}
        {passport && (
          <FileRow
            image={<AppIcon name="file-pdf-box" size={28} color="primary" />}
            title={t('guide.pdf')}
            detail={t('preview.sharePdfHint')}
            onPress={() => sharePdf(passport.id)}
          >
            <IconControl
              icon="share-variant-outline"
              color="primary"
              label={t('guide.share', { file: t('guide.pdf') })}
              isDisabled={rowProps.isBusy}
              onPress={() => sharePdf(passport.id)}
            />
          </FileRow>
        )}
      </Card>
      <View className="gap-1 px-4">
        <AppText variant="detail" color="muted">
          {t('guide.pdfRefused')}
        </AppText>
        {hasUncountedFile && <FreeSavesLabel />}
      </View>
    </>
  );
};
