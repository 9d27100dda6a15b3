import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button/Button';
import { RowGroup } from '@/components/Card/RowGroup';
import { SwitchRow } from '@/components/Card/SwitchRow';
import { Banner } from '@/components/Status/Banner';
import { swapCoordinateColumns } from '@/domain/imports/position-columns';
import { UNUSUAL_POSITION_CODES, WHOLE_FILE_ROW } from '@/domain/imports/problems';
import { useImportProblemText } from '@/hooks/office/useImportProblemText';
import type { ImportResult, SiteImport } from '@/hooks/office/useSiteImport';

type FileProblemsProps = {
  readonly result: ImportResult;
  readonly onPreview: SiteImport['previewFile'];
};

/** The problems of the whole file, and the remedies that take one tap. */
export function FileProblems({ result, onPreview }: FileProblemsProps): ReactElement {
  const { request, response } = result;
  const { t } = useTranslation('office');
  const describeProblem = useImportProblemText();
  const fileProblems = response.problems.filter(({ row }) => row === WHOLE_FILE_ROW);
  const hasUnusualPositions =
    request.acceptUnusualPositions ||
    response.problems.some(({ code }) => UNUSUAL_POSITION_CODES.includes(code));

  return (
    <>
      {fileProblems.map((problem, index) => (
        <Banner key={index} tone="error" title={describeProblem(problem)}>
          {(problem.code === 'columns_swapped' || problem.code === 'columns_look_swapped') && (
            <Button
              variant="accent"
              icon="swap-horizontal"
              label={t('import.swap')}
              onPress={() =>
                onPreview({ ...request, columns: swapCoordinateColumns(response.mapping) })
              }
            />
          )}
        </Banner>
      ))}
      {hasUnusualPositions && (
        <RowGroup>
          <SwitchRow
            label={t('import.acceptUnusual')}
            value={request.acceptUnusualPositions ?? false}
            onChange={(acceptUnusualPositions) => onPreview({ ...request, acceptUnusualPositions })}
          />
        </RowGroup>
      )}
    </>
  );
}
