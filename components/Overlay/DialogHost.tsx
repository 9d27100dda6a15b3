import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Button } from '@/components/Button/Button';
import { ButtonRow } from '@/components/Button/ButtonRow';
import { Card } from '@/components/Card/Card';
import { TextField } from '@/components/Input/TextField';
import { AppText } from '@/components/Text/AppText';
import { RADII, SPACING } from '@/constants/theme';
import { validateSchema } from '@/domain/problems';
import { requiredTextSchema } from '@/domain/records/fields';
import { createStyles } from '@/hooks/theme/createStyles';
import { useErrorText } from '@/hooks/useErrorText';
import { useDialogStore, type DialogRequest } from '@/store/dialog-store';

function Dialog({ request }: { readonly request: DialogRequest }): ReactElement {
  const { title, message, confirmLabel, cancelLabel, isDestructive, input, respond } = request;
  const { t } = useTranslation();
  const { describeProblems } = useErrorText();
  const styles = useStyles();
  const initialText = input?.initialText ?? '';
  const [text, setText] = useState(initialText);
  const [hasSubmitted, setHasSubmitted] = useState(false);

  function findError(minLength: number): string | null {
    const validation = validateSchema(requiredTextSchema, text);
    if (minLength > 1 && text.trim().length < minLength) {
      return t('tooShort', { count: minLength });
    }
    return validation.isValid ? null : describeProblems(validation.problems);
  }
  const error = input ? findError(input.minLength ?? 1) : null;

  /** Only the Cancel button drops typed text. */
  function handleBack(): void {
    if (text === initialText) {
      respond(null);
    }
  }

  function handleConfirm(): void {
    setHasSubmitted(true);
    if (!error) {
      respond(text.trim());
    }
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={handleBack}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <Card style={styles.card}>
            <AppText role="heading" variant="title">
              {title}
            </AppText>
            {!!message && <AppText color="secondary">{message}</AppText>}
            {input && (
              <TextField
                autoFocus
                multiline
                isRequired
                label={input.label}
                value={text}
                onChange={setText}
                error={hasSubmitted ? error : null}
              />
            )}
            <ButtonRow>
              <Button
                variant="secondary"
                label={cancelLabel ?? t('cancel')}
                onPress={() => respond(null)}
              />
              <Button
                variant={isDestructive ? 'destructive' : 'primary'}
                label={confirmLabel}
                onPress={handleConfirm}
              />
            </ButtonRow>
          </Card>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

/** Shows the dialogs of `confirmAction` and `promptForText`. */
export function DialogHost(): ReactElement | null {
  const request = useDialogStore(({ requests }) => requests[0]);
  return request ? <Dialog key={request.id} request={request} /> : null;
}

const useStyles = createStyles((colors) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.xl },
  card: { width: '100%', maxWidth: 420, padding: SPACING.xl, borderRadius: RADII.dialog },
}));
