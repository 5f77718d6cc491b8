import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { ExportFormat } from '../../types/import';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { Touchable } from '../common/Touchable';
import { EXPORT_FORMAT_TEXTS, EXPORT_FORMATS } from './exportFormats';

interface FormatCardsProps {
  value: ExportFormat;
  onChange: (format: ExportFormat) => void;
}

export function FormatCards({
  value,
  onChange,
}: FormatCardsProps): ReactElement {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  return (
    <View
      role="radiogroup"
      aria-label="Format"
      style={[styles.cards, !isLargeText && styles.row]}
    >
      {EXPORT_FORMATS.map(format => {
        const { title, subtitle, icon } = EXPORT_FORMAT_TEXTS[format];
        const isSelected = format === value;
        return (
          <Touchable
            key={format}
            role="radio"
            aria-label={`${title}, ${subtitle}`}
            aria-checked={isSelected}
            onPress={() => onChange(format)}
            style={!isLargeText && styles.cell}
          >
            <Card
              style={[
                styles.card,
                { borderColor: isSelected ? colors.primary : colors.surface },
              ]}
            >
              <IconTile icon={icon} size={44} />
              <AppText
                variant="labelStrong"
                color={isSelected ? 'primary' : 'text'}
                style={styles.title}
              >
                {title}
              </AppText>
              <AppText variant="caption" color="textMuted">
                {subtitle}
              </AppText>
              <View style={styles.checkMark}>
                {isSelected && (
                  <Icon name="check-circle" size={18} color="primary" />
                )}
              </View>
            </Card>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: SPACING.sm },
  row: { flexDirection: 'row' },
  cell: { flex: 1 },
  card: {
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    paddingTop: SPACING.lg,
    borderWidth: 2,
  },
  title: { marginTop: SPACING.sm },
  checkMark: { position: 'absolute', top: SPACING.xs, right: SPACING.xs },
});
