import type { ReactElement } from 'react';
import type { ColorName } from '../../constants/theme';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useServiceSettings } from '../../hooks/useServiceSettings';
import type { KeyStatus } from '../../services/remote/serviceSettings';
import type { ServiceKind } from '../../types/remote';
import { ListRow } from '../common/ListRow';
import { SERVICE_DESCRIPTIONS } from './serviceDescriptions';

interface ServiceRowProps {
  service: ServiceKind;
}

const KEY_STATUS_LABELS: Record<KeyStatus, { text: string; color: ColorName }> =
  {
    missing: { text: 'No key yet', color: 'textMuted' },
    untested: { text: 'Key saved', color: 'textMuted' },
    working: { text: 'Key works', color: 'success' },
    rejected: { text: 'Key rejected', color: 'danger' },
  };

/** The row in Settings that shows the status of a service's key and opens its screen. */
export function ServiceRow({ service }: ServiceRowProps): ReactElement {
  const navigation = useRootNavigation();
  const settings = useServiceSettings(service);
  const { title, icon } = SERVICE_DESCRIPTIONS[service];
  const label = settings && KEY_STATUS_LABELS[settings.keyStatus];
  return (
    <ListRow
      title={title}
      subtitle={label?.text}
      subtitleColor={label?.color}
      icon={icon}
      trailingIcon="chevron-right"
      onPress={() => navigation.navigate('ServiceSettings', { service })}
    />
  );
}
