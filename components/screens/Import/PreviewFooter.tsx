import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button/Button';
import { SwitchRow } from '@/components/Card/SwitchRow';
import { SPACING } from '@/constants/theme';
import type { ImportResult, SiteImport } from '@/hooks/office/useSiteImport';

type PreviewFooterProps = { readonly result: ImportResult; readonly siteImport: SiteImport };

export function PreviewFooter({ result, siteImport }: PreviewFooterProps): ReactElement {
  const { sites, problems } = result.response;
  const { t } = useTranslation('office');
  const [skipProblemRows, setSkipProblemRows] = useState(false);
  const changeCount = sites.filter(({ outcome }) => outcome !== 'unchanged').length;

  if (sites.length === 0) {
    return <Button label={t('import.chooseFile')} onPress={siteImport.pickFile} />;
  }
  return (
    <>
      {problems.length > 0 && (
        <View style={styles.switch}>
          <SwitchRow
            label={t('import.skipRows', { count: problems.length })}
            value={skipProblemRows}
            onChange={setSkipProblemRows}
          />
        </View>
      )}
      <Button
        label={changeCount > 0 ? t('import.action', { count: changeCount }) : t('import.noChanges')}
        isDisabled={problems.length > 0 && !skipProblemRows}
        onPress={() => siteImport.saveFile({ ...result.request, skipProblemRows })}
      />
    </>
  );
}

// The row has its own padding, and so has the footer.
const styles = StyleSheet.create({
  switch: { marginHorizontal: -SPACING.lg, marginVertical: -SPACING.sm },
});
