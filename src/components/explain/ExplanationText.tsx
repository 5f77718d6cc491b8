import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, RIGHT_TO_LEFT_TEXT } from '../../constants/theme';
import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import { isExplanationOutdated } from '../../services/remote/explanations';
import type { Explanation, Quote } from '../../types/quote';
import { isRightToLeft } from '../../utils/text';
import { AppText } from '../common/AppText';
import { IconNote } from '../common/IconNote';

interface ExplanationTextProps {
  explanation: Explanation;
  quote: Quote;
}

/** Shows the reply as plain text: its markup and links are not interpreted. */
export function ExplanationText({
  explanation,
  quote,
}: ExplanationTextProps): ReactElement {
  const { colors } = useTheme();
  const { clock } = useServices();
  return (
    <View style={styles.content}>
      {isExplanationOutdated(explanation, quote) && (
        <View style={[styles.notice, { backgroundColor: colors.surfaceMuted }]}>
          <IconNote icon="history" color="text">
            Outdated. The quote was edited after this was written.
          </IconNote>
        </View>
      )}
      <AppText
        selectable
        style={isRightToLeft(explanation.text) && styles.rightToLeft}
      >
        {explanation.text}
      </AppText>
      <AppText variant="caption" color="textMuted">
        Generated{' '}
        {formatGenerationTime(explanation.createdAt, clock.getTimestamp())} · AI
        can be wrong
      </AppText>
    </View>
  );
}

function formatGenerationTime(
  timestamp: number,
  currentTimestamp: number,
): string {
  const dayCount = differenceInCalendarDays(currentTimestamp, timestamp);
  const day =
    ['today', 'yesterday'][dayCount] ?? format(timestamp, 'MMMM d, yyyy');
  return `${day} at ${format(timestamp, 'p')}`;
}

const styles = StyleSheet.create({
  content: { gap: 12 },
  notice: { padding: 12, borderRadius: RADIUS.control },
  rightToLeft: RIGHT_TO_LEFT_TEXT,
});
