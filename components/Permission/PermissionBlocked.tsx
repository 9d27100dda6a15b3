import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button/Button';
import { Banner } from '@/components/Status/Banner';
import { useDevice } from '@/hooks/useDevice';
import type { PermissionName } from '@/hooks/usePermission';

type PermissionBlockedProps = {
  readonly permission: PermissionName;
  /** The way to go on without the permission. */
  readonly children?: ReactNode;
};

export function PermissionBlocked({ permission, children }: PermissionBlockedProps): ReactElement {
  const { t } = useTranslation();
  const { system } = useDevice();
  return (
    <Banner
      tone="warning"
      icon="lock-closed"
      title={t(`blocked.${permission}.title`)}
      message={t(`blocked.${permission}.message`)}
    >
      <Button
        variant="secondary"
        icon="settings-outline"
        label={t('openSettings')}
        onPress={() => system.openSettings()}
      />
      {children}
    </Banner>
  );
}
