import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/common/AppText';
import { Button } from '../components/common/Button';
import { Card } from '../components/common/Card';
import { IconTile } from '../components/common/IconTile';
import { ListRow, type ListRowProps } from '../components/common/ListRow';
import { RowGroup } from '../components/common/RowGroup';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { ScreenScrollView } from '../components/common/ScreenScrollView';
import { SectionHeader } from '../components/common/SectionHeader';
import { ServiceDisclosureCard } from '../components/remote/ServiceDisclosureCard';
import { SPACING } from '../constants/theme';
import { useRootNavigation } from '../hooks/useRootNavigation';
import { SERVICE_KINDS } from '../types/remote';

const FACT_ROWS: ListRowProps[] = [
  {
    icon: 'key-outline',
    title: 'Your keys',
    subtitle:
      'They stay in this phone’s secure storage. Each goes only to its own server, and never into an export.',
  },
  {
    icon: 'test-tube',
    title: 'Setting up a helper',
    subtitle:
      'Test, Choose and the voice sample contact the server you entered. They send none of your quotes.',
  },
  {
    icon: 'share-variant-outline',
    title: 'Sharing',
    subtitle:
      'Bundles and exports include your notes. They go only where you send them.',
  },
];

export function PrivacyScreen(): ReactElement {
  const navigation = useRootNavigation();
  return (
    <Screen>
      <ScreenHeader title="Privacy" />
      <ScreenScrollView>
        <View style={styles.summary}>
          <IconTile icon="shield-lock-outline" size={64} />
          <AppText role="heading" variant="title" style={styles.centered}>
            Your quotes stay on this phone
          </AppText>
          <AppText color="textMuted" style={styles.centered}>
            No account, no analytics, no server of ours. Epigraph goes online
            only for the helpers that you set up.
          </AppText>
        </View>

        <SectionHeader title="Optional helpers" />
        {SERVICE_KINDS.map(service => (
          <ServiceDisclosureCard key={service} service={service} />
        ))}

        <SectionHeader title="Good to know" />
        <RowGroup>
          {FACT_ROWS.map(row => (
            <ListRow key={row.title} {...row} />
          ))}
        </RowGroup>

        <Card style={styles.backup}>
          <AppText role="heading" variant="heading">
            Export is your only backup
          </AppText>
          <AppText color="textMuted">
            Your library is left out of iCloud and Google backups. If you lose
            this phone or remove the app, only an export brings it back.
          </AppText>
          <Button
            label="Export library"
            icon="tray-arrow-up"
            variant="secondary"
            onPress={() => navigation.navigate('Export')}
            style={styles.exportButton}
          />
        </Card>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: SPACING.sm, padding: SPACING.sm },
  centered: { maxWidth: 420, textAlign: 'center' },
  backup: { gap: SPACING.sm },
  exportButton: { marginTop: SPACING.sm },
});
