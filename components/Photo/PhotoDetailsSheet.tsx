import type { ReactElement, ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button/Button';
import { ButtonRow } from '@/components/Button/ButtonRow';
import { Card } from '@/components/Card/Card';
import { ChoiceField } from '@/components/Input/ChoiceField';
import { Controlled } from '@/components/Input/Controlled';
import { TextField } from '@/components/Input/TextField';
import { Sheet } from '@/components/Overlay/Sheet';
import { MAX_TEXT_LENGTH } from '@/domain/limits';
import type { PhotoDetails } from '@/domain/photos/pending-photo';
import { PHOTO_CATEGORIES } from '@/domain/records/photo';
import { useAction } from '@/hooks/useAction';

type PhotoDetailsSheetProps = {
  readonly photo: PhotoDetails;
  /** Called however the sheet is closed, so that no typed caption is lost. Must unmount the sheet. */
  readonly onDone: (details: PhotoDetails) => unknown;
  /** A further button. */
  readonly children?: ReactNode;
};

export function PhotoDetailsSheet({
  photo: { caption, category },
  onDone,
  children,
}: PhotoDetailsSheetProps): ReactElement {
  const { t } = useTranslation(['photos', 'labels', 'common']);
  const { control, getValues } = useForm<PhotoDetails>({ defaultValues: { caption, category } });
  const { runAction: saveDetails, isRunning } = useAction(() =>
    onDone({ ...getValues(), caption: getValues('caption').trim() }),
  );
  const categoryOptions = PHOTO_CATEGORIES.map((value) => ({
    value,
    label: t(`labels:photoCategory.${value}`),
  }));
  return (
    <Sheet isFullHeight title={t('details')} onClose={saveDetails}>
      <Card>
        <Controlled control={control} name="caption">
          {(input) => <TextField {...input} label={t('caption')} maxLength={MAX_TEXT_LENGTH} />}
        </Controlled>
        <Controlled control={control} name="category">
          {(input) => <ChoiceField {...input} label={t('category')} options={categoryOptions} />}
        </Controlled>
      </Card>
      <ButtonRow>
        {children}
        <Button label={t('common:save')} isBusy={isRunning} onPress={saveDetails} />
      </ButtonRow>
    </Sheet>
  );
}
