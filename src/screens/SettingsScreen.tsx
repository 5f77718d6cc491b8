import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ListRow } from '../components/common/ListRow';
import { RowGroup } from '../components/common/RowGroup';
import { Screen } from '../components/common/Screen';
import { ScreenScrollView } from '../components/common/ScreenScrollView';
import { SectionHeader } from '../components/common/SectionHeader';
import { TabHeader } from '../components/common/TabHeader';
import type { IconName } from '../components/common/Icon';
import { ServiceRow } from '../components/remote/ServiceRow';
import { AppearanceRow } from '../components/settings/AppearanceRow';
import { useLastExportSummary } from '../hooks/useBackupStatus';
import { useRootNavigation } from '../hooks/useRootNavigation';
import { useWidgetSummary } from '../hooks/useWidget';
import { SERVICE_KINDS } from '../types/remote';

interface PageLink {
  route: 'WidgetSettings' | 'Export' | 'Import' | 'Privacy';
  icon: IconName;
  title: string;
  subtitle?: string | null;
}

export function SettingsScreen(): ReactElement {
  const widgetLink: PageLink = {
    route: 'WidgetSettings',
    icon: 'widgets-outline',
    title: 'Widget',
    subtitle: useWidgetSummary(),
  };
  const libraryLinks: PageLink[] = [
    {
      route: 'Export',
      icon: 'tray-arrow-up',
      title: 'Export',
      subtitle: useLastExportSummary(),
    },
    {
      route: 'Import',
      icon: 'tray-arrow-down',
      title: 'Import',
      subtitle: 'Backup, Kindle, Readwise, CSV',
    },
    {
      route: 'Privacy',
      icon: 'shield-lock-outline',
      title: 'Privacy',
      subtitle: 'What leaves this phone, and when',
    },
  ];
  return (
    <Screen>
      <TabHeader title="Settings" />
      <ScreenScrollView>
        <View>
          <SectionHeader title="Everyday" />
          <RowGroup>
            <PageRow {...widgetLink} />
            <AppearanceRow />
          </RowGroup>
        </View>
        <View>
          <SectionHeader title="Optional helpers" />
          <RowGroup>
            {SERVICE_KINDS.map(service => (
              <ServiceRow key={service} service={service} />
            ))}
          </RowGroup>
        </View>
        <View>
          <SectionHeader title="Your library" />
          <RowGroup>
            {libraryLinks.map(link => (
              <PageRow key={link.route} {...link} />
            ))}
          </RowGroup>
        </View>
      </ScreenScrollView>
    </Screen>
  );
}

function PageRow({ route, ...rowProps }: PageLink): ReactElement {
  const navigation = useRootNavigation();
  return (
    <ListRow
      {...rowProps}
      trailingIcon="chevron-right"
      onPress={() => navigation.navigate(route)}
    />
  );
}
