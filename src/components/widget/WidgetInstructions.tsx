import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { SectionHeader } from '../common/SectionHeader';
import { SegmentedControl, type Segment } from '../common/SegmentedControl';

type PhoneKind = 'ios' | 'android';

const SEGMENTS: Segment<PhoneKind>[] = [
  { value: 'ios', label: 'iPhone' },
  { value: 'android', label: 'Android' },
];

const STEPS: Record<PhoneKind, string[]> = {
  ios: [
    'Touch and hold an empty spot on your Home Screen.',
    'Tap Edit, then Add Widget, or tap the + button.',
    'Find Epigraph, pick a size and tap Add Widget. It fits the Lock Screen too.',
  ],
  android: [
    'Touch and hold an empty spot on your home screen.',
    'Tap Widgets and find Epigraph.',
    'Drag the widget into place. Touch and hold it to resize it.',
  ],
};

export function WidgetInstructions(): ReactElement {
  const [phoneKind, setPhoneKind] = useState<PhoneKind>(
    Platform.OS === 'android' ? 'android' : 'ios',
  );
  return (
    <View>
      <SectionHeader title="Add it to your home screen" />
      <Card style={styles.card}>
        <SegmentedControl
          label="Phone"
          segments={SEGMENTS}
          value={phoneKind}
          onChange={setPhoneKind}
        />
        {STEPS[phoneKind].map((step, index) => (
          <View key={step} style={styles.step}>
            <IconTile initials={String(index + 1)} size={32} />
            <AppText variant="label" style={styles.stepText}>
              {step}
            </AppText>
          </View>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  step: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  stepText: { flex: 1 },
});
