import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SerialText } from '@/components/Asset/SerialText';
import { IconButton } from '@/components/Button/IconButton';
import { ListRow } from '@/components/List/ListRow';
import { StatusPill } from '@/components/Status/StatusPill';
import { AUDIT_RESULT_APPEARANCES } from '@/constants/asset-appearances';
import { SPACING } from '@/constants/theme';
import { formatAssetName } from '@/domain/assets/asset-name';
import type { AuditAction, AuditEntry } from '@/domain/assets/job-work';
import { createStyles } from '@/hooks/theme/createStyles';

type AuditRowProps = AuditEntry & {
  readonly onMark: (action: AuditAction) => Promise<void>;
  readonly onShowOptions: () => void;
};

export function AuditRow({ asset, result, onMark, onShowOptions }: AuditRowProps): ReactElement {
  const { t } = useTranslation(['assets', 'labels']);
  const styles = useStyles();
  const isPresent = result === 'confirmed' || result === 'new';
  return (
    <View style={styles.row}>
      <View style={styles.checkbox}>
        <ListRow
          title={formatAssetName(asset)}
          subtitle={t(`labels:assetType.${asset.type}`)}
          isChecked={isPresent}
          onPress={() => onMark(isPresent ? 'missing' : 'confirmed')}
        >
          <SerialText serial={asset.serial} />
          {result && (
            <StatusPill label={t(`audit.result.${result}`)} {...AUDIT_RESULT_APPEARANCES[result]} />
          )}
        </ListRow>
      </View>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('audit.options', { serial: asset.serial })}
        onPress={onShowOptions}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACING.xs,
    backgroundColor: colors.card,
  },
  checkbox: { flex: 1 },
}));
