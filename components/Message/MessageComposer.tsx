import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { IconButton } from '@/components/Button/IconButton';
import { PhotoImage } from '@/components/Photo/PhotoImage';
import { AppText } from '@/components/Text/AppText';
import { MAX_FONT_SCALES, SPACING, TEXT_STYLES, TOUCH_TARGET } from '@/constants/theme';
import { buildMessageWrites } from '@/domain/messages/message-writes';
import type { PhotoSource } from '@/domain/records/photo';
import { EMPTY_DRAFT, useMessageDraft } from '@/hooks/messages/useMessageDraft';
import { usePhotoCapture } from '@/hooks/photos/usePhotoCapture';
import { createStyles } from '@/hooks/theme/createStyles';
import { useColors } from '@/hooks/theme/useColors';
import { useSession } from '@/hooks/useSession';

const ATTACHMENT_SIZE = 64;
const MAX_INPUT_HEIGHT = 120;

type MessageComposerProps = { readonly siteId: string; readonly onSent: () => void };

export function MessageComposer({ siteId, onSent }: MessageComposerProps): ReactElement {
  const { t } = useTranslation('messages');
  const styles = useStyles();
  const colors = useColors();
  const { store, photos } = useSession();
  const capturePhotos = usePhotoCapture();
  const [draft, updateDraft] = useMessageDraft(siteId);
  const { text, photo } = draft;
  const canSend = text.trim() !== '' || photo !== null;

  function attachPhoto(source: PhotoSource): Promise<unknown> {
    return capturePhotos({
      source,
      limit: 1,
      onPhoto: (capturedPhoto) => updateDraft({ photo: capturedPhoto }),
    });
  }

  function removePhoto(photoId: string): Promise<void> {
    updateDraft({ photo: null });
    return photos.removeUnsavedFile(photoId);
  }

  async function sendMessage(): Promise<void> {
    // Cleared first, so that what the user types during the save starts the next message.
    updateDraft(EMPTY_DRAFT);
    try {
      await store.save(buildMessageWrites(store.createId(), siteId, draft));
    } catch (error) {
      updateDraft(draft);
      throw error;
    }
    onSent();
  }

  return (
    <View style={styles.composer}>
      {photo && (
        <View style={styles.attachment}>
          <PhotoImage file={{ fileId: photo.id, remoteUrl: null }} size={ATTACHMENT_SIZE} />
          <AppText color="secondary" style={styles.attachmentLabel}>
            {t('composer.attached')}
          </AppText>
          <IconButton
            icon="close"
            label={t('composer.removePhoto')}
            onPress={() => removePhoto(photo.id)}
          />
        </View>
      )}
      <View style={styles.row}>
        <TextInput
          multiline
          aria-label={t('composer.label')}
          placeholder={t('composer.label')}
          maxFontSizeMultiplier={MAX_FONT_SCALES.content}
          placeholderTextColor={colors.placeholder}
          value={text}
          onChangeText={(typedText) => updateDraft({ text: typedText })}
          style={styles.input}
        />
        {!photo && (
          <>
            <IconButton
              icon="image-outline"
              label={t('composer.gallery')}
              onPress={() => attachPhoto('gallery')}
            />
            <IconButton
              icon="camera-outline"
              label={t('composer.camera')}
              onPress={() => attachPhoto('camera')}
            />
          </>
        )}
        <IconButton
          icon="arrow-up"
          label={t('composer.send')}
          isActive
          isDisabled={!canSend}
          onPress={sendMessage}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  composer: {
    marginHorizontal: SPACING.md,
    marginBottom: SPACING.sm,
    padding: SPACING.xs,
    borderRadius: TOUCH_TARGET / 2 + SPACING.xs,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  attachment: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingTop: SPACING.sm,
    paddingLeft: SPACING.md,
  },
  attachmentLabel: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  input: {
    ...TEXT_STYLES.body,
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    maxHeight: MAX_INPUT_HEIGHT,
    paddingLeft: SPACING.md,
    paddingVertical: SPACING.md,
    color: colors.ink,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
