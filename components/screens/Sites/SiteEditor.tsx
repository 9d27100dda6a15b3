import { Redirect } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button/Button';
import { Card } from '@/components/Card/Card';
import { Controlled } from '@/components/Input/Controlled';
import { NumberField } from '@/components/Input/NumberField';
import { TextField } from '@/components/Input/TextField';
import { ScrollScreen } from '@/components/Layout/ScrollScreen';
import { PlannedPointFields } from '@/components/Location/PlannedPointFields';
import { formatRadius } from '@/domain/geo/format-radius';
import { parseRadius } from '@/domain/geo/parse-radius';
import { siteSchema, type Site } from '@/domain/records/site';
import { plannedPointFormSchema, toPlannedPointTexts } from '@/domain/sites/planned-point-form';
import { buildNewSiteWrites } from '@/domain/sites/site-writes';
import { buildUpdate } from '@/domain/sync/write';
import { fromTypedText } from '@/domain/typed-text';
import { useEditorForm } from '@/hooks/forms/useEditorForm';
import { useGoBack } from '@/hooks/useGoBack';
import { useOrg } from '@/hooks/useOrg';
import { useSession } from '@/hooks/useSession';
import { useUnits } from '@/hooks/useUnits';
import { showSuccessToast } from '@/store/toasts';

export function SiteEditor({ site }: { readonly site: Site | null }): ReactElement {
  const { t } = useTranslation(['sites', 'common']);
  const { store } = useSession();
  const goBack = useGoBack();
  const org = useOrg();
  // Fixed while the editor is open, so that the typed radius keeps its meaning.
  const [units] = useState(useUnits());
  const [newSiteId] = useState(store.createId);
  const [newCandidateId] = useState(store.createId);
  const [isCreated, setIsCreated] = useState(false);
  const form = useEditorForm({
    schema: plannedPointFormSchema.extend({
      code: fromTypedText(siteSchema.shape.code),
      name: fromTypedText(siteSchema.shape.name),
      geofenceRadiusM: fromTypedText(siteSchema.shape.geofenceRadiusM, (text) =>
        parseRadius(text, units),
      ),
    }),
    defaultValues: {
      code: site?.code ?? '',
      name: site?.name ?? '',
      ...toPlannedPointTexts(site),
      geofenceRadiusM: site?.geofenceRadiusM ? formatRadius(site.geofenceRadiusM, units) : '',
    },
  });

  async function saveSite(): Promise<void> {
    const isSaved = await form.submitForm(async (fields) => {
      if (site) {
        await store.save([buildUpdate('site', site, fields)]);
        goBack();
      } else {
        await store.save(buildNewSiteWrites(newSiteId, newCandidateId, fields));
      }
      showSuccessToast(t('editor.saved'));
    });
    setIsCreated(isSaved && !site);
  }

  // Only once the form is clean: the unsaved-changes guard cannot resume a replace that leaves its stack.
  if (isCreated) {
    return <Redirect href={`/site/${newSiteId}`} />;
  }

  return (
    <ScrollScreen
      title={t(site ? 'editSite' : 'newSite')}
      footer={<Button label={t('common:save')} onPress={saveSite} />}
    >
      <Card>
        <Controlled control={form.control} name="code">
          {(input) => (
            <TextField
              {...input}
              isRequired
              isMono
              autoCapitalize="characters"
              label={t('editor.code')}
            />
          )}
        </Controlled>
        <Controlled control={form.control} name="name">
          {(input) => <TextField {...input} isRequired label={t('editor.name')} />}
        </Controlled>
      </Card>
      <FormProvider {...form}>
        <PlannedPointFields site={site} />
      </FormProvider>
      <Card>
        <Controlled control={form.control} name="geofenceRadiusM">
          {(input) => (
            <NumberField
              {...input}
              unit={units === 'metric' ? 'm' : 'ft'}
              label={t('radius')}
              placeholder={org ? formatRadius(org.geofenceRadiusM, units) : undefined}
              hint={t('editor.radiusHint')}
            />
          )}
        </Controlled>
      </Card>
    </ScrollScreen>
  );
}
