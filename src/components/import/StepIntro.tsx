import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { AppText } from '../common/AppText';

interface StepIntroProps {
  title: string;
  message: string;
}

export function StepIntro({ title, message }: StepIntroProps): ReactElement {
  return (
    <View style={styles.intro}>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <AppText color="textMuted">{message}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: SPACING.xs, padding: SPACING.xs },
});
