import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Screen } from '@/components/Layout/Screen';
import { SidePanelLayout } from '@/components/Layout/SidePanelLayout';
import { ListControls } from '@/components/List/ListControls';
import { RowList } from '@/components/List/RowList';
import { PointsMap } from '@/components/Map/PointsMap';
import { Sheet } from '@/components/Overlay/Sheet';
import { ColumnChooser } from '@/components/screens/Import/ColumnChooser';
import { FilePanel } from '@/components/screens/Import/FilePanel';
import { GroupCards, type PreviewGroup } from '@/components/screens/Import/GroupCards';
import { PreviewFooter } from '@/components/screens/Import/PreviewFooter';
import { ImportedSiteRow, ProblemRow } from '@/components/screens/Import/PreviewRows';
import { SPACING } from '@/constants/theme';
import { getPlannedPoint } from '@/domain/geo/point';
import { groupBy } from '@/domain/group-by';
import { WHOLE_FILE_ROW, isImportProblem, type ImportProblem } from '@/domain/imports/problems';
import type { ImportedSite } from '@/domain/imports/protocol';
import type { ImportResult, SiteImport } from '@/hooks/office/useSiteImport';
import { useIsTablet } from '@/hooks/theme/useIsTablet';

/** The first of these that has rows is shown at first. */
const GROUPS_BY_URGENCY: readonly PreviewGroup[] = ['problems', 'updated', 'created'];

type PreviewScreenProps = { readonly result: ImportResult; readonly siteImport: SiteImport };

function getGroup(row: ImportProblem | ImportedSite): PreviewGroup {
  return isImportProblem(row) ? 'problems' : row.outcome;
}

export function PreviewScreen(props: PreviewScreenProps): ReactElement {
  const { request, response } = props.result;
  const { t } = useTranslation('office');
  const rowsByGroup = useMemo(() => {
    const rowProblems = response.problems.filter(({ row }) => row !== WHOLE_FILE_ROW);
    return groupBy([...rowProblems, ...response.sites], getGroup);
  }, [response]);
  const [group, setGroup] = useState(
    GROUPS_BY_URGENCY.find((name) => rowsByGroup.has(name)) ?? 'unchanged',
  );
  const hasRows = rowsByGroup.size > 0;
  const hasSidePanel = useIsTablet() && hasRows;
  const points = useMemo(
    () => response.sites.map((site) => ({ ...getPlannedPoint(site), name: site.name })),
    [response],
  );
  // Held here because a rotation moves the file panel, which remounts it.
  const [isChooserOpen, setIsChooserOpen] = useState(false);
  const filePanel = <FilePanel {...props} onChooseColumns={() => setIsChooserOpen(true)} />;
  const map = points.length > 0 && <PointsMap points={points} />;
  // On a small phone, a map above the problems would push them out of view.
  const listMapSlot = group === 'problems' ? 'footer' : 'header';
  const mapSlot = hasSidePanel ? 'panel' : listMapSlot;

  return (
    <Screen
      width={hasSidePanel ? 'wide' : 'regular'}
      title={t('import.preview')}
      subtitle={request.file.name}
      footer={<PreviewFooter {...props} />}
    >
      <SidePanelLayout
        panel={
          hasSidePanel && (
            <>
              {filePanel}
              {map}
            </>
          )
        }
      >
        <RowList
          data={rowsByGroup.get(group) ?? []}
          keyExtractor={(_, index) => `${group}/${index}`}
          renderItem={({ item }) =>
            isImportProblem(item) ? <ProblemRow problem={item} /> : <ImportedSiteRow site={item} />
          }
          ListHeaderComponent={
            <ListControls>
              {!hasSidePanel && filePanel}
              {hasRows && (
                <GroupCards rowsByGroup={rowsByGroup} value={group} onChange={setGroup} />
              )}
              {mapSlot === 'header' && map}
            </ListControls>
          }
          ListFooterComponent={<View style={styles.footer}>{mapSlot === 'footer' && map}</View>}
        />
      </SidePanelLayout>
      {isChooserOpen && (
        <Sheet
          isFullHeight
          title={t('import.columns.title')}
          onClose={() => setIsChooserOpen(false)}
        >
          <ColumnChooser
            columns={response.columns}
            initialMapping={response.mapping}
            onApply={(choice) => props.siteImport.previewFile({ ...request, columns: choice })}
          />
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ footer: { padding: SPACING.lg } });
