import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DIGITS_AND_MARKS_KEYBOARD } from '@/components/Input/LengthField';
import { NumberField } from '@/components/Input/NumberField';
import type { TextFieldProps } from '@/components/Input/TextField';
import {
  parseCoordinate,
  splitCoordinatePair,
  type CoordinateTexts,
} from '@/domain/geo/parse-coordinate';
import { formatCoordinate } from '@/domain/sites/planned-point-form';

type CoordinateFieldProps = Omit<TextFieldProps, 'label'> & {
  readonly axis: keyof CoordinateTexts;
  /** Called when the text holds both coordinates. */
  readonly onPair: (texts: CoordinateTexts) => void;
};

export function CoordinateField({
  axis,
  onPair,
  onChange,
  onBlur,
  ...props
}: CoordinateFieldProps): ReactElement {
  const { t } = useTranslation('location');
  const coordinate = parseCoordinate(props.value, axis);
  const isConverted = coordinate.isValid && coordinate.value !== Number(props.value);

  function handleChange(text: string): void {
    // A pair that is typed is split on blur, because "39.7, -1" is already a valid pair.
    const isPaste = Math.abs(text.length - props.value.length) > 1;
    const pair = isPaste ? splitCoordinatePair(text) : null;
    if (pair) {
      onPair(pair);
    } else {
      onChange(text);
    }
  }

  function handleBlur(): void {
    const pair = splitCoordinatePair(props.value);
    if (pair) {
      onPair(pair);
    }
    onBlur?.();
  }

  return (
    <NumberField
      {...props}
      isRequired
      isSigned
      isMono
      label={t(`planned.${axis}`)}
      keyboardType={DIGITS_AND_MARKS_KEYBOARD}
      hint={
        isConverted ? t('planned.readsAs', { degrees: formatCoordinate(coordinate.value) }) : null
      }
      onChange={handleChange}
      onBlur={handleBlur}
    />
  );
}
